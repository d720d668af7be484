import { addPlayers, button, input, onboard, openTab, radio, row, setClock, startDemo, text } from "./support/app";
import { addMatch, chooseAction } from "./support/calendar";
import { choosePicture, dragOnto, expectDrawn, post, preview } from "./support/studio";
import { joinTeam, shareTeam } from "./support/sync";
import { expect, test } from "./support/test";

const score = (page) => page.getByTestId("live-score");
/** A player by number, and what their label says after the name. */
const shirt = (page, number, rest = "") => button(page, new RegExp(`^${number} [^,]+, [^,]+${rest && `, ${rest}`}$`));

async function openMatch(page, part) {
  await openTab(page, "Home");
  await button(page, /Next match/i).click();
  await row(page, part).click();
}

test.beforeEach(({ page }) => setClock(page));

test("a line-up is picked by tap and drag, or taken from the last match", async ({ page }) => {
  await startDemo(page);
  await openMatch(page, "Line-up");
  await button(page, "Line-up options").click();
  await radio(page, "5").click();
  await expect(page.getByRole("dialog")).toBeHidden();
  await shirt(page, 1).click();
  await expect(shirt(page, 1, "Goalkeeper")).toBeVisible();
  await button(page, /^FWD, open place/).click();
  await shirt(page, 9).click();
  await expect(shirt(page, 9, "Forward")).toBeVisible();
  await dragOnto(page, shirt(page, 2), button(page, "MID, open place 3"));
  await expect(shirt(page, 2, "Midfielder")).toBeVisible();
  await dragOnto(page, shirt(page, 2, "Midfielder"), shirt(page, 9, "Forward"));
  await expect(shirt(page, 9, "Midfielder")).toBeVisible();
  await dragOnto(page, shirt(page, 2, "Forward"), button(page, /free seat$/));
  await expect(shirt(page, 2, "Bench")).toBeVisible();
  await shirt(page, 9, "Midfielder").click();
  await shirt(page, 2, "Bench").click();
  await expect(shirt(page, 9, "Bench")).toBeVisible();
  await shirt(page, 2, "Midfielder").click();
  await button(page, "Captain").click();
  await expect(shirt(page, 2, "Midfielder, Captain")).toBeVisible();
  await button(page, "Back").click();
  await expect(row(page, "Line-up")).toContainText("2 of 5 placed");
  await expect(button(page, "Post announcement")).toBeVisible();

  await radio(page, "Deniz Karataş: Not available").click();
  await row(page, "Line-up").click();
  await expect(text(page, "Deniz Karataş is unavailable.")).toBeVisible();
  await button(page, "Remove").click();
  await expect(shirt(page, 2, "Unavailable")).toBeVisible();
  await button(page, "Line-up options").click();
  await row(page, "Start from the last match").click();
  await expect(shirt(page, 5, "Defender, Captain")).toBeVisible();
  await expect(button(page, /open place/)).toHaveCount(1);
  await shirt(page, 17).click();
  await expect(button(page, /open place/)).toHaveCount(0);
  await button(page, "Back").click();
  const { caption } = await post(page, "Post line-up");
  expect(caption).toMatch(/Aumüller.*Whitlock.*Wałęga.*Lindner\s\(C\).*Substitutes: Pohl/s);
  expect(caption).not.toContain("Karataş");
});

test("a live match has a graphic for each moment, through penalties to the result", async ({ page }) => {
  await startDemo(page);
  await setClock(page, "2027-01-17T15:00:00+01:00");
  await page.reload();
  await row(page, "Live score").click();
  await button(page, "Kick-off").click();
  expect((await post(page, "Post kick-off")).caption).toMatch(/^Kick-off/);
  await button(page, "Set the clock").click();
  await button(page, "More: Minute").click();
  await button(page, "Close").click();
  await expect(text(page, /^First half · [23]’$/)).toBeVisible();

  await button(page, "Goal SV Grünwald 09").click();
  await input(page, "Minute").fill("999");
  await shirt(page, 10).click();
  await expect(text(page, "Enter 0 to 150.")).toBeVisible();
  await input(page, "Minute").fill("12");
  await shirt(page, 10).click();
  await expect(page.getByRole("dialog")).toBeHidden();
  expect((await post(page, "Post goal")).caption).toMatch(/Weidner 12’.*1–0/s);
  await button(page, "Half time").click();
  expect((await post(page, "Post half time")).caption).toMatch(/^Half time.*1–0/s);
  await button(page, "Second half").click();
  await button(page, "Goal TuS Falkenau 04").dblclick();
  await expect(score(page)).toHaveText("1–2");
  await button(page, "Undo: Goal").click();
  await expect(score(page)).toHaveText("1–1");
  await button(page, /’ Goal TuS/).click();
  await button(page, "Own goal").click();
  await expect(page.getByRole("dialog")).toBeHidden();
  await expect(row(page, "Own goal")).toContainText("1–1");

  await button(page, "Penalties").click();
  for (const kick of ["Scored SV", "Missed TuS", "Scored SV", "Scored TuS", "Scored TuS"])
    await button(page, new RegExp(`^${kick}`)).click();
  await expect(text(page, "2–2 on penalties")).toBeVisible();
  await button(page, "Undo: Last penalty").click();
  await expect(page.getByRole("img", { name: "Missed, Scored", exact: true })).toBeVisible();
  await button(page, "Full time").click();
  await button(page, "Back").click();
  expect((await post(page, "Post result")).caption).toMatch(/1–1 TuS Falkenau 04 · 2–1 on penalties.*Weidner/s);
  await openTab(page, "Studio");
  await expect(radio(page, "Result")).toBeChecked();
  await button(page, "Edit details").click();
  await input(page, "Caption").fill("Through after a 1–1!");
  await page.getByRole("switch", { name: /^Show the score/ }).click();
  await expect(input(page, "Caption")).toHaveValue(/what a game/);

  await setClock(page, "2027-01-18T09:00:00+01:00");
  await page.goto("/app/");
  await expect(button(page, /^Last match/i)).toContainText("TuS Falkenau 04");
  await expect(button(page, "Post result")).toBeVisible();
});

test("a goal that two phones entered is pointed out on both, and counted once", async ({ page, newDevice }) => {
  const assistant = await newDevice();
  await setClock(assistant);
  await onboard(page);
  await addMatch(page, "FC Rivalen", { day: "2027-01-13", time: "10:00", away: true });
  await joinTeam(assistant, (await shareTeam(page)).syncId);
  const phones = [page, assistant];
  for (const phone of phones) await row(phone, "Live score").click();
  await button(page, "Kick-off").click();
  await expect(button(assistant, "Half time")).toBeVisible();
  for (const phone of phones) await button(phone, "Goal FC Rivalen").click();
  for (const phone of phones) await expect(text(phone, /^Two phones entered a goal for FC Rivalen/)).toBeVisible();
  await button(page, "Full time").click();
  await expect(button(assistant, "Post result")).toBeVisible();
  await button(assistant, "Count it once").click();
  for (const phone of phones) await expect(score(phone)).toHaveText("1–0");
  await expect(button(page, "Count it once")).toBeHidden();
  expect((await post(page, "Post result")).caption).toContain("FC Rivalen 1–0 SV Testhausen");
});

test("children keep their surnames and photos back, and a U11 its score", async ({ page }) => {
  await onboard(page, { ageGroup: "U11" });
  await addPlayers(page, ["Mia Sommer"]);
  await addMatch(page, "FC Rivalen", { day: "2027-01-13", time: "10:00" });
  await openMatch(page, "Line-up");
  await shirt(page, 1).click();
  await button(page, "Line-up graphic").click();
  await expectDrawn(page, /Mia S\./i);
  expect((await post(page, "Share")).caption).toMatch(/Mia S\.$/);
  await button(page, "Add a photo").click();
  await expect(text(page, /parents of every child in it/)).toBeVisible();
  await button(page, "Cancel").click();

  await page.goto("/app/");
  await row(page, "Live score").click();
  await button(page, "Goal SV Testhausen").click();
  await shirt(page, 1).click();
  await expect(score(page)).toHaveText("1–0");
  await expect(button(page, /^Post (goal|score)$/)).toBeHidden();
  await button(page, "Full time").click();
  expect((await post(page, "Post result")).caption).not.toMatch(/\d|Mia/);
  await button(page, "Edit the graphic").click();
  await expectDrawn(page, /Rivalen/i);
  await expect(preview(page)).not.toHaveAccessibleName(/Mia|1–0/i);

  await page.goto("/app/squad");
  await button(page, /Mia Sommer/).click({ delay: 900 });
  await button(page, "Go on without photo and surname").click();
  await expectDrawn(page, /Mia S\./i);
  await button(page, "Add a photo").click();
  await choosePicture(page, button(page, "Yes, we have consent"));
  await expectDrawn(page, /Sommer/i);
  await expect(preview(page).locator("image")).toHaveCount(1);
});

test("a cancellation is offered on Home, and a typed result gets its scorers", async ({ page }) => {
  await onboard(page);
  await addPlayers(page, ["Mia Sommer"]);
  await addMatch(page, "FC Regen", { day: "2027-01-15", time: "19:00" });
  await addMatch(page, "FC Rivalen", { day: "2027-01-13", time: "07:00" });
  await openTab(page, "Home");
  await button(page, "Post result").click();
  await button(page, "Enter the score").click();
  await button(page, "More: SV Testhausen").click();
  await button(page, "Save score").click();
  await expectDrawn(page, /Rivalen/i);
  await button(page, "Back").click();
  await row(page, "Live score").click();
  await button(page, "Add a scorer").click();
  await shirt(page, 1).click();
  await expect(page.getByRole("dialog")).toBeHidden();
  expect((await post(page, "Post result")).caption).toMatch(/1–0.*Our goals: Sommer/s);

  await page.goto("/app/calendar");
  await button(page, /^(15 )?Friday 15 January/).click();
  await page.getByTestId("event").filter({ hasText: "FC Regen", visible: true }).click();
  await chooseAction(page, "Cancel event");
  await button(page, "Cancel event").click();
  await expect(button(page, "Post cancellation").first()).toBeVisible();
  await page.goto("/app/");
  expect((await post(page, "Post cancellation")).caption).toMatch(/^Called off:.*FC Regen/);
});
