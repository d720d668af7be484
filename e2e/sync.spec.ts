import { addPlayers, button, input, onboard, openTab, radio, row, setClock, text } from "./support/app";
import { addTraining, eventCard } from "./support/calendar";
import {
  chooseCrest,
  crestWidth,
  editPlayer,
  joinTeam,
  newAccount,
  openTeamSync,
  register,
  shareTeam,
  signIn,
  syncStatus,
} from "./support/sync";
import { expect, test } from "./support/test";

test("check 7: a second device joins by sync ID and marks attendance, and the first sees it", async ({
  page,
  newDevice,
}) => {
  const other = await newDevice();
  await Promise.all([setClock(page), setClock(other)]);
  await onboard(page);
  await addPlayers(page, ["Mia Sommer"]);
  await addTraining(page);
  const { syncId } = await shareTeam(page);
  await joinTeam(other, `${syncId.slice(0, 4)}-${syncId.slice(4)}`.toLowerCase());

  for (const device of [page, other]) {
    await openTab(device, "Calendar");
    await eventCard(device, "Training").click();
  }
  await radio(other, "Mia Sommer: Present").click();
  await expect(radio(page, "Mia Sommer: Present")).toBeChecked({ timeout: 10_000 });
});

test("two devices edit offline and converge, and the loser restores only its own field", async ({
  page,
  newDevice,
  server,
}) => {
  const other = await newDevice();
  await onboard(page);
  await addPlayers(page, ["Mia Sommer"]);
  await joinTeam(other, (await shareTeam(page)).syncId);

  await server.setFaults({ offline: true });
  await addPlayers(other, ["Ben Roth"]);
  await editPlayer(other, "Mia Sommer", "Number", "9");
  await addPlayers(page, ["Ada Berg"]);
  await editPlayer(page, "Mia Sommer", "Last name", "Winter");
  await openTab(other, "Home");
  await expect(syncStatus(other, "Offline · 2 changes waiting")).toBeVisible();
  // The queue outlives the app.
  await other.reload();
  await server.setFaults();

  await syncStatus(other, "Needs attention").click();
  await expect(text(other, "Number: your 9 was replaced by 1.")).toBeVisible();
  await expect(text(other, "The other edit is by Maren Holt.")).toBeVisible();
  await button(other, /^Restore: Mia/).click();
  await expect(text(other, "All changes saved")).toBeVisible();
  await button(other, "Back").click();
  await openTab(other, "Squad");
  for (const device of [page, other]) {
    await expect(row(device, "Mia Winter")).toContainText("9");
    await expect(row(device, "Ben Roth")).toBeVisible();
    await expect(row(device, "Ada Berg")).toBeVisible();
  }
});

test("a picture added offline arrives, stays for offline use, and comes to a new phone", async ({
  page,
  newDevice,
  server,
}) => {
  const [other, newPhone] = await Promise.all([newDevice(), newDevice()]);
  const owner = newAccount("Maren Holt");
  await onboard(page);
  await joinTeam(other, (await shareTeam(page, owner)).syncId);

  await server.setFaults({ offline: true });
  const width = await chooseCrest(page);
  await page.reload();
  await server.setFaults();
  await expect.poll(() => crestWidth(other), { timeout: 30_000 }).toBe(width);

  await newPhone.goto("/app/");
  await row(newPhone, "Sign in").click();
  await signIn(newPhone, owner);
  await expect(syncStatus(newPhone, "All changes saved")).toBeVisible();
  await expect.poll(() => crestWidth(newPhone)).toBe(width);

  await server.setFaults({ offline: true });
  await other.reload();
  await expect.poll(() => crestWidth(other)).toBe(width);
});

test("a wrong ID and an unreachable server each say so, and an invite link fills the ID in", async ({
  page,
  newDevice,
  server,
}) => {
  const other = await newDevice();
  await page.addInitScript(`window.blocked = [];
    addEventListener("securitypolicyviolation", (event) => blocked.push(event.blockedURI))`);
  await onboard(page);
  const { viewId } = await shareTeam(page);
  expect(await page.evaluate("window.blocked"), "what the content security policy blocked").toEqual([]);

  await openTeamSync(page);
  await expect(text(page, /Other phones cannot reach 127\.0\.0\.1/)).toBeVisible();
  await row(page, "Join a team").click();
  await input(page, "Sync ID").fill("2222 2222");
  await button(page, "Join").click();
  await expect(text(page, "Team not found")).toBeVisible();
  await server.setFaults({ offline: true });
  await button(page, "Join").click();
  await expect(text(page, "The server cannot be reached. Try again.")).toBeVisible();
  await server.setFaults();

  // The same server under another name stands for a club's own.
  const named = server.url.replace("127.0.0.1", "localhost");
  await other.goto(`/app/join?syncId=${viewId}&server=${encodeURIComponent(named)}`);
  await button(other, "Join").click();
  await button(other, "Switch server").click();
  await expect(text(other, `Your password goes to ${new URL(named).host}.`)).toBeVisible();
  await register(other, newAccount("Uwe Petersen"));
  await expect(text(other, "SV Testhausen").first()).toBeVisible();
  await openTab(other, "Squad");
  await expect(button(other, "Add player")).toHaveCount(0);
});
