import { compareVersions, LIMITS } from "@coach/domain/api";
import { and, eq, sql } from "drizzle-orm";
import { type Db, selectRows } from "../db/database";
import { members } from "../db/schema";
import { ApiError } from "../lib/errors";
import type { Offer } from "./offers";
import { readStored } from "./storedRecords.service";

/** A delete of up to this size is always taken, though it may be a little larger than what it deletes. */
const DELETE_BYTES = 1024;

export async function requireRoomForTeam(tx: Db, userId: string): Promise<void> {
  const owned = await tx.$count(members, and(eq(members.userId, userId), eq(members.role, "owner")));
  if (owned >= LIMITS.ownedTeams) {
    throw new ApiError("too_many_teams", `An account can share ${LIMITS.ownedTeams} teams at most`);
  }
}

export interface Room {
  /** The offers that would take the team past its quota. */
  refused: Set<Offer>;
  /** What `teams.bytes` becomes with all the others. */
  bytes: number;
}

/** Call it with the team locked. It asks the database only where `atMost`, the team's `bytes`, leaves a doubt. */
export async function findRoom(tx: Db, teamId: string, offers: Offer[], atMost: number, quota: number): Promise<Room> {
  const refused = new Set<Offer>();
  const bound = offers.reduce((sum, offer) => sum + offer.bytes, atMost);
  if (bound <= quota) return { refused, bytes: bound };

  const [counted] = await selectRows<{ bytes: number | null }>(
    tx,
    sql`select sum(octet_length(body))::float8 as bytes from records where team_id = ${teamId}`,
  );
  let bytes = counted?.bytes ?? 0;
  const stored = await readStored(
    tx,
    teamId,
    offers.map(({ key }) => key),
  );
  for (const offer of offers) {
    const old = stored.get(offer.key);
    if (old && compareVersions(offer, old) <= 0) continue;
    const growth = offer.bytes - Buffer.byteLength(old?.body ?? "");
    const isDelete = old && offer.deleted && offer.bytes <= DELETE_BYTES;
    if (growth > 0 && bytes + growth > quota && !isDelete) refused.add(offer);
    else bytes += growth;
  }
  return { refused, bytes };
}
