import {
  emptyTeamRecords,
  type RecordType,
  readEntity,
  recordSchemas,
  type StoredRecord,
  type TeamRecords,
} from "@coach/domain";
import { createAction, type UnknownAction } from "@reduxjs/toolkit";

type RecordsState = Record<string, TeamRecords>;

export const recordsChanged = createAction<{ records: StoredRecord[]; forgottenTeamId?: string }>("records/changed");

/** Mirrors SQLite. It copies each touched table once by hand, since drafts cost too much for thousands of rows. */
export function recordsReducer(state: RecordsState = {}, action: UnknownAction): RecordsState {
  if (!recordsChanged.match(action)) return state;
  const { records, forgottenTeamId } = action.payload;
  const next = { ...state };
  if (forgottenTeamId) delete next[forgottenTeamId];

  const copies = new Set<object>();
  const writable = <Value extends object>(value: Value): Value => {
    if (copies.has(value)) return value;
    const copy = { ...value };
    copies.add(copy);
    return copy;
  };

  for (const record of records) {
    if (!Object.hasOwn(recordSchemas, record.type)) continue;
    const type = record.type as RecordType;
    const team = writable(next[record.teamId] ?? emptyTeamRecords());
    const table: Record<string, unknown> = writable(team[type]);
    next[record.teamId] = Object.assign(team, { [type]: table });
    const entity = readEntity(record);
    if (entity) table[record.id] = entity;
    else delete table[record.id];
  }
  return next;
}
