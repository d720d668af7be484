import type { Role } from "@coach/domain/api";
import { and, eq, type SQL, sql } from "drizzle-orm";
import type { Context } from "../context";
import { type Db, selectRows } from "../db/database";
import { removals } from "../db/schema";
import { type Receipt, readCursor, readMark } from "../lib/cursors";
import { ApiError } from "../lib/errors";

/** A user and the team that they ask about. */
export interface Seat {
  userId: string;
  teamId: string;
}

/** Where a device believes it stands in the team's log. */
export interface Standing {
  since?: string | null;
  mark?: string | null;
}

export interface Access {
  role: Role;
  head: Receipt;
  /** See `teams.bytes`. */
  bytes: number;
  devices: string[];
}

export const RANK: Record<Role, number> = { viewer: 0, staff: 1, owner: 2 };

export function teamNotFound(): ApiError {
  return new ApiError("not_found", "Team not found");
}

export async function refusalOfNonMember(db: Db, { userId, teamId }: Seat): Promise<ApiError> {
  const removed = await db.$count(removals, and(eq(removals.userId, userId), eq(removals.teamId, teamId)));
  return removed ? new ApiError("removed", "You are no longer a member of this team") : teamNotFound();
}

function isInLog(teamId: string, { seq, nonce }: Receipt): SQL {
  return sql`exists (select from pushes where team_id = ${teamId} and seq = ${seq} and nonce = ${nonce})`;
}

/** Refuses a stranger, then a held member, then a role below `needed`, and only then an unknown standing. */
export async function requireAccess(db: Db, seat: Seat, needed: Role, { since, mark }: Standing = {}): Promise<Access> {
  const cursor = since ? readCursor(since) : undefined;
  const receipts = [cursor?.head, mark ? readMark(mark) : undefined].filter((receipt) => receipt !== undefined);
  const known = and(sql`true`, ...receipts.map((receipt) => isInLog(seat.teamId, receipt)));
  const [row] = await selectRows<Receipt & Omit<Access, "head"> & { held: boolean; known: boolean }>(
    db,
    sql`select role, held, seq::float8, nonce, bytes::float8, devices, ${known} as known
        from members join teams on teams.id = members.team_id
        where team_id = ${seat.teamId} and user_id = ${seat.userId}`,
  );
  if (!row) throw await refusalOfNonMember(db, seat);
  if (row.held) throw new ApiError("held", "The server was restored. The team's owner has to confirm you.");
  if (RANK[row.role] < RANK[needed]) {
    throw new ApiError(
      "forbidden",
      needed === "owner" ? "Only the team's owner can do this" : "You can only view this team",
    );
  }
  if (!row.known || (cursor && cursor.role !== row.role)) {
    throw new ApiError("reset", "The server does not know this position. Sync again from the start.");
  }
  return { role: row.role, head: { seq: row.seq, nonce: row.nonce }, bytes: row.bytes, devices: row.devices };
}

/** Held until the commit. Read roles only after it, in a statement of their own, or they may be out of date. */
export async function lockTeam(tx: Db, teamId: string): Promise<void> {
  await tx.execute(sql`select from teams where id = ${teamId} for update`);
}

/** Runs a change that only the owner may make, and then lets waiting polls look at their access again. */
export async function changeAsOwner<Result>(
  { db, signals }: Context,
  seat: Seat,
  change: (tx: Db) => Promise<Result>,
): Promise<Result> {
  const result = await db.transaction(async (tx) => {
    await lockTeam(tx, seat.teamId);
    await requireAccess(tx, seat, "owner");
    return change(tx);
  });
  signals.announce(seat.teamId);
  return result;
}
