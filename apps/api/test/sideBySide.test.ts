import { sql } from "drizzle-orm";
import { clientOf, outcome, PNG, record, shareTeam } from "./support/client";
import { describeOnPostgres, emptyDatabase, startServer, until } from "./support/servers";

describeOnPostgres("two servers on one PostgreSQL", () => {
  let servers = [];
  beforeAll(async () => {
    const settings = { ...(await emptyDatabase()), RATE_LIMITS: "on", LOG_LEVEL: "silent" };
    // Started together, so that both want to migrate and to make the token secret.
    servers = await Promise.all([startServer(settings), startServer(settings)]);
  });

  async function teamOnBoth() {
    const { owner, teamId } = await shareTeam(servers[0].url);
    return { teamId, here: owner, there: clientOf(servers[1].url, owner.accessToken) };
  }

  test("8 writers and a tailing reader miss nothing", async () => {
    const { teamId, here, there } = await teamOnBoth();
    const writers = Array.from({ length: 8 }, async (_, writer) => {
      for (let push = 0; push < 100; push++) {
        const records = Array.from({ length: 5 }, (_, index) => record(`${writer}-${push}-${index}`));
        expect(outcome(await (writer % 2 ? here : there).push(teamId, records))).toBe("200");
      }
    });
    const written = Promise.all(writers).then(() => here.push(teamId, [record("last")]));
    const received = [];
    for (let since = ""; !received.includes("last"); ) {
      const { body } = await there.changes(teamId, { since, wait: 30, limit: 7 });
      received.push(...body.records.map(({ id }) => id));
      since = body.cursor;
    }
    await written;
    expect([received.length, new Set(received).size]).toEqual([4001, 4001]);
  });

  test("a push on one wakes a poll on the other, also after every connection was cut", async () => {
    const { db } = servers[0].context;
    const others = sql`from pg_stat_activity where datname = current_database() and pid <> pg_backend_pid()`;
    async function expectWakeUp() {
      const { teamId, here, there } = await teamOnBoth();
      const poll = there.changes(teamId, { wait: 30 });
      await servers[1].untilPolled(teamId);
      await here.push(teamId, [record("p")]);
      expect((await poll).body.records).toEqual([record("p")]);
    }
    await expectWakeUp();
    await db.execute(sql`select pg_terminate_backend(pid, 60000) ${others}`);
    for (const { url } of servers) await until(async () => (await clientOf(url).get("/health")).ok);
    await expectWakeUp();
  });

  test("pictures and rate limits are shared", async () => {
    const { teamId, here, there } = await teamOnBoth();
    expect((await there.get((await here.upload({ teamId }, PNG)).body.url)).body).toEqual(PNG);
    const guess = (client) => client.post("/sync/join", { syncId: "22222222" });
    for (let count = 0; count < 10; count++) await guess(count % 2 ? here : there);
    expect(outcome(await guess(there))).toBe("429 rate_limited");
  });
});
