import type { Locator, Page } from "@playwright/test";
import {
  addPlayers,
  button,
  input,
  onboard,
  openFromMore,
  openTab,
  playerNames,
  radio,
  row,
  setClock,
  startDemo,
  text,
  unlockPremium,
} from "./support/app";
import { addFocusPeriod, addTraining, eventCard } from "./support/calendar";
import { expect, test } from "./support/test";
import { createFromTemplate, drag, exportedPlan, swipeLeft } from "./support/training";

const places = (page: Page): Locator =>
  page.getByRole("button").filter({ hasText: /^(Warm-up|Main drill|Intervals|Final game).*\d min · / });
const changeButtons = (page: Page): Locator => button(page, /^Swap or move /);
const titles = async (page: Page): Promise<string[]> =>
  changeButtons(page).evaluateAll((all) => all.map((each) => each.ariaLabel?.replace("Swap or move ", "") ?? ""));

async function generate(page: Page): Promise<void> {
  await button(page, "Generate session").click();
  await expect(places(page).last()).toContainText("Final game");
}

async function saveAsTodaysTraining(page: Page): Promise<void> {
  await button(page, "Save").click();
  await row(page, "A new training today").click();
  await expect(button(page, "Export PDF")).toBeEnabled();
}

test.beforeEach(({ page }) => setClock(page));

test("check 2: 14 players, first touch and 90 minutes give 85 to 95 minutes that end with a final game", async ({
  page,
}) => {
  await onboard(page);
  await addPlayers(page, playerNames(14));
  await addFocusPeriod(page, "First touch");
  await openFromMore(page, "Session generator");
  await expect(radio(page, "First touch")).toBeChecked();
  await expect(text(page, "90 min")).toBeVisible();
  await generate(page);
  await expect(text(page, "First touch · 14 players")).toBeVisible();

  const rows = await places(page).allInnerTexts();
  const minutes = rows.reduce((sum, each) => sum + Number(/(\d+) min · First touch/.exec(each)?.[1]), 0);
  expect(minutes).toBeGreaterThanOrEqual(85);
  expect(minutes).toBeLessThanOrEqual(95);
});

test("filling a focus period gives each of its trainings a session", async ({ page }) => {
  await onboard(page);
  await addFocusPeriod(page, "Goals");
  await addTraining(page, { day: "2027-01-14", time: "18:00" });
  await addTraining(page, { day: "2027-01-19", time: "18:00" });
  await openTab(page, "Home");
  await row(page, "Current focus").click();
  await button(page, "Fill this period").click();
  await expect(text(page, "2 sessions made")).toBeVisible();
  await button(page, "Back").click();
  await openTab(page, "Calendar");
  await eventCard(page, "Training").first().click();
  await expect(places(page).last()).toContainText(/Final game.*Goals/);
});

test("check 10: the exported plan lists drills, attendance and the final game's rules on A4", async ({
  page,
  newDevice,
}) => {
  await onboard(page);
  await addPlayers(page, ["Mia <b>Berg", "Jo Tal"]);
  await openFromMore(page, "Session generator");
  await generate(page);
  const drills = await titles(page);
  await saveAsTodaysTraining(page);
  await button(page, "All present").click();
  await expect(button(page, "All present")).toBeDisabled();
  await input(page, "Rules for the final game").fill("Two touches & <i>volleys</i> count double");

  const paper = await newDevice();
  await paper.setContent(await exportedPlan(page));
  await expect(paper.locator("article h2")).toHaveText(drills);
  await expect(paper.locator("article svg")).toHaveCount(drills.length);
  await expect(paper.getByRole("listitem")).toHaveText(["✓Mia <b>Berg", "✓Jo Tal"]);
  await expect(paper.getByText("Two touches & <i>volleys</i> count double")).toBeVisible();
  const pdf = (await paper.pdf({ preferCSSPageSize: true })).toString("latin1");
  expect(pdf).toMatch(/MediaBox \[0 0 59[45][.\d]* 84[12]/);
});

test("a session is reordered by drag and by tap, takes an own drill, and outlives that drill", async ({ page }) => {
  await onboard(page);
  await openFromMore(page, "New drill");
  await createFromTemplate(page, "Our rondo");
  const drillAddress = await page.waitForURL(/\/drill\//).then(() => page.url());
  await button(page, "Back").click();
  await row(page, "Session generator").click();
  await generate(page);

  const [warmUp, first, second, ...rest] = await titles(page);
  await drag(page.getByTestId("grip").nth(1), [0.5, 0.5], [0.5, 3]);
  await expect.poll(() => titles(page)).toEqual([warmUp, second, first, ...rest]);
  await changeButtons(page).nth(2).click();
  await button(page, "Earlier").click();
  await changeButtons(page).nth(1).click();
  await row(page, "Our rondo").click();
  await expect.poll(() => titles(page)).toEqual([warmUp, "Our rondo", second, ...rest]);

  await button(page, "Back").click();
  await button(page, "Keep editing").click();
  await saveAsTodaysTraining(page);
  await input(page, "Rules for the final game").fill("Weak foot only");
  await row(page, "Our rondo").click();
  await expect(page).toHaveURL(drillAddress);
  await button(page, "Delete").click();
  await expect(text(page, "Drill deleted")).toBeVisible();

  await page.goto("/app/ready-session");
  await expect(row(page, "Our rondo")).toBeVisible();
  await expect(input(page, "Rules for the final game")).toHaveValue("Weak foot only");
});

test("the shortcut generates a session when today has none, and children get no intervals", async ({ page }) => {
  await onboard(page, { ageGroup: "U9" });
  await page.goto("/app/ready-session");
  await expect(places(page).last()).toContainText("Final game");
  await button(page, "Change the settings").click();
  await page.getByRole("switch", { name: "Interval fitness" }).click();
  await generate(page);
  await expect(text(page, "No interval block up to U11")).toBeVisible();
});

test("the match plan turns tactics, keeps the analysis, pins a note to Home, and asks the AI", async ({ page }) => {
  await startDemo(page);
  await button(page, /Scouting · /).click();
  await page.getByTestId("tactic-cards").scrollIntoViewIfNeeded();
  await button(page, "Next tactic").click();
  await expect(text(page, /^2 of \d+$/)).toBeVisible();
  await expect(page.getByRole("img", { name: /^Diagram: / }).nth(1)).toBeInViewport();
  await swipeLeft(page.getByRole("img", { name: /^Diagram: / }).nth(1));
  await expect(text(page, /^3 of \d+$/)).toBeVisible();
  await radio(page, "Pressing").click();
  await expect(text(page, /^1 of \d+$/)).toBeVisible();

  await input(page, "Opponent analysis").fill("Back three, slow on the turn");
  await button(page, "Add scouting note").click();
  await expect(text(page, "Fill this in.")).toBeVisible();
  await input(page, "Scouting note").fill("Short corners");
  await button(page, "Add scouting note").click();
  await expect(button(page, "Pin to Home")).toHaveCount(2);
  await button(page, "Pin to Home").first().click();
  await expect(button(page, "Unpin from Home")).toBeVisible();
  await page.reload();
  await expect(input(page, "Opponent analysis")).toHaveValue("Back three, slow on the turn");
  await button(page, "Back").click();
  await expect(button(page, /Scouting · /)).toContainText("Short corners");

  const opponent = /Scouting · (.+)/i.exec((await text(page, /^Scouting · /).textContent()) ?? "")?.[1] ?? "";
  await unlockPremium(page);
  await openTab(page, "Home");
  await button(page, /Scouting · /).click();
  await button(page, "Ask AI").click();
  await expect(input(page, "Opponent")).toHaveValue(opponent);
});
