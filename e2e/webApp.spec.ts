import { appendFileSync, cpSync, mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import type { Page } from "@playwright/test";
import { addServiceWorker } from "../apps/mobile/scripts/serviceWorker.mjs";
import { addPlayers, button, input, onboard, openTab, text } from "./support/app";
import { startStandIn } from "./support/server";
import { expect, test } from "./support/test";

test.use({ serviceWorkers: "allow" });

async function untilStoredForOffline(page: Page): Promise<void> {
  await page.waitForFunction(() => navigator.serviceWorker.controller?.state === "activated", null, {
    timeout: 60_000,
  });
}

test("the web app is installable, and starts and works with no connection", async ({ page, context, server }) => {
  await onboard(page);
  await untilStoredForOffline(page);
  const devtools = await context.newCDPSession(page);
  const { installabilityErrors } = await devtools.send("Page.getInstallabilityErrors");
  // Every test's browser is a private window.
  expect(installabilityErrors.filter(({ errorId }) => errorId !== "in-incognito")).toEqual([]);
  const { errors, manifest } = await devtools.send("Page.getAppManifest");
  expect([errors, manifest.startUrl]).toEqual([[], `${server.url}/app/`]);

  await devtools.send("Network.clearBrowserCache");
  await context.setOffline(true);
  await page.goto("/app/");
  await addPlayers(page, ["Mia Berg"]);
  // These two load their code and fonts only now.
  await page.goto("/app/drills");
  await expect(text(page, /\d{3} drills/)).toBeVisible();
  await page.goto("/app/graphic/playerCard");
  await expect(page.getByRole("img", { name: /Berg/i }).first()).toBeVisible();
});

test("an update waits for unsaved work, and keeps what was saved", async ({ page }) => {
  const folder = mkdtempSync(join(tmpdir(), "coach-web-"));
  cpSync(new URL("../apps/mobile/dist", import.meta.url), folder, { recursive: true });
  const server = await startStandIn({ WEB_DIR: folder });
  try {
    await page.goto(`${server.url}/app/`);
    await input(page, "Team name").fill("SV Testhausen");
    await button(page, "Start coaching").click();
    await untilStoredForOffline(page);
    await openTab(page, "Squad");
    await button(page, "Add player").click();
    await input(page, "First name").fill("Mia");

    appendFileSync(join(folder, "index.html"), '<meta name="release" content="next" />');
    await addServiceWorker(folder);
    await page.evaluate(() => document.dispatchEvent(new Event("visibilitychange")));
    await expect
      .poll(() => page.evaluate(async () => (await navigator.serviceWorker.ready).waiting?.state), { timeout: 60_000 })
      .toBe("installed");
    await input(page, "Last name").pressSequentially("Berg", { delay: 100 });
    await expect(button(page, "Restart")).toBeHidden();
    await expect(input(page, "First name")).toHaveValue("Mia");

    await button(page, "Save").click();
    await button(page, "Restart").click();
    await expect(page.locator("meta[name=release]")).toHaveAttribute("content", "next");
    await expect(text(page, "Mia Berg")).toBeVisible();
  } finally {
    await server.stop();
    rmSync(folder, { recursive: true });
  }
});

test("a second tab says why it waits, and carries on when the first is closed", async ({ page, context }) => {
  await onboard(page);
  const second = await context.newPage();
  await second.goto("/app/");
  await expect(text(second, "Already open in another tab")).toBeVisible();
  await addPlayers(page, ["Mia Berg"]);
  await page.close();
  await openTab(second, "Squad");
  await expect(text(second, "Mia Berg")).toBeVisible();
});

test("a start waits for database files that the page before still holds, though not for ever", async ({
  page,
  context,
}) => {
  await onboard(page);
  await page.goto("/health");
  // Stands in for the earlier page's SQLite worker, which may outlive that page and its lock.
  await page.evaluate(() => {
    const holdFiles = `const folder = await (await navigator.storage.getDirectory()).getDirectoryHandle("expo-sqlite");
      self.held = [];
      for await (const file of folder.values()) {
        let handle;
        while (!handle) handle = await file.createSyncAccessHandle().catch(() => {});
        held.push(handle);
      }
      postMessage("held");`;
    const worker = new Worker(URL.createObjectURL(new Blob([holdFiles], { type: "text/javascript" })), {
      type: "module",
    });
    return new Promise((held) => Object.assign(globalThis, { worker }).worker.addEventListener("message", held));
  });

  const next = await context.newPage();
  await next.goto("/app/");
  await expect(text(next, "Your data could not be opened")).toBeVisible({ timeout: 60_000 });

  await Promise.all([next.waitForEvent("load"), button(next, "Try again").click()]);
  await next.waitForEvent("load");
  await page.close();
  await expect(text(next, "SV Testhausen")).toBeVisible();
});

test("plain http away from localhost says what is needed", async ({ page, server }) => {
  const address = "http://clubhouse.test";
  await page.route("**/*", async (route) => {
    const url = route.request().url();
    if (!url.startsWith(address)) return route.abort();
    await route.fulfill({ response: await route.fetch({ url: url.replace(address, server.url) }) });
  });
  await page.goto(`${address}/app/`);
  await expect(text(page, "This address is not secure")).toBeVisible();
});
test("in a phone's browser the service worker shows a reminder, and its tap opens the screen", async ({
  page,
  context,
}) => {
  await context.grantPermissions(["notifications"]);
  await page.addInitScript(() => {
    window.Notification = new Proxy(Notification, {
      construct() {
        throw new TypeError("Illegal constructor");
      },
    });
    const { showNotification } = ServiceWorkerRegistration.prototype;
    ServiceWorkerRegistration.prototype.showNotification = async function (...notification) {
      await showNotification.apply(this, notification);
      window.notified = true;
    };
  });
  await page.clock.install({ time: "2027-01-13T08:00:00+01:00" });
  await onboard(page);
  await untilStoredForOffline(page);
  await openTab(page, "Squad");
  await button(page, "Add player").click();
  await input(page, "First name").fill("Mia");
  await input(page, "Birthdate").fill("1999-01-13");
  await button(page, "Save").click();
  await expect(text(page, "1 player")).toBeVisible();

  const shown = () =>
    page.evaluate(async () => (await (await navigator.serviceWorker.ready).getNotifications()).length);
  await page.clock.runFor(2000);
  await page.clock.fastForward("01:01:00");
  // Chromium drops a notification that is on its way while the list is read.
  await expect.poll(() => page.evaluate("window.notified")).toBe(true);
  expect(await shown()).toBe(1);
  await context.serviceWorkers()[0].evaluate(async () => {
    const [notification] = await self.registration.getNotifications();
    // Only a real tap may hold the worker awake or take the focus.
    const tap = Object.assign(new Event("notificationclick"), {
      notification,
      waitUntil: (work) => work.catch(() => {}),
    });
    self.dispatchEvent(tap);
  });
  await expect(page).toHaveURL(/graphic\/birthday/);
});
