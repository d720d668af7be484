import { renewDevice } from "@coach/sync";
import { localStore } from "@/services/localStore";
import { deviceKeep } from "./deviceKeep";

/** A database whose device id this phone does not know was copied here, and gets an id of its own. */
export async function claimDevice(): Promise<void> {
  const { database } = localStore();
  // A needless new id does no harm, so a failing keychain counts as not knowing it.
  if ((await deviceKeep.read().catch(() => null)) === database.device) return;
  await renewDevice(database, database.newId());
  await deviceKeep.write(database.device).catch(() => undefined);
}
