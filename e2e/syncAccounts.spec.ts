import { readFileSync } from "node:fs";
import type { Page } from "@playwright/test";
import { addPlayers, button, input, onboard, openFromMore, openTab, radio, row, startDemo, text } from "./support/app";
import {
  chooseCrest,
  confirmWith,
  crestWidth,
  joinTeam,
  newAccount,
  openTeamSync,
  readId,
  register,
  shareTeam,
  signIn,
  syncStatus,
} from "./support/sync";
import { expect, test } from "./support/test";

function storedPictures(page: Page): Promise<number> {
  return page.evaluate(
    () =>
      new Promise<number>((resolve) => {
        const opening = indexedDB.open("coaching-planner-media");
        opening.onsuccess = () => {
          const counting = opening.result.transaction("pictures").objectStore("pictures").count();
          counting.onsuccess = () => resolve(counting.result);
        };
      }),
  );
}

async function signOut(page: Page): Promise<void> {
  await page.goto("/app/account");
  await row(page, "Sign out").click();
  await confirmWith(page, "Sign out");
}

test("the owner makes new IDs, changes a role, removes the member with the calendar's address, and stops sharing", async ({
  page,
  newDevice,
  request,
}) => {
  const other = await newDevice();
  await onboard(page);
  await chooseCrest(page);
  const { syncId: firstId } = await shareTeam(page);
  await joinTeam(other, firstId);
  await expect.poll(() => storedPictures(other)).toBe(1);
  await openTab(other, "Squad");

  await openTeamSync(page);
  await page.getByRole("switch", { name: "Calendar for parents" }).click();
  const calendar = await page.getByTestId("calendar-link").innerText();
  expect(await (await request.get(calendar)).text()).toContain("BEGIN:VCALENDAR");

  await row(page, "Make new IDs").click();
  await confirmWith(page, "Make new IDs");
  await expect.poll(() => readId(page, "sync-id")).not.toBe(firstId);
  const syncId = await readId(page, "sync-id");

  await row(page, "Tarek Benali").click();
  await radio(page, "View only").click();
  await expect(button(other, "Add player")).toHaveCount(0);
  await button(page, "Remove from the team").click();
  await confirmWith(page, "Remove from the team");
  await confirmWith(page, "New address");
  await expect(text(other, /SV Testhausen was cleared from this device/)).toBeVisible();
  await button(other, "Done").click();
  await expect(button(other, "Start coaching")).toBeVisible();
  await expect.poll(() => storedPictures(other)).toBe(0);
  await expect.poll(() => readId(page, "sync-id")).not.toBe(syncId);
  await expect.poll(async () => (await request.get(calendar)).status()).toBe(404);

  await row(page, "Stop sharing").click();
  await confirmWith(page, "Stop sharing");
  await expect(button(page, "Share this team")).toBeVisible();
  expect(await storedPictures(page)).toBe(1);
});

test("the team is handed over, and the former owner is warned of unsent edits and leaves", async ({
  page,
  newDevice,
}) => {
  const other = await newDevice();
  await onboard(page);
  await joinTeam(other, (await shareTeam(page)).syncId);
  await page.route("**/sync/push", (route) => route.abort());
  await addPlayers(page, ["Mia Sommer"]);

  await openTeamSync(page);
  await row(page, "Tarek Benali").click();
  await button(page, "Hand the team over").click();
  await confirmWith(page, "Hand the team over");
  await row(page, "Leave the team").click();
  await expect(text(page, "1 change of yours has not been sent and will be lost.")).toBeVisible();
  await confirmWith(page, "Leave the team");
  await expect(button(page, "Start coaching")).toBeVisible();
  await openTeamSync(other);
  await expect(row(other, "Stop sharing")).toBeVisible();
});

test("another account does not see the first one's team, which survives a new password and deletion", async ({
  page,
}) => {
  const owner = newAccount("Maren Holt");
  await onboard(page);
  await shareTeam(page, owner);
  await page.goto("/app/account");
  await row(page, "Change password").click();
  await input(page, "Current password").fill(owner.password);
  await input(page, "New password").fill("a newer password");
  await button(page, "Save").click();
  await expect(text(page, "Password changed")).toBeVisible();

  await signOut(page);
  await register(page, newAccount("Eve Other"));
  await expect(button(page, "Start coaching")).toBeVisible();
  await signOut(page);
  await signIn(page, owner);
  await expect(text(page, "Wrong e-mail or password.")).toBeVisible();
  await signIn(page, { ...owner, password: "a newer password" });
  await expect(syncStatus(page, "All changes saved")).toBeVisible();

  await page.goto("/app/account");
  await row(page, "Delete account").click();
  await input(page, "Password").fill("a newer password");
  await button(page.getByRole("dialog"), "Delete account").click();
  await expect(syncStatus(page, "Only on this device")).toBeVisible();
});

test("ten parallel 401s cause one refresh, and a lost refresh reply signs nobody out", async ({ page, request }) => {
  const owner = newAccount("Maren Holt");
  await onboard(page);
  await shareTeam(page, owner);
  const { accessToken } = await (await request.post("/auth/login", { data: owner })).json();
  const headers = { Authorization: `Bearer ${accessToken}` };
  for (let team = 0; team < 9; team++) {
    await request.post("/sync/teams", { headers, data: { teamId: `${owner.email.slice(0, 36)}-${team}` } });
  }
  const pulled = new Set<string | null>();
  page.on("request", (sent) => pulled.add(new URL(sent.url()).searchParams.get("teamId")));
  await page.reload();
  await expect.poll(() => [...pulled].filter(Boolean).length).toBe(10);

  async function restartWithExpiredToken(): Promise<void> {
    await page.evaluate(() => {
      const session = JSON.parse(localStorage["secret.session"]);
      localStorage["secret.session"] = JSON.stringify({ ...session, accessToken: "expired" });
    });
    await page.reload();
  }
  let refused = 0;
  let refreshes = 0;
  let loseReply = false;
  page.on("response", (response) => {
    if (response.status() === 401) refused++;
  });
  await page.route("**/auth/refresh", async (route) => {
    refreshes++;
    await expect.poll(() => refused).toBeGreaterThanOrEqual(10);
    const response = await route.fetch();
    await (loseReply ? route.abort() : route.fulfill({ response }));
    loseReply = false;
  });

  await restartWithExpiredToken();
  await addPlayers(page, ["Mia Sommer"]);
  await openTab(page, "Home");
  await expect(syncStatus(page, "All changes saved")).toBeVisible();
  expect(refreshes).toBe(1);

  loseReply = true;
  await restartWithExpiredToken();
  await expect.poll(() => refreshes).toBe(3);
  await expect(syncStatus(page, "All changes saved")).toBeVisible();
});

test("a backup takes a team and its picture to another device, and a damaged one changes nothing", async ({
  page,
  newDevice,
}) => {
  const other = await newDevice();
  await startDemo(page);
  await openTeamSync(page);
  await expect(text(page, "The demo team cannot be shared")).toBeVisible();
  const width = await chooseCrest(page);
  const attendance = await page.getByTestId("attendance-tile").innerText();
  await openFromMore(page, "Backup");
  const [download] = await Promise.all([page.waitForEvent("download"), button(page, "Export backup").click()]);
  const backup = readFileSync(await download.path(), "utf8");

  async function choose(content: string): Promise<void> {
    const [chooser] = await Promise.all([other.waitForEvent("filechooser"), button(other, "Import backup").click()]);
    await chooser.setFiles({ name: "backup.json", mimeType: "application/json", buffer: Buffer.from(content) });
  }
  await other.goto("/app/");
  await row(other, "Restore a backup").click();
  await choose(backup.replace("present", "excused"));
  await expect(text(other, "This backup is damaged or incomplete. Nothing was changed.")).toBeVisible();
  expect(await storedPictures(other)).toBe(0);

  await choose(backup);
  await confirmWith(other, "Import");
  await expect(other.getByTestId("attendance-tile")).toHaveText(attendance, { useInnerText: true });
  await expect.poll(() => crestWidth(other)).toBe(width);
});
