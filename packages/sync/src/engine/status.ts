import type { Role } from "@coach/domain/api";
import { type SqlDriver, selectAll } from "../store/driver";
import { type Fields, fieldsOf, type Row, selectRows } from "../store/rows";
import { listReplacedEdits, type ReplacedEdit } from "../versions/replacedEdits";
import { type Link, readLinks } from "./links";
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
  /** For the owner: how many members wait to be confirmed after a restore. */
  heldMembers?: number;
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

type Seat = Pick<Link, "teamId" | "role">;

function isStuck(role: Role): string {
  return role === "viewer" ? "unsent = 'edit'" : "rejected IS NOT NULL";
}

export function readRejectedRows(sql: SqlDriver, { teamId, role }: Seat): Promise<Row[]> {
  return selectRows(sql, `${UNSENT} AND ${isStuck(role)}`, [teamId]);
}

async function readQueue(
  sql: SqlDriver,
  { teamId, role }: Seat,
): Promise<Pick<TeamStatus, "waiting" | "unsentEdits" | "rejected">> {
  const [counts] = await selectAll<{ total: number; edits: number; stuck: number }>(
    sql,
    `SELECT count(*) AS total, count(*) FILTER (WHERE unsent = 'edit') AS edits,
     count(*) FILTER (WHERE ${isStuck(role)}) AS stuck FROM ${UNSENT}`,
    [teamId],
  );
  const rows = counts?.stuck ? await readRejectedRows(sql, { teamId, role }) : [];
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
  for (const { teamId, userId, role, syncId, viewId, heldMembers, caughtUp } of links) {
    const runner = session?.runners.get(teamId);
    const unknownToAccount = session?.listed && session.context.userId !== userId;
    teams[teamId] = {
      role,
      syncId,
      viewId,
      heldMembers,
      problem: !session ? "signedOut" : unknownToAccount ? "gone" : runner?.problem(),
      downloading: !caughtUp,
      received: caughtUp ? 0 : (runner?.received ?? 0),
      ...(await readQueue(sql, { teamId, role })),
      replaced: replaced.filter((edit) => edit.teamId === teamId),
    };
  }
  return { teams, listing: session !== undefined && !session.listed, removals: await readRemovals(sql) };
}
