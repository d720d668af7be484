import { boolean, index, integer, pgTable, text, timestamp, unique, uuid } from "drizzle-orm/pg-core";
import { users } from "./accounts";
import { bytea, bytewiseText } from "./columns";
import { teams } from "./teams";

/** One picture may serve several teams, a club's crest for one. Each team then holds its own copy. */
export const media = pgTable(
  "media",
  {
    id: text().notNull(),
    /** Null while the picture is its uploader's alone. */
    teamId: bytewiseText().references(() => teams.id, { onDelete: "cascade" }),
    /** Whose quota it counts against. */
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: "cascade" }),
    contentType: text().notNull(),
    size: integer().notNull(),
    bytes: bytea().notNull(),
    /** Tells a picture that was dropped from one whose record is still on its way. */
    everMentioned: boolean().notNull().default(false),
    unusedSince: timestamp({ withTimezone: true }),
    createdAt: timestamp({ withTimezone: true }).notNull().defaultNow(),
  },
  (table) => [
    unique("media_id_team_unique").on(table.id, table.teamId),
    index().on(table.teamId),
    index().on(table.userId),
  ],
);
