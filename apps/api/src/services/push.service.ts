import { setImmediate } from "node:timers/promises";
import { compareVersions, LIMITS, type PushResponse, type PushResult, type RejectionCode } from "@coach/domain/api";
import { sql } from "drizzle-orm";
import type { Context } from "../context";
import { type Db, selectRows } from "../db/database";
import { textArray } from "../db/recordKeys";
import { type Receipt, writeMark } from "../lib/cursors";
import { randomToken } from "../lib/secrets";
import { lockTeam, requireAccess, type Seat, type Standing } from "./access.service";
import { notePicturesInUse } from "./mediaUse.service";
import { noteDevice } from "./members.service";
import { type Offer, readOffer } from "./offers";
import { findRoom } from "./quota.service";
import { readStored, type Stored } from "./storedRecords.service";

/** One key twice would fail the whole upsert. */
function latestOfEachKey(offers: (Offer | RejectionCode)[]): Offer[] {
  const latest = new Map<string, Offer>();
  for (const offer of offers) {
    if (typeof offer === "string") continue;
    const rival = latest.get(offer.key);
    if (!rival || compareVersions(offer, rival) > 0) latest.set(offer.key, offer);
  }
  return [...latest.values()];
}

/**
 * Stores the offers that beat what is stored and, if any does, logs the push and moves the team's head. The `where`
 * of the upsert is `compareVersions` in SQL, and a test holds the two together.
 */
async function storeWinners(
  tx: Db,
  teamId: string,
  head: Receipt,
  offers: Offer[],
  bytes: number,
): Promise<{ applied: Set<Offer>; head: Receipt }> {
  const nonce = randomToken(9);
  const column = (pick: (offer: Offer) => string): ReturnType<typeof textArray> => textArray(offers.map(pick));
  const [row] = await selectRows<{ seqs: number[] | null }>(
    tx,
    sql`with written as (
          insert into records (team_id, key, seq, updated_at, device, body, media_ids)
          select ${teamId}, key, ${head.seq} + place, updated_at, device, body, string_to_array(nullif(media, ''), ' ')
          from unnest(
            ${column(({ key }) => key)}, ${column(({ updatedAt }) => updatedAt)}, ${column(({ device }) => device)},
            ${column(({ body }) => body)}, ${column(({ mediaIds }) => mediaIds.join(" "))}
          ) with ordinality as offer (key, updated_at, device, body, media, place)
          on conflict (team_id, key) do update
            set seq = excluded.seq, updated_at = excluded.updated_at, device = excluded.device,
                body = excluded.body, media_ids = excluded.media_ids
            where (excluded.updated_at, excluded.device) > (records.updated_at, records.device)
          returning seq
        ), logged as (
          insert into pushes (team_id, seq, nonce)
          select ${teamId}, max(seq), ${nonce} from written having count(*) > 0
          returning seq
        ), moved as (
          update teams set seq = logged.seq, nonce = ${nonce}, bytes = ${bytes} from logged where id = ${teamId}
        )
        select json_agg(seq) as seqs from written`,
  );
  if (!row?.seqs) return { applied: new Set(), head };
  const applied = new Set(row.seqs.flatMap((seq) => offers[seq - head.seq - 1] ?? []));
  return { applied, head: { seq: Math.max(...row.seqs), nonce } };
}

function resultOf(offer: Offer | RejectionCode, applied: Set<Offer>, winners: Map<string, Stored>): PushResult {
  if (typeof offer === "string") return { status: "rejected", code: offer };
  if (applied.has(offer)) return { status: "applied" };
  const winner = winners.get(offer.key);
  const order = winner ? compareVersions(offer, winner) : 1;
  // It would have won, had there been room for it or for the later version that came with it.
  if (!winner || order > 0) return { status: "rejected", code: "quota_exceeded" };
  return order === 0 ? { status: "duplicate" } : { status: "stale", winner: JSON.parse(winner.body) };
}

interface Push extends Standing {
  records: unknown[];
  device?: string | null;
}

export async function pushRecords(
  { db, env, signals, peers }: Context,
  seat: Seat,
  { records, device, ...standing }: Push,
): Promise<PushResponse> {
  const { teamId, userId } = seat;
  const latestStamp = new Date(Date.now() + LIMITS.clockAheadMs).toISOString();
  const offers = records.map((record) => readOffer(record, latestStamp));
  const candidates = latestOfEachKey(offers);

  const { results, push, missingMedia } = await db.transaction(async (tx) => {
    await lockTeam(tx, teamId);
    const access = await requireAccess(tx, seat, "staff", standing);
    if (device && !access.devices.includes(device)) await noteDevice(tx, seat, device);
    const { refused, bytes } = await findRoom(tx, teamId, candidates, access.bytes, env.TEAM_QUOTA_MB * 1024 * 1024);
    const fitting = candidates.filter((offer) => !refused.has(offer));
    const { applied, head } = await storeWinners(tx, teamId, access.head, fitting, bytes);
    const unapplied = offers.flatMap((offer) => (typeof offer === "string" || applied.has(offer) ? [] : offer.key));
    const winners = await readStored(tx, teamId, unapplied);
    const results = offers.map((offer) => resultOf(offer, applied, winners));
    const mediaIds = offers.flatMap((offer, index) => {
      const status = results[index]?.status;
      return typeof offer === "string" || status === "stale" || status === "rejected" ? [] : offer.mediaIds;
    });
    const push = { userId, before: access.head, head, bodies: [...applied].map(({ body }) => body) };
    return { results, push, missingMedia: await notePicturesInUse(tx, seat, mediaIds) };
  });

  // Beside other servers, a removal may not have been heard of yet, so there each poll asks the database.
  if (push.bodies.length > 0) signals.announce(teamId, peers ? undefined : push);
  // Waiting polls are answered first: the sender's screen shows the edit already.
  await setImmediate();
  return {
    results,
    mark: writeMark(push.head),
    serverTime: new Date().toISOString(),
    missingMedia: missingMedia.length > 0 ? missingMedia : undefined,
  };
}
