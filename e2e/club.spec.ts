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
} from "./support/app";
import { addFocusPeriod } from "./support/calendar";
import { newAccount, register, shareTeam } from "./support/sync";
import { expect, test } from "./support/test";

test("check 8: a representative imports two teams and sees their squad size and focus", async ({ page, newDevice }) => {
  test.slow();
  const teams = [
    { name: "Rovers", size: 2, focus: "First touch" },
    { name: "United", size: 3, focus: "Circulation" },
  ];
  const syncIds = await Promise.all(
    teams.map(async ({ name, size, focus }) => {
      const coach = await newDevice();
      await onboard(coach, { name });
      await addPlayers(coach, playerNames(size));
      await openTab(coach, "Calendar");
      await addFocusPeriod(coach, focus);
      return (await shareTeam(coach)).syncId;
    }),
  );

  await page.goto("/app/");
  await row(page, "I represent a club").click();
  await button(page, "Unlock Premium").click();
  await expect(page).toHaveURL(/subscription/);
  await button(page, "Unlock Premium").click();
  for (const [index, { name, size, focus }] of teams.entries()) {
    await button(page, "Import a team").click();
    await input(page, "Sync ID").fill(syncIds[index] ?? "");
    await button(page, "Join").click();
    if (index === 0) await register(page, newAccount("Ines Vogt"));
    await expect(row(page, name)).toContainText(`${size} players`);
    await expect(row(page, name)).toContainText(`Focus: ${focus}`);
  }
  await row(page, "United").click();
  await expect(row(page, "Player C")).toBeVisible();
});

test("check 11: a closed season is in the Hall of Fame, and the Lab starts afresh", async ({ page }) => {
  await setClock(page);
  await startDemo(page);
  await openFromMore(page, "Lab");
  await expect(page.getByTestId("attendance-heatmap")).toContainText("%");
  await button(page, "Add a target").click();
  await input(page, "Name").fill("Noa Brandt");
  await radio(page, "Contacted").click();
  await button(page, "Save").click();
  await expect(row(page, "Noa Brandt")).toContainText("Contacted");
  await button(page, "Back").click();

  await openFromMore(page, "Hall of Fame");
  await button(page, "Close season").click();
  await button(page, "Close 2026/27").click();
  await expect(text(page, /^Season 2026\/27$/)).toBeVisible();
  await expect(text(page, "Season 2027/28 so far")).toBeVisible();
  await button(page, "Back").click();
  await openFromMore(page, "Lab");
  await expect(text(page, "No attendance this season yet")).toBeVisible();
});
