export interface Wait {
  seconds: number;
  /** Aborted when the client hangs up. */
  hangUp: AbortSignal;
}

/** Wakes the requests that wait for news of a team, on this server and through `tellOthers` on the rest. */
export class TeamSignals {
  private readonly waiting = new Map<string, Set<() => void>>();
  private draining = false;

  constructor(private readonly tellOthers: (teamId: string) => void) {}

  /** Call it after the commit. */
  announce(teamId: string): void {
    this.wake(teamId);
    this.tellOthers(teamId);
  }

  wake(teamId: string): void {
    for (const wakeUp of this.waiting.get(teamId) ?? []) wakeUp();
  }

  wakeAll(): void {
    for (const teamId of this.waiting.keys()) this.wake(teamId);
  }

  /** Ends every wait, now and from now on, so that the server can stop. */
  drain(): void {
    this.draining = true;
    this.wakeAll();
  }

  /** Reads at once and after each signal, until there is news or the wait is over. Gives the last reading. */
  async readUntilNews<Reading>(
    teamIds: string[],
    { seconds, hangUp }: Wait,
    read: () => Promise<Reading>,
    isNews: (reading: Reading) => boolean,
  ): Promise<Reading> {
    if (seconds === 0) return read();
    let over = hangUp.aborted;
    let resume: (signalled: boolean) => void = () => {};
    const wakeUp = (): void => resume(true);
    const end = (): void => {
      over = true;
      resume(false);
    };
    const timer = setTimeout(end, seconds * 1000);
    hangUp.addEventListener("abort", end);
    const unsubscribe = this.subscribe(teamIds, wakeUp);
    try {
      for (;;) {
        // Armed before the read, so that a commit during the read is not slept through.
        const signalled = new Promise<boolean>((resolve) => {
          resume = resolve;
        });
        const reading = await read();
        if (isNews(reading) || over || this.draining || !(await signalled)) return reading;
      }
    } finally {
      clearTimeout(timer);
      unsubscribe();
    }
  }

  private subscribe(teamIds: string[], wakeUp: () => void): () => void {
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
