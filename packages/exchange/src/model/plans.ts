import type { Day, Edit } from "@coach/domain";
import type { CalendarEvent } from "@coach/domain/calendar";
import type { ImportedItem } from "./items";

// biome-ignore format: by kind of record
export type ChangedField =
  | "day" | "time" | "durationMin" | "title" | "place" | "meetTime" | "opponent" | "homeAway" | "competition"
  | "status" | "score" | "weekdays" | "everyWeeks" | "start" | "end" | "number" | "position" | "birthdate"
  | "firstName" | "lastName";

export interface Change {
  field: ChangedField;
  before?: string | number | number[];
  after?: string | number | number[];
  /** In a series, the occurrence that changes. */
  on?: Day;
}

export interface PlanRow {
  item: ImportedItem;
  state: "new" | "changed" | "unchanged";
  changes: Change[];
  /** `deleted`: the coach deleted it, so it starts unticked. `played`: the file moves it, and we do not. */
  note?: "deleted" | "played";
  edits: Edit[];
}

export interface Plan {
  rows: PlanRow[];
  /** Future matches of an earlier import that this file lacks. They are pointed out, and never deleted. */
  missing: CalendarEvent[];
}
