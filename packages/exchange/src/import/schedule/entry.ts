import type { Day } from "@coach/domain";
import type { ImportedEvent, Question, SkippedRow, SkipReason, WeeklyRule } from "../../model";
import type { TitleFacts } from "../names/titles";

/** One row or calendar event, before we know which team is ours. */
export interface Entry
  extends TitleFacts,
    Pick<ImportedEvent, "day" | "time" | "durationMin" | "place" | "meetTime" | "key"> {
  line: number;
  /** How the file shows it, for the list of skipped rows. */
  text: string;
  /** Set on a holiday: its last day. */
  breakEnd?: Day;
  /** Set where this stands for a weekly rule that fits one of our series. */
  weekly?: WeeklyRule & { occurrences: { plannedDay: Day; entry?: Entry }[] };
}

export interface Entries {
  entries: Entry[];
  skipped: SkippedRow[];
  question?: Question;
}

export function skip({ line, text }: Pick<Entry, "line" | "text">, reason: SkipReason, value?: string): SkippedRow {
  return { line, text, reason, value };
}
