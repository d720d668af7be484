import {
  type ChangePasswordRequest,
  LIMITS,
  type LoginRequest,
  type RegisterRequest,
  type SignedIn,
} from "@coach/domain/api";
import { and, eq, ne, type SQL } from "drizzle-orm";
import type { Context } from "../context";
import { sessions, users } from "../db/schema";
import { ApiError } from "../lib/errors";
import { hashPassword, matchesPassword } from "../lib/passwords";
import type { Caller } from "../lib/TokenSigner";
import { withdrawFromAllTeams } from "./members.service";
import { startSession } from "./sessions.service";

type UserRow = typeof users.$inferSelect;

function wrongCredentials(): ApiError {
  return new ApiError("wrong_credentials", "Wrong e-mail or password");
}

async function checkPassword({ db, passwordCost }: Context, which: SQL, password: string): Promise<UserRow> {
  const [user] = await db.select().from(users).where(which);
  if (user && (await matchesPassword(password, user.passwordHash))) return user;
  // An unknown account takes as long as a wrong password.
  if (!user) await hashPassword(password, passwordCost);
  throw wrongCredentials();
}

function signIn({ db, tokens }: Context, { id, email, name, passwordHash }: UserRow): Promise<SignedIn> {
  return db.transaction(async (tx) => {
    // The password may have changed while it was being checked, and that change must sign this device out too.
    const unchanged = and(eq(users.id, id), eq(users.passwordHash, passwordHash));
    const [user] = await tx.select({ id: users.id }).from(users).where(unchanged).for("share");
    if (!user) throw wrongCredentials();
    return { ...(await startSession(tx, tokens, id)), user: { id, email, name } };
  });
}

export async function register(context: Context, { email, password, name }: RegisterRequest): Promise<SignedIn> {
  const [user] = await context.db
    .insert(users)
    .values({
      email,
      name: name || email.slice(0, Math.min(email.indexOf("@"), LIMITS.nameLength)),
      passwordHash: await hashPassword(password, context.passwordCost),
    })
    .onConflictDoNothing()
    .returning();
  if (!user) throw new ApiError("email_taken", "This e-mail has an account already", "email");
  return signIn(context, user);
}

export async function login(context: Context, { email, password }: LoginRequest): Promise<SignedIn> {
  return signIn(context, await checkPassword(context, eq(users.email, email), password));
}

/** Signs out every device but the one to keep. Gives false if there is no such account. */
async function setPassword(context: Context, which: SQL, password: string, keptSessionId?: string): Promise<boolean> {
  const passwordHash = await hashPassword(password, context.passwordCost);
  return context.db.transaction(async (tx) => {
    const [user] = await tx.update(users).set({ passwordHash }).where(which).returning({ id: users.id });
    if (!user) return false;
    const others = keptSessionId ? ne(sessions.id, keptSessionId) : undefined;
    await tx.delete(sessions).where(and(eq(sessions.userId, user.id), others));
    return true;
  });
}

export async function changePassword(
  context: Context,
  { userId, sessionId }: Caller,
  { password, newPassword }: ChangePasswordRequest,
): Promise<void> {
  await checkPassword(context, eq(users.id, userId), password);
  await setPassword(context, eq(users.id, userId), newPassword, sessionId);
}

export function resetPassword(context: Context, email: string, password: string): Promise<boolean> {
  return setPassword(context, eq(users.email, email), password);
}

export async function deleteAccount(context: Context, userId: string, password: string): Promise<void> {
  await checkPassword(context, eq(users.id, userId), password);
  const teamIds = await context.db.transaction(async (tx) => {
    // Locked first, so that the account cannot share another team meanwhile and leave it without an owner.
    await tx.select({ id: users.id }).from(users).where(eq(users.id, userId)).for("update");
    const left = await withdrawFromAllTeams(tx, userId);
    await tx.delete(users).where(eq(users.id, userId));
    return left;
  });
  for (const teamId of teamIds) context.signals.announce(teamId);
}
