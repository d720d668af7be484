import type { RecordData, TeamRecords } from "../records/registry";

export type Answer = RecordData<"savedAnswers">["answers"][number];

export function analysisOf(records: Pick<TeamRecords, "opponentAnalysis" | "matchPlan">, eventId: string): string {
  return records.opponentAnalysis[eventId]?.text ?? records.matchPlan[eventId]?.opponentNotes ?? "";
}

export function answersOf(records: Pick<TeamRecords, "savedAnswers" | "matchPlan">, eventId: string): Answer[] {
  return records.savedAnswers[eventId]?.answers ?? records.matchPlan[eventId]?.aiAnswers ?? [];
}
