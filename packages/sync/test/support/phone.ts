import { createSyncEngine, openLocalStore, renewDevice, ServerError } from "../../src";
import { createMemoryDriver } from "./memoryDriver";

/**
 * The real store and engine on SQLite, with a clock, a network and a process that can all go wrong. With `original`,
 * it starts from a copy of that phone, as after a transfer.
 */
export async function createPhone(name, time, server, original?) {
  const disk = await createMemoryDriver(original?.image());
  let ids = 0;
  let process = { crashed: false };

  /** Storage as one run of the app sees it. A crash comes just before or just after a call has taken effect. */
  function mortalDriver(run) {
    const call = (method) => async (sql, params) => {
      if (run.crashed) throw new Error("crashed");
      if (phone.callsUntilCrash-- !== 0) return disk[method](sql, params);
      if (time.chance(0.5)) await disk[method](sql, params);
      run.crashed = true;
      phone.engine.close();
      await disk.exec("ROLLBACK").catch(() => undefined);
      throw new Error("crashed");
    };
    return { exec: call("exec"), run: call("run"), all: call("all") };
  }

  function travel(onArrival, onLoss) {
    if (!phone.online || time.chance(phone.lossShare)) {
      // Half of the losses are silent, and end in the engine's own timeout.
      if (!phone.online || time.chance(0.5)) time.after(5, () => onLoss(new ServerError("network")));
    } else time.after(time.chance(phone.lateShare) ? time.below(25_000) : 1 + time.below(40), onArrival);
  }

  const phone = {
    name,
    account: original?.account ?? name,
    image: disk.image,
    online: true,
    lossShare: 0,
    lateShare: 0,
    skewMs: 0,
    callsUntilCrash: -1,
    requests: [],
    missingMedia: [],
    store: undefined,
    engine: undefined,
    crashed: () => process.crashed,
    signIn: (id = phone.account, email = `${id}@example.org`) =>
      phone.engine.signIn(
        { id, email },
        (request) =>
          new Promise((resolve, reject) => {
            phone.requests.push(request);
            const answer = (settle) => (reply) => travel(() => settle(reply), reject);
            travel(() => server.handle(id, request).then(answer(resolve), answer(reject)), reject);
          }),
      ),
    async launch() {
      process = { crashed: false };
      phone.callsUntilCrash = -1;
      phone.store = await openLocalStore({
        driver: mortalDriver(process),
        newId: () => `${name}-${ids++}`,
        now: () => time.now + phone.skewMs,
      });
      if (original && ids === 0) await renewDevice(phone.store.database, `${name}-${ids++}`);
      phone.engine = createSyncEngine({
        store: phone.store,
        timers: time,
        onMissingMedia: async (_teamId, mediaIds) => void phone.missingMedia.push(...mediaIds),
      });
      await phone.signIn();
    },
    /** Reads past the app, so it also works after a crash. */
    async rows(teamId) {
      const rows = await disk.all("SELECT * FROM records WHERE team_id = ? ORDER BY type, id", [teamId]);
      return rows.map((row) => ({ ...row, data: row.deleted_at ? undefined : JSON.parse(row.data) }));
    },
    close() {
      phone.engine.close();
      process.crashed = true;
      disk.close();
    },
  };
  await phone.launch();
  return phone;
}
