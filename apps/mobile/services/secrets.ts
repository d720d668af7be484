import { deleteItemAsync, getItemAsync, setItemAsync } from "expo-secure-store";

export interface Secrets {
  get(key: string): Promise<string | null>;
  set(key: string, value: string): Promise<void>;
  remove(key: string): Promise<void>;
}

export const secrets: Secrets = { get: getItemAsync, set: setItemAsync, remove: deleteItemAsync };
