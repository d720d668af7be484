import type { Language } from "@coach/domain";
import type { Role } from "@coach/domain/api";
import { sql } from "drizzle-orm";
import { bigint, boolean, index, pgTable, primaryKey, text, timestamp, uniqueIndex, uuid } from "drizzle-orm/pg-core";
import { users } from "./accounts";
import { bytewiseText } from "./columns";

/** Whatever changes a team, its members or its records first locks this row. */
export const teams = pgTable("teams", {
  id: bytewiseText().primaryKey(),
  syncId: text().notNull().unique("teams_sync_id_unique"),
  viewId: text().notNull().unique("teams_view_id_unique"),
  /** With `nonce`, the last entry in `pushes`. */
  seq: bigint({ mode: "number" }).notNull(),
  nonce: text().notNull(),
  calendarSecret: text().unique("teams_calendar_secret_unique"),
  calendarLanguage: text().$type<Language>().notNull().default("en"),
  /** At least the size of the team's records: each push adds to it, and it is counted anew only at the quota. */
  bytes: bigint({ mode: "number" }).notNull().default(0),
});

export const members = pgTable(
  "members",
  {
    teamId: bytewiseText()
      .notNull()
      .references(() => teams.id, { onDelete: "cascade" }),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: "cascade" }),
    role: text().$type<Role>().notNull(),
    held: boolean().notNull().default(false),
    joinedAt: timestamp({ withTimezone: true }).notNull().default(sql`clock_timestamp()`),
    /** The last devices that this member pushed from, so that a colleague can be told whose version won. */
    devices: text().array().notNull().default(sql`'{}'`),
  },
  (table) => [
    primaryKey({ columns: [table.teamId, table.userId] }),
    index().on(table.userId),
    uniqueIndex("members_one_owner").on(table.teamId).where(sql`role = 'owner'`),
  ],
);

/** Who is answered `removed`. It outlives the team, so that members hear of an owner who stopped sharing. */
export const removals = pgTable(
  "removals",
  {
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: "cascade" }),
    teamId: bytewiseText().notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.teamId] })],
);

/** Whom the owner has made view-only, and who may still know the sync ID. It outlasts leaving, but not that ID. */
export const demotions = pgTable(
  "demotions",
  {
    teamId: bytewiseText()
      .notNull()
      .references(() => teams.id, { onDelete: "cascade" }),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: "cascade" }),
  },
  (table) => [primaryKey({ columns: [table.teamId, table.userId] })],
);

// The next two have no foreign key, whose check would run for every row of a push. `eraseTeam` clears them.

export const pushes = pgTable(
  "pushes",
  {
    teamId: bytewiseText().notNull(),
    seq: bigint({ mode: "number" }).notNull(),
    nonce: text().notNull(),
  },
  (table) => [primaryKey({ columns: [table.teamId, table.seq] })],
);

export const records = pgTable(
  "records",
  {
    teamId: bytewiseText().notNull(),
    /** The record's type and id: see `recordKey`. */
    key: bytewiseText().notNull(),
    seq: bigint({ mode: "number" }).notNull(),
    updatedAt: bytewiseText().notNull(),
    device: bytewiseText().notNull(),
    /** The whole record as JSON text, so that a page is these joined by commas. */
    body: text().notNull(),
    /** The pictures that a live record mentions, or null. */
    mediaIds: text().array(),
  },
  (table) => [
    primaryKey({ columns: [table.teamId, table.key] }),
    // Always true, but only a query that says it may use the index. So no lookup by key ever scans a team through it.
    index("records_in_order").on(table.teamId, table.seq).where(sql`seq > 0`),
    index("records_with_media").on(table.teamId).where(sql`media_ids is not null`),
  ],
);
