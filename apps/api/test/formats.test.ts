// The fixture is a database of made-up people as format 1 wrote it, with what their devices held. Never rewrite it:
// every later version has to open it.
import { readFileSync } from "node:fs";
import { fileURLToPath } from "node:url";
import { sql } from "drizzle-orm";
import { CURRENT_FORMAT, migrate } from "../src/db/migrations";
import { loadBackup } from "../src/services/restore.service";
import { clientOf, outcome, PNG, pullAll, record, signIn } from "./support/client";
import { startServer } from "./support/servers";

const fixture = (name) => fileURLToPath(new URL(`fixtures/${name}`, import.meta.url));
const api = await startServer();
const { db } = api.context;

test("a database of format 1 opens whole, and its devices carry on where they were", async () => {
  const devices = JSON.parse(readFileSync(fixture("format-1.devices.json"), "utf8"));
  const { teamId, syncId, viewId, refreshToken, cursor, mark, calendarUrl, records } = devices;
  expect((await db.transaction((tx) => loadBackup(tx, fixture("format-1.jsonl.gz")))).format).toBe(1);

  const owner = clientOf(api.url, (await clientOf(api.url).post("/auth/refresh", { refreshToken })).body.accessToken);
  expect((await owner.get("/sync/teams")).body.teams).toEqual([
    { id: teamId, name: "SV Grün-Weiß Linde", role: "owner", syncId, viewId },
  ]);
  const { members } = (await owner.get(`/sync/teams/${teamId}/members`)).body;
  expect(members.map(({ name, role }) => `${name} ${role}`)).toEqual(["Olga owner", "Sam staff", "Vera viewer"]);
  expect((await pullAll(await signIn(api.url, "sam@example.org"), teamId)).records).toEqual(records);
  expect(outcome(await (await signIn(api.url, "rob@example.org")).changes(teamId))).toBe("404 removed");
  expect((await owner.get("/media/crest-0001")).body).toEqual(PNG);
  expect((await clientOf(api.url).get(calendarUrl)).text).toContain("X-WR-CALNAME:SV Grün-Weiß Linde");

  await owner.push(teamId, [record("new")], { since: cursor, mark });
  expect((await pullAll(owner, teamId, { since: cursor })).records).toEqual([record("new")]);
});

test("a database from a newer version is refused and left as it is", async () => {
  await db.execute(sql`insert into formats values (${CURRENT_FORMAT + 1})`);
  const everything = async () =>
    (await db.execute(sql`select to_json(f)::text from formats f union all select email from users`)).rows;
  const before = await everything();
  await expect(migrate(db)).rejects.toThrow(/newer version.*left untouched/);
  expect(await everything()).toEqual(before);
});
