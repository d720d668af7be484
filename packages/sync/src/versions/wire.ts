import type { SyncRecord } from "@coach/domain/api";
import { fieldsOf, type Row } from "../store/rows";

/** A delete leaves its undo copy at home. */
export function toSyncRecord(row: Row): SyncRecord {
  const { type, id, updatedAt, device, seen, deletedAt } = row;
  return { type, id, updatedAt, device, seen, deletedAt, data: deletedAt ? {} : fieldsOf(row) };
}

/** Enough to store a record safely. A schema for each record would take longer than storing it. */
export function isSyncRecord(value: unknown): value is SyncRecord {
  const { type, id, updatedAt, device } = (value ?? {}) as Partial<SyncRecord>;
  return (
    typeof type === "string" && typeof id === "string" && typeof updatedAt === "string" && typeof device === "string"
  );
}
