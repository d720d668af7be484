import assert from "node:assert/strict";
import { LIMITS, VIEWER_TYPES } from "@coach/domain/api";
import { createLedger } from "./ledger";
import { createModelServer } from "./modelServer";
import { createPhone } from "./phone";
import { createVirtualTime } from "./virtualTime";

const HOUR = 3_600_000;
const YEAR = 365 * 24 * HOUR;
const SKEWS = [0, 0, 120_000, -120_000, HOUR, -HOUR, YEAR, -YEAR];
const RECORDS = ["player/1", "player/2", "attendance/1", "note/1", "fromNewerApp/1"];
const STEPS = 60;

function misbehave(time, phone) {
  return Object.assign(phone, { lossShare: 0.1, lateShare: 0.08, skewMs: time.pick(SKEWS) });
}

async function createWorld(seed) {
  const time = createVirtualTime(seed);
  const server = createModelServer(time, { pageSize: 1 + time.below(3) });
  // So few records fill a push only if it is this small.
  Object.assign(LIMITS, { pushRecords: [500, 1, 2][seed % 3] });
  // Three teams share one held request, where one team holds a poll of its own.
  const teamIds = time.chance(0.15) ? ["a", "b", "c"] : ["a"];
  const phones = [];
  for (let count = 3 + time.below(3); count > 0; count--) phones.push(await createPhone(`p${count}`, time, server));
  for (const teamId of teamIds) {
    await time.until(phones[0].engine.share(teamId));
    await time.until(Promise.all(phones.slice(1).map(({ engine }) => engine.join({ syncId: teamId }))));
  }
  // The last phone may never edit, and so ends as a viewer.
  const onlooker = phones.length > 3 && time.chance(0.5) ? phones.at(-1) : undefined;
  for (const phone of phones) misbehave(time, phone);
  return { time, server, teamIds, phones, onlooker, ledger: createLedger(), backups: [server.backup()], values: 0 };
}

/** Runs a change to one record, and notes what it did, whether or not the app survived it. */
async function observe({ ledger }, phone, { teamId, type, id }, intent, change) {
  const read = async () => (await phone.rows(teamId)).find((row) => row.type === type && row.id === id);
  const before = await read();
  const done = await change().then(
    () => true,
    (error) => assert(phone.crashed() || error.name === "ReadOnlyTeamError", error),
  );
  const after = await read();
  const key = `${teamId}/${type}/${id}`;
  if (done || after?.updated_at !== before?.updated_at) ledger.release(phone, key, intent.released ?? []);
  ledger.note({ phone, key, before, after, values: [], ...intent });
}

function write(world, phone, kind) {
  const { time, teamIds, onlooker } = world;
  if (phone === onlooker) return undefined;
  const [type, id] = time.pick(RECORDS).split("/");
  const target = { teamId: time.pick(teamIds), type, id };
  const value = `v${++world.values}`;
  const generated = kind === "generated";
  const set = { [time.pick(["x", "y", "z"])]: value };
  const edit = kind === "delete" ? { remove: true } : { set, generated, ifAbsent: generated && time.chance(0.5) };
  const intent = { values: kind === "delete" ? [] : [value], generated };
  return observe(world, phone, target, intent, () => phone.store.write([{ ...target, ...edit }]));
}

async function restoreReplacedEdit(world, phone) {
  const status = await phone.engine.status().catch(() => undefined);
  const edit = world.time.pick(Object.values(status?.teams ?? {}).flatMap(({ replaced }) => replaced));
  if (!edit) return;
  const values = edit.fields.map((field) => edit.data[field]).filter(Boolean);
  const intent = { values, released: edit.deleted ? [undefined] : values };
  await observe(world, phone, edit, intent, () => phone.engine.restore([edit.serial]));
}

async function discardRejectedEdit({ time, ledger }, phone) {
  const status = await phone.engine.status().catch(() => undefined);
  const stuck = Object.entries(status?.teams ?? {}).flatMap(([teamId, { rejected }]) =>
    rejected.map((edit) => ({ ...edit, teamId })),
  );
  const edit = time.pick(stuck);
  if (!edit) return;
  ledger.release(phone, `${edit.teamId}/${edit.type}/${edit.id}`);
  // The run goes on meanwhile, so pulls and edits come between the question and its answer.
  phone.engine.discardRejected(edit.teamId, [edit]).catch(() => undefined);
}

/** Both phones stay in use. */
async function copyPhone({ time, server, phones, onlooker }, phone) {
  if (phones.length < 5 && phone !== onlooker) {
    phones.push(misbehave(time, await createPhone(`copy${phones.length}`, time, server, phone)));
  }
}

function changeRole({ time, server, teamIds, phones }, { account }) {
  if (account !== phones[0].account)
    server.setRole(time.pick(teamIds), account, time.pick(["staff", "staff", "viewer"]));
}

const ACTIONS = [
  [20, (world, phone) => write(world, phone, "hand")],
  [6, (world, phone) => write(world, phone, "generated")],
  [3, (world, phone) => write(world, phone, "delete")],
  [3, restoreReplacedEdit],
  [3, changeRole],
  [3, discardRejectedEdit],
  [1, copyPhone],
  [5, ({ time }, phone) => Object.assign(phone, { online: time.chance(0.6) })],
  [3, ({ time }, phone) => Object.assign(phone, { skewMs: time.pick(SKEWS) })],
  [4, ({ time }, phone) => Object.assign(phone, { callsUntilCrash: time.below(20) })],
  [2, ({ time }, phone) => phone.engine.setForeground(time.chance(0.6))],
  [2, ({ time }, phone) => (time.chance(0.3) ? phone.engine.signOut() : phone.signIn().catch(() => undefined))],
  [2, ({ server, backups }) => backups.push(server.backup())],
  [1, ({ time, server, backups }) => server.restore(time.pick(backups), { holdMembers: time.chance(0.3) })],
].flatMap(([weight, action]) => Array(weight).fill(action));

async function calmDown({ time, server, teamIds, phones, onlooker }) {
  for (const phone of phones) {
    Object.assign(phone, { online: true, lossShare: 0, lateShare: 0, callsUntilCrash: -1 });
    if (phone.crashed()) await phone.launch();
    await phone.signIn();
    phone.engine.setForeground(true);
    if (phone.account === phones[0].account) continue;
    for (const teamId of teamIds) server.setRole(teamId, phone.account, phone === onlooker ? "viewer" : "staff");
  }
  // Long enough for the latest of the late requests to arrive and be pulled.
  await time.pass(27_000);
}

async function assertConverged({ server, teamIds, phones, onlooker, ledger }) {
  const finalData = {};
  const replaced = new Map();
  for (const teamId of teamIds) {
    const records = server.records(teamId);
    for (const { type, id, deletedAt, data } of records) if (!deletedAt) finalData[`${teamId}/${type}/${id}`] = data;
    for (const phone of phones) {
      const visible = ({ type }) => phone !== onlooker || VIEWER_TYPES.includes(type);
      const describe = (versions, stamp) =>
        versions
          .filter(visible)
          .map(
            (one) => `${one.type}/${one.id} ${stamp(one)} ${one.device} ${!one.deletedAt && JSON.stringify(one.data)}`,
          )
          .sort();
      const rows = (await phone.rows(teamId)).map((row) => ({ ...row, deletedAt: row.deleted_at }));
      const held = describe(rows, (row) => row.updated_at).join("\n");
      assert.equal(held, describe(records, (record) => record.updatedAt).join("\n"));
      const status = (await phone.engine.status()).teams[teamId];
      assert(!status.problem && status.waiting + status.rejected.length === 0, `${phone.name} is stuck`);
      replaced.set(phone, [...(replaced.get(phone) ?? []), ...status.replaced]);
    }
  }
  ledger.assertNothingLost(finalData, (phone, key) =>
    replaced.get(phone).filter(({ teamId, type, id }) => `${teamId}/${type}/${id}` === key),
  );
  ledger.assertHandBeatsGenerated();
}

/** One run of 3 to 5 phones through everything that can go wrong. It throws if they diverge or lose an edit. */
export async function simulate(seed) {
  const world = await createWorld(seed);
  const { time, phones } = world;
  try {
    let phone = phones[0];
    for (let step = 0; step < STEPS; step++) {
      if (time.chance(0.65)) phone = time.pick(phones);
      if (phone.crashed()) await phone.launch();
      await time.pass(0);
      await time.pick(ACTIONS)(world, phone);
      await time.pass(time.pick([0, 1, 20, 50, 300, 3000]));
    }
    await calmDown(world);
    await assertConverged(world);
  } finally {
    for (const phone of phones) phone.close();
  }
}
