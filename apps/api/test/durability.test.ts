import fs from "node:fs";
import { sql } from "drizzle-orm";
import { openEmbedded } from "../src/db/embedded";
import { clientOf, pullAll, record, shareTeam } from "./support/client";
import { describeOnEmbedded, emptyDatabase, spawnServer, tempFolder, until } from "./support/servers";

const ROUNDS = Number(process.env.KILL_ROUNDS ?? 2);
const WRITERS = 4;
const RECORDS_A_PUSH = 5;

test(
  `${ROUNDS} rounds of kill -9 under writers lose nothing acknowledged, and split no push`,
  async () => {
    const database = await emptyDatabase();
    let server = await spawnServer(database);
    const { owner, teamId } = await shareTeam(server.url);
    const acknowledged = [];
    const marks = [];

    async function writeUntilKilled(client, writer, round) {
      for (let push = 0; ; push++) {
        const ids = Array.from({ length: RECORDS_A_PUSH }, (_, index) => `${round}-${writer}-${push}-${index}`);
        const reply = await client
          .push(
            teamId,
            ids.map((id) => record(id)),
            { mark: marks[writer] },
          )
          .catch(() => {});
        if (!reply) return;
        expect(reply.status).toBe(200);
        acknowledged.push(...ids);
        marks[writer] = reply.body.mark;
      }
    }

    for (let round = 0; round < ROUNDS; round++) {
      const goal = acknowledged.length + 100 + ((round * 137) % 400);
      const client = clientOf(server.url, owner.accessToken);
      const writers = Promise.all(
        Array.from({ length: WRITERS }, (_, writer) => writeUntilKilled(client, writer, round)),
      );
      await Promise.race([until(() => acknowledged.length >= goal), writers]);
      await server.kill("SIGKILL");
      await writers;

      server = await spawnServer(database);
      const stored = new Set(
        (await pullAll(clientOf(server.url, owner.accessToken), teamId)).records.map(({ id }) => id),
      );
      expect(acknowledged.length).toBeGreaterThanOrEqual(goal);
      expect(acknowledged.filter((id) => !stored.has(id))).toEqual([]);
      expect(stored.size % RECORDS_A_PUSH).toBe(0);
    }
  },
  60_000 * (ROUNDS + 1),
);

describeOnEmbedded("the embedded database", () => {
  const folder = tempFolder();
  let database: Awaited<ReturnType<typeof openEmbedded>>;
  beforeAll(async () => {
    database = await openEmbedded(folder);
  });
  afterAll(() => database.close());

  test("flushes each commit to the disk", async () => {
    await database.db.execute(sql`create table flushed (n integer)`);
    const fsync = import.meta.jest.spyOn(fs, "fsyncSync");
    for (let n = 1; n <= 10; n++) {
      await database.db.execute(sql`insert into flushed values (${n})`);
      expect(fsync.mock.calls.length).toBeGreaterThanOrEqual(n);
    }
    fsync.mockRestore();
  });

  test("does not grow under edits once it is tidied", async () => {
    const { db, tidy } = database;
    await db.execute(sql`create table edited as select n, repeat('x', 200) as text from generate_series(1, 1000) as n`);
    const size = async () => (await db.execute(sql`select pg_table_size('edited')::float8 as size`)).rows[0].size;
    const before = await size();
    await db.execute(sql`create index on edited (n)`);
    for (let round = 0; round < 8; round++) {
      await db.execute(sql`update edited set n = n + 1`);
      await tidy();
    }
    expect(await size()).toBeLessThan(before * 3);
  });

  test("lets no second process open its folder", async () => {
    await expect(spawnServer({ DATA_DIR: folder })).rejects.toThrow("is in use by another process");
  });
});
