import { date, index, integer, pgTable, primaryKey, text } from "drizzle-orm/pg-core";

/** Professional matches, as the operator loaded them. */
export const fixtures = pgTable(
  "fixtures",
  {
    /** One season, and one file: "Deutsche Bundesliga 2025/26". */
    competition: text().notNull(),
    /** The competition without its season. */
    league: text().notNull(),
    day: date().notNull(),
    time: text(),
    home: text().notNull(),
    away: text().notNull(),
    /** After 90 minutes. Null until it is played. */
    homeGoals: integer(),
    awayGoals: integer(),
  },
  (table) => [
    primaryKey({ columns: [table.competition, table.day, table.home, table.away] }),
    index().on(table.day),
    index().on(table.league, table.day),
    index().on(table.home, table.away),
  ],
);
