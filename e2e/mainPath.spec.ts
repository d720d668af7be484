import { readFile } from "node:fs/promises";
import { addPlayers, button, onboard, openTab, playerNames, radio, setClock, startDemo, text } from "./support/app";
import { addFocusPeriod, addTraining, eventCard } from "./support/calendar";
import { chooseFile, openImport } from "./support/exchange";
import { joinTeam, shareTeam } from "./support/sync";
import { expect, test } from "./support/test";

test("check 3: a training with 10 present and 2 absent shows 83% on Home", async ({ page }) => {
  await setClock(page);
  await onboard(page);
  await addPlayers(page, playerNames(12));
  await openTab(page, "Calendar");
  await addTraining(page, { day: "2027-01-13", time: "09:00" });
  await eventCard(page, "Training").click();
  for (const name of playerNames(2)) {
    await radio(page, `${name}: Absent`).click();
    await expect(radio(page, `${name}: Absent`)).toBeChecked();
  }
  await button(page, "All present").click();
  await expect(radio(page, "Player L: Present")).toBeChecked();
  await button(page, "Back").click();
  await openTab(page, "Home");
  await expect(page.getByTestId("attendance-tile")).toContainText("83%");
});

test("a mark that cannot be stored is taken back with a message, and can be made again", async ({ page }) => {
  await setClock(page);
  await startDemo(page);
  await page.goto("/app/session/trainings~2027-01-11~1");
  const absent = radio(page, "Tim Aumüller: Absent");
  await expect(absent).not.toBeChecked();
  // SQLite's worker gets the next transaction late, and as a statement that it refuses.
  const refuse = await page.evaluateHandle(() => {
    const { postMessage } = Worker.prototype;
    const { promise, resolve } = Promise.withResolvers();
    Worker.prototype.postMessage = function (message) {
      if (message.type !== "exec") return postMessage.call(this, message);
      Worker.prototype.postMessage = postMessage;
      void promise.then(() => this.postMessage({ ...message, data: { ...message.data, source: "REFUSED" } }));
    };
    return resolve;
  });
  await absent.click();
  await expect(absent).toBeChecked();
  await refuse.evaluate((now) => now());
  await expect(text(page, "Could not save")).toBeVisible();
  await expect(absent).not.toBeChecked();

  await radio(page, "Tim Aumüller: Present").click();
  await expect(text(page, "1 of 18")).toBeVisible();
});

test("a fixture file becomes a posted graphic, and staff mark availability for it", async ({ page, newDevice }) => {
  const assistant = await newDevice();
  await Promise.all([setClock(page), setClock(assistant)]);
  await onboard(page);
  await addPlayers(page, ["Mia Sommer"]);
  await openImport(page);
  await chooseFile(page, "e2e/fixtures/league-calendar.ics");
  await button(page, "Import 3 entries").click();

  await addFocusPeriod(page, "First touch");
  await expect(text(page, /First touch/).first()).toBeVisible();

  await openTab(page, "Home");
  const download = page.waitForEvent("download");
  await button(page, "Post announcement").click();
  const png = await readFile(await (await download).path());
  expect([png.readUInt32BE(16), png.readUInt32BE(20)]).toEqual([1080, 1350]);

  await joinTeam(assistant, (await shareTeam(page)).syncId);
  await page.goto("/app/");
  for (const device of [page, assistant]) await button(device, /Next match/i).click();
  await radio(assistant, "Mia Sommer: Available").click();
  await expect(radio(page, "Mia Sommer: Available")).toBeChecked();
});
