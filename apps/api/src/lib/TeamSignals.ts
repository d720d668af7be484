import type { Receipt } from "./cursors";

/** A push that has just been committed: who sent it, what it stored, and the team's head before and after it. */
export interface FreshPush {
  userId: string;
  before: Receipt;
  head: Receipt;
  bodies: string[];
}

type WakeUp = (push?: FreshPush) => void;

export interface Wait {
  seconds: number;
  /** Aborted when the client hangs up. */
  hangUp: AbortSignal;
}

/** Wakes the requests that wait for news of a team, on this server and through `tellOthers` on the rest. */
export class TeamSignals {
  private readonly waiting = new Map<string, Set<WakeUp>>();
  private draining = false;

  constructor(private readonly tellOthers: (teamId: string) => void) {}

  /** Call it after the commit. */
  announce(teamId: string, push?: FreshPush): void {
    this.wake(teamId, push);
    this.tellOthers(teamId);
  }

  wake(teamId: string, push?: FreshPush): void {
    for (const wakeUp of this.waiting.get(teamId) ?? []) wakeUp(push);
  }

  wakeAll(): void {
    for (const teamId of this.waiting.keys()) this.wake(teamId);
  }

  /** Ends every wait, now and from now on, so that the server can stop. */
  drain(): void {
    this.draining = true;
    this.wakeAll();
  }

  /**
   * Reads at once and after each signal, until there is news or the wait is over, and gives the last reading. `read` is
   * handed the previous reading and, if that is what came first after it, a push.
   */
  async readUntilNews<Reading>(
    teamIds: string[],
    { seconds, hangUp }: Wait,
    read: (previous?: Reading, push?: FreshPush) => Promise<Reading>,
    isNews: (reading: Reading) => boolean,
  ): Promise<Reading> {
    if (seconds === 0) return read();
    let over = hangUp.aborted;
    let resume: WakeUp = () => {};
    const end = (): void => {
      over = true;
      resume();
    };
    const timer = setTimeout(end, seconds * 1000);
    hangUp.addEventListener("abort", end);
    const unsubscribe = this.subscribe(teamIds, (push) => resume(push));
    try {
      let reading: Reading | undefined;
      let push: FreshPush | undefined;
      for (;;) {
        // Armed before the read, so that a commit during the read is not slept through.
        const signalled = new Promise<FreshPush | undefined>((resolve) => {
          resume = resolve;
        });
        reading = await read(reading, push);
        if (isNews(reading) || over || this.draining) return reading;
        push = await signalled;
        if (over) return reading;
      }
    } finally {
      clearTimeout(timer);
      unsubscribe();
    }
  }

  private subscribe(teamIds: string[], wakeUp: WakeUp): () => void {
    for (const teamId of teamIds) this.waiting.set(teamId, (this.waiting.get(teamId) ?? new Set()).add(wakeUp));
    return () => {
      for (const teamId of teamIds) {
        const others = this.waiting.get(teamId);
        others?.delete(wakeUp);
        if (others?.size === 0) this.waiting.delete(teamId);
      }
    };
  }
}
