import { addPlayers, button, input, onboard, openTab, radio, row, startDemo, text } from "./support/app";
import { expect, test } from "./support/test";

test.describe("offline", () => {
  test.use({ serviceWorkers: "allow" });

  test("check 1: a fresh install finishes onboarding and adds a player, which survives a reload", async ({
    page,
    context,
  }) => {
    await page.goto("/app/");
    await page.waitForFunction(() => navigator.serviceWorker.controller);
    await context.setOffline(true);
    await onboard(page);

    await button(page, "Add your first player").click();
    await addPlayers(page, ["Mia Sommer"]);
    await expect(row(page, "Mia Sommer")).toBeVisible();

    await page.reload();
    await expect(row(page, "Mia Sommer")).toBeVisible();
    await openTab(page, "Home");
    await expect(text(page, "SV Testhausen")).toBeVisible();
    await expect(button(page, "Add your first player")).toHaveCount(0);
  });
});

test("a player's card flips, an edit is guarded, and a delete can be undone", async ({ page }) => {
  await onboard(page);
  await addPlayers(page, ["Mia Sommer"]);
  await row(page, "Mia Sommer").click();
  await button(page, "Edit player").click();
  await input(page, "Number").fill("1x");
  await input(page, "Birthdate").fill("2001-02-03");
  await radio(page, "MID").click();
  await button(page, "Save").click();
  await expect(text(page, "Use a number from 0 to 999.")).toBeVisible();

  await button(page, "Back").click();
  await expect(button(page, "Keep editing")).toBeInViewport();
  await button(page, "Keep editing").click();
  await input(page, "Number").fill("8");
  await button(page, "Save").click();
  await expect(page.getByTestId("flip-card")).toContainText("Midfielder");
  await page.getByTestId("flip-card").click();
  await expect(page.getByTestId("flip-card")).toContainText("3 Feb 2001");

  await button(page, "Delete player").click();
  await expect(text(page, "No players yet")).toBeVisible();
  await button(page, "Undo").click();
  await expect(row(page, "Mia Sommer")).toContainText("Midfielder");
});

test("the demo team sits beside a real one, and goes in one step", async ({ page }) => {
  await startDemo(page);
  await expect(page.getByTestId("attendance-tile")).toContainText(/\d\d%/);
  await button(page, /Switch or edit team/).click();
  await row(page, "Add a team").click();
  await input(page, "Team name").fill("FC Echt");
  await button(page, "Save").click();
  await expect(page.getByTestId("attendance-tile")).toContainText("–");

  await button(page, /^FC Echt.*Switch or edit team/).click();
  await row(page, "SV Grünwald 09").click();
  await button(page, "Remove demo").click();
  await expect(button(page, /^FC Echt.*Switch or edit team/)).toBeVisible();
});

test("an unknown link lands on Home with a message", async ({ page }) => {
  await onboard(page);
  await page.goto("/app/no/such/screen");
  await expect(text(page, "That link leads nowhere any more.")).toBeVisible();
  await expect(page.getByTestId("attendance-tile")).toBeVisible();
});
