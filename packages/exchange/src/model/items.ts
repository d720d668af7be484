import type { ClockTime, Day, Position } from "@coach/domain";
import type { EventFacts } from "@coach/domain/calendar";

interface Item {
  /** Unique within one reading of a file. */
  ref: string;
}

/** Days and times are wall-clock in the team's zone. A field that the file does not give is left out. */
export interface ImportedEvent extends Item, Omit<EventFacts, "durationMin"> {
  kind: "event";
  durationMin?: number;
  cancelled?: boolean;
  scoreFor?: number;
  scoreAgainst?: number;
  /** The file's own name for it, such as a UID or a match number. */
  key?: string;
}

export interface WeeklyRule {
  weekdays: number[];
  everyWeeks: 1 | 2;
  end: Day;
}

/** The fields of an event here are what its occurrences have unless they say otherwise; `day` is the first. */
export interface ImportedSeries extends Omit<ImportedEvent, "kind">, WeeklyRule {
  kind: "series";
  /** Every day of the rule, with what takes place for it. A day that the file leaves out has no event. */
  occurrences: { plannedDay: Day; event?: ImportedEvent }[];
}

export interface ImportedBreak extends Item {
  kind: "break";
  name: string;
  start: Day;
  end: Day;
}

export interface ImportedPlayer extends Item {
  kind: "player";
  firstName: string;
  lastName: string;
  number?: number;
  position?: Position;
  birthdate?: Day;
  /** Cells that hold something that could not be read. The player is imported without them. */
  unread?: { field: "number" | "position" | "birthdate"; value: string }[];
}

export type ScheduleItem = ImportedEvent | ImportedSeries | ImportedBreak;
export type ImportedItem = ScheduleItem | ImportedPlayer;

export type SkipReason =
  | "otherTeams"
  | "otherAgeClass"
  | "bye"
  | "duplicate"
  | "noDate"
  | "badDate"
  | "badTime"
  | "badRule"
  | "repeatsTooOften"
  | "extraCells"
  | "noName"
  | "notAPlayer";

export interface SkippedRow {
  /** The row of a table, or the line of a calendar, counted from 1. */
  line: number;
  text: string;
  reason: SkipReason;
  /** The value that could not be read. */
  value?: string;
  /** Of a table's row that could not be read, so that it can be mended. */
  cells?: string[];
  /** Of a calendar's event whose rule could not be read. */
  start?: string;
}

/** What the coach puts in place of a row that could not be read: a table's cells, or when a calendar's event is. */
export type Mend = { cells: string[] } | EventMend;

export interface EventMend {
  day: Day;
  time?: ClockTime;
  /** Replaces the event's rule, and 0 drops it. */
  everyWeeks?: 0 | 1 | 2;
}

export type DateOrder = "dmy" | "mdy";

/** What the file cannot tell. `about` is the key of the answer. */
export type Question =
  | { about: "team" | "ageClass" | "sheet"; choices: string[] }
  | { about: "dateOrder"; line: number; value: string; readings: Record<DateOrder, Day> };

export interface Reading<Read extends ImportedItem> {
  /** While there is one, nothing is read. */
  question?: Question;
  items: Read[];
  skipped: SkippedRow[];
}
