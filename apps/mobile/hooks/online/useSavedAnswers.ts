import { setRecord } from "@coach/domain";
import { type CalendarEvent, pinEvent } from "@coach/domain/calendar";
import { type Answer, answersOf } from "@coach/domain/match";
import { useRecords } from "@/hooks/useTeam";
import { save } from "@/store/save";

export function useSavedAnswers(
  event: CalendarEvent,
): [Answer[], (answers: Answer[], undoable?: string) => Promise<boolean>] {
  const records = useRecords();
  return [
    answersOf(records, event.id),
    (answers, undoable) =>
      save([...pinEvent(records, event), setRecord(event.teamId, "savedAnswers", event.id, { answers })], { undoable }),
  ];
}
