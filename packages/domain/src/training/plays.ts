import { type Edit, setRecord } from "../records/edits";
import type { RecordData, TeamRecords } from "../records/registry";

export const PLAY_LIMIT = 10;

/** A saved play can always be changed, even where staff saving offline have pushed the team past the limit. */
export function canSavePlay({ tacticPlay }: Pick<TeamRecords, "tacticPlay">, id: string): boolean {
  return id in tacticPlay || Object.keys(tacticPlay).length < PLAY_LIMIT;
}

export function savePlay(
  records: Pick<TeamRecords, "tacticPlay">,
  teamId: string,
  id: string,
  play: RecordData<"tacticPlay">,
): Edit[] | "limitReached" {
  return canSavePlay(records, id) ? [setRecord(teamId, "tacticPlay", id, play)] : "limitReached";
}
