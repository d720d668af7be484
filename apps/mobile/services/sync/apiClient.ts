import { errorBodySchema, tokensSchema } from "@coach/domain/api";
import { codeOf, ServerError } from "@coach/sync";
import axios, { type AxiosRequestConfig, isAxiosError } from "axios";
import type { z } from "zod";
import { i18n, type TextKey } from "@/lib/i18n";
import { store } from "@/store";
import { selectServer } from "@/store/slices/sync";
import { currentSession, endSession, renewTokens, type Session } from "./session";

const TIMEOUT_MS = 15_000;

export interface ApiRequest extends Pick<AxiosRequestConfig, "method" | "signal" | "responseType"> {
  path: string;
  query?: Record<string, string | number | undefined>;
  body?: unknown;
  /** 0 waits without limit. */
  timeoutMs?: number;
}

/** What to tell the coach about any error of a server call. */
export function messageOf(error: unknown): string {
  const key = `account.errors.${codeOf(error)}` as TextKey;
  return i18n.t(key, { defaultValue: i18n.t("account.errors.other") });
}

function failure(code: string): ServerError {
  return new ServerError(code, messageOf(new ServerError(code)));
}

const CODE_OF_STATUS: Record<number, string> = { 401: "unauthorized", 404: "not_found", 413: "too_large" };

function codeOfFailure(error: unknown, request: ApiRequest): string {
  if (!isAxiosError(error)) return "network";
  if (error.code === "ERR_CANCELED") return "cancelled";
  if (error.code === "ECONNABORTED" || error.code === "ETIMEDOUT") return "timeout";
  if (!error.response) return "network";
  // The error's body comes as bytes too.
  if (request.responseType === "arraybuffer") return CODE_OF_STATUS[error.response.status] ?? "unavailable";
  // An answer without our error body is a proxy's, and says nothing about the account or the team.
  return errorBodySchema.safeParse(error.response.data).data?.code ?? "unavailable";
}

/** One request, with no refresh. */
export async function send(server: string, request: ApiRequest, accessToken?: string): Promise<unknown> {
  const { path, query, body, timeoutMs = TIMEOUT_MS, ...config } = request;
  const headers = accessToken ? { Authorization: `Bearer ${accessToken}` } : {};
  try {
    return (await axios({ ...config, url: server + path, params: query, data: body, timeout: timeoutMs, headers }))
      .data;
  } catch (error) {
    throw failure(codeOfFailure(error, request));
  }
}

export function parseReply<Reply>(schema: z.ZodType<Reply>, reply: unknown): Reply {
  const parsed = schema.safeParse(reply);
  if (!parsed.success) throw failure("bad_reply");
  return parsed.data;
}

const refreshes = new WeakMap<Session, Promise<void>>();

/** Only the server's own refusal ends the session. After a lost reply the old token still works. */
async function refresh(session: Session): Promise<void> {
  try {
    const body = { refreshToken: session.refreshToken };
    const reply = await send(session.server, { method: "POST", path: "/auth/refresh", body });
    await renewTokens(session, parseReply(tokensSchema, reply));
  } catch (error) {
    if (codeOf(error) === "unauthorized") await endSession(session);
    throw error;
  } finally {
    refreshes.delete(session);
  }
}

/** Sends as this session. However many calls find its access token expired, they share one refresh. */
export async function sendAs(session: Session, request: ApiRequest): Promise<unknown> {
  const { accessToken } = session;
  const reply = await send(session.server, request, accessToken).catch(async (error: unknown) => {
    if (codeOf(error) !== "unauthorized" || session !== currentSession()) throw error;
    if (session.accessToken === accessToken && !refreshes.has(session)) refreshes.set(session, refresh(session));
    await refreshes.get(session);
    return send(session.server, request, session.accessToken);
  });
  if (session !== currentSession()) throw failure("cancelled");
  return reply;
}

export function requireServer(): string {
  const server = selectServer(store.getState());
  if (!server) throw failure("no_server");
  return server;
}

/**
 * Calls the server, as the signed-in account if there is one. It throws a `ServerError`, whose `code` is the server's
 * or `network`, `timeout`, `cancelled`, `bad_reply` or `no_server`, and whose message is translated.
 */
export async function callApi<Reply>(request: ApiRequest, schema: z.ZodType<Reply>): Promise<Reply> {
  const session = currentSession();
  return parseReply(schema, await (session ? sendAs(session, request) : send(requireServer(), request)));
}
