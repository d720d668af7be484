import { z } from "zod";
import type { RecordType } from "../records/registry";
import { LIMITS } from "./limits";
import { teamIdSchema } from "./teams";

/** All that a viewer is sent. */
export const VIEWER_TYPES: readonly string[] = [
  "team",
  "player",
  "consent",
  "event",
  "series",
  "break",
  "result",
  "opponent",
  "focusPeriod",
  "attendance",
  "seasonArchive",
] satisfies RecordType[];

/** UTC with milliseconds, as `toISOString` writes it, so that stamps compare as text. */
const stampSchema = z.iso.datetime({ precision: 3 });
/** Printable ASCII, in which JavaScript, SQLite and PostgreSQL all compare bytewise. */
const deviceSchema = z.string().regex(/^[ -~]{1,128}$/);

/** One version of a record on the wire. The server looks at the envelope only. */
export const syncRecordSchema = z.object({
  type: z.string().regex(/^[A-Za-z][\w-]{0,63}$/),
  id: z.string().min(1).max(LIMITS.recordIdLength),
  updatedAt: stampSchema,
  device: deviceSchema,
  /** For each device, the last `updatedAt` from it that this version built on. */
  seen: z.record(deviceSchema, stampSchema).optional(),
  deletedAt: stampSchema.optional(),
  data: z.custom<Record<string, unknown>>((data) => typeof data === "object" && data !== null && !Array.isArray(data)),
});
export type SyncRecord = z.infer<typeof syncRecordSchema>;
export type Version = Pick<SyncRecord, "updatedAt" | "device">;

/** The order of two versions of one record: positive if `a` wins, zero if they are the same version. */
export function compareVersions(a: Version, b: Version): number {
  if (a.updatedAt !== b.updatedAt) return a.updatedAt > b.updatedAt ? 1 : -1;
  if (a.device !== b.device) return a.device > b.device ? 1 : -1;
  return 0;
}

export type RejectionCode = "invalid" | "too_large" | "clock" | "quota_exceeded";

export const pushResultSchema = z.discriminatedUnion("status", [
  z.object({ status: z.enum(["applied", "duplicate"]) }),
  z.object({ status: z.literal("stale"), winner: syncRecordSchema }),
  /** A `RejectionCode`, or one of a newer server. */
  z.object({ status: z.literal("rejected"), code: z.string() }),
]);
export type PushResult = z.infer<typeof pushResultSchema>;

/** A cursor or a push receipt. Opaque. */
const positionSchema = z.string().max(200).nullish();

/** `POST /sync/push`. Records are judged one by one, so that a bad one blocks no other. */
export const pushRequestSchema = z.object({
  teamId: teamIdSchema,
  records: z.array(z.unknown()),
  since: positionSchema,
  mark: positionSchema,
  /** The sender's own. Records may be those of other devices. */
  device: deviceSchema.nullish(),
});
export interface PushRequest {
  teamId: string;
  records: SyncRecord[];
  since?: string;
  mark?: string;
  device?: string;
}

export const pushResponseSchema = z.object({
  results: z.array(pushResultSchema),
  mark: z.string(),
  serverTime: stampSchema,
  /** Ids of pictures that these records mention and the server lacks. A device that has them uploads them. */
  missingMedia: z.array(z.string()).optional(),
});
export type PushResponse = z.infer<typeof pushResponseSchema>;

/** `POST /sync/records`: the server's versions of some records, as far as it has them and the caller may see them. */
export const recordsRequestSchema = z.object({
  teamId: teamIdSchema,
  keys: z.array(z.object({ type: z.string(), id: z.string() })).max(LIMITS.pushRecords),
  since: positionSchema,
  mark: positionSchema,
});
export const recordsResponseSchema = z.object({ records: z.array(syncRecordSchema) });

const waitSchema = z.coerce
  .number()
  .min(0)
  .default(0)
  .transform((seconds) => Math.min(seconds, LIMITS.maxWaitSeconds));

/** `GET /sync/changes`. A `wait` or `limit` beyond the maximum is cut down to it. */
export const changesQuerySchema = z.object({
  teamId: teamIdSchema,
  since: positionSchema,
  mark: positionSchema,
  wait: waitSchema,
  limit: z.coerce
    .number()
    .int()
    .min(1)
    .default(LIMITS.pageRecords)
    .transform((limit) => Math.min(limit, LIMITS.maxPageRecords)),
});
export interface ChangesQuery {
  teamId: string;
  since?: string;
  mark?: string;
  wait?: number;
  limit?: number;
}

export const changesResponseSchema = z.object({
  records: z.array(syncRecordSchema),
  cursor: z.string(),
  more: z.boolean(),
  serverTime: stampSchema,
});
export type ChangesResponse = z.infer<typeof changesResponseSchema>;

/**
 * `POST /sync/watch`: one held request for many teams, since phones and browsers open only four to six connections to
 * a server. It names the teams worth a `GET /sync/changes`: those with news, and those for which that would fail.
 */
export const watchRequestSchema = z.object({
  teams: z.array(z.object({ teamId: teamIdSchema, since: positionSchema })).max(LIMITS.watchedTeams),
  wait: waitSchema,
});
export const watchResponseSchema = z.object({ changed: z.array(z.string()) });
