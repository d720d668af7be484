import { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY, getItemAsync, setItemAsync } from "expo-secure-store";

export interface DeviceKeep {
  read(): Promise<string | null>;
  write(device: string): Promise<void>;
}

// Android's key for this entry never leaves its phone in any case.
const THIS_PHONE_ONLY = { keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

/** Holds the device's id where neither a backup nor a transfer to another phone takes it along. */
export const deviceKeep: DeviceKeep = {
  read: () => getItemAsync("device", THIS_PHONE_ONLY),
  write: (device) => setItemAsync("device", device, THIS_PHONE_ONLY),
};
