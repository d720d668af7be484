import type { Page } from "@playwright/test";
import {
  button,
  input,
  onboard,
  openFromMore,
  openTab,
  radio,
  row,
  setClock,
  startDemo,
  text,
  unlockPremium,
} from "./support/app";
import { chooseServer, type RealServer, startRealServer } from "./support/online";
import { test as base, expect } from "./support/test";

const test = base.extend<object, { real: RealServer }>({
  real: [
    // biome-ignore lint/correctness/noEmptyPattern: Playwright reads a fixture's needs from this pattern
    async ({}, use) => {
      const real = await startRealServer("apps/api/test/fixtures/made-up-league.json");
      await use(real);
      await real.stop();
    },
    { scope: "worker", timeout: 180_000 },
  ],
});
// One worker, so that the real server starts once.
test.describe.configure({ mode: "default" });
test.beforeEach(({ page }) => setClock(page));

const shown = (page: Page, testId: string) => page.getByTestId(testId).filter({ visible: true });
const SAVED_COPY = /This is the copy of 13 Jan/;

test.describe("on the real server", () => {
  test.use({ baseURL: ({ real }, use) => use(real.url) });

  test("check 5: offline the assistant is disabled, and earlier answers stay readable", async ({ page, context }) => {
    await startDemo(page);
    await openFromMore(page, "AI assistant");
    await expect(text(page, "Part of Premium")).toBeVisible();
    await button(page, "Back").click();
    await unlockPremium(page);
    await openTab(page, "Home");
    await button(page, /Scouting · /i).click();
    await button(page, "Ask AI").click();
    await expect(input(page, "Opponent")).not.toHaveValue("");
    await expect(input(page, "Their weaknesses")).toHaveValue("Their left back pushes high and is slow to return");
    await input(page, "Their formation").fill("3-5-2");
    await input(page, "Your formation").fill("4-4-2");
    await input(page, "Their weaknesses").fill("x".repeat(501));
    await button(page, "Ask").click();
    await expect(text(page, "Too long: 501 characters, and 500 fit.")).toBeVisible();
    await input(page, "Their weaknesses").fill("langsame Abwehr, purple socks");
    await button(page, "Back").click();
    await button(page, "Keep editing").click();
    await button(page, "Ask").click();
    await expect(shown(page, "answer")).toContainText(/in behind.*back three.*2 against 3.*purple socks.*rule-based/);
    await button(page, "Save to match").click();
    await expect(text(page, /^Saved to /)).toBeVisible();
    await radio(page, "Speech").click();
    await button(page, "Ask").click();
    await expect(shown(page, "answer")).toContainText(/Come in close.*First: Make their slow defenders turn/);
    await button(page, "Back").click();
    await expect(shown(page, "saved-answer")).toContainText("wing-backs");
    await button(page, "Back").click();

    await context.setOffline(true);
    await openFromMore(page, "AI assistant");
    await expect(text(page, "Needs a connection; saved answers still available")).toBeVisible();
    await expect(button(page, "Ask")).toBeDisabled();
    await expect(shown(page, "answer")).toContainText("Come in close");
    await expect(shown(page, "saved-answer")).toContainText("wing-backs");
    await button(page, "Delete").click();
    await expect(shown(page, "saved-answer")).toHaveCount(0);
    await button(page, "Undo").click();
    await expect(shown(page, "saved-answer")).toHaveCount(1);
    await context.setOffline(false);
    await expect(button(page, "Ask")).toBeEnabled();

    const keptOnDevice = () => page.evaluate(() => JSON.stringify(localStorage));
    expect(await keptOnDevice()).toContain("Come in close");
    await button(page, "Back").click();
    await openTab(page, "Home");
    await button(page, "Remove demo").click();
    await expect.poll(keptOnDevice).not.toContain("Come in close");
  });

  test("news, predictions and books are read online, and then offline", async ({ page, context, real }) => {
    await onboard(page);
    const teaser = await shown(page, "featured-article").innerText();
    await shown(page, "featured-article").click();
    await expect(text(page, "Model-written")).toBeVisible();
    expect(teaser).toContain(await page.getByRole("heading", { level: 2 }).innerText());

    real.addArticle("pitch.md", "---\ndate: 2027-01-13\n---\n# Pitch closed\n\nWe train <b>indoors</b> **today**.");
    await button(page, "More articles").click();
    await expect(shown(page, "featured-article")).toContainText("Pitch closed");
    await expect(shown(page, "article")).toHaveCount(30);
    await radio(page, "Mental").click();
    await expect(shown(page, "article")).toHaveCount(6);
    await button(page, "Back").click();

    await openFromMore(page, "Predictions");
    await expect(text(page, /For fun only.*18\+/)).toBeVisible();
    await expect(page.getByRole("heading", { name: "Today" })).toBeVisible();
    await expect(shown(page, "prediction")).toHaveCount(2);
    await expect(shown(page, "prediction").first()).toContainText(
      /15:30.*0:1.*Two goals at most.*Adler Nordstadt won their last 3 meetings/,
    );
    await expect(text(page, /openfootball/)).toBeVisible();
    await expect(page.getByRole("link")).toHaveCount(0);
    await button(page, "Back").click();

    await context.setOffline(true);
    await row(page, "Predictions").click();
    await expect(text(page, SAVED_COPY)).toBeVisible();
    await expect(shown(page, "prediction")).toHaveCount(2);
    await button(page, "Back").click();
    await row(page, "News").click();
    await expect(text(page, SAVED_COPY)).toBeVisible();
    await shown(page, "featured-article").click();
    await expect(text(page, "We train <b>indoors</b> today.")).toBeVisible();
    await expect(text(page, "Model-written")).toHaveCount(0);
    await button(page, "Back").click();
    await button(page, "Back").click();

    await row(page, "E-books").click();
    await expect(text(page, /model-written/)).toBeVisible();
    await row(page, "Die vier Säulen").click();
    await button(page, /^\W*2\. /).click();
    await button(page, "Next chapter").click();
    await button(page, "Bookmark this chapter").click();
    await button(page, "Text size").click();
    await button(page, "More: Text size").click();
    await button(page, "Close").click();
    await button(page, "Contents").click();
    await expect(button(page, /^\W*3\. .*Your bookmark/)).toBeVisible();

    await context.setOffline(false);
    await page.reload();
    await expect(text(page, "Chapter 3 of 9")).toBeVisible();
    await expect(page.getByRole("heading", { level: 3 }).first()).toHaveCSS("font-size", "19px");
    await button(page, "Remove bookmark").click();
    await button(page, "Previous chapter").click();
    await expect(text(page, "Chapter 2 of 9")).toBeVisible();
  });
});

test("the assistant says Try again when the server refuses, is gone or takes 20 s", async ({ page, server }) => {
  await page.addInitScript(() => {
    // The app's own 20 s, made to pass in one.
    const { set } = Object.getOwnPropertyDescriptor(XMLHttpRequest.prototype, "timeout") ?? {};
    Object.defineProperty(XMLHttpRequest.prototype, "timeout", {
      set(ms) {
        set?.call(this, "hurry" in window && ms === 20_000 ? 1000 : ms);
      },
    });
  });
  await onboard(page, { ageGroup: "U9" });
  await unlockPremium(page);
  await row(page, "AI assistant").click();
  await input(page, "Their formation").fill("1-2-1");

  await server.setFaults({ status: 503 });
  await button(page, "Ask").click();
  await expect(text(page, "Something went wrong. Try again.")).toBeVisible();
  await server.setFaults({ offline: true });
  await button(page, "Try again").click();
  await expect(text(page, "The server cannot be reached. Try again.")).toBeVisible();
  await server.setFaults({ delayMs: 60_000 });
  await page.evaluate("window.hurry = true");
  await button(page, "Try again").click();
  await expect(text(page, "The server took too long. Try again.")).toBeVisible();
  await page.evaluate("delete window.hurry");
  await server.setFaults({ delayMs: 300 });
  await button(page, "Try again").click();
  await expect(shown(page, "answer")).toContainText("sides of their diamond");

  await page.goto("/app/settings");
  await radio(page, "Punk").click();
  await radio(page, "Deutsch").click();
  await expect(button(page, "Zurück")).toBeVisible();
  await page.goto("/app/assistant");
  await radio(page, "Ansprache").click();
  await input(page, "Stärken des Gegners").fill("nicht schnell");
  await button(page, "Fragen").click();
  await expect(shown(page, "answer")).toContainText(/kleinen Legenden.*Macht das Spiel schnell.*regelbasiert/);
});

for (const { path, item, count } of [
  { path: "news", item: "article", count: 29 },
  { path: "predictions", item: "prediction", count: 2 },
]) {
  test(`${path}: Try again without a copy, and the copy when the server fails`, async ({ page, server, real }) => {
    await server.setFaults({ status: 500 });
    await onboard(page);
    await expect(text(page, /They load once you are connected/)).toBeVisible();
    await page.goto(`/app/${path}`);
    await expect(text(page, "Something went wrong. Try again.")).toBeVisible();
    await server.setFaults({ offline: true });
    await button(page, "Try again").click();
    await expect(text(page, "The server cannot be reached. Try again.")).toBeVisible();
    await server.setFaults({ delayMs: 300 });
    await button(page, "Try again").click();

    if (path === "predictions") {
      // The stand-in has no fixtures, so the copy comes from the real server.
      await expect(text(page, "No upcoming fixtures")).toBeVisible();
      await chooseServer(page, real.url);
      await page.reload();
    }
    await expect(shown(page, item)).toHaveCount(count);
    await chooseServer(page, server.url);

    for (const faults of [{ delayMs: 60_000 }, { offline: true }, { status: 503 }]) {
      await server.setFaults(faults);
      await page.reload();
      await expect(shown(page, item)).toHaveCount(count);
      await expect(text(page, SAVED_COPY)).toHaveCount(faults.delayMs ? 0 : 1);
    }

    const yesterday = await shown(page, path === "news" ? "featured-article" : item)
      .first()
      .innerText();
    await setClock(page, "2027-01-14T10:00:00+01:00");
    await page.reload();
    await expect(text(page, SAVED_COPY)).toBeVisible();
    if (path === "news") {
      expect(await shown(page, "featured-article").innerText()).not.toBe(yesterday);
    } else {
      await expect(text(page, "Matches of Wednesday 13 January")).toBeVisible();
      await chooseServer(page, real.url);
      await page.reload();
      await expect(text(page, "No match today. Next match day: Saturday 23 January")).toBeVisible();
    }
  });
}
