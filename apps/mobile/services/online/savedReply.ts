import AsyncStorage from "@react-native-async-storage/async-storage";
import { z } from "zod";
import { createSignal } from "@/lib/signal";
import { type ApiRequest, callApi } from "@/services/sync/apiClient";

export interface ReplyState<Reply> {
  /** `question` is the server and the request that it answered. */
  copy?: { reply: Reply; question: string; savedAt: number };
  /** Why the last call failed. */
  failure?: unknown;
  loading: boolean;
}

export interface SavedReply<Reply> {
  state(): ReplyState<Reply>;
  listen(listener: () => void): () => void;
  /** Shows the device's copy first, then asks unless that copy answers this question and is young enough. */
  load(server: string | undefined, request: ApiRequest, maxAgeMs: number): Promise<void>;
}

/** The last good answer of one route, kept on the device for when the server is slow, refusing or out of reach. */
export function createSavedReply<Reply>(key: string, schema: z.ZodType<Reply>): SavedReply<Reply> {
  const changed = createSignal<void>();
  let state: ReplyState<Reply> = { loading: true };
  let restored: Promise<void> | undefined;
  let call: AbortController | undefined;

  function update(changes: Partial<ReplyState<Reply>>): void {
    state = { ...state, ...changes };
    changed.emit();
  }

  async function restore(): Promise<void> {
    const copySchema = z.object({ reply: schema, question: z.string(), savedAt: z.number() });
    const stored = await AsyncStorage.getItem(key);
    if (stored) update({ copy: copySchema.parse(JSON.parse(stored)) });
  }

  async function load(server: string | undefined, request: ApiRequest, maxAgeMs: number): Promise<void> {
    // A copy that cannot be read is as good as none.
    restored ??= restore().catch(() => {});
    await restored;
    const question = JSON.stringify([server, request]);
    call?.abort();
    if (state.copy?.question === question && Math.abs(Date.now() - state.copy.savedAt) < maxAgeMs) {
      return update({ loading: false });
    }
    call = new AbortController();
    const { signal } = call;
    update({ loading: true, failure: undefined });
    try {
      const copy = { reply: await callApi({ ...request, signal }, schema), question, savedAt: Date.now() };
      // With the storage full, the reply still shows.
      await AsyncStorage.setItem(key, JSON.stringify(copy)).catch(() => {});
      update({ copy, loading: false });
    } catch (failure) {
      if (!signal.aborted) update({ failure, loading: false });
    }
  }

  return { state: () => state, listen: changed.listen, load };
}
