import { removeRecord, setRecord } from "@coach/domain";
import { createModelServer } from "./modelServer";
import { createPhone } from "./phone";
import { createVirtualTime } from "./virtualTime";

export const set = (phone, id, fields, options?) => phone.store.write([setRecord("a", "player", id, fields, options)]);
export const remove = (phone, id) => phone.store.write([removeRecord("a", "player", id)]);
export const statusOf = async (phone) => (await phone.engine.status()).teams.a;
export const playersOf = async (phone) =>
  Object.fromEntries((await phone.store.load({ types: ["player"] })).map(({ id, data }) => [id, data]));

/** Team `a` with one player, shared by Ann and joined by Ben. */
export async function createClub() {
  const time = createVirtualTime(1);
  const server = createModelServer(time);
  const ann = await createPhone("ann", time, server);
  const ben = await createPhone("ben", time, server);
  await ann.store.write([setRecord("a", "team", "a", { name: "Rovers" })]);
  await set(ann, "p", { firstName: "Pia", number: 1 });
  await time.until(ann.engine.share("a"));
  await time.until(ben.engine.join({ syncId: "a" }));
  const settle = () => time.pass(10_000);
  await settle();
  return { time, server, ann, ben, settle };
}
