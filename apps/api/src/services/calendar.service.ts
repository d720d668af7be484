import type { Language } from "@coach/domain";
import type { CalendarSubscription } from "@coach/domain/api";
import { eq } from "drizzle-orm";
import type { Context } from "../context";
import { teams } from "../db/schema";
import { randomToken } from "../lib/secrets";
import { changeAsOwner, requireAccess, type Seat } from "./access.service";

function subscriptionOf(secret: string | null | undefined): CalendarSubscription {
  return { url: secret ? `/calendar/${secret}.ics` : null };
}

export async function readSubscription({ db }: Context, seat: Seat): Promise<CalendarSubscription> {
  await requireAccess(db, seat, "staff");
  const [team] = await db.select({ secret: teams.calendarSecret }).from(teams).where(eq(teams.id, seat.teamId));
  return subscriptionOf(team?.secret);
}

/** Switches it on, under a new address. Any earlier address stops working. */
export function startSubscription(context: Context, seat: Seat, language: Language): Promise<CalendarSubscription> {
  return changeAsOwner(context, seat, async (tx) => {
    const calendarSecret = randomToken(24);
    await tx.update(teams).set({ calendarSecret, calendarLanguage: language }).where(eq(teams.id, seat.teamId));
    return subscriptionOf(calendarSecret);
  });
}

export function stopSubscription(context: Context, seat: Seat): Promise<CalendarSubscription> {
  return changeAsOwner(context, seat, async (tx) => {
    await tx.update(teams).set({ calendarSecret: null }).where(eq(teams.id, seat.teamId));
    return subscriptionOf(null);
  });
}
