import { addYears } from "@coach/domain";
import { type CalendarEvent, eventById, eventsBetween } from "@coach/domain/calendar";
import { answersOf } from "@coach/domain/match";
import { useMemo } from "react";
import { useToday } from "@/hooks/useClock";
import { useRecords } from "@/hooks/useTeam";

const MATCHES_OFFERED = 5;
const ANSWERED_SHOWN = 5;

/** The next matches, which a question can be about, and the latest ones that have saved answers. */
export function useAssistantMatches(): Record<"upcoming" | "answered", CalendarEvent[]> {
  const records = useRecords();
  const today = useToday();
  return useMemo(
    () => ({
      upcoming: eventsBetween(records, { start: today, end: addYears(today, 1) })
        .filter(({ type, status }) => type === "match" && status !== "cancelled")
        .slice(0, MATCHES_OFFERED),
      answered: Object.keys({ ...records.matchPlan, ...records.savedAnswers })
        .flatMap((id) => (answersOf(records, id).length > 0 && eventById(records, id)) || [])
        .sort((a, b) => b.day.localeCompare(a.day))
        .slice(0, ANSWERED_SHOWN),
    }),
    [records, today],
  );
}
