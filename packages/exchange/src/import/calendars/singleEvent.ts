import type { SkippedRow, SkipReason } from "../../model";
import { cleanText } from "../cells/text";
import { type Entry, skip } from "../schedule/entry";
import { type EntryContext, entryMaker, startOf } from "./eventEntry";
import { type RawEvent, textOf } from "./parseCalendar";
import type { RepeatContext } from "./repeats";

export type Context = EntryContext & RepeatContext & { skipped: SkippedRow[] };

export function leaveOut(event: RawEvent, reason: SkipReason, { skipped, clock }: Context, value?: string): [] {
  const start = startOf(event);
  const row = skip({ line: event.line, text: cleanText(textOf(event, "summary")) }, reason, value);
  skipped.push({ ...row, start: start && clock.inTeamZone(start) });
  return [];
}

export function single(event: RawEvent, context: Context): Entry[] {
  const start = startOf(event);
  if (start) return [entryMaker(event, start, context)(context.clock.inTeamZone(start))];
  const value = textOf(event, "dtstart");
  return leaveOut(event, value || event.broken.includes("dtstart") ? "badDate" : "noDate", context, cleanText(value));
}
