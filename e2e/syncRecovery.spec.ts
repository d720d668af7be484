import { addPlayers, button, input, onboard, openTab, radio, row, text } from "./support/app";
import { type RestorableServer, startRestorableServer } from "./support/restorableServer";
import {
  chooseCrest,
  confirmWith,
  crestWidth,
  editPlayer,
  joinTeam,
  newAccount,
  openTeamSync,
  readId,
  register,
  shareTeam,
  syncStatus,
} from "./support/sync";
import { test as base, expect } from "./support/test";

const test = base.extend<{ settings: Record<string, string>; operated: RestorableServer }>({
  settings: [{}, { option: true }],
  operated: async ({ settings }, use) => {
    const server = await startRestorableServer(settings);
    await use(server);
    await server.stop();
  },
  baseURL: ({ operated }, use) => use(operated.url),
});

test("after a restore the owner confirms a held member, and after a total loss shares again", async ({
  page,
  newDevice,
  operated,
}) => {
  test.slow();
  const other = await newDevice();
  const [owner, member] = [newAccount("Maren Holt"), newAccount("Tarek Benali")];
  const loseEverything = await operated.backUp();
  await onboard(page);
  const width = await chooseCrest(page);
  const { syncId } = await shareTeam(page, owner);
  await joinTeam(other, syncId, member);
  const restore = await operated.backUp();
  await addPlayers(other, ["Mia Sommer"]);
  await openTab(page, "Squad");
  await expect(row(page, "Mia Sommer")).toBeVisible();

  await restore();
  await addPlayers(other, ["Ben Roth"]);
  await openTeamSync(other);
  await expect(text(other, /Waiting for the owner/)).toBeVisible();
  await expect(text(other, /Ask the owner to confirm you/)).toBeVisible();
  await openTab(page, "Home");
  await syncStatus(page, "Needs attention").click();
  await expect.poll(() => readId(page, "sync-id")).not.toBe(syncId);
  await row(page, "Tarek Benali").click();
  await button(page, "Confirm membership").click();
  await expect(text(page, "To confirm")).toHaveCount(0);
  await expect(text(other, "All changes saved")).toBeVisible();
  await page.goto("/app/squad");
  await expect(row(page, "Ben Roth")).toBeVisible();

  await loseEverything();
  for (const [device, account] of [
    [page, owner],
    [other, member],
  ] as const) {
    // A real restore would end the polls that were let in before it.
    await device.goto("/app/sync");
    await button(device, "Sign in").click();
    await register(device, account);
    await expect(text(device, /The server no longer knows this team/)).toBeVisible();
  }
  await button(page, "Share it again").click();
  await expect(text(page, "All changes saved")).toBeVisible();
  const newId = await readId(page, "sync-id");
  await button(other, "Join with a new ID").click();
  await input(other, "Sync ID").fill(newId);
  await button(other, "Join").click();
  await expect(syncStatus(other, "All changes saved")).toBeVisible();

  const newcomer = await newDevice();
  await joinTeam(newcomer, newId);
  await expect.poll(() => crestWidth(newcomer)).toBe(width);
  await openTab(newcomer, "Squad");
  for (const name of ["Mia Sommer", "Ben Roth"]) await expect(row(newcomer, name)).toBeVisible();
});

test.describe("on a server with next to no space", () => {
  test.use({ settings: { TEAM_QUOTA_MB: "0.0012", MEDIA_QUOTA_MB: "0.0001" } });

  test("what is not sent is listed with its cause, and can be sent again or discarded", async ({ page, newDevice }) => {
    test.slow();
    const other = await newDevice();
    await onboard(page);
    await addPlayers(page, ["Mia Sommer"]);
    await joinTeam(other, (await shareTeam(page)).syncId);

    await other.route("**/sync/push", (route) => route.abort());
    await openTab(other, "Squad");
    await editPlayer(other, "Mia Sommer", "Last name", "Winter");
    await openTeamSync(page);
    await row(page, "Tarek Benali").click();
    await radio(page, "View only").click();
    await openTeamSync(other);
    await expect(text(other, /You can only view this team now/)).toBeVisible();
    await button(other, "Discard: Mia Winter").click();
    await confirmWith(other, "Discard");
    await expect(text(other, "All changes saved")).toBeVisible();
    await button(other, "Back").click();
    await openTab(other, "Squad");
    await expect(row(other, "Mia Sommer")).toBeVisible();

    await chooseCrest(page);
    await expect(syncStatus(page, "Needs attention")).toBeVisible();
    await addPlayers(page, ["Ada Berg", "Cem Kaya", "Ben Roth"]);
    await openTeamSync(page);
    await expect(text(page, "Your space on the server is full.")).toBeVisible();
    await expect(text(page, /The team's space on the server is full/).first()).toBeVisible();
    const resent = page.waitForResponse("**/sync/push");
    await button(page, "Send again").click();
    await resent;
    for (const name of ["Ben Roth", "A picture"]) await expect(button(page, `Discard: ${name}`)).toBeVisible();
    await button(page, "Discard all").click();
    await confirmWith(page, "Discard");
    await expect(text(page, "All changes saved")).toBeVisible();
    await button(page, "Back").click();
    await openTab(page, "Squad");
    await expect(row(page, "Mia Sommer")).toBeVisible();
    await expect(row(page, "Ben Roth")).toHaveCount(0);
  });
});
