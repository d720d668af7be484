import { readEnv } from "./config/env";
import { openContext } from "./context";
import { runMain } from "./lib/runMain";
import { listen, serveUntilSignal } from "./listen";

runMain(async () => {
  const context = await openContext(readEnv(process.env));
  await serveUntilSignal(await listen(context));
});
