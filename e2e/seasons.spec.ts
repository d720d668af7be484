import {
  addPlayers,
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
} from "./support/app";
import { seasonCards } from "./support/club";
import { joinTeam, shareTeam, syncStatus } from "./support/sync";
import { expect, test } from "./support/test";

test("check 11: a closed season is in the Hall of Fame for good, and the Lab starts afresh", async ({ page }) => {
  await setClock(page);
  await startDemo(page);
  await openFromMore(page, "Lab");
  await expect(page.getByRole("img", { name: /^Season, Defender: \d+%$/ })).toBeVisible();
  await expect(page.getByRole("img", { name: "Overall, Defender: 2.7" })).toBeVisible();
  await expect(page.getByTestId("recommendations")).toContainText("The average rating is 2.7, below 3.");
  await button(page, "Add a target: Defender").tap();
  await button(page, "Save").tap();
  await expect(text(page, "Fill this in.")).toBeVisible();
  await input(page, "Name").fill("Noa Brandt");
  await radio(page, "Contacted").tap();
  await button(page, "Close").tap();
  await expect(row(page, "Noa Brandt")).toHaveText(/Defender.*Contacted/);
  await button(page, "Back").tap();

  await openFromMore(page, "Hall of Fame");
  await button(page, "Close season").tap();
  await expect(text(page, "This season runs until")).toBeVisible();
  await expect(seasonCards(page)).toHaveText(/8wins2draws4defeats20:11goals.*Felix Reuther4/);
  const snapshot = await seasonCards(page).textContent();
  await page.getByRole("switch", { name: "Tim Aumüller" }).tap();
  await button(page, "Close 2026/27").tap();
  await expect(text(page, "Season 2027/28 begins on")).toBeVisible();
  await expect(seasonCards(page)).toHaveText([snapshot]);
  await expect(button(page, "Close season")).toHaveCount(0);
  await button(page, "Back").tap();

  await openFromMore(page, "Lab");
  await expect(text(page, "No attendance this season yet")).toBeVisible();
  await expect(radio(page, "Felix Reuther")).toBeVisible();
  await expect(radio(page, "Tim Aumüller")).toHaveCount(0);
  await button(page, "Back").tap();

  await openTab(page, "Squad");
  await row(page, "Felix Reuther").tap();
  await button(page, "Delete player").tap();
  await expect(row(page, "Felix Reuther")).toHaveCount(0);
  await page.goto("/app/hall-of-fame");
  await expect(seasonCards(page)).toHaveText([snapshot]);
});

test("two devices that close a season offline make one archive and move up one age group", async ({
  page,
  newDevice,
}) => {
  const staff = await newDevice();
  const devices = [page, staff];
  for (const device of devices) await setClock(device);
  await onboard(page, { ageGroup: "U12" });
  await addPlayers(page, ["Mia Roth", "Ben Kaya", "Ole Lang"]);
  await joinTeam(staff, (await shareTeam(page)).syncId);

  for (const [device, leaver] of [
    [page, "Mia Roth"],
    [staff, "Ben Kaya"],
  ]) {
    await device.context().setOffline(true);
    await openFromMore(device, "Hall of Fame");
    await button(device, "Close season").tap();
    await expect(radio(device, "U13")).toBeChecked();
    await device.getByRole("switch", { name: leaver }).tap();
    await expect(text(device, "Next season: U13 · 1 leaver")).toBeVisible();
    await button(device, "Close 2026/27").tap();
    await expect(text(device, "Season 2027/28 begins on")).toBeVisible();
    await button(device, "Back").tap();
    await openTab(device, "Squad");
  }
  for (const device of devices) await device.context().setOffline(false);

  for (const device of devices) {
    await expect(text(device, /^1 player/)).toBeVisible({ timeout: 60_000 });
    await openTab(device, "Home");
    await expect(syncStatus(device, "All changes saved")).toBeVisible();
    await openFromMore(device, "Hall of Fame");
    await expect(seasonCards(device)).toHaveText([/Season 2026\/27/]);
    await device.goto("/app/team");
    await expect(radio(device, "U13")).toBeChecked();
  }
});
