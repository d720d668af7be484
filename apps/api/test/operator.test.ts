import { existsSync } from "node:fs";
import { join } from "node:path";
import { clientOf, outcome, PASSWORD, pullAll, record, shareTeam, signIn } from "./support/client";
import { emptyDatabase, run, spawnServer, tempFolder } from "./support/servers";

const operate = (settings, ...args) => run("scripts/operator", settings, args).ended;

test("a server is run, stopped, backed up and moved to an embedded database, and logs nothing private", async () => {
  const source = await emptyDatabase();
  const server = await spawnServer(source);
  const { owner, teamId, syncId, path } = await shareTeam(server.url);
  await owner.push(teamId, [record("p", { data: { firstName: "Annika" } })]);
  const calendar = (await owner.post(`${path}/calendar`)).body.url;
  await clientOf(server.url).get(calendar);
  const { status, stdout, stderr } = await server.kill("SIGTERM");
  expect([status, stdout]).toEqual([0, `Listening on ${server.url}\n`]);
  expect(stderr).toContain('"route":"/sync/push","status":200');
  for (const secret of [owner.email, PASSWORD, owner.accessToken, syncId, teamId, calendar, "Annika", "127.0.0.1"]) {
    expect(stderr).not.toContain(secret);
  }

  const file = join(tempFolder(), "backup.gz");
  const target = { DATA_DIR: tempFolder() };
  expect((await operate(source, "backup", file)).status).toBe(0);
  const [refused, restored] = await Promise.all([operate(source, "restore", file), operate(target, "restore", file)]);
  expect(refused).toMatchObject({ status: 1, stderr: expect.stringContaining("--replace") });
  expect(restored.status).toBe(0);
  const password = (await operate(target, "reset-password", owner.email.toUpperCase())).stdout.trim();

  const moved = await spawnServer(target);
  expect(outcome(await clientOf(moved.url, owner.accessToken).get("/sync/teams"))).toBe("401 unauthorized");
  const { records } = await pullAll(await signIn(moved.url, owner.email, password), teamId);
  expect(records).toMatchObject([{ data: { firstName: "Annika" } }]);
});

test("a wrong call or setting is explained without a stack", async () => {
  const DATA_DIR = join(tempFolder(), "mistyped");
  const [call, folder, setting] = await Promise.all([
    operate({ DATA_DIR }, "backup"),
    operate({ DATA_DIR }, "backup", "file"),
    operate({ DATA_DIR, PORT: "http" }, "backup", "file"),
  ]);
  expect(call).toMatchObject({ status: 1, stderr: expect.stringContaining("reset-password EMAIL") });
  expect(folder).toMatchObject({ status: 1, stderr: expect.stringMatching(/^There is no database in .*\n$/) });
  expect(setting).toMatchObject({ status: 1, stderr: expect.stringMatching(/^PORT: .*\n$/) });
  expect(existsSync(DATA_DIR)).toBe(false);
});
