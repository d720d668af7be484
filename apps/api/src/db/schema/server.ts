import { integer, pgTable, text, timestamp } from "drizzle-orm/pg-core";

export const settings = pgTable("settings", {
  name: text().primaryKey(),
  value: text().notNull(),
});

/** In the database, so that all servers count together. A key is a hash, never an address or an e-mail. */
export const rateLimits = pgTable("rate_limits", {
  key: text().primaryKey(),
  hits: integer().notNull(),
  resetAt: timestamp({ withTimezone: true }).notNull(),
});
