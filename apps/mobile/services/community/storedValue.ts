import AsyncStorage from "@react-native-async-storage/async-storage";
import type { z } from "zod";
import { createSignal } from "@/lib/signal";

export interface StoredValue<Value> {
  /** The empty value until it has been read. */
  now(): Value;
  read(): Promise<Value>;
  /** Shows at once, and rejects if the storage refuses it. */
  change(update: (value: Value) => Value): Promise<void>;
  listen(listener: () => void): () => void;
}

/** A value in AsyncStorage, read on first use. `toKeep` picks what is worth storing of it. */
export function storedValue<Value>(
  key: string,
  schema: z.ZodType<Value>,
  empty: Value,
  toKeep = (value: Value): Value => value,
): StoredValue<Value> {
  const changed = createSignal<void>();
  let value = empty;
  let loading: Promise<void> | undefined;

  async function load(): Promise<void> {
    try {
      value = schema.parse(JSON.parse((await AsyncStorage.getItem(key)) ?? ""));
      changed.emit();
    } catch {
      // Nothing is stored, or nothing that can be read.
    }
  }
  const loaded = (): Promise<void> => (loading ??= load());

  return {
    now: () => value,
    read: () => loaded().then(() => value),
    async change(update) {
      await loaded();
      value = update(value);
      changed.emit();
      await AsyncStorage.setItem(key, JSON.stringify(toKeep(value)));
    },
    listen(listener) {
      void loaded();
      return changed.listen(listener);
    },
  };
}
