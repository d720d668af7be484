import { simulate } from "./support/simulation";

// SYNC_SEEDS=10000 runs more of them, and SYNC_FIRST_SEED=123 SYNC_SEEDS=1 replays one.
const SEEDS = Number(process.env.SYNC_SEEDS ?? 200);
const FIRST_SEED = Number(process.env.SYNC_FIRST_SEED ?? 1);

test(
  `${SEEDS} seeded runs converge, and every edit has won, been built upon or can be restored`,
  async () => {
    const failures = [];
    for (let seed = FIRST_SEED; seed < FIRST_SEED + SEEDS; seed++) {
      await simulate(seed).catch((error) => failures.push(`seed ${seed}: ${error.message}`));
    }
    expect({ failed: failures.length, first: failures.slice(0, 3) }).toEqual({ failed: 0, first: [] });
  },
  60_000 + SEEDS * 1000,
);
