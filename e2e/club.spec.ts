import { addPlayers, button, onboard, openFromMore, openTab, row, setClock, text } from "./support/app";
import { addTraining, eventCard } from "./support/calendar";
import { clubCards, importTeam, passGate, setUpSharedTeam } from "./support/club";
import { confirmWith, newAccount, syncStatus } from "./support/sync";
import { expect, test } from "./support/test";

const ROVERS = { name: "Rovers", size: 2, focus: "First touch", opponent: "Eastside" };
const UNITED = { name: "United", size: 3, focus: "Circulation", opponent: "Westham Park" };

test("check 8: a representative with no team imports two, and follows them live and offline", async ({
  page,
  newDevice,
}) => {
  test.slow();
  const [coach, colleague] = [await newDevice(), await newDevice()];
  const [rovers, united] = await Promise.all([setUpSharedTeam(coach, ROVERS), setUpSharedTeam(colleague, UNITED)]);
  await colleague.close();

  await setClock(page);
  await page.goto("/app/");
  await row(page, "I represent a club").tap();
  await passGate(page);
  await importTeam(page, rovers.syncId, newAccount("Ines Vogt"));
  await importTeam(page, united.viewId);
  await expect(clubCards(page)).toHaveText([
    /Rovers.*2players–attendance.*Focus: First touch.*Up to date/,
    /United.*3players–attendance.*Focus: Circulation.*Up to date/,
  ]);
  await expect(page.getByRole("switch", { name: /^Reminders for teams/ })).not.toBeChecked();

  await test.step("a card follows the coach's edits", async () => {
    await addTraining(coach, { day: "2027-01-12" });
    await eventCard(coach, "Training").tap();
    await button(coach, "All present").tap();
    await button(coach, "Back").tap();
    await expect(clubCards(page).first()).toContainText("100%");
  });

  await test.step("offline, it keeps the last sync, and catches up afterwards", async () => {
    await page.route("**/sync/**", (route) => route.abort());
    await page.reload();
    await addPlayers(coach, ["Noa Brandt"]);
    await openTab(coach, "Home");
    await expect(syncStatus(coach, "All changes saved")).toBeVisible();
    await expect(clubCards(page).first()).toHaveText(/2players100%.*Offline, as of the last sync/);
    await page.unrouteAll();
    await page.context().setOffline(true);
    await page.context().setOffline(false);
    await expect(clubCards(page).first()).toHaveText(/3players100%.*Up to date/, { timeout: 60_000 });
  });

  await test.step("a tap opens read-only flip-cards, and one more the club's schedule", async () => {
    await row(page, "Rovers").tap();
    const card = row(page, "Noa Brandt");
    await card.tap();
    await expect(card).toContainText("Technique");
    await expect(button(page, /Edit|Delete/)).toHaveCount(0);
    await button(page, "Club schedule graphic").tap();
    await expect(page.getByRole("img", { name: /Eastside.*Westham Park|Westham Park.*Eastside/s })).toBeVisible();
    const download = page.waitForEvent("download");
    await button(page, /^Save/).tap();
    expect((await download).suggestedFilename()).toMatch(/\.png$/);
    await button(page, "Back").tap();
  });

  await test.step("a team imported by its staff ID is view-only too, and stays without Premium", async () => {
    await row(page, "Open this team").tap();
    await expect(row(page, "Club Overview")).toContainText("2 imported teams");
    await openFromMore(page, "Subscription");
    await button(page, "Switch Premium off").tap();
    await button(page, "Back").tap();
    await row(page, "Club Overview").tap();
    await expect(text(page, "still on this device")).toBeVisible();
    await button(page, "Back").tap();
    await openTab(page, "Squad");
    await expect(row(page, "Noa Brandt")).toBeVisible();
    await expect(button(page, "Add player")).toHaveCount(0);
  });
});

test("a coach's own team is no card unless asked for, and an imported one can be left", async ({ page, newDevice }) => {
  const { viewId } = await setUpSharedTeam(await newDevice(), { ...ROVERS, size: 1 });
  await onboard(page);
  await openFromMore(page, "Club Overview");
  await passGate(page);
  await expect(text(page, "No teams imported yet")).toBeVisible();
  await importTeam(page, viewId, newAccount("Uwe Petersen"));
  await expect(clubCards(page)).toHaveText([/Rovers/]);
  await page.getByRole("switch", { name: /^Show my own teams too/ }).tap();
  await expect(clubCards(page)).toHaveText([/SV Testhausen/, /Rovers/]);

  await row(page, "Rovers").tap();
  await row(page, "Team sync").tap();
  await row(page, "Leave the team").tap();
  await confirmWith(page, "Leave the team");
  await openFromMore(page, "Club Overview");
  await expect(clubCards(page)).toHaveText([/SV Testhausen/]);
});
