import {
  isSyncId,
  type JoinRequest,
  type JoinResponse,
  type Member,
  normalizeSyncId,
  type Role,
  type TeamIds,
} from "@coach/domain/api";
import { and, eq, or, type SQL, sql } from "drizzle-orm";
import type { Context } from "../context";
import type { Db } from "../db/database";
import { demotions, media, members, removals, teams, users } from "../db/schema";
import { ApiError } from "../lib/errors";
import {
  changeAsOwner,
  lockTeam,
  RANK,
  refusalOfNonMember,
  requireAccess,
  type Seat,
  teamNotFound,
} from "./access.service";
import { eraseTeam, forgetRemoval, readTeamName, replaceIds } from "./teams.service";

const KEPT_DEVICES = 10;

function isSeat({ userId, teamId }: Seat): SQL | undefined {
  return and(eq(members.teamId, teamId), eq(members.userId, userId));
}

function isDemotion({ userId, teamId }: Seat): SQL | undefined {
  return and(eq(demotions.teamId, teamId), eq(demotions.userId, userId));
}

function mustHandOver(): ApiError {
  return new ApiError("owner_must_hand_over", "Hand the team over to someone else first");
}

/** Longest-standing first. */
async function readMembers(db: Db, teamId: string): Promise<Member[]> {
  const rows = await db
    .select({
      userId: members.userId,
      name: users.name,
      role: members.role,
      held: members.held,
      devices: members.devices,
    })
    .from(members)
    .innerJoin(users, eq(users.id, members.userId))
    .where(eq(members.teamId, teamId))
    .orderBy(members.joinedAt, members.userId);
  return rows.map(({ held, devices, ...member }) => ({
    ...member,
    ...(held && { held }),
    ...(devices.length > 0 && { devices }),
  }));
}

async function requireMember(db: Db, teamId: string, userId: string): Promise<Seat> {
  const found = (await readMembers(db, teamId)).some((member) => member.userId === userId);
  if (!found) throw new ApiError("not_found", "Member not found");
  return { teamId, userId };
}

async function dropMember(tx: Db, seat: Seat): Promise<void> {
  await tx.delete(members).where(isSeat(seat));
  await tx.insert(removals).values(seat);
}

export async function joinTeam({ db, signals }: Context, userId: string, request: JoinRequest): Promise<JoinResponse> {
  const id = normalizeSyncId(request.syncId);
  if (!isSyncId(id)) throw teamNotFound();
  const joined = await db.transaction(async (tx) => {
    const [team] = await tx
      .select({ id: teams.id, viewId: teams.viewId })
      .from(teams)
      .where(or(eq(teams.syncId, id), eq(teams.viewId, id)))
      .for("update");
    if (!team) throw teamNotFound();
    const seat = { userId, teamId: team.id };
    const viewOnly = team.viewId === id || (await tx.$count(demotions, isDemotion(seat))) > 0;
    const offered = viewOnly ? "viewer" : (request.role ?? "staff");
    const [member] = await tx.select().from(members).where(isSeat(seat));
    // A held member's role comes from a backup, and counts for nothing.
    const role = member && !member.held && RANK[member.role] > RANK[offered] ? member.role : offered;
    await tx
      .insert(members)
      .values({ ...seat, role })
      .onConflictDoUpdate({ target: [members.teamId, members.userId], set: { role, held: false } });
    await forgetRemoval(tx, seat);
    return { team: { id: team.id, name: await readTeamName(tx, team.id) }, role };
  });
  signals.announce(joined.team.id);
  return joined;
}

export async function noteDevice(tx: Db, seat: Seat, device: string): Promise<void> {
  await tx
    .update(members)
    .set({ devices: sql`(array_prepend(${device}::text, devices))[1:${sql.raw(String(KEPT_DEVICES))}]` })
    .where(isSeat(seat));
}

export async function listMembers({ db }: Context, seat: Seat): Promise<Member[]> {
  await requireAccess(db, seat, "viewer");
  return readMembers(db, seat.teamId);
}

export function changeRole(context: Context, owner: Seat, userId: string, role: Role): Promise<Member[]> {
  return changeAsOwner(context, owner, async (tx) => {
    const seat = await requireMember(tx, owner.teamId, userId);
    if (userId === owner.userId && role !== "owner") throw mustHandOver();
    if (role === "owner") await tx.update(members).set({ role: "staff" }).where(isSeat(owner));
    await tx.update(members).set({ role, held: false }).where(isSeat(seat));
    if (role === "viewer") await tx.insert(demotions).values(seat).onConflictDoNothing();
    else await tx.delete(demotions).where(isDemotion(seat));
    return readMembers(tx, owner.teamId);
  });
}

export function confirmMember(context: Context, owner: Seat, userId: string): Promise<Member[]> {
  return changeAsOwner(context, owner, async (tx) => {
    const seat = await requireMember(tx, owner.teamId, userId);
    await tx.update(members).set({ held: false }).where(isSeat(seat));
    return readMembers(tx, owner.teamId);
  });
}

/** Also replaces both IDs, or the member could walk back in. */
export function removeMember(context: Context, owner: Seat, userId: string): Promise<TeamIds> {
  return changeAsOwner(context, owner, async (tx) => {
    await dropMember(tx, await requireMember(tx, owner.teamId, userId));
    return replaceIds(tx, owner.teamId);
  });
}

/** A held member may leave too. */
export async function leaveTeam({ db, signals }: Context, seat: Seat): Promise<void> {
  await db.transaction(async (tx) => {
    await lockTeam(tx, seat.teamId);
    const [member] = await tx.select().from(members).where(isSeat(seat));
    if (!member) throw await refusalOfNonMember(tx, seat);
    if (member.role === "owner") throw mustHandOver();
    await dropMember(tx, seat);
  });
  signals.announce(seat.teamId);
}

/** A team that the user owns passes to its longest-standing staff member, or goes if there is none. */
async function withdraw(tx: Db, seat: Seat): Promise<void> {
  const { userId, teamId } = seat;
  await lockTeam(tx, teamId);
  const others = (await readMembers(tx, teamId)).filter((member) => member.userId !== userId);
  const owner =
    others.find(({ role }) => role === "owner") ?? others.find(({ role, held }) => role === "staff" && !held);
  if (!owner) return eraseTeam(tx, teamId);
  await tx.delete(members).where(isSeat(seat));
  await tx
    .update(members)
    .set({ role: "owner" })
    .where(isSeat({ teamId, userId: owner.userId }));
  // The pictures belong to the team, and would otherwise go with the account.
  await tx
    .update(media)
    .set({ userId: owner.userId })
    .where(and(eq(media.teamId, teamId), eq(media.userId, userId)));
}

/** Before an account is deleted. Gives the teams that it touched: its own, and former ones that hold its uploads. */
export async function withdrawFromAllTeams(tx: Db, userId: string): Promise<string[]> {
  const rows = await tx
    .select({ teamId: media.teamId })
    .from(media)
    .where(eq(media.userId, userId))
    .union(tx.select({ teamId: members.teamId }).from(members).where(eq(members.userId, userId)));
  // Locked in one order, so that two such transactions cannot wait for each other.
  const teamIds = rows.flatMap(({ teamId }) => teamId ?? []).sort();
  for (const teamId of teamIds) await withdraw(tx, { userId, teamId });
  return teamIds;
}
