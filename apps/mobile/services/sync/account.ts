import { type ChangePasswordRequest, type RegisterRequest, signedInSchema } from "@coach/domain/api";
import { z } from "zod";
import { callApi, parseReply, requireServer, send } from "./apiClient";
import { showStatusNow, startSyncing, syncEngine } from "./engine";
import { beginSession, currentSession, endSession, storeServer } from "./session";

export type SignInMode = "login" | "register";

export async function signIn(mode: SignInMode, body: RegisterRequest): Promise<void> {
  const server = requireServer();
  const reply = await send(server, { method: "POST", path: `/auth/${mode}`, body });
  const session = { ...parseReply(signedInSchema, reply), server };
  await beginSession(session);
  await startSyncing(session).catch(async (error: unknown) => {
    // The last account's teams could not be put away, so this account must not be let in.
    await endSession(session);
    throw error;
  });
}

/** Works offline too. The server then forgets the session by itself, once it has lain idle. */
export async function signOut(): Promise<void> {
  const session = currentSession();
  if (!session) return;
  await endSession(session);
  const body = { refreshToken: session.refreshToken };
  send(session.server, { method: "POST", path: "/auth/logout", body }).catch(() => undefined);
}

export async function changePassword(body: ChangePasswordRequest): Promise<void> {
  await callApi({ method: "POST", path: "/auth/password", body }, z.object({}));
}

export async function deleteAccount(password: string): Promise<void> {
  const session = currentSession();
  if (!session) return;
  // A waiting poll would learn of the deletion first, and take it for a removal or an expired session.
  syncEngine().signOut();
  try {
    await callApi({ method: "DELETE", path: "/auth/account", body: { password } }, z.object({}));
  } catch (error) {
    if (currentSession() === session) await startSyncing(session);
    throw error;
  }
  await syncEngine().accountDeleted(session.user.id);
  await endSession(session);
  await showStatusNow();
}

/** Signs out, since an account belongs to its server. It changes nothing unless a server answers at that address. */
export async function changeServer(server: string): Promise<void> {
  parseReply(z.object({}), await send(server, { path: "/health" }));
  if (currentSession()?.server !== server) await signOut();
  await storeServer(server);
}
