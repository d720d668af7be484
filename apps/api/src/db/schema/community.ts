import type { DrillContent, ReportReason } from "@coach/domain/api";
import {
  customType,
  index,
  integer,
  json,
  pgTable,
  primaryKey,
  text,
  timestamp,
  unique,
  uuid,
} from "drizzle-orm/pg-core";
import { users } from "./accounts";

const tsvector = customType<{ data: string }>({ dataType: () => "tsvector" });

const account = () =>
  uuid()
    .notNull()
    .references(() => users.id, { onDelete: "cascade" });

export const drills = pgTable(
  "drills",
  {
    id: uuid().primaryKey().defaultRandom(),
    authorId: account(),
    /** In milliseconds, as page cursors hold it. */
    publishedAt: timestamp({ withTimezone: true, precision: 3 }).notNull().defaultNow(),
    /** A trigger of the migration lowers it when a like goes with its account. */
    likes: integer().notNull().default(0),
    key: text().notNull(),
    author: text().notNull(),
    /** What search and filters match: see `lib/drillTerms.ts`. */
    terms: tsvector().notNull(),
    content: json().$type<DrillContent>().notNull(),
  },
  (table) => [
    unique("drills_author_key_unique").on(table.authorId, table.key),
    index().on(table.publishedAt, table.id),
    index().on(table.likes, table.publishedAt, table.id),
    index().using("gin", table.terms),
  ],
);

const drill = () =>
  uuid()
    .notNull()
    .references(() => drills.id, { onDelete: "cascade" });

export const drillLikes = pgTable("drill_likes", { drillId: drill(), userId: account() }, (table) => [
  primaryKey({ columns: [table.drillId, table.userId] }),
  index().on(table.userId),
]);

export const drillReports = pgTable(
  "drill_reports",
  { drillId: drill(), userId: account(), reason: text().$type<ReportReason>().notNull() },
  (table) => [primaryKey({ columns: [table.drillId, table.userId] }), index().on(table.userId)],
);

export const hiddenAuthors = pgTable("hidden_authors", { userId: account(), authorId: account() }, (table) => [
  primaryKey({ columns: [table.userId, table.authorId] }),
  index().on(table.authorId),
]);
