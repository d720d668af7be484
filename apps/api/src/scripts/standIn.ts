// The real API on a database in memory, without rate limits, behind a switch for faults.
import { readEnv } from "../config/env";
import { openContext } from "../context";
import { runMain } from "../lib/runMain";
import { listen, serveUntilSignal } from "../listen";
import { faultSwitch } from "../middlewares/faultSwitch";

runMain(async () => {
  const env = readEnv({ LOG_LEVEL: "warn", ...process.env, DATABASE_URL: undefined, RATE_LIMITS: "off" });
  const context = await openContext(env, { throwaway: true });
  await serveUntilSignal(await listen(context, faultSwitch()));
});
