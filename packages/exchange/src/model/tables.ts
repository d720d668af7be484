import type { Day } from "@coach/domain";
import type { DateOrder, Mend } from "./items";

// biome-ignore format: related fields share a line
export const SCHEDULE_FIELDS = [
  "date", "weekday", "endDate", "time", "endTime", "meetTime", "duration",
  "homeAway", "home", "away", "opponent", "type", "title", "place", "competition", "ageClass",
  "score", "homeScore", "awayScore", "scoreFor", "scoreAgainst", "outcome", "status", "key",
] as const;
export const SQUAD_FIELDS = ["firstName", "lastName", "fullName", "number", "position", "birthdate", "role"] as const;

export type ScheduleField = (typeof SCHEDULE_FIELDS)[number];
export type SquadField = (typeof SQUAD_FIELDS)[number];
export type Field = ScheduleField | SquadField;

export interface TableRow {
  line: number;
  cells: string[];
}

/** Its rows are clean text, and none of them is empty. */
export interface Sheet {
  name: string;
  rows: TableRow[];
}

/** A file once opened. Answering a question reads it again, without opening it again. */
export type Source = { kind: "calendar"; text: string } | { kind: "table"; sheets: Sheet[] };

export interface Column {
  heading: string;
  example: string;
  field?: Field;
}

export interface Answers {
  team?: string;
  /** "" takes all of them. */
  ageClass?: string;
  dateOrder?: DateOrder;
  sheet?: string;
  /** One entry for each column, in place of what its heading suggests. */
  fields?: (Field | undefined)[];
  /** By line. */
  mends?: Record<number, Mend>;
}

export interface ReadOptions extends Answers {
  timeZone: string;
  today: Day;
  /** Places dates that have no year. */
  seasonStart?: Day;
  /** What the app calls the team. It settles who we are only where it fits one name in the file. */
  ownName?: string;
}
