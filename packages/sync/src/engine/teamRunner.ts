import { commitReply, type SessionContext } from "./context";
import { Lifetime } from "./lifetime";
import { type Link, readLink, startOver } from "./links";
import { pullPages } from "./pull";
import { pushQueue } from "./push";
import { removeTeam } from "./removals";
import { type StepOutcome, startTask } from "./task";
import { codeOf } from "./transport";
import { POLL_SECONDS, type Watch } from "./watcher";

/** `held` and `gone` need the coach. `offline` and `failing` pass by themselves. */
export type SyncProblem = "offline" | "failing" | "held" | "gone";

const PROBLEM_OF_CODE: Record<string, SyncProblem> = {
  network: "offline",
  timeout: "offline",
  bad_reply: "offline",
  held: "held",
  not_found: "gone",
};
const GONE_RETRY_MS = 30_000;
/** The owner often confirms a member who is standing next to them. */
const HELD_RETRY_MS = 5000;
const UNHELD_POLL_MS = 250;

export interface RunnerHost {
  /** Ends when the app goes to the background, where nothing is pulled. */
  foreground(): Lifetime;
  /** Given while there are too many teams for each to hold a poll of its own. */
  sharedWatch(): Watch | undefined;
  /** The server may know another role or other IDs than the link does. */
  onLinkDoubted(): void;
  onProgress(): void;
}

export interface TeamRunner {
  problem(): SyncProblem | undefined;
  /** Records pulled since the team started over. */
  received: number;
  push(): void;
  retry(): void;
  stop(): void;
}

/** Keeps one team current, with a push task and a pull task that never wait for each other. */
export function startTeamRunner(session: SessionContext, teamId: string, host: RunnerHost): TeamRunner {
  const lifetime = new Lifetime(session.lifetime);
  const context = { ...session, lifetime };
  const { database, timers } = context;
  const problems: { push?: SyncProblem; pull?: SyncProblem } = {};
  let polling: Lifetime | undefined;
  let watching: Lifetime | undefined;
  let upToDate = false;

  async function onRefusal(link: Link, error: unknown): Promise<StepOutcome> {
    const code = codeOf(error);
    if (code === "cancelled") return "again";
    if (code === "held") return HELD_RETRY_MS;
    if (code === "not_found") return GONE_RETRY_MS;
    if (code === "forbidden") host.onLinkDoubted();
    if (code !== "reset" && code !== "removed") throw error;
    await commitReply(context, link, (transaction, current) =>
      code === "reset" ? startOver(database, transaction, current) : removeTeam(transaction, teamId),
    );
    runner.received = 0;
    host.onLinkDoubted();
    runner.retry();
    return "again";
  }

  /** Runs one step on the link as it is now, and notes how it went. */
  async function attempt(side: "push" | "pull", step: (link: Link) => Promise<StepOutcome>): Promise<StepOutcome> {
    const link = await database.read((sql) => readLink(sql, teamId));
    if (!link || lifetime.ended) return "idle";
    const before = problems[side];
    try {
      const outcome = await step(link);
      problems[side] = undefined;
      // The way to the server is open again, so the other side need not wait out its retry.
      if (side === "pull" && before) pusher.wake();
      return outcome;
    } catch (error) {
      const code = codeOf(error) ?? "";
      if (!["cancelled", "reset", "removed"].includes(code)) problems[side] = PROBLEM_OF_CODE[code] ?? "failing";
      return await onRefusal(link, error);
    } finally {
      if (problems[side] !== before) host.onProgress();
    }
  }

  async function pushStep(link: Link, failures: number): Promise<StepOutcome> {
    const pushed = await pushQueue(context, link, failures, () => {
      // A watch does not carry the new receipt, so only a pull can check it.
      watching?.end();
      if (problems.pull) puller.wake();
      host.onProgress();
    });
    return pushed ? "again" : "idle";
  }

  async function pullStep(link: Link, failures: number, poll: Lifetime): Promise<StepOutcome> {
    // The first pull after a pause or a failure is not held, so that the status is right at once.
    const mayWait = upToDate && link.caughtUp;
    const watch = mayWait && host.sharedWatch();
    upToDate = false;
    if (watch) {
      watching = new Lifetime(poll);
      await watch(link, watching);
      watching.end();
      return "again";
    }
    const wait = mayWait ? POLL_SECONDS : undefined;
    const startedAt = database.deviceTime();
    let received = 0;
    await pullPages(context, link, { wait, failures, lifetime: poll }, (records) => {
      received += records;
      runner.received += records;
      if (records > 0 || !link.caughtUp) host.onProgress();
    });
    upToDate = true;
    if (!link.caughtUp) {
      host.onLinkDoubted();
      pusher.wake();
    }
    // A server that is shutting down holds no poll, and must not be asked in a tight loop.
    const unheld = mayWait && received === 0 && database.deviceTime() - startedAt < UNHELD_POLL_MS;
    return unheld ? UNHELD_POLL_MS : "again";
  }

  const pusher = startTask(lifetime, timers, (failures) => attempt("push", (link) => pushStep(link, failures)));
  const puller = startTask(lifetime, timers, async (failures) => {
    if (host.foreground().ended) return "idle";
    const poll = new Lifetime(lifetime);
    poll.onEnd(host.foreground().onEnd(() => poll.end()));
    polling = poll;
    return attempt("pull", (link) => pullStep(link, failures, poll)).finally(() => poll.end());
  });

  const runner: TeamRunner = {
    problem: () => problems.pull ?? problems.push,
    received: 0,
    push: pusher.wake,
    retry() {
      polling?.end();
      puller.wake();
      pusher.wake();
    },
    stop: () => lifetime.end(),
  };
  return runner;
}
