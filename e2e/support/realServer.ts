import { startRealServer } from "./online";
import { test } from "./test";

/** Tests against the server as an operator starts it, each on an empty database on disk. */
export const realServerTest = test.extend({
  // biome-ignore lint/correctness/noEmptyPattern: Playwright reads a fixture's needs from this pattern
  baseURL: async ({}, use) => {
    const server = await startRealServer();
    await use(server.url);
    await server.stop();
  },
});
