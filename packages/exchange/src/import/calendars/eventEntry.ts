import { addDays, clockTimeSchema, daysBetween, EVENT_TYPES } from "@coach/domain";
import ICAL from "ical.js";
import { OWN_FIELDS } from "../../icalendar/ownFields";
import { cleanText } from "../cells/text";
import { readTitle, type TitleFacts } from "../names/titles";
import { namesBreak, namesCompetition, readSide, typeNamedIn } from "../names/words";
import type { Entry } from "../schedule/entry";
import { type Clock, type Moment, momentsOf } from "./moments";
import { propertyOf, type RawEvent, textOf } from "./parseCalendar";

export interface EntryContext {
  clock: Clock;
  /** Every whole day in a calendar named "Holidays" is one, whatever its title. */
  holidaysOnly: boolean;
  /** The file gives a span's last day as DTEND, against the standard. */
  endsInclusive: boolean;
}

const MINUTES_A_DAY = 1440;
const LONGEST_DAYS = 366;

export const startOf = (event: RawEvent): Moment | undefined => momentsOf(propertyOf(event, "dtstart"))[0];
const endOf = (event: RawEvent): Moment | undefined => momentsOf(propertyOf(event, "dtend"))[0];
const clean = (event: RawEvent, name: string): string | undefined => cleanText(textOf(event, name)) || undefined;

function lengthInMinutes(event: RawEvent, start: Moment, { clock, endsInclusive }: EntryContext): number {
  const end = endOf(event);
  if (end && (start.local.length === 10 || end.local.length === 10)) {
    return (daysBetween(start.local.slice(0, 10), end.local.slice(0, 10)) + Number(endsInclusive)) * MINUTES_A_DAY;
  }
  if (end) return clock.minutesBetween(start, end);
  try {
    return ICAL.Duration.fromString(textOf(event, "duration") || "PT0S").toSeconds() / 60;
  } catch {
    return 0;
  }
}

function factsOf(event: RawEvent): TitleFacts & Pick<Entry, "meetTime"> {
  const type = EVENT_TYPES.find((known) => known === textOf(event, OWN_FIELDS.type));
  if (type) {
    return {
      type,
      title: clean(event, OWN_FIELDS.title) ?? "",
      opponent: clean(event, OWN_FIELDS.opponent),
      homeAway: readSide(textOf(event, OWN_FIELDS.homeAway)),
      competition: clean(event, OWN_FIELDS.competition),
      meetTime: clockTimeSchema.safeParse(textOf(event, OWN_FIELDS.meetTime)).data,
    };
  }
  const facts = readTitle(clean(event, "summary") ?? "");
  // "Game at Riverside Park" names the ground, if that is where it takes place.
  if (facts.joint === "at" && facts.opponent && facts.opponent === clean(event, "location")) {
    return { title: facts.title, type: "match", cancelled: facts.cancelled };
  }
  const categories = clean(event, "categories") ?? "";
  // Team apps start a UID with the kind of event.
  const uidType = typeNamedIn(/^[a-z]+(?=[._-])/i.exec(textOf(event, "uid"))?.[0] ?? "");
  const hinted = uidType ?? (facts.pairings && namesCompetition(categories) ? "match" : typeNamedIn(categories));
  const isFixture = facts.type === "match" && (facts.opponent || facts.pairings);
  return {
    ...facts,
    type: isFixture ? "match" : (uidType ?? facts.type ?? hinted),
    homeAway: facts.homeAway ?? readSide(categories),
  };
}

/** Addresses come over several lines, or as "Stadion,Hofweg 7,94327 Au". */
function placeOf(event: RawEvent): string | undefined {
  const place = textOf(event, "location").trim();
  return (
    cleanText(propertyOf(event, OWN_FIELDS.type) ? place : place.replace(/\n+|,(?=\p{L}|\d{4})/gu, ", ")) || undefined
  );
}

/** Reads an event once, and gives a function that places it at a start in the team's zone. */
export function entryMaker(event: RawEvent, start: Moment, context: EntryContext): (teamStart: string) => Entry {
  const facts = factsOf(event);
  const minutes = Math.min(Math.round(lengthInMinutes(event, start, context)) || 0, LONGEST_DAYS * MINUTES_A_DAY);
  const fromMidnight = minutes >= MINUTES_A_DAY - 1 && context.clock.inTeamZone(start).endsWith("T00:00");
  const allDay = start.local.length === 10 || fromMidnight || textOf(event, "x-microsoft-cdo-alldayevent") === "TRUE";
  const mayBeBreak =
    (allDay || minutes >= MINUTES_A_DAY) && facts.type !== "match" && !propertyOf(event, OWN_FIELDS.type);
  const isBreak = mayBeBreak && (context.holidaysOnly || namesBreak(`${facts.title} ${textOf(event, "categories")}`));
  const isOff = /^(kein|no) (training|practice)/i.test(facts.title) || /^cancell?ed$/i.test(textOf(event, "status"));
  const shared = {
    ...facts,
    line: event.line,
    text: clean(event, "summary") ?? "",
    key: clean(event, "uid"),
    place: placeOf(event),
    cancelled: facts.cancelled || isOff || undefined,
    durationMin: !allDay && minutes > 0 ? minutes : undefined,
  };
  return (teamStart) => {
    const day = teamStart.slice(0, 10);
    const breakEnd = isBreak ? addDays(day, Math.max(Math.ceil(minutes / MINUTES_A_DAY) - 1, 0)) : undefined;
    return { ...shared, day, time: allDay ? undefined : teamStart.slice(11) || undefined, breakEnd };
  };
}
