import { renewDevice } from "@coach/sync";
import { localStore } from "@/services/localStore";
import { secrets } from "@/services/secrets";

const DEVICE_KEY = "device";

/**
 * A backup or a transfer takes the database to another phone, but not the keychain. So a database whose device id the
 * keychain does not know is a copy, and gets an id of its own.
 */
export async function claimDevice(): Promise<void> {
  const { database } = localStore();
  // A needless new id does no harm, so a failing keychain counts as not knowing it.
  if ((await secrets.get(DEVICE_KEY).catch(() => null)) === database.device) return;
  await renewDevice(database, database.newId());
  await secrets.set(DEVICE_KEY, database.device).catch(() => undefined);
}
