// What a graphic of each type can be about: a match, a player, a run of fixtures.
import { addDays, addYears, type Player } from "@coach/domain";
import { birthdaysBetween, type CalendarEvent, compareText, eventById, eventsBetween } from "@coach/domain/calendar";
import { fittingGraphic, fixturesBetween, type MatchGraphic, publishesScores } from "@coach/domain/match";
import { fullName, squadOn } from "@coach/domain/squad";
import type { GraphicType } from "@coach/graphics";
import type { Format } from "@/lib/format";
import { i18n } from "@/lib/i18n";
import { cancelledText, eventName, joinFacts, spanText } from "@/services/calendar/eventTexts";
import { type Content, eventContent, type Missing, playerContent, type Source } from "./facts";
import { type Club, clubSchedule, comingFixtures, comingWeekends, teamSchedule } from "./schedules";

export interface Subject {
  id: string;
  title: string;
  detail?: string;
  event?: CalendarEvent;
  player?: Player;
  /** It is drawn in the club's brand, and not the team's. */
  ofClub?: boolean;
  content(withScore: boolean): Content | Missing;
}

export interface Setting {
  source: Source;
  club: Club;
  format: Format;
  /** What the editor was opened for. It is on offer however long ago it was. */
  opened: { eventId?: string; playerId?: string; scope?: "club" };
}

/** In the order of their chips, which show before the templates have loaded. */
export const GRAPHIC_TYPES: GraphicType[] = [
  "announcement",
  "lineup",
  "score",
  "result",
  "playerCard",
  "birthday",
  "schedule",
];

/** A view-only member is sent neither line-ups nor goals. */
export const STAFF_TYPES: GraphicType[] = ["lineup", "score"];

const NEXT_FIXTURES = 5;
const EVENTS_OFFERED = 20;
const RESULT_DAYS_BACK = 60;

/** What is coming, soonest first. For a result, what has been played comes before that, latest first. */
function eventsFor({ records, today }: Source, type: MatchGraphic): CalendarEvent[] {
  const fits = ({ type: kind, status }: CalendarEvent): boolean =>
    type === "announcement"
      ? kind === "match" || kind === "tournament" || status === "cancelled"
      : kind === "match" && status !== "cancelled";
  const events = eventsBetween(records, { start: addDays(today, -RESULT_DAYS_BACK), end: addYears(today, 1) }).filter(
    fits,
  );
  const isPlayed = ({ id, day }: CalendarEvent): boolean => day < today || id in records.result;
  const played = events.filter(isPlayed).reverse();
  const coming = events.filter((event) => !isPlayed(event)).slice(0, EVENTS_OFFERED);
  // A training that was called off is on offer, but is not what the coach is likeliest to post.
  if (type === "announcement")
    return coming.sort((a, b) => Number(a.type === "training") - Number(b.type === "training"));
  return type === "result" ? [...played, ...coming] : [...coming, ...played];
}

function withOpened<Item extends { id: string }>(items: Item[], opened: Item | undefined): Item[] {
  return opened && !items.some(({ id }) => id === opened.id) ? [opened, ...items] : items;
}

function eventSubjects({ source, format, opened }: Setting, type: MatchGraphic): Subject[] {
  const asked = opened.eventId ? eventById(source.records, opened.eventId) : undefined;
  return withOpened(eventsFor(source, type), asked).map((event) => ({
    id: event.id,
    title: eventName(event),
    detail: joinFacts([format.day(event.day), event.status === "cancelled" && cancelledText(event)]),
    event,
    content: (withScore) => eventContent(source, event, type, withScore),
  }));
}

function playerSubjects({ source, format, opened }: Setting, type: "birthday" | "playerCard"): Subject[] {
  const { records, today } = source;
  const birthdays = type === "birthday" ? birthdaysBetween(records, { start: today, end: addYears(today, 1) }) : [];
  const nextBirthday = ({ id }: Player): string | undefined => birthdays.find(({ player }) => player.id === id)?.day;
  const squad = squadOn(records, today).sort((a, b) => compareText(nextBirthday(a) ?? "9", nextBirthday(b) ?? "9"));
  return withOpened(squad, records.player[opened.playerId ?? ""]).map((player) => {
    const birthday = nextBirthday(player);
    return {
      id: player.id,
      title: fullName(player),
      detail: birthday === today ? i18n.t("home.today") : birthday && format.day(birthday),
      player,
      content: () => playerContent(source, player, type),
    };
  });
}

function scheduleSubjects({ source, club, format, opened }: Setting): Subject[] {
  const weekends = comingWeekends(club, source.today).map(
    (weekend): Subject => ({
      id: weekend.start,
      title: i18n.t("studio.subjects.allTeams"),
      detail: spanText(weekend, format),
      ofClub: true,
      content: () => clubSchedule(club, weekend),
    }),
  );
  if (opened.scope === "club") return weekends;
  const run = (id: "next" | "season", most: number): Subject => ({
    id,
    title: i18n.t(`studio.subjects.${id}`),
    content: () => teamSchedule(source, most),
  });
  const coming = comingFixtures(source).length;
  return [
    ...(coming > 0 ? [run("next", NEXT_FIXTURES)] : []),
    ...(coming > NEXT_FIXTURES ? [run("season", coming)] : []),
    ...(club.teams.length > 1 ? weekends : []),
  ];
}

/** The likeliest first, or else what the team lacks for that type. */
export function subjectsFor(type: GraphicType, setting: Setting): { subjects: Subject[]; ifNone: Missing } {
  if (type === "schedule")
    return { subjects: scheduleSubjects(setting), ifNone: setting.opened.scope === "club" ? "weekend" : "fixtures" };
  if (type === "birthday" || type === "playerCard")
    return { subjects: playerSubjects(setting, type), ifNone: "player" };
  return { subjects: eventSubjects(setting, type), ifNone: "match" };
}

/** What the Studio opens with: the graphic that fits the match it was opened for, or today's. */
export function openingType({ records, today, now }: Source, eventId: string | undefined): GraphicType {
  const event = eventId ? eventById(records, eventId) : fixturesBetween(records, { start: today, end: today })[0];
  return event ? fittingGraphic(records, event, now) : "announcement";
}

/** The first graphic that can be drawn without asking anything, to show a brand kit on. */
export function showcase(setting: Setting): Content | undefined {
  const types: GraphicType[] =
    setting.opened.scope === "club" ? ["schedule"] : ["announcement", "result", "playerCard"];
  return types
    .map((type) => subjectsFor(type, setting).subjects[0]?.content(publishesScores(setting.source.team)))
    .find((content) => typeof content === "object");
}
