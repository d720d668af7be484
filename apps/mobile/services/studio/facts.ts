// Turns records into what the templates draw. Pictures are still named by their `/media/` address here.
import { addDays, type Player, type Team, type TeamRecords } from "@coach/domain";
import type { CalendarEvent } from "@coach/domain/calendar";
import {
  type BrandKit,
  type Goal,
  lineupOf,
  type MatchGraphic,
  matchState,
  minuteAt,
  opponentNamed,
  publicPlayer,
  publicScorer,
  publicTeamName,
  publishesScores,
  type Squad,
  scoreMoment,
  startersIn,
} from "@coach/domain/match";
import { currentSeason } from "@coach/domain/seasons";
import { ageOn, isMinor } from "@coach/domain/squad";
import type { Brand, Facts, GoalFact, Match, Occasion, Person } from "@coach/graphics";

/** A team at a moment. */
export interface Source extends Squad {
  records: TeamRecords;
  /** The wall-clock time in the team's zone. */
  now: string;
  instant: number;
}

export interface Content {
  facts: Facts;
  brand: Brand;
  photoUri?: string;
}

/** The one thing that a graphic still needs. */
export type Missing = "match" | "opponent" | "lineup" | "score" | "youngTeam" | "player" | "fixtures" | "weekend";

const HALF_YEAR_DAYS = 182;

export function brandOf(kit: BrandKit): Brand {
  const { name, shortName, crestUri, primaryColor, secondaryColor, hashtags, sponsorUris } = kit;
  return { name, shortName, crest: crestUri, colors: [primaryColor, secondaryColor], hashtags, sponsors: sponsorUris };
}

export function teamBrand(team: Team): Brand {
  return { ...brandOf({ ...team, name: publicTeamName(team) }), ageGroup: team.ageGroup };
}

export function occasionOf(records: TeamRecords, event: CalendarEvent): Occasion {
  const { day, time, place, competition, title, homeAway } = event;
  const club = event.opponent ? opponentNamed(records, event.opponent) : undefined;
  const opponent = club && { name: club.name, shortName: club.shortName, crest: club.crestUri };
  return { day, time, place, competition, title, homeAway, opponent };
}

function personOf(source: Source, player: Player): Person {
  const { name, shortName, number } = publicPlayer(source, player);
  return { name, shortName, number };
}

function lineupFacts(source: Source, event: CalendarEvent, match: Match): Facts | Missing {
  const lineup = lineupOf(source.records, event);
  if (startersIn(lineup) === 0) return "lineup";
  const people = (ids: (string | null)[]): Person[] =>
    ids.flatMap((id) => {
      const player = id && source.records.player[id];
      return player ? { ...personOf(source, player), captain: id === lineup.captainId } : [];
    });
  const { name, places } = lineup.formation;
  const lines = [...new Set(places.map(({ y }) => y))].map((y) =>
    people(lineup.starters.filter((_, index) => places[index]?.y === y)),
  );
  const formation = lineup.starters.every(Boolean) ? name : undefined;
  const noKeeper = places[0]?.position !== "GK";
  return { type: "lineup", match, formation, lines, noKeeper, bench: people(lineup.bench) };
}

function scoredFacts(source: Source, event: CalendarEvent, match: Match, type: "score" | "result"): Facts | Missing {
  const { records, instant } = source;
  const { whistle, score, halfTime, penalties, goals: entered } = matchState(records, event);
  // A result that was corrected downwards leaves open which of that side's goals stand.
  const stands = ({ side }: Goal): boolean => entered.filter((goal) => goal.side === side).length <= score[side];
  const goals = entered.filter(stands).map((goal): GoalFact => {
    const { side, minute, ownGoal } = goal;
    return { side, minute, ownGoal, scorer: publicScorer(source, goal) };
  });
  if (type === "result") return whistle === "fullTime" ? { type, match, score, halfTime, penalties, goals } : "score";
  const moment = scoreMoment(records, event, instant);
  const minute = moment === "live" ? minuteAt(records, event, instant) : undefined;
  return { type, match, moment, score, minute, penalties, goals };
}

function eventFacts(source: Source, event: CalendarEvent, type: MatchGraphic, withScore: boolean): Facts | Missing {
  const occasion = occasionOf(source.records, event);
  if (type === "announcement" && event.status === "cancelled") {
    const training = event.type === "training";
    return { type, occasion: "cancellation", match: occasion, note: event.cancelReason, training };
  }
  if (type === "announcement" && event.type === "tournament") return { type, occasion: "tournament", match: occasion };
  if (!occasion.opponent) return "opponent";
  const match = { ...occasion, opponent: occasion.opponent };
  if (type === "announcement") return { type, match };
  if (type === "lineup") return lineupFacts(source, event, match);
  if (withScore) return scoredFacts(source, event, match, type);
  return type === "result" ? { type, match } : "youngTeam";
}

/** Up to U11 there is no score, unless the coach asks for it. */
export function eventContent(
  source: Source,
  event: CalendarEvent,
  type: MatchGraphic,
  withScore = publishesScores(source.team),
): Content | Missing {
  const facts = eventFacts(source, event, type, withScore);
  return typeof facts === "string" ? facts : { facts, brand: teamBrand(source.team) };
}

/** The age at the birthday that is nearest to today, so that a greeting can be made ahead or late. */
function birthdayAge({ team, today }: Source, player: Player): number | undefined {
  if (!player.birthdate || isMinor(player, team, today)) return undefined;
  return ageOn(player.birthdate, addDays(today, HALF_YEAR_DAYS));
}

export function playerContent(source: Source, player: Player, type: "birthday" | "playerCard"): Content {
  const { position, skills } = player;
  const person = personOf(source, player);
  const facts: Facts =
    type === "birthday"
      ? { type, player: person, age: birthdayAge(source, player) }
      : { type, player: person, position, skills, season: currentSeason(source.records).label };
  return { facts, brand: teamBrand(source.team), photoUri: publicPlayer(source, player).photoUri };
}
