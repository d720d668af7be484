import type { Role } from "@coach/domain/api";
import { type SqlDriver, selectAll } from "../store/driver";
import { type Fields, fieldsOf, selectRows } from "../store/rows";
import { listReplacedEdits, type ReplacedEdit } from "../versions/replacedEdits";
import { readLinks } from "./links";
import { type Removal, readRemovals } from "./removals";
import type { Session } from "./session";
import type { SyncProblem } from "./teamRunner";

/** An edit that stays on this device. `code` is the server's, or `forbidden` once the coach may only view. */
export interface RejectedEdit {
  type: string;
  id: string;
  code: string;
  data: Fields;
}

export interface TeamStatus {
  role: Role;
  syncId?: string;
  viewId?: string;
  problem?: SyncProblem | "signedOut";
  /** The first pull has not ended. `received` counts its records. */
  downloading: boolean;
  received: number;
  /** Records that the server may lack, whoever wrote them. */
  waiting: number;
  /** Edits made here that the server lacks, rejected ones included. */
  unsentEdits: number;
  rejected: RejectedEdit[];
  replaced: ReplacedEdit[];
}

export interface SyncStatus {
  /** Shared teams only. */
  teams: Record<string, TeamStatus>;
  /** Signed in, and the server has not yet said which teams the account has. */
  listing: boolean;
  removals: Removal[];
}

const UNSENT = "records INDEXED BY records_unsent WHERE unsent IS NOT NULL AND team_id = ?";

async function readQueue(
  sql: SqlDriver,
  teamId: string,
  role: Role,
): Promise<Pick<TeamStatus, "waiting" | "unsentEdits" | "rejected">> {
  const stuck = role === "viewer" ? "unsent = 'edit'" : "rejected IS NOT NULL";
  const [counts] = await selectAll<{ total: number; edits: number; stuck: number }>(
    sql,
    `SELECT count(*) AS total, count(*) FILTER (WHERE unsent = 'edit') AS edits,
     count(*) FILTER (WHERE ${stuck}) AS stuck FROM ${UNSENT}`,
    [teamId],
  );
  const rows = counts?.stuck ? await selectRows(sql, `${UNSENT} AND ${stuck}`, [teamId]) : [];
  return {
    waiting: role === "viewer" ? 0 : (counts?.total ?? 0) - rows.length,
    unsentEdits: counts?.edits ?? 0,
    rejected: rows.map((row) => ({
      type: row.type,
      id: row.id,
      code: row.rejected ?? "forbidden",
      data: fieldsOf(row),
    })),
  };
}

export async function readStatus(sql: SqlDriver, session: Session | undefined): Promise<SyncStatus> {
  const links = await readLinks(sql);
  const replaced = links.length > 0 ? await listReplacedEdits(sql) : [];
  const teams: SyncStatus["teams"] = {};
  for (const { teamId, userId, role, syncId, viewId, caughtUp } of links) {
    const runner = session?.runners.get(teamId);
    const unknownToAccount = session?.listed && session.context.userId !== userId;
    teams[teamId] = {
      role,
      syncId,
      viewId,
      problem: !session ? "signedOut" : unknownToAccount ? "gone" : runner?.problem(),
      downloading: !caughtUp,
      received: caughtUp ? 0 : (runner?.received ?? 0),
      ...(await readQueue(sql, teamId, role)),
      replaced: replaced.filter((edit) => edit.teamId === teamId),
    };
  }
  return { teams, listing: session !== undefined && !session.listed, removals: await readRemovals(sql) };
}
