import type { Brand, Facts, GoalFact, Match, Person, Purpose, ScheduleEntry } from "../facts";

/** An invented club and its matches, for the gallery, tests and benchmarks. */
export const sampleBrand: Brand = {
  name: "SV Grünwald 09",
  shortName: "Grünwald",
  colors: ["#12305f", "#f5b700"],
  hashtags: ["#UpTheGrünwald"],
};

function person(number: number, first: string, last: string): Person {
  return { name: `${first} ${last}`, shortName: last, number, captain: number === 5 };
}

const playmaker = person(10, "Luca", "Weidner");

const LINES = [
  [person(1, "Tim", "Aumüller")],
  [
    person(3, "Ivo", "Šarić"),
    person(5, "Jonas", "Lindner"),
    person(4, "Piotr", "Wałęga"),
    person(2, "Deniz", "Karataş"),
  ],
  [playmaker, person(6, "Sam", "Adeyo"), person(8, "Felix", "Reuther")],
  [person(11, "Ben", "Ostermann"), person(9, "Milan", "Dvořík"), person(7, "Nabil", "Haddou")],
];

const GOALS: GoalFact[] = [
  { side: "us", minute: 12, scorer: "Weidner" },
  { side: "them", minute: 41, scorer: "Brenner" },
  { side: "us", minute: 57, scorer: "Dvořík" },
  { side: "us", minute: 88, scorer: "Haddou" },
];

const YOUTH_MATCHES: ScheduleEntry[] = [
  { day: "2027-05-08", time: "10:00", team: "U11", opponent: { name: "TSV Lerchenfeld" }, homeAway: "home" },
  { day: "2027-05-08", time: "13:00", team: "U17", opponent: { name: "VfR Eschental" }, homeAway: "away" },
  { day: "2027-05-08", time: "16:30", team: "Women", opponent: { name: "FC Rotenfurt 21" }, homeAway: "home" },
  { day: "2027-05-09", time: "12:30", team: "Reserves", opponent: { name: "TuS Falkenau 04" }, homeAway: "away" },
];

export function sampleFacts(purpose: Purpose, opponent = "SG Niederhausen/Oberdorf-Kirchberg II"): Facts {
  const occasion = { day: "2027-05-09", time: "15:00", place: "Sportpark Am Forst" };
  const match: Match = {
    ...occasion,
    competition: "District League · Round 27",
    opponent: { name: opponent },
    homeAway: "home",
  };
  const bench = ["Pohl", "Demirel", "Kranz", "Öztaş", "Vogler"].map((name) => ({ name }));
  const skills = { pace: 4, technique: 5, passing: 5, fitness: 3, mentality: 4 };
  const facts: Record<Purpose, Facts> = {
    announcement: { type: "announcement", match },
    cancellation: { type: "announcement", occasion: "cancellation", match, note: "The pitch is waterlogged" },
    tournament: {
      type: "announcement",
      occasion: "tournament",
      match: { ...occasion, time: "10:00", title: "Grünwald Summer Cup" },
    },
    lineup: { type: "lineup", match, formation: "4-3-3", lines: LINES, bench },
    score: { type: "score", match, moment: "goal", score: { us: 2, them: 1 }, goals: GOALS.slice(0, 3) },
    result: { type: "result", match, score: { us: 3, them: 1 }, halfTime: { us: 1, them: 1 }, goals: GOALS },
    noScore: { type: "result", match },
    birthday: { type: "birthday", player: playmaker, age: 24 },
    playerCard: { type: "playerCard", player: playmaker, position: "MID", skills, season: "2026/27" },
    schedule: { type: "schedule", entries: [...YOUTH_MATCHES, { ...match, team: "First team" }] },
  };
  return facts[purpose];
}
