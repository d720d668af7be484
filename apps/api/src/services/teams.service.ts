import type { TeamIds, TeamListing } from "@coach/domain/api";
import { and, eq, inArray, ne, or, sql } from "drizzle-orm";
import type { Context } from "../context";
import type { Db } from "../db/database";
import { recordKey } from "../db/recordKeys";
import { demotions, members, pushes, records, removals, teams } from "../db/schema";
import { ApiError } from "../lib/errors";
import { randomSyncId, randomToken } from "../lib/secrets";
import { changeAsOwner, type Seat } from "./access.service";
import { requireRoomForTeam } from "./quota.service";

/** The columns are unique each, but an ID must not be one team's sync ID and another's view ID either. */
async function drawUnusedIds(db: Db): Promise<TeamIds> {
  const ids = { syncId: randomSyncId(), viewId: randomSyncId() };
  const both = Object.values(ids);
  const taken = await db.$count(teams, or(inArray(teams.syncId, both), inArray(teams.viewId, both)));
  return taken || ids.syncId === ids.viewId ? drawUnusedIds(db) : ids;
}

export async function replaceIds(tx: Db, teamId: string): Promise<TeamIds> {
  const ids = await drawUnusedIds(tx);
  await tx.update(teams).set(ids).where(eq(teams.id, teamId));
  await tx.delete(demotions).where(eq(demotions.teamId, teamId));
  return ids;
}

/** The name in the team's own record, which may not have been pushed yet. */
export async function readTeamName(db: Db, teamId: string): Promise<string> {
  const [row] = await db
    .select({ body: records.body })
    .from(records)
    .where(and(eq(records.teamId, teamId), eq(records.key, recordKey("team", teamId))));
  const name: unknown = row && JSON.parse(row.body).data.name;
  return typeof name === "string" ? name : "";
}

export async function forgetRemoval(tx: Db, { userId, teamId }: Seat): Promise<void> {
  await tx.delete(removals).where(and(eq(removals.userId, userId), eq(removals.teamId, teamId)));
}

export function shareTeam({ db }: Context, seat: Seat): Promise<{ created: boolean; ids: TeamIds }> {
  const { userId, teamId } = seat;
  return db.transaction(async (tx) => {
    const ids = await drawUnusedIds(tx);
    const start = { seq: 0, nonce: randomToken(9) };
    const [team] = await tx
      .insert(teams)
      .values({ id: teamId, ...ids, ...start })
      .onConflictDoNothing({ target: teams.id })
      .returning({ id: teams.id });
    if (team) {
      await requireRoomForTeam(tx, userId);
      await tx.insert(pushes).values({ teamId, ...start });
      await tx.insert(members).values({ teamId, userId, role: "owner" });
      await forgetRemoval(tx, seat);
      return { created: true, ids };
    }
    const [own] = await tx
      .select({ syncId: teams.syncId, viewId: teams.viewId })
      .from(teams)
      .innerJoin(members, eq(members.teamId, teams.id))
      .where(and(eq(teams.id, teamId), eq(members.userId, userId), eq(members.role, "owner")));
    if (!own) throw new ApiError("team_taken", "Someone else has shared this team");
    return { created: false, ids: own };
  });
}

export async function listTeams({ db }: Context, userId: string): Promise<TeamListing[]> {
  const rows = await db
    .select({ id: teams.id, role: members.role, held: members.held, syncId: teams.syncId, viewId: teams.viewId })
    .from(members)
    .innerJoin(teams, eq(teams.id, members.teamId))
    .where(eq(members.userId, userId))
    .orderBy(members.joinedAt);
  return Promise.all(
    rows.map(async ({ id, role, held, syncId, viewId }) => {
      const team = { id, name: await readTeamName(db, id), role };
      if (held) return { ...team, held };
      if (role === "viewer") return { ...team, viewId };
      const heldMembers =
        role === "owner" && (await db.$count(members, and(eq(members.teamId, id), eq(members.held, true))));
      return { ...team, syncId, viewId, ...(heldMembers && { heldMembers }) };
    }),
  );
}

export function rotateIds(context: Context, seat: Seat): Promise<TeamIds> {
  return changeAsOwner(context, seat, (tx) => replaceIds(tx, seat.teamId));
}

/** Members will hear `removed`. The owner will not, since the owner's devices keep the team. */
export async function eraseTeam(tx: Db, teamId: string): Promise<void> {
  const others = and(eq(members.teamId, teamId), ne(members.role, "owner"));
  await tx.execute(sql`insert into removals (user_id, team_id) select user_id, team_id from members where ${others}`);
  await tx.delete(records).where(eq(records.teamId, teamId));
  await tx.delete(pushes).where(eq(pushes.teamId, teamId));
  await tx.delete(teams).where(eq(teams.id, teamId));
}

export function stopSharing(context: Context, seat: Seat): Promise<void> {
  return changeAsOwner(context, seat, (tx) => eraseTeam(tx, seat.teamId));
}

/** A backup knows nothing of who was removed, or which address was revoked, after it was taken. */
export async function distrustRestoredAccess(tx: Db): Promise<void> {
  for (const { id } of await tx.select({ id: teams.id }).from(teams)) await replaceIds(tx, id);
  await tx.update(teams).set({ calendarSecret: null });
  await tx.update(members).set({ held: true }).where(ne(members.role, "owner"));
}
