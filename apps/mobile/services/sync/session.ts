// The one owner of the tokens and of the server's address.
import { signedInSchema, type Tokens } from "@coach/domain/api";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { Platform } from "react-native";
import { z } from "zod";
import { createSignal } from "@/lib/signal";
import { parseServerAddress } from "@/lib/sync/addresses";
import { secrets } from "@/services/secrets";
import { store } from "@/store";
import { syncChanged } from "@/store/slices/sync";

const SESSION_KEY = "session";
const SERVER_KEY = "server";

const sessionSchema = signedInSchema.extend({ server: z.string() });

/** One sign-in. Its tokens go to its own server and no other. */
export type Session = z.infer<typeof sessionSchema>;

/** The server that served this page. A phone has none. */
export const PAGE_SERVER = Platform.OS === "web" ? location.origin : undefined;
export const BUILT_IN_SERVER = parseServerAddress(process.env.EXPO_PUBLIC_SERVER_URL ?? "") ?? PAGE_SERVER;

let current: Session | undefined;
const ended = createSignal<void>();

export const onSessionEnded = ended.listen;

export function currentSession(): Session | undefined {
  return current;
}

async function readStoredSession(): Promise<Session | undefined> {
  try {
    return sessionSchema.parse(JSON.parse((await secrets.get(SESSION_KEY)) ?? ""));
  } catch {
    // None stored, or a keychain that cannot be read: the app starts signed out.
    return undefined;
  }
}

export async function loadSession(): Promise<Session | undefined> {
  const [stored, chosen] = await Promise.all([readStoredSession(), AsyncStorage.getItem(SERVER_KEY)]);
  current = stored;
  store.dispatch(syncChanged({ server: stored?.server ?? chosen ?? BUILT_IN_SERVER, user: stored?.user }));
  return stored;
}

export async function beginSession(session: Session): Promise<void> {
  await secrets.set(SESSION_KEY, JSON.stringify(session));
  current = session;
  store.dispatch(syncChanged({ user: session.user }));
}

export async function renewTokens(session: Session, tokens: Tokens): Promise<void> {
  Object.assign(session, tokens);
  if (session === current) await secrets.set(SESSION_KEY, JSON.stringify(session));
}

export async function endSession(session: Session): Promise<void> {
  if (session !== current) return;
  current = undefined;
  ended.emit();
  store.dispatch(syncChanged({ user: undefined }));
  await secrets.remove(SESSION_KEY);
}

export async function storeServer(server: string): Promise<void> {
  await (server === BUILT_IN_SERVER ? AsyncStorage.removeItem(SERVER_KEY) : AsyncStorage.setItem(SERVER_KEY, server));
  store.dispatch(syncChanged({ server }));
}
