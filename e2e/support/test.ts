import { test as base, expect, type Page } from "@playwright/test";
import { startStandIn, type TestServer } from "./server";

interface Fixtures {
  /** Another device: a browser with storage of its own. */
  newDevice(options?: { timezoneId?: string; locale?: string }): Promise<Page>;
  /** Fails a test in which any device threw an uncaught error. */
  pageErrors: string[];
}

/** The app loads and polls by itself, so a test's route may be in the middle of a request when the test ends. */
function dropRoutes(page: Page): Promise<void> {
  return page.isClosed() ? Promise.resolve() : page.unrouteAll({ behavior: "ignoreErrors" });
}

export const test = base.extend<Fixtures, { server: TestServer }>({
  server: [
    // biome-ignore lint/correctness/noEmptyPattern: Playwright reads a fixture's needs from this pattern
    async ({}, use) => {
      const server = await startStandIn();
      await use(server);
      await server.stop();
    },
    { scope: "worker", timeout: 120_000 },
  ],
  baseURL: async ({ server }, use) => {
    await use(server.url);
    await server.setFaults();
  },
  pageErrors: [
    async ({ page }, use) => {
      const errors: string[] = [];
      page.on("pageerror", (error) => errors.push(error.stack ?? error.message));
      await use(errors);
      await dropRoutes(page);
      expect(errors).toEqual([]);
    },
    { auto: true },
  ],
  newDevice: async ({ browser, pageErrors }, use) => {
    const pages: Page[] = [];
    await use(async (options) => {
      const page = await browser.newPage(options);
      page.on("pageerror", (error) => pageErrors.push(error.stack ?? error.message));
      pages.push(page);
      return page;
    });
    await Promise.all(pages.map((page) => dropRoutes(page).then(() => page.close())));
  },
});

export { expect };
