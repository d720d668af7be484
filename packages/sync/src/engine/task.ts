import { Lifetime } from "./lifetime";

export interface Timers {
  /** Gives the function that cancels it. */
  after(ms: number, run: () => void): () => void;
  random(): number;
}

const FIRST_RETRY_MS = 500;
/** Short enough that a phone back in range catches up within ten seconds. */
const LONGEST_RETRY_MS = 8000;

export interface Task {
  /** Runs the step as soon as it is free, without waiting out a retry. */
  wake(): void;
}

/** `again` runs the step once more, `idle` waits to be woken, and a number waits at most that many milliseconds. */
export type StepOutcome = "again" | "idle" | number;

/** Runs a step, one at a time, for a lifetime. A step that throws is retried with jitter, without limit. */
export function startTask(lifetime: Lifetime, timers: Timers, step: (failures: number) => Promise<StepOutcome>): Task {
  let pause = new Lifetime(lifetime);

  async function run(): Promise<void> {
    let failures = 0;
    while (!lifetime.ended) {
      pause.end();
      pause = new Lifetime(lifetime);
      let outcome: StepOutcome;
      try {
        outcome = await step(failures);
        failures = 0;
      } catch {
        outcome = Math.min(LONGEST_RETRY_MS, FIRST_RETRY_MS * 2 ** failures++);
      }
      if (outcome === "again") continue;
      const current = pause;
      if (outcome !== "idle") current.onEnd(timers.after(outcome * (0.5 + timers.random() / 2), () => current.end()));
      await new Promise<void>((resume) => current.onEnd(resume));
    }
  }

  // Starts after the caller has the task in hand.
  void Promise.resolve().then(run);
  return { wake: () => pause.end() };
}
