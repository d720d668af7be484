import type { Edit, TeamRecords } from "@coach/domain";

/** The records as they would be after these edits. */
export function withEdits(records: TeamRecords, edits: Edit[]): TeamRecords {
  const next: Record<string, Record<string, object>> = { ...records };
  for (const type of new Set(edits.map((edit) => edit.type))) next[type] = { ...records[type] };
  for (const edit of edits) {
    const { teamId, type, id } = edit;
    const table = next[type] ?? {};
    if ("remove" in edit) delete table[id];
    else if (!(edit.ifAbsent && table[id])) table[id] = { updatedAt: "", ...table[id], ...edit.set, id, teamId };
  }
  return next as TeamRecords;
}
