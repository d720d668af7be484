import { randomUUID } from "node:crypto";
import type { Tokens } from "@coach/domain/api";
import { eq, lt, or, type SQL, sql } from "drizzle-orm";
import type { Context } from "../context";
import { type Db, selectRows } from "../db/database";
import { sessions } from "../db/schema";
import { ApiError } from "../lib/errors";
import { randomToken, sha256 } from "../lib/secrets";
import type { Caller, TokenSigner } from "../lib/TokenSigner";

const IDLE_DAYS = 180;

/** A refresh token works until its successor is first used. */
function accepts(refreshToken: string): SQL | undefined {
  const hash = sha256(refreshToken);
  return or(eq(sessions.tokenHash, hash), eq(sessions.previousTokenHash, hash));
}

export async function startSession(db: Db, tokens: TokenSigner, userId: string): Promise<Tokens> {
  const sessionId = randomUUID();
  const refreshToken = randomToken(32);
  await db.insert(sessions).values({ id: sessionId, userId, tokenHash: sha256(refreshToken) });
  return { accessToken: await tokens.signAccessToken({ userId, sessionId }), refreshToken };
}

export async function refreshSession({ db, tokens }: Context, refreshToken: string): Promise<Tokens> {
  const successor = tokens.successorOf(refreshToken);
  const [caller] = await db
    .update(sessions)
    .set({ tokenHash: sha256(successor), previousTokenHash: sha256(refreshToken), refreshedAt: sql`now()` })
    .where(accepts(refreshToken))
    .returning({ userId: sessions.userId, sessionId: sessions.id });
  if (!caller) throw new ApiError("unauthorized", "Sign in again");
  return { accessToken: await tokens.signAccessToken(caller), refreshToken: successor };
}

export async function endSession({ db }: Context, refreshToken: string): Promise<void> {
  await db.delete(sessions).where(accepts(refreshToken));
}

export async function endIdleSessions(db: Db): Promise<void> {
  await db.delete(sessions).where(lt(sessions.refreshedAt, sql`now() - make_interval(days => ${IDLE_DAYS})`));
}

/** Looks the session up each time, so that signing out or a new password ends access at once, on every server. */
export async function findCaller({ db, tokens }: Context, accessToken: string): Promise<Caller | undefined> {
  const caller = await tokens.readAccessToken(accessToken);
  if (!caller) return undefined;
  const live = await selectRows(db, sql`select 1 from sessions where id = ${caller.sessionId}`);
  return live.length > 0 ? caller : undefined;
}
