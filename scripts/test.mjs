import { findChromium } from "./chromium.mjs";
import { buildWebApp, run } from "./run.mjs";

run("npx biome ci --error-on-warnings .");
run("npx knip --no-progress --include files,dependencies,exports,types");
run("npx turbo run typecheck --output-logs=errors-only");
run("npx tsc -p bench");
run("npx turbo run test --concurrency=2 --log-order=grouped");
buildWebApp();
if (!findChromium()) run("npx playwright install --with-deps chromium");
run("npx playwright test");
