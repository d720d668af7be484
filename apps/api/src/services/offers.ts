import { LIMITS, mentionedMediaIds, type RejectionCode, syncRecordSchema, type Version } from "@coach/domain/api";
import { recordKey } from "../db/recordKeys";

/** A pushed record that passed the checks, ready to be stored. */
export interface Offer extends Version {
  key: string;
  body: string;
  bytes: number;
  deleted: boolean;
  mediaIds: string[];
}

export function isRecordType(type: string): boolean {
  return syncRecordSchema.shape.type.safeParse(type).success;
}

/** Fails on data nested deeper than the stack. */
function toJson(record: unknown): string | undefined {
  try {
    return JSON.stringify(record);
  } catch {
    return undefined;
  }
}

/** Many clients write an absent field as null. */
function withoutNulls(record: unknown): unknown {
  const { seen, deletedAt } = (record ?? {}) as Record<string, unknown>;
  if (seen !== null && deletedAt !== null) return record;
  return { ...(record as object), seen: seen ?? undefined, deletedAt: deletedAt ?? undefined };
}

/** Looks at the envelope and the size only, and keeps every field, so that an old server can serve a new app. */
export function readOffer(pushed: unknown, latestStamp: string): Offer | RejectionCode {
  const record = withoutNulls(pushed);
  const { data: envelope } = syncRecordSchema.safeParse(record);
  const body = envelope && toJson(record);
  if (!envelope || !body) return "invalid";
  const bytes = Buffer.byteLength(body);
  if (bytes > LIMITS.recordBytes) return "too_large";
  const { type, id, updatedAt, device, deletedAt } = envelope;
  if (updatedAt > latestStamp) return "clock";
  const deleted = deletedAt !== undefined;
  const mediaIds = deleted ? [] : mentionedMediaIds(body);
  return { key: recordKey(type, id), updatedAt, device, body, bytes, deleted, mediaIds };
}
