import { readFileSync } from "node:fs";
import type { Locator, Page } from "@playwright/test";
import { button, input, onboard, radio, row, setClock, text } from "./support/app";
import { addFocusPeriod, addMatch, addWeeklyTraining, chooseAction, eventCard } from "./support/calendar";
import { visit } from "./support/screens/inspect";
import { choosePicture } from "./support/studio";
import { confirmWith, joinTeam, shareTeam } from "./support/sync";
import { expect, test } from "./support/test";
import { createFromTemplate, tapPitch } from "./support/training";

interface Sight {
  address: string;
  /** What every member finds there, as text, labels and field values. */
  all?: RegExp[];
  /** What a viewer must not be sent. */
  staff?: string[];
  pictures?: number;
}

const addressOf = (page: Page): string => page.url().replace(/.*?\/app\//, "");

async function save(form: Page | Locator): Promise<void> {
  await button(form, "Save").click();
  await expect(button(form, "Save")).toHaveCount(0);
}

async function addPlayer(page: Page): Promise<void> {
  await button(page, "Add your first player").click();
  await input(page, "First name").fill("Mia");
  await input(page, "Last name").fill("Sommer");
  await input(page, "Number").fill("7");
  await button(page, "Choose a photo").click();
  await choosePicture(page, button(page, "Yes, we have consent"));
  await expect(button(page, "Remove picture")).toBeVisible();
  await save(page);
}

async function planTraining(page: Page): Promise<Sight[]> {
  await addWeeklyTraining(page, { day: "2027-01-13", time: "18:00", place: "Pitch 9" });
  await addFocusPeriod(page, "Goals");
  await eventCard(page, "Training").click();
  await chooseAction(page, "Staff notes");
  const session = addressOf(page);
  await page.getByRole("textbox", { name: "Staff notes" }).fill("Bring the bibs");
  await save(page);

  await visit(page, "drill-creator");
  await createFromTemplate(page, "Draft rondo");
  await expect(page).toHaveURL(/\/drill\//);
  const drill = addressOf(page);
  await visit(page, session);
  await button(page, "Generate session").click();
  await button(page, "Generate session").click();
  await button(page, /^Swap or move /)
    .nth(1)
    .click();
  await row(page, "Draft rondo").click();
  await save(page);
  await input(page, "Rules for the final game").fill("Weak foot only");
  await addPlayer(page);
  await radio(page, "Mia Sommer: Present").click();

  await visit(page, "squad");
  await row(page, "Mia Sommer").click();
  await button(page, "Edit player").click();
  await expect(page).toHaveURL(/player-form/);
  const playerForm = addressOf(page);

  await visit(page, "break-form");
  await button(page, "School holidays").click();
  await input(page, "Start").fill("2027-01-25");
  await input(page, "End").fill("2027-01-29");
  await save(page);
  return [
    { address: drill, staff: ["Secret rondo"] },
    {
      address: session,
      all: [/Pitch 9/, /"Mia Sommer: Present" \[checked\]/],
      staff: ["Bring the bibs", "Secret rondo", "Weak foot only"],
    },
    { address: "squad", all: [/Mia Sommer/], pictures: 1 },
    { address: playerForm, all: [/"Photo consent" \[checked\]/] },
    { address: "calendar?view=month", all: [/Wednesday 20 January, Training, Goals/, /27 January.*School holidays/] },
  ];
}

async function playMatch(page: Page): Promise<Sight[]> {
  await visit(page, "calendar");
  await addMatch(page, "FC Rivalen", { day: "2027-01-13", time: "10:00" });
  await eventCard(page, "FC Rivalen").click();
  await input(page, "Opponent analysis").fill("They play 3-5-2 with a weak keeper");
  await input(page, "Scouting note").fill("Dangerous corners");
  await button(page, "Add scouting note").click();
  const match = addressOf(page);
  await button(page, "Ask AI").click();
  await expect(input(page, "Their strengths")).toHaveValue("Dangerous corners");
  await button(page, "Ask").click();
  await button(page, "Save to match").click();
  await visit(page, match.replace("match", "lineup"));
  await button(page, /^7 Mia/).click();
  await visit(page, match.replace("match", "live"));
  await button(page, "Goal SV Testhausen").click();
  await button(page.getByRole("dialog"), /^7 Mia/).click();
  await button(page, "Full time").click();
  await expect(button(page, "Post result")).toBeVisible();

  await visit(page, "brand-kit");
  await choosePicture(page, button(page, /crest/i));
  await expect(button(page, "Remove picture")).toBeVisible();
  await row(page, "FC Rivalen").click();
  await choosePicture(page, button(page.getByRole("dialog"), /crest/i));
  await expect(button(page.getByRole("dialog"), "Remove picture")).toBeVisible();
  await save(page.getByRole("dialog"));
  await save(page);
  return [
    { address: match, all: [/Won 1.0/], staff: ["weak keeper", "Dangerous corners", "wing-backs", "1 of 7 placed"] },
    { address: match.replace("match", "live"), staff: ["Mia Sommer"] },
    { address: "", pictures: 2 },
  ];
}

async function fillTheRest(page: Page): Promise<Sight[]> {
  await visit(page, "whiteboard");
  await tapPitch(page, [0.5, 0.5]);
  await button(page, "Save play").click();
  await input(page, "Name").fill("Corner trap");
  await save(page);
  await expect(row(page, "Corner trap")).toBeVisible();
  await visit(page, "lab");
  await button(page, /^Add a target/)
    .first()
    .click();
  await input(page, "Name").fill("Noa Brandt");
  await save(page);
  await expect(row(page, "Noa Brandt")).toBeVisible();
  await visit(page, "hall-of-fame");
  await button(page, "Close season").click();
  await button(page, "Close 2026/27").click();
  await expect(text(page, "Season 2027/28 begins on")).toBeVisible();
  return [
    { address: "tactic-board", staff: ["Corner trap"] },
    { address: "lab", staff: ["Noa Brandt"] },
    { address: "hall-of-fame", all: [/Season 2026\/27/] },
  ];
}

async function exportBackup(page: Page): Promise<string> {
  await visit(page, "backup");
  const [download] = await Promise.all([page.waitForEvent("download"), button(page, "Export backup").click()]);
  return download.path();
}

async function expectSights(page: Page, sights: Sight[], role: "staff" | "viewer"): Promise<void> {
  for (const { address, all = [], staff = [], pictures } of sights) {
    await visit(page, address);
    await expect(async () => {
      const shown = await page.locator("body").ariaSnapshot();
      for (const pattern of all) expect(shown).toMatch(pattern);
      expect(
        staff.filter((words) => shown.includes(words)),
        shown,
      ).toEqual(role === "staff" ? staff : []);
      if (pictures) expect(await page.locator("img[src^='blob:']:visible").count()).toBe(pictures);
    }, address).toPass({ timeout: 15_000 });
  }
}

test("all that belongs to a team reaches staff and a backup, and a viewer gets only their part", async ({
  page,
  newDevice,
}) => {
  const [staff, viewer, restored] = await Promise.all([newDevice(), newDevice(), newDevice()]);
  await Promise.all([page, staff, viewer, restored].map((device) => setClock(device)));
  await page.addInitScript(() => localStorage.setItem("billing.premium", "true"));
  await onboard(page, { ageGroup: "U11" });
  const { syncId, viewId } = await shareTeam(page);
  await Promise.all([joinTeam(staff, syncId), joinTeam(viewer, viewId)]);
  const sights = [...(await planTraining(page)), ...(await playMatch(page))];
  sights.push(...(await fillTheRest(page)));

  // The drill is edited while another team is active.
  await visit(page, "new-team");
  await input(page, "Team name").fill("Zweite");
  await save(page);
  await expect(button(page, /^Zweite.*Switch or edit team/)).toBeVisible();
  await visit(page, sights[0]?.address ?? "");
  await button(page, "Edit").click();
  await input(page, "Title").fill("Secret rondo");
  await save(page);
  await visit(page, "");
  await button(page, /Switch or edit team/).click();
  await row(page, "SV Testhausen").click();

  await restored.goto("/app/backup");
  const [chooser] = await Promise.all([
    restored.waitForEvent("filechooser"),
    button(restored, "Import backup").click(),
  ]);
  await chooser.setFiles(await exportBackup(page));
  await confirmWith(restored, "Import");
  await expect(restored.getByRole("tab", { name: "Home" })).toBeVisible();

  await Promise.all([
    expectSights(staff, sights, "staff"),
    expectSights(restored, sights, "staff"),
    expectSights(viewer, sights, "viewer"),
  ]);
  // Screens could merely hide what the device holds.
  const { teams } = JSON.parse(readFileSync(await exportBackup(viewer), "utf8")).content;
  const types = Object.values<{ type: string }[]>(teams).flatMap((records) => records.map(({ type }) => type));
  expect([...new Set(types)].sort().join(" ")).toBe(
    "attendance break consent event focusPeriod opponent player result seasonArchive series team",
  );
});
