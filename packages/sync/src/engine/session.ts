import { type TeamListing, teamsResponseSchema } from "@coach/domain/api";
import type { Database, Transaction } from "../store/database";
import type { SessionContext } from "./context";
import type { Lifetime } from "./lifetime";
import { readLink, readLinks, saveLink, startOver } from "./links";
import { startTask } from "./task";
import { startTeamRunner, type TeamRunner } from "./teamRunner";
import { ServerError } from "./transport";
import { createWatcher } from "./watcher";

/** More held polls would leave no connection for pushes and pictures. */
const MOST_OWN_POLLS = 2;

export interface SessionHost {
  foreground(): Lifetime;
  onProgress(): void;
}

/** All syncing for one signed-in account. */
export interface Session {
  context: SessionContext;
  runners: Map<string, TeamRunner>;
  /** The server has said which teams the account has. */
  listed: boolean;
  refreshTeams(): void;
  /** Commits a change of membership that the server has accepted. */
  commitMembership(work: (transaction: Transaction) => Promise<void>): Promise<void>;
}

export async function linkTeam(
  database: Database,
  transaction: Transaction,
  userId: string,
  { id: teamId, role, syncId, viewId, heldMembers }: Omit<TeamListing, "name">,
): Promise<void> {
  const link = await readLink(transaction.sql, teamId);
  const membership = { teamId, userId, role, syncId, viewId, heldMembers };
  if (link?.userId === userId) await saveLink(transaction.sql, { ...link, ...membership });
  else await startOver(database, transaction, membership);
}

export function startSession(context: SessionContext, host: SessionHost): Session {
  const { database, lifetime, timers, userId } = context;
  const runners = new Map<string, TeamRunner>();
  const watch = createWatcher(context);
  let membershipChanges = 0;

  const alignRunners = startTask(lifetime, timers, async () => {
    const links = (await database.read(readLinks)).filter((link) => link.userId === userId);
    for (const [teamId, runner] of runners) {
      if (links.some((link) => link.teamId === teamId)) continue;
      runner.stop();
      runners.delete(teamId);
    }
    for (const { teamId } of links) {
      runners.get(teamId)?.push();
      if (runners.has(teamId)) continue;
      const runner = startTeamRunner(context, teamId, {
        ...host,
        sharedWatch: () => (runners.size > MOST_OWN_POLLS ? watch : undefined),
        onLinkDoubted: listTeams.wake,
      });
      runners.set(teamId, runner);
    }
    host.onProgress();
    return "idle";
  });

  // A team that the list lacks keeps its link: only the code `removed`, on a pull, clears anything.
  const listTeams = startTask(lifetime, timers, async (failures) => {
    if (host.foreground().ended) return "idle";
    const changesBefore = membershipChanges;
    const { teams } = await context.call({ method: "GET", path: "/sync/teams" }, teamsResponseSchema, { failures });
    const current = await database.transact(async (transaction) => {
      // A list from before the coach left a team would bring that team back.
      if (lifetime.ended || membershipChanges !== changesBefore) return false;
      for (const team of teams) await linkTeam(database, transaction, userId, team);
      return true;
    });
    if (!current) return "again";
    session.listed = true;
    alignRunners.wake();
    return "idle";
  });

  lifetime.onEnd(
    database.subscribe(({ records, forgottenTeamId }) => {
      if (forgottenTeamId) alignRunners.wake();
      for (const teamId of new Set(records.map((record) => record.teamId))) runners.get(teamId)?.push();
    }),
  );

  const session: Session = {
    context,
    runners,
    listed: false,
    refreshTeams: listTeams.wake,
    async commitMembership(work) {
      await database.transact((transaction) => {
        if (lifetime.ended) throw new ServerError("cancelled");
        membershipChanges++;
        return work(transaction);
      });
      alignRunners.wake();
      listTeams.wake();
    },
  };
  return session;
}
