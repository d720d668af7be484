import { button, input, onboard, setClock, startDemo, text } from "./support/app";
import { addTraining } from "./support/calendar";
import { passGate } from "./support/club";
import { expect, test } from "./support/test";

/** The addresses of the shortcuts, as Chromium reads them from the manifest. */
async function manifestShortcuts(page) {
  const devtools = await page.context().newCDPSession(page);
  const { errors, manifest } = await devtools.send("Page.getAppManifest");
  expect(errors).toEqual([]);
  return Object.fromEntries(manifest.shortcuts.map(({ name, url }) => [name, url]));
}

test("the manifest's shortcuts open the assistant and a ready session from a cold start", async ({ page }) => {
  await setClock(page);
  await page.goto("/app/");
  const { "Start a ready session": session, "AI assistant": assistant } = await manifestShortcuts(page);
  await page.goto(session);
  await expect(input(page, "Team name")).toBeVisible();

  await onboard(page);
  await addTraining(page, { day: "2027-01-13" });
  await page.goto(assistant);
  await passGate(page);
  await expect(input(page, "Opponent")).toBeVisible();
  await button(page, "Back").tap();
  await expect(page.getByRole("tab", { name: "Home" })).toHaveAttribute("aria-selected", "true");

  await page.goto(session);
  await expect(text(page, /final game/i).first()).toBeVisible();
  await button(page, /^Save/).tap();
  await expect(button(page, "Export PDF")).toBeVisible();
  await page.goto(session);
  await expect(button(page, "Export PDF")).toBeVisible();
});

test("an unknown or stale link lands on Home with a short message", async ({ page }) => {
  await setClock(page);
  await startDemo(page);
  for (const link of ["nothing/here", "event/deleted", "graphic/birthday?teamId=left&playerId=player-10"]) {
    await page.goto(`/app/${link}`);
    await expect(text(page, "That link leads nowhere any more.")).toBeVisible();
    await expect(page.getByRole("tab", { name: "Home" })).toHaveAttribute("aria-selected", "true");
  }

  // A link that was good when it opened is not blamed for a deletion.
  await page.goto("/app/player/player-10");
  await button(page, "Delete player").tap();
  await expect(button(page, "Undo")).toBeVisible();
  await expect(text(page, "leads nowhere")).toHaveCount(0);
});
