import { addPlayers, button, input, onboard, openTab, playerNames, radio, setClock, text } from "./support/app";
import {
  addFocusPeriod,
  addMatch,
  addWeeklyTraining,
  chooseAction,
  dayCell,
  eventCard,
  openEventForm,
  saveForm,
} from "./support/calendar";
import { joinTeam, shareTeam, syncStatus } from "./support/sync";
import { expect, test } from "./support/test";

const header = (page) => page.getByTestId("event-header").filter({ visible: true });
const inSheet = (page, name) => button(page.getByRole("dialog"), name);

test.beforeEach(async ({ page }) => {
  await setClock(page);
  await onboard(page);
});

test("a training takes notes, is moved, copied and marked done, and its period is filled", async ({ page }) => {
  await addFocusPeriod(page, "First touch", { start: "2027-01-11", end: "2027-01-31" });
  await addWeeklyTraining(page, { day: "2027-01-12", time: "19:00" });
  await eventCard(page, "Training").click();
  await expect(header(page)).toContainText("First touch · week 1 of 3");

  await chooseAction(page, "Staff notes");
  await page.getByRole("textbox", { name: "Staff notes" }).fill("Bring bibs");
  await inSheet(page, "Close").click();
  await expect(header(page)).toContainText("Bring bibs");

  await chooseAction(page, "Move");
  await button(page, "A day later").click();
  await input(page, "Time").fill("17:30");
  await inSheet(page, "Move").click();
  await expect(header(page)).toContainText(/Wednesday 13 January.*17:30–19:00.*Bring bibs/);
  await button(page, "Undo").click();
  await expect(header(page)).toContainText(/Tuesday 12 January.*19:00–20:30/);

  await chooseAction(page, "Mark as done");
  await expect(header(page)).toContainText("Done");
  await chooseAction(page, "Duplicate");
  await expect(text(page, "Overlaps with Training (19:00–20:30)")).toBeVisible();
  await button(page, "A day later").click();
  await inSheet(page, "Duplicate").click();
  await expect(text(page, "Copied to Wed 20 Jan")).toBeVisible();
  await button(page, "Back").click();
  await expect(eventCard(page, "No session yet")).toContainText("19:00–20:30");

  await button(page, /First touch · week/).click();
  await expect(text(page, "1 of 4")).toBeVisible();
  await expect(page.getByTestId("minutes-firstTouch")).toContainText("90 / 360");
  await button(page, "Fill this period").click();
  await expect(eventCard(page, "Session ready")).toHaveCount(3);
  await expect(button(page, "Fill this period")).toBeHidden();
  await button(page, "Back").click();
  await radio(page, "Week").click();
  await expect(eventCard(page, "Session ready")).toContainText([/\d drills/, /\d drills/]);
});

test("a cup tie takes half time and penalties, which can be changed and removed", async ({ page }) => {
  await addMatch(page, "TuS Grünau", { day: "2027-01-10" });
  await eventCard(page, "TuS Grünau").click();
  await button(page, "Enter score").click();
  await button(page, "More: SV Testhausen").click();
  await button(page, "More: TuS Grünau").click();
  await page.getByRole("switch", { name: "Half time" }).click();
  await button(page, "More: Half time · TuS Grünau").click();
  await expect(button(page, "More: Half time · TuS Grünau")).toBeDisabled();
  await page.getByRole("switch", { name: "Penalties" }).click();
  await expect(text(page, "A shoot-out needs a winner.")).toBeVisible();
  await button(page, "More: Penalties · SV Testhausen").click();
  await button(page, "Save score").click();
  await inSheet(page, "Done").click();
  await expect(header(page)).toContainText("Won 1–0 on penalties");

  await chooseAction(page, "Change score");
  await expect(page.getByRole("switch", { name: "Half time" })).toBeChecked();
  await button(page, "Remove score").click();
  await expect(header(page)).toContainText("No score yet");
});

test("a tournament and a meeting have screens of their own, and a cancellation is taken back", async ({ page }) => {
  await addPlayers(page, playerNames(1));
  for (const [type, title] of [
    ["Tournament", "Indoor cup"],
    ["Other", "Parents' evening"],
  ]) {
    await openEventForm(page, type, { day: "2027-01-16" });
    await input(page, "Title").fill(title);
    await saveForm(page);
  }
  await eventCard(page, "Indoor cup").click();
  await chooseAction(page, "Cancel event");
  await inSheet(page, "Cancel event").click();
  await expect(header(page)).toContainText("Cancelled");
  await chooseAction(page, "Take back the cancellation");
  await expect(header(page)).not.toContainText("Cancelled");
  await chooseAction(page, "Delete");
  await expect(button(page, "Saturday 16 January, Parents' evening")).toBeVisible();
  await button(page, "Undo").click();
  await expect(button(page, "Saturday 16 January, Indoor cup, Parents' evening")).toBeVisible();
});

test("a training that one device cancelled stays so when the other edits it later, offline", async ({
  page,
  newDevice,
  server,
}) => {
  const other = await newDevice();
  await setClock(other);
  await addWeeklyTraining(page, { day: "2027-01-14", time: "19:00" });
  await joinTeam(other, (await shareTeam(page)).syncId);
  await server.setFaults({ offline: true });
  for (const device of [page, other]) {
    await openTab(device, "Calendar");
    await dayCell(device, "Thursday 21 January").click();
    await eventCard(device, "Training").click();
  }
  await chooseAction(page, "Cancel event");
  await button(page, "Pitch closed").click();
  await inSheet(page, "Cancel event").click();
  await button(other, "Edit").click();
  await button(other, "This one").click();
  await input(other, "Place").fill("Gym");
  await button(other, "Save").click();
  await expect(header(other)).toContainText("Gym");
  await server.setFaults();

  for (const device of [page, other]) {
    await device.reload();
    await expect(header(device)).toContainText(/Cancelled.*Gym.*Pitch closed/);
  }
  await page.goto("/app/");
  await expect(syncStatus(page, "All changes saved")).toBeVisible();
});
