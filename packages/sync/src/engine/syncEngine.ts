import type { JoinRequest, JoinResponse, User } from "@coach/domain/api";
import type { Transaction } from "../store/database";
import type { LocalStore } from "../store/localStore";
import { dismissEdits, restoreEdits } from "../versions/replacedEdits";
import { releaseAccount, switchAccount } from "./accounts";
import type { SessionContext } from "./context";
import { discardRejected, type RejectedKey } from "./discard";
import { Lifetime } from "./lifetime";
import { dropLink } from "./links";
import { joinTeam, leaveTeam, shareTeam, stopSharing } from "./membership";
import { clearRemovals } from "./removals";
import { type Session, startSession } from "./session";
import { readStatus, type SyncStatus } from "./status";
import { startTask, type Timers } from "./task";
import { createCall, ServerError, type Transport } from "./transport";

const UNDO_COPY_MS = 30 * 86_400_000;
/** A burst of edits is counted once, and after it has been sent on its way. */
const STATUS_DELAY_MS = 50;

export interface SyncEngineOptions extends Partial<Pick<SessionContext, "onMissingMedia">> {
  store: LocalStore;
  timers: Timers;
  onStatus?(status: SyncStatus): void;
}

export interface SyncEngine {
  /** Starts to sync this account's teams, and puts those of any other account away. */
  signIn(user: Pick<User, "id" | "email">, transport: Transport): Promise<void>;
  /** Keeps every team and every unsent edit. */
  signOut(): void;
  accountDeleted(userId: string): Promise<void>;
  /** In the background edits are still pushed, and nothing is polled. */
  setForeground(foreground: boolean): void;
  /** Asks the server again now, for roles and IDs too. */
  refresh(): void;
  status(): Promise<SyncStatus>;
  /** Gives the team's id, which changes if the old one is taken. */
  share(teamId: string): Promise<string>;
  join(request: JoinRequest): Promise<JoinResponse>;
  leave(teamId: string): Promise<void>;
  stopSharing(teamId: string): Promise<void>;
  /** Makes a team that the server no longer has a local one. */
  keepLocally(teamId: string): Promise<void>;
  restore(serials: number[]): Promise<void>;
  dismiss(serials: number[]): Promise<void>;
  resendRejected(teamId: string): Promise<void>;
  /** Puts the server's versions in the place of these rejected edits. It needs a connection. */
  discardRejected(teamId: string, keys: RejectedKey[]): Promise<void>;
  dismissRemovals(): Promise<void>;
  close(): void;
}

export function createSyncEngine({ store, timers, onStatus, onMissingMedia }: SyncEngineOptions): SyncEngine {
  const { database } = store;
  const lifetime = new Lifetime();
  let foreground = new Lifetime(lifetime);
  let signedIn: Lifetime | undefined;
  let session: Session | undefined;

  const reporter = startTask(lifetime, timers, async () => {
    if (!onStatus) return "idle";
    await new Promise<void>((resume) => timers.after(STATUS_DELAY_MS, resume));
    if (!lifetime.ended) onStatus(await engine.status());
    return "idle";
  });
  lifetime.onEnd(database.subscribe(reporter.wake));

  // What was deleted is not kept for ever: it is mostly children's data.
  startTask(lifetime, timers, async () => {
    const before = new Date(database.deviceTime() - UNDO_COPY_MS).toISOString();
    await database.transact(({ sql }) =>
      sql.run("UPDATE records INDEXED BY records_undoable SET data = '{}' WHERE deleted_at < ? AND data <> '{}'", [
        before,
      ]),
    );
    return "idle";
  });

  function reported<Result>(work: Promise<Result>): Promise<Result> {
    return work.finally(reporter.wake);
  }

  async function asMember<Result>(work: (session: Session) => Promise<Result>): Promise<Result> {
    if (!session) throw new ServerError("unauthorized");
    return reported(work(session));
  }

  async function change(work: (transaction: Transaction) => Promise<unknown>): Promise<void> {
    await reported(database.transact(work));
    engine.refresh();
  }

  const engine: SyncEngine = {
    async signIn(user, transport) {
      engine.signOut();
      const current = new Lifetime(lifetime);
      signedIn = current;
      await switchAccount(database, user.email);
      if (current.ended) return;
      const context: SessionContext = {
        database,
        timers,
        lifetime: current,
        call: createCall(transport, timers, current),
        userId: user.id,
        onMissingMedia: onMissingMedia ?? (async () => undefined),
      };
      session = startSession(context, { foreground: () => foreground, onProgress: reporter.wake });
    },
    signOut() {
      signedIn?.end();
      session = undefined;
      reporter.wake();
    },
    accountDeleted(userId) {
      engine.signOut();
      return reported(releaseAccount(database, userId));
    },
    setForeground(isForeground) {
      if (!isForeground) foreground.end();
      else if (foreground.ended) {
        foreground = new Lifetime(lifetime);
        engine.refresh();
      }
    },
    refresh() {
      session?.refreshTeams();
      for (const runner of session?.runners.values() ?? []) runner.retry();
    },
    status: () => database.read((sql) => readStatus(sql, session)),
    share: (teamId) => asMember((session) => shareTeam(session, teamId)),
    join: (request) => asMember((session) => joinTeam(session, request)),
    leave: (teamId) => asMember((session) => leaveTeam(session, teamId)),
    stopSharing: (teamId) => asMember((session) => stopSharing(session, teamId)),
    keepLocally: (teamId) => change(({ sql }) => dropLink(sql, teamId)),
    restore: (serials) => reported(restoreEdits(database, serials)),
    dismiss: (serials) => reported(dismissEdits(database, serials)),
    resendRejected: (teamId) =>
      change(({ sql }) =>
        sql.run("UPDATE records SET rejected = NULL WHERE team_id = ? AND rejected IS NOT NULL", [teamId]),
      ),
    discardRejected: (teamId, keys) => asMember(({ context }) => discardRejected(context, teamId, keys)),
    dismissRemovals: () => reported(database.transact(({ sql }) => clearRemovals(sql))),
    close: () => lifetime.end(),
  };
  return engine;
}
