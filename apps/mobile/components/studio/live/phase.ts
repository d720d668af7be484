import type { TeamRecords } from "@coach/domain";
import type { CalendarEvent } from "@coach/domain/calendar";
import { type Half, halfOf, matchState, minuteAt } from "@coach/domain/match";
import { i18n } from "@/lib/i18n";
import { joinFacts } from "@/services/calendar/eventTexts";

/** "12’", or "45+2’" in added time. */
export function clockText({ last }: Half, minute: number): string {
  return minute > last ? `${last}+${minute - last}’` : `${minute}’`;
}

export function phaseText(records: TeamRecords, event: CalendarEvent, instant: number): string {
  const half = halfOf(records, event);
  const minute = minuteAt(records, event, instant);
  const phase = i18n.t(`lineup.live.phases.${matchState(records, event).whistle ?? "before"}`);
  return joinFacts([phase, half && minute !== undefined && clockText(half, minute)]);
}
