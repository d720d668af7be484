import { type Entity, setRecord } from "@coach/domain";
import { type CalendarEvent, pinEvent } from "@coach/domain/calendar";
import { useRecords } from "@/hooks/useTeam";
import { save } from "@/store/save";

export type Answer = Entity<"matchPlan">["aiAnswers"][number];

export function useSavedAnswers(
  event: CalendarEvent,
): [Answer[], (answers: Answer[], undoable?: string) => Promise<boolean>] {
  const records = useRecords();
  return [
    records.matchPlan[event.id]?.aiAnswers ?? [],
    (aiAnswers, undoable) =>
      save([...pinEvent(records, event), setRecord(event.teamId, "matchPlan", event.id, { aiAnswers })], { undoable }),
  ];
}
