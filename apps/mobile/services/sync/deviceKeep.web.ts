import { secrets } from "@/services/secrets";
import type { DeviceKeep } from "./deviceKeep";

/** A browser's storage is not part of a phone's backup. */
export const deviceKeep: DeviceKeep = {
  read: () => secrets.get("device"),
  write: (device) => secrets.set("device", device),
};
