import type { AgeGroup, ClockTime, Day, HomeAway, Position, SKILLS } from "@coach/domain";

/** Images are addresses that the renderer can load: `data:` on the web, `data:` or `file:` on a phone. */
export interface Club {
  name: string;
  shortName?: string;
  /** Without one, the club gets a monogram shield. */
  crest?: string;
}

export interface Brand extends Club {
  /** Two `#rrggbb` colours, in any order. */
  colors: readonly [string, string];
  hashtags?: readonly string[];
  sponsors?: readonly string[];
  /** Decides whether silhouettes are children or adults. */
  ageGroup?: AgeGroup;
}

export interface Photo {
  href: string;
  /** In pixels; only their ratio matters. */
  width: number;
  height: number;
  /** From -1 to 1: moves the photo right or down, as far as it still covers its frame. */
  offsetX?: number;
  offsetY?: number;
  /** From 1, which just covers the frame. */
  zoom?: number;
}

/** Names are drawn as given, so the rules on children apply before this point. */
export interface Person {
  name: string;
  /** For shirts and lists: the last name, or "Luca W." for a child. */
  shortName?: string;
  number?: number;
  captain?: boolean;
}

export interface Occasion {
  day: Day;
  time?: ClockTime;
  place?: string;
  competition?: string;
  title?: string;
  opponent?: Club;
  homeAway?: HomeAway;
}

export interface Match extends Occasion {
  opponent: Club;
}

export interface Score {
  us: number;
  them: number;
}

export interface GoalFact {
  /** The side that it counts for. */
  side: "us" | "them";
  minute?: number;
  scorer?: string;
  ownGoal?: boolean;
}

export type Moment = "kickOff" | "live" | "goal" | "halfTime" | "fullTime" | "penalties";

export interface MatchFacts {
  type: "announcement";
  occasion?: "match";
  match: Match;
}

export interface NoticeFacts {
  type: "announcement";
  occasion: "cancellation" | "tournament";
  match: Occasion;
  /** Why it is called off, or a word on the tournament. */
  note?: string;
  /** What is called off is a training. */
  training?: boolean;
}

export interface LineupFacts {
  type: "lineup";
  match: Match;
  formation?: string;
  /** From our goal to the attack, each from left to right. Empty lines are skipped. */
  lines: readonly (readonly Person[])[];
  /** Small sides play without a goalkeeper, and so their first line is not one. */
  noKeeper?: boolean;
  bench?: readonly Person[];
}

export interface ScoreFacts {
  type: "score";
  match: Match;
  moment: Moment;
  score: Score;
  minute?: number;
  penalties?: Score;
  /** In order. At the moment "goal", the last one is the news. */
  goals?: readonly GoalFact[];
}

export interface ResultFacts {
  type: "result";
  match: Match;
  /** Leave it out where results are not published: then no goal or outcome shows either. */
  score?: Score;
  halfTime?: Score;
  penalties?: Score;
  goals?: readonly GoalFact[];
}

export interface BirthdayFacts {
  type: "birthday";
  player: Person;
  /** Shown from 18 only: on the day itself, an age gives away the date of birth. */
  age?: number;
}

export interface PlayerCardFacts {
  type: "playerCard";
  player: Person;
  position?: Position;
  /** Each from 1 to 5. */
  skills: Record<(typeof SKILLS)[number], number>;
  season?: string;
}

export interface ScheduleEntry extends Occasion {
  /** Which of the club's teams plays. Leave it out in one team's schedule. */
  team?: string;
  cancelled?: boolean;
}

export interface ScheduleFacts {
  type: "schedule";
  /** In order. */
  entries: readonly ScheduleEntry[];
}

export type Facts =
  MatchFacts | NoticeFacts | LineupFacts | ScoreFacts | ResultFacts | BirthdayFacts | PlayerCardFacts | ScheduleFacts;

export const GRAPHIC_TYPES = [
  "announcement",
  "lineup",
  "score",
  "result",
  "birthday",
  "playerCard",
  "schedule",
] as const;
export type GraphicType = (typeof GRAPHIC_TYPES)[number];

export const GRAPHIC_STYLES = ["floodlight", "terrace", "programme"] as const;
export type GraphicStyle = (typeof GRAPHIC_STYLES)[number];

/** The seven types, and the three occasions that need designs of their own. */
export type Purpose = GraphicType | "cancellation" | "tournament" | "noScore";

export function purposeOf(facts: Facts): Purpose {
  if (facts.type === "announcement" && isNotice(facts)) return facts.occasion;
  return facts.type === "result" && !facts.score ? "noScore" : facts.type;
}

export function isNotice(facts: MatchFacts | NoticeFacts): facts is NoticeFacts {
  return facts.occasion === "cancellation" || facts.occasion === "tournament";
}

/** A cancellation, a goal against us or a defeat, which no flags should wave over. */
export function isBadNews(facts: Facts): boolean {
  if (facts.type === "announcement") return facts.occasion === "cancellation";
  if (facts.type === "score") return facts.moment === "goal" && facts.goals?.at(-1)?.side === "them";
  if (facts.type !== "result" || !facts.score) return false;
  const { us, them } = facts.score.us === facts.score.them ? (facts.penalties ?? facts.score) : facts.score;
  return us < them;
}
