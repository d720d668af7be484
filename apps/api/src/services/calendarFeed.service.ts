import {
  addDays,
  type Day,
  emptyTeamRecords,
  isTimeZone,
  type Language,
  readEntity,
  type TeamRecords,
} from "@coach/domain";
import { type CalendarEvent, eventsBetween } from "@coach/domain/calendar";
import { type CalendarLabels, type EventToWrite, writeCalendar } from "@coach/exchange/icalendar";
import { and, desc, eq } from "drizzle-orm";
import type { Context } from "../context";
import type { Db } from "../db/database";
import { hasTypeIn } from "../db/recordKeys";
import { records, teams } from "../db/schema";
import { ApiError } from "../lib/errors";
import { sha256 } from "../lib/secrets";

const DAYS_BACK = 365;
const DAYS_AHEAD = 730;
const MAX_EVENTS = 5000;
/** The latest so many of each type are read: far beyond any real team, and a bound on the work of one request. */
const MAX_READ = { team: 10, event: 10_000, series: 300, break: 500, attendance: 20_000 };

const LABELS: Record<Language, CalendarLabels> = {
  en: {
    training: "Training",
    match: "Match",
    tournament: "Tournament",
    other: "Event",
    cancelled: "Cancelled",
    meet: "Meet at",
  },
  de: {
    training: "Training",
    match: "Spiel",
    tournament: "Turnier",
    other: "Termin",
    cancelled: "Abgesagt",
    meet: "Treffen um",
  },
};

export interface Feed {
  /** Changes whenever the text may have. */
  version: string;
  write(): Promise<string>;
}

async function readInto(target: TeamRecords, db: Db, teamId: string, type: keyof typeof MAX_READ): Promise<void> {
  const rows = await db
    .select({ body: records.body })
    .from(records)
    .where(and(eq(records.teamId, teamId), hasTypeIn([type])))
    .orderBy(desc(records.seq))
    .limit(MAX_READ[type]);
  const entities = rows.flatMap(({ body }) => readEntity({ ...JSON.parse(body), teamId }) ?? []);
  Object.assign(target, { [type]: Object.fromEntries(entities.map((entity) => [entity.id, entity])) });
}

/** Named one by one, so that a field added to events later stays private. A title may hold a child's name. */
function publicPartOf(event: CalendarEvent): EventToWrite {
  const { id, type, day, time, durationMin, meetTime, place, opponent, homeAway, status } = event;
  return { id, type, day, time, durationMin, meetTime, place, opponent, homeAway, status };
}

async function writeFeed(db: Db, teamId: string, language: Language, today: Day): Promise<string> {
  const schedule = emptyTeamRecords();
  for (const type of ["team", "event", "series", "break"] as const) await readInto(schedule, db, teamId, type);
  // Attendance decides only whether a training inside a break shows.
  if (Object.keys(schedule.break).length > 0) await readInto(schedule, db, teamId, "attendance");
  const team = schedule.team[teamId];
  // An error and not an empty calendar, so that calendar apps keep what they have.
  if (!team || !isTimeZone(team.timeZone)) throw new ApiError("unavailable", "The team has not been synced yet");
  const events = eventsBetween(schedule, { start: addDays(today, -DAYS_BACK), end: addDays(today, DAYS_AHEAD) });
  return writeCalendar({
    team,
    events: events.slice(0, MAX_EVENTS).map(publicPartOf),
    labels: LABELS[language],
    now: Date.now(),
  });
}

export async function findFeed({ db }: Context, secret: string): Promise<Feed | undefined> {
  const [team] = await db.select().from(teams).where(eq(teams.calendarSecret, secret));
  if (!team) return undefined;
  const today = new Date().toISOString().slice(0, 10);
  return {
    version: sha256(`${team.nonce}:${today}`),
    write: () => writeFeed(db, team.id, team.calendarLanguage, today),
  };
}
