import type { StoredRecord } from "@coach/domain";
import { type SqlDriver, selectJson } from "./driver";

export interface LoadFilter {
  teamId?: string;
  types?: readonly string[];
  /** With `teamId` and `types`, each prefix is one range of the index. */
  idPrefixes?: readonly string[];
  /** The deleted records instead of the live ones, each with its undo copy for as long as that is kept. */
  deleted?: boolean;
}

const RECORD_JSON = "'[' || json_array(team_id, records.type, records.id, updated_at) || ',' || data || ']'";

/** Hops through the index from team to team. With the teams named, SQLite skips the rows of other types unread. */
const EVERY_TEAM = `WITH RECURSIVE teams(id) AS (
  SELECT min(team_id) FROM records
  UNION ALL SELECT (SELECT min(team_id) FROM records WHERE team_id > teams.id) FROM teams WHERE id IS NOT NULL
) SELECT id FROM teams`;

/** Drops a prefix that a shorter one covers, which would give its records twice. */
function distinctPrefixes(prefixes: readonly string[]): string[] {
  const distinct: string[] = [];
  for (const prefix of [...prefixes].sort()) {
    const last = distinct[distinct.length - 1];
    if (last === undefined || !prefix.startsWith(last)) distinct.push(prefix);
  }
  return distinct;
}

export async function loadRecords(sql: SqlDriver, filter: LoadFilter): Promise<StoredRecord[]> {
  const { teamId, types, idPrefixes, deleted } = filter;
  const conditions = [deleted ? "deleted_at IS NOT NULL" : "deleted_at IS NULL"];
  const params: string[] = [];
  function where(condition: string, param: string): void {
    conditions.push(condition);
    params.push(param);
  }
  if (idPrefixes) {
    where(
      "records.id >= prefix.value AND records.id < prefix.value || char(1114111)",
      JSON.stringify(distinctPrefixes(idPrefixes)),
    );
  }
  if (teamId !== undefined) where("team_id = ?", teamId);
  else conditions.push(`team_id IN (${EVERY_TEAM})`);
  if (types) where("records.type IN (SELECT value FROM json_each(?))", JSON.stringify(types));

  const source = `${idPrefixes ? "json_each(?) AS prefix CROSS JOIN " : ""}records WHERE ${conditions.join(" AND ")}`;
  const items = await selectJson<[[string, string, string, string], unknown]>(sql, RECORD_JSON, source, params);
  return items.map(([[teamId, type, id, updatedAt], data]) => ({ teamId, type, id, updatedAt, data }));
}
