import { type JoinRequest, type JoinResponse, joinResponseSchema, sharedTeamSchema } from "@coach/domain/api";
import { z } from "zod";
import type { Transaction } from "../store/database";
import { dropTeam } from "../store/dropTeam";
import { saveRows, selectRows, toStoredRecord } from "../store/rows";
import { dropLink, startOver } from "./links";
import { linkTeam, type Session } from "./session";
import { codeOf } from "./transport";

async function moveTeam(transaction: Transaction, from: string, to: string): Promise<void> {
  const { sql, announce } = transaction;
  const rows = await selectRows(sql, "records WHERE team_id = ?", [from]);
  const moved = rows.map((row) => ({ ...row, teamId: to, id: row.type === "team" ? to : row.id }));
  await saveRows(sql, moved);
  await sql.run("UPDATE replaced_edits SET team_id = ? WHERE team_id = ? AND edit ->> 'type' <> 'team'", [to, from]);
  announce({ records: moved.map(toStoredRecord) });
  await dropTeam(transaction, from);
}

/** Gives the team's id, which is a new one if another account has shared a team under the old one. */
export async function shareTeam(session: Session, localId: string): Promise<string> {
  const { call, database, userId } = session.context;
  const share = (teamId: string) => call({ method: "POST", path: "/sync/teams", body: { teamId } }, sharedTeamSchema);
  const shared = await share(localId).catch((error: unknown) => {
    if (codeOf(error) !== "team_taken") throw error;
    return share(database.newId());
  });
  await session.commitMembership(async (transaction) => {
    if (shared.teamId !== localId) await moveTeam(transaction, localId, shared.teamId);
    await startOver(database, transaction, { ...shared, userId });
  });
  session.runners.get(shared.teamId)?.retry();
  return shared.teamId;
}

export async function joinTeam(session: Session, body: JoinRequest): Promise<JoinResponse> {
  const { call, database, userId } = session.context;
  const joined = await call({ method: "POST", path: "/sync/join", body }, joinResponseSchema);
  const { id } = joined.team;
  await session.commitMembership((transaction) => linkTeam(database, transaction, userId, { id, role: joined.role }));
  session.runners.get(id)?.retry();
  return joined;
}

/** The team's own tasks stop meanwhile, or they would report what the coach has just asked for as news. */
async function endMembership(
  session: Session,
  teamId: string,
  path: string,
  work: (transaction: Transaction) => Promise<void>,
): Promise<void> {
  const runner = session.runners.get(teamId);
  runner?.stop();
  try {
    await session.context.call({ method: "DELETE", path: `/sync/teams/${teamId}${path}` }, z.object({}));
  } catch (error) {
    // An earlier try went through, and its reply was lost.
    if (codeOf(error) !== "removed" && codeOf(error) !== "not_found") {
      await session.commitMembership(async () => void session.runners.delete(teamId));
      throw error;
    }
  }
  await session.commitMembership((transaction) => {
    session.runners.delete(teamId);
    return work(transaction);
  });
}

/** Writes no deletes, so the others keep everything. */
export function leaveTeam(session: Session, teamId: string): Promise<void> {
  const path = `/members/${session.context.userId}`;
  return endMembership(session, teamId, path, (transaction) => dropTeam(transaction, teamId));
}

/** The owner keeps the team, whole, as a local one. */
export function stopSharing(session: Session, teamId: string): Promise<void> {
  return endMembership(session, teamId, "", ({ sql }) => dropLink(sql, teamId));
}
