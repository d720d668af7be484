import { readFileSync } from "node:fs";
import { fileURLToPath } from "node:url";
import type { Page } from "@playwright/test";
import { addPlayers, button, input, onboard, openFromMore, radio, row, setClock, startDemo, text } from "./support/app";
import { addMatch, chooseAction, eventCard } from "./support/calendar";
import { chooseFile, downloadFrom, openImport, pasteRows } from "./support/exchange";
import { expect, test } from "./support/test";

const fixture = (name: string): string => fileURLToPath(new URL(`fixtures/${name}`, import.meta.url));
const entry = (page: Page, name: string) => page.getByRole("checkbox", { name });

async function exportedSchedule(page: Page): Promise<string[]> {
  await openFromMore(page, "Export");
  const csv = await downloadFrom(page, row(page, "Schedule table"));
  await button(page, "Back").click();
  return csv.trim().split("\r\n").slice(1);
}

test.use({ timezoneId: "Europe/Berlin" });
test.beforeEach(({ page }) => setClock(page));

test("a league calendar imports offline, and importing its next version updates in place", async ({
  page,
  context,
}) => {
  await onboard(page);
  await context.setOffline(true);
  await openImport(page);
  await chooseFile(page, fixture("league-calendar.ics"));
  await expect(entry(page, "JFG Nord-Ost")).toContainText("AwaySat 23 Jan 2027 · 14:00");
  await button(page, "Skipped: 1").click();
  await expect(text(page, "A bye")).toBeVisible();
  await button(page, "Import 3 entries").click();
  await expect(eventCard(page, "FC Rot-Weiß Lind")).toContainText("10:30");

  const next = readFileSync(fixture("league-calendar.ics"), "utf8")
    .replaceAll("UID:match", "UID:new")
    .replace("20270116T0930", "20270117T1100")
    .replace("TSV Großaue 2", "SPIELFREI");
  await openImport(page);
  await chooseFile(page, { name: "next.ics", content: next });
  await expect(entry(page, "FC Rot-Weiß Lind")).toContainText("Date: Sat 16 Jan → Sun 17 JanTime: 10:30 → 12:00");
  await expect(button(page, "Not in this file: 1")).toBeVisible();
  await expect(button(page, "Unchanged: 1")).toBeVisible();
  await button(page, "Import 1 entry").click();
  expect((await exportedSchedule(page)).map((line) => line.slice(0, 16))).toEqual([
    "2027-01-17,12:00",
    "2027-01-23,14:00",
    "2027-04-03,10:30",
  ]);
});

test("a club's file asks who we are, takes ticks and corrections, and can be undone", async ({ page }) => {
  await onboard(page);
  await openImport(page);
  await chooseFile(page, fixture("club-schedule.csv"));
  await row(page, "SV Talheim").click();
  await row(page, "D-Junioren").click();
  await expect(text(page, "“31.02.2027” is not a valid date")).toBeVisible();
  await entry(page, "JSG Mühlbach").click();
  await button(page, "Correct TSV Großaue II").click();
  await input(page, "Date").fill("");
  await button(page, "Done").click();
  await expect(text(page, "Enter a date that exists.")).toBeVisible();
  await input(page, "Date").fill("2027-01-15");
  await button(page, "Done").click();
  await expect(entry(page, "TSV Großaue II")).toContainText("Fri 15 Jan 2027 · 10:30");
  await button(page, "Import 1 entry").click();
  await button(page, "Undo").click();

  await openFromMore(page, "Export");
  await expect(text(page, "0 events")).toBeVisible();
  await button(page, "Back").click();
  await openImport(page);
  await pasteRows(page, "16 Jan 10:30 TSV Großaue II (H)\n23 Jan 9:00 JSG Mühlbach (A)");
  await expect(button(page, "Deleted earlier: 1")).toBeVisible();
  await expect(entry(page, "TSV Großaue II")).not.toBeChecked();
  await expect(entry(page, "JSG Mühlbach")).toBeChecked();
});

test("pasted rows ask for the order of day and month, and columns can be reassigned", async ({ page }) => {
  await onboard(page);
  await openImport(page);
  await pasteRows(page, "Date,Opponent,Them\n03/04/2027,Church Lane,Hill Town");
  await row(page, "3 Apr 2027").click();
  await button(page, "Columns").click();
  await row(page, "Them").click();
  await radio(page, "Opponent").click();
  await row(page.getByRole("dialog"), "Church Lane").click();
  await radio(page, "Place").click();
  await button(page, "Done").click();
  await button(page, "Import 1 entry").click();
  expect(await exportedSchedule(page)).toEqual(["2027-04-03,,,,Match,,Hill Town,,,Church Lane,Planned,,"]);
});

test("a row that cannot be read is mended, and a weekly rule is corrected", async ({ page }) => {
  await onboard(page);
  await openImport(page);
  await pasteRows(page, "Date,Time,Opponent\n31.02.2027,10:00,Lions\n06.03.2027,11:00,Tigers");
  await entry(page, "Tigers").click();
  await row(page, "“31.02.2027” is not a valid date").click();
  await input(page, "Date").fill("30.02.2027");
  await button(page, "Done").click();
  await expect(page.getByRole("dialog")).toContainText("“30.02.2027” is not a valid date");
  await input(page, "Date").fill("27.02.2027");
  await button(page, "Done").click();
  await expect(entry(page, "Lions")).toContainText("Sat 27 Feb 2027 · 10:00");
  await expect(entry(page, "Tigers")).not.toBeChecked();
  await button(page, "Start over").click();
  await button(page, "Discard").click();

  const lines =
    "BEGIN:VCALENDAR BEGIN:VEVENT SUMMARY:Training DTSTART:20270119T190000 RRULE:FREQ=HOURLY END:VEVENT END:VCALENDAR";
  await pasteRows(page, lines.replaceAll(" ", "\n"));
  await row(page, "Repeats more than once a day").click();
  await radio(page, "Weekly").click();
  await button(page, "Done").click();
  await button(page, "Correct Training").click();
  await page.getByRole("checkbox", { name: "Thursday" }).click();
  await input(page, "Last day").fill("2027-01-01");
  await button(page, "Done").click();
  await expect(text(page, "The end is before the start.")).toBeVisible();
  await input(page, "Last day").fill("2027-01-27");
  await button(page, "Done").click();
  await button(page, "Import 1 entry").click();
  const starts = (await exportedSchedule(page)).map((line) => line.slice(5, 16));
  expect(starts).toEqual(["01-19,19:00", "01-21,19:00", "01-26,19:00"]);
});

test("one event is exported from its own screen, and once deleted comes up unticked in an import", async ({ page }) => {
  await onboard(page);
  await addMatch(page, "Hill Town", { day: "2027-01-17", time: "11:00", away: true });
  await eventCard(page, "Hill Town").click();
  await button(page, "More actions").click();
  const file = await downloadFrom(page, row(page, "Export as .ics"));
  expect(file).toContain("DTSTART:20270117T100000Z");
  expect(file).toContain("SUMMARY:Hill Town – SV Testhausen");

  await chooseAction(page, "Delete");
  await openImport(page);
  await pasteRows(page, "24 Jan 10:30 Hill Town (A)\n31 Jan 9:00 Hill Town (H)");
  await expect(entry(page, "24 Jan")).not.toBeChecked();
  await expect(entry(page, "31 Jan")).toBeChecked();
});

test("a wrong file gets a message that names the cause", async ({ page }) => {
  await onboard(page);
  await openImport(page);
  await chooseFile(page, { name: "big.csv", content: Buffer.alloc(5 * 1024 * 1024 + 1) });
  await expect(text(page, "This file is over 5 MB")).toBeVisible();
  await chooseFile(page, { name: "plan.pdf", content: "%PDF-1.7" });
  await expect(text(page, "This is not a calendar or a table")).toBeVisible();
  await pasteRows(page, "Dear parents\nsee you soon");
  await expect(text(page, "no column with match or training dates")).toBeVisible();
  await button(page, "Start over").click();
  await expect(input(page, "Or paste rows")).toHaveValue("Dear parents\nsee you soon");
});

test("a squad list fills in the player who is there, and adds the others", async ({ page }) => {
  await onboard(page);
  await addPlayers(page, ["Mia Roth"]);
  await openImport(page);
  await radio(page, "Squad").click();
  await pasteRows(
    page,
    "Name;Vorname;Geb.;Nr;E-Mail\nRoth;Mia Sophie (w);22.03.2014;1;m@example.org\nKurz;Ben;05.06.2014;9b;",
  );
  await expect(entry(page, "Ben Kurz")).toContainText("Number: “9b” can’t be read, and is left out");
  await expect(entry(page, "Mia Sophie Roth")).toContainText("Birthdate: – → 22 Mar 2014");
  await button(page, "Import 2 entries").click();
  await expect(text(page, "2 players")).toBeVisible();
  await openFromMore(page, "Export");
  expect(await downloadFrom(page, row(page, "Squad list"))).toBe(
    "\ufeffNumber,First name,Last name,Position,Birthdate\r\n1,Mia,Roth,,2014-03-22\r\n,Ben,Kurz,,2014-06-05\r\n",
  );
});

test("a season's exports hold its attendance, and import again as nothing new", async ({ page }) => {
  await startDemo(page);
  await openFromMore(page, "Export");
  const files = {
    "season.ics": await downloadFrom(page, row(page, "Calendar file")),
    "season.csv": await downloadFrom(page, row(page, "Schedule table")),
  };
  expect(await downloadFrom(page, row(page, "Attendance table"))).toContain(",Present,Present,");
  await button(page, "Back").click();
  await openImport(page);
  for (const [name, content] of Object.entries(files)) {
    await chooseFile(page, { name, content });
    await expect(text(page, "You have everything in this file already.")).toBeVisible();
    await expect(button(page, "Nothing to import")).toBeDisabled();
    await button(page, "Start over").click();
  }
});
