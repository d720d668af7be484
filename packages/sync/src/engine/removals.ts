import type { Transaction } from "../store/database";
import { type SqlDriver, selectAll } from "../store/driver";
import { dropTeam } from "../store/dropTeam";
import { readMeta, saveMeta } from "../store/meta";
import { fieldsOf, readRows } from "../store/rows";

/** A team that was cleared from this device because the coach is no longer a member. Kept until they have seen it. */
export interface Removal {
  teamName: string;
  unsentEdits: number;
}

export async function readRemovals(sql: SqlDriver): Promise<Removal[]> {
  return JSON.parse((await readMeta(sql, "removals")) ?? "[]");
}

export function clearRemovals(sql: SqlDriver): Promise<void> {
  return saveMeta(sql, "removals", "[]");
}

export async function removeTeam(transaction: Transaction, teamId: string): Promise<void> {
  const { sql } = transaction;
  const [team] = (await readRows(sql, [{ teamId, type: "team", id: teamId }])).values();
  const [unsent] = await selectAll<{ count: number }>(
    sql,
    "SELECT count(*) AS count FROM records WHERE team_id = ? AND unsent = 'edit'",
    [teamId],
  );
  const removal: Removal = { teamName: String(fieldsOf(team).name ?? ""), unsentEdits: unsent?.count ?? 0 };
  await saveMeta(sql, "removals", JSON.stringify([...(await readRemovals(sql)), removal]));
  await dropTeam(transaction, teamId);
}
