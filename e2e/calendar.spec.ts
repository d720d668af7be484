import { button, input, onboard, openTab, radio, row, setClock, text } from "./support/app";
import {
  addFocusPeriod,
  addMatch,
  addTraining,
  addWeeklyTraining,
  chooseAction,
  dayCell,
  eventCard,
  openEventForm,
  openFromAddMenu,
  saveForm,
} from "./support/calendar";
import { expect, test } from "./support/test";

test("two weekly trainings, a winter break and a season of focus periods take at most 25 taps", async ({ page }) => {
  await setClock(page, "2026-08-17T10:00:00+02:00");
  await onboard(page);
  await page.evaluate(() => {
    window.taps = 0;
    document.addEventListener("pointerdown", () => window.taps++, true);
  });

  await openTab(page, "Calendar");
  await button(page, "Plan my season").tap();
  await page.getByRole("checkbox", { name: "Tuesday" }).tap();
  await page.getByRole("checkbox", { name: "Thursday" }).tap();
  await input(page, "Time").tap();
  await input(page, "Time").fill("19:00");
  await page.keyboard.press("Escape");
  await button(page, "Winter break").tap();
  await expect(text(page, "85 trainings · 11 periods")).toBeVisible();
  await button(page, "Apply plan").tap();

  await expect(button(page, "December 2026, Goals, Circulation, Winter break, 0 matches")).toBeVisible();
  await expect(page.getByTestId("minutes-circulation")).toContainText("0 / 1,800");
  // A phone's time picker takes up to three taps more than the field does here.
  expect((await page.evaluate(() => window.taps)) + 3).toBeLessThanOrEqual(25);

  await button(page, "Undo").tap();
  await expect(button(page, "December 2026, 0 matches")).toBeVisible();
  await expect(page.getByTestId("minutes-circulation")).toContainText("0 / 0");
});

test.describe("on Wednesday 13 January", () => {
  test.beforeEach(async ({ page }) => {
    await setClock(page);
    await onboard(page);
  });

  test("a series is changed from a day on, survives a break, and keeps a cancellation", async ({ page }) => {
    await addWeeklyTraining(page, { day: "2027-01-05", time: "19:00" });
    await dayCell(page, "Tuesday 26 January").click();
    await eventCard(page, "Training").click();
    await chooseAction(page, "Cancel event");
    await button(page, "Pitch closed").click();
    await button(page, "Cancel event").click();
    await expect(page.getByRole("dialog")).toBeHidden();
    await button(page, "Back").click();

    await dayCell(page, "Tuesday 19 January").click();
    await eventCard(page, "Training").click();
    await button(page, "Edit").click();
    await button(page, "All in the series").click();
    await input(page, "Time").fill("18:00");
    await button(page, "Save").click();
    await expect(text(page, "18:00–19:30")).toBeVisible();
    await button(page, "Back").click();
    await dayCell(page, "Tuesday 12 January").click();
    await expect(eventCard(page, "Training")).toContainText("19:00–20:30");
    await dayCell(page, "Tuesday 26 January").click();
    await expect(eventCard(page, "Cancelled")).toContainText("18:00–19:30 · Pitch closed");

    await button(page, "Next month").click();
    await dayCell(page, "Monday 1 February").click();
    await openFromAddMenu(page, "Break");
    await button(page, "School holidays").click();
    await saveForm(page);
    await button(page, "Tuesday 2 February, School holidays").click();
    await button(page, "Keep").click();
    await expect(button(page, "Tuesday 2 February, Training, School holidays")).toBeVisible();
    await expect(button(page, "Tuesday 9 February, School holidays")).toBeVisible();
    await row(page, "School holidays").click();
    await button(page, "Remove break").click();
    await expect(button(page, "Tuesday 9 February, Training")).toBeVisible();

    await eventCard(page, "Training").click();
    await chooseAction(page, "Delete");
    await button(page, "This and following").click();
    await expect(button(page, "Tuesday 9 February")).toBeVisible();
    await button(page, "Undo").click();
    await expect(button(page, "Tuesday 9 February, Training")).toBeVisible();
  });

  test("bad input is named at its field, and nothing typed is lost", async ({ page }) => {
    await openEventForm(page, "Training", { place: "Pitch 2" });
    await radio(page, "Weekly").click();
    await input(page, "Until").fill("2027-01-01");
    await button(page, "Save").click();
    await expect(text(page, "The end is before the start.")).toBeVisible();
    await input(page, "Until").fill("2040-01-01");
    await expect(text(page, /at most 500 events/)).toBeVisible();
    await input(page, "Until").fill("2027-03-31");
    await input(page, "Date").fill("");
    await expect(text(page, "Enter a date that exists.")).toBeVisible();
    await input(page, "Date").fill("2027-01-14");
    await saveForm(page);
    await expect(eventCard(page, "Pitch 2")).toBeVisible();
  });

  test("a match is prefilled from the last, points out an overlap, and is postponed", async ({ page }) => {
    await addMatch(page, "TuS Grünau", { day: "2027-01-10", time: "11:00", place: "Stadtpark" });
    await addTraining(page, { day: "2027-01-17", time: "10:00" });
    await openEventForm(page, "Match");
    await button(page, "TuS Grünau").click();
    await expect(text(page, "Overlaps with Training (10:00–11:30)")).toBeVisible();
    await saveForm(page);
    await expect(eventCard(page, "11:00 · Stadtpark")).toContainText("Overlaps with Training");

    await eventCard(page, "11:00 · Stadtpark").click();
    await chooseAction(page, "Postpone");
    await button(page, "No new date yet").click();
    await button(page, "Set new date").click();
    await button(page, "Postpone").click();
    await expect(text(page, "Postponed from Sun 17 Jan")).toBeVisible();
    await button(page, "Back").click();
    await expect(button(page, "Sunday 24 January, Match against TuS Grünau (Home)")).toBeVisible();
  });

  test("Home asks for a past match's score, and shows the focus", async ({ page }) => {
    await addFocusPeriod(page, "First touch", { start: "2027-01-04", end: "2027-01-31" });
    await addMatch(page, "TuS Grünau", { day: "2027-01-10" });
    await openTab(page, "Home");
    await expect(page.getByTestId("focus-tile")).toContainText("First touchWeek 2 of 4");
    await row(page, "How did it end?").click();
    await button(page, "More: SV Testhausen").click();
    await button(page, "Save score").click();
    await expect(page.getByRole("dialog")).toContainText("Won 1–0");
    await button(page, "Done").click();
    await expect(page.getByTestId("open-tasks")).toBeHidden();
  });

  test("events are filtered, searched and shared, on the coach's clock and first weekday", async ({
    page,
    context,
  }) => {
    await context.grantPermissions(["clipboard-read", "clipboard-write"]);
    await addTraining(page, { day: "2027-01-14", time: "19:00" });
    await addMatch(page, "TuS Grünau", { day: "2027-01-17", place: "Waldstadion", away: true });
    const openTool = async (title) => {
      await button(page, "Calendar options").click();
      await page.getByRole("dialog").getByText(title, { exact: true }).click();
    };

    await openTool("Share this week");
    await expect(text(page, "Copied")).toBeVisible();
    expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(
      "SV Testhausen · 11–17 Jan\n\nThu 14 Jan: Training\n19:00–20:30\n\n" +
        "Sun 17 Jan: Match against TuS Grünau (Away)\n15:00 · Waldstadion",
    );

    await openTool("Match");
    await expect(button(page, "Thursday 14 January")).toBeVisible();
    await button(page, "Show all").click();
    await expect(button(page, "Thursday 14 January, Training")).toBeVisible();

    await openTool("Search events");
    await input(page, "Opponent or place").fill("grunau");
    await expect(eventCard(page, "")).toHaveText([/TuS Grünau/]);
    await button(page, "Back").click();

    await openTool("Reminders, clock and first weekday");
    await radio(page, "Sunday").click();
    await radio(page, "12 hours").click();
    await button(page, "Back").click();
    await radio(page, "Week").click();
    await expect(eventCard(page, "TuS Grünau")).toContainText("3:00 pm");
    await expect(page.getByTestId("calendar-title")).toHaveText("17–23 Jan");
  });
});

test("a device in another zone shows the same days and times", async ({ newDevice }) => {
  // With no zone of Playwright's, this one device can travel.
  const page = await newDevice({ timezoneId: "" });
  const devtools = await page.context().newCDPSession(page);
  await devtools.send("Emulation.setTimezoneOverride", { timezoneId: "Europe/Berlin" });
  await setClock(page);
  await onboard(page);
  await addWeeklyTraining(page, { day: "2027-03-23", time: "19:00" });
  for (const timezoneId of ["Europe/London", "America/New_York", "Australia/Sydney"]) {
    await devtools.send("Emulation.setTimezoneOverride", { timezoneId });
    await page.goto("/app/calendar?day=2027-03-30");
    expect(await page.evaluate(() => Intl.DateTimeFormat().resolvedOptions().timeZone)).toBe(timezoneId);
    await expect(page.getByRole("heading", { name: "Tuesday 30 March" })).toBeVisible();
    await expect(eventCard(page, "Training")).toContainText("19:00–20:30");
  }
});
