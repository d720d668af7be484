import { sampleBrand, sampleFacts } from "../src/samples";

export const longBrand = {
  ...sampleBrand,
  name: "Borussia Verein für Leibesübungen 1900 Mönchengladbach U13",
  shortName: "Borussia",
  hashtags: ["#GemeinsamFürMönchengladbach"],
};

const LONG_OPPONENT = { name: "Městský fotbalový klub Ostravsko-karvinské doly Karviná II" };
const LAST_NAMES = [
  "Müller-Lüdenscheidt",
  "Błaszczykowski",
  "Ødegaard",
  "van der Westhuizen",
  "Çalhanoğlu",
  "Nguyễn",
  "Papastathopoulos",
  "O’Sullivan",
  "Þórðarson",
  "Ångström",
  "Şahin",
  "Szczęsny",
];

const person = (index) => ({
  name: `Maximilian ${LAST_NAMES[index]}`,
  shortName: LAST_NAMES[index],
  number: 88 + index * 2,
  captain: index === 3,
});

/** `sizes` counts each line, from our goal. */
export function linesOf(sizes) {
  let next = 0;
  return sizes.map((size) => Array.from({ length: size }, () => person(next++)));
}

const goalsFor = (side, count) =>
  LAST_NAMES.slice(0, count).map((scorer, index) => ({ side, scorer, minute: 7 * index + 3 }));

/** The most that each purpose has to hold. */
export function longFacts(purpose) {
  const facts = sampleFacts(purpose);
  const match = {
    day: "2027-09-30",
    time: "19:30",
    place: "Bezirkssportanlage Süd, Kunstrasenplatz 2, Düsseldorfer Straße 118, 41238 Mönchengladbach",
    competition: "Kreisleistungsklasse D-Junioren Staffel 3 · 14. Spieltag",
    opponent: LONG_OPPONENT,
    homeAway: "away",
  };
  const scored = { match, score: { us: 12, them: 10 }, goals: [...goalsFor("them", 10), ...goalsFor("us", 12)] };
  const entry = (index) => ({
    ...match,
    day: `2027-09-2${index}`,
    team: "D-Juniorinnen U13 II",
    cancelled: index === 1,
  });
  const additions = {
    cancellation: { match, note: "Die Stadt hat alle Rasenplätze wegen des Dauerregens bis Montag gesperrt" },
    tournament: { match: { ...match, title: "27. Internationales Pfingstturnier um den Sparkassen-Wanderpokal" } },
    lineup: { match, formation: "3-5-2", lines: linesOf([1, 3, 5, 2]), bench: linesOf([9])[0] },
    score: { ...scored, moment: "penalties", penalties: { us: 11, them: 10 } },
    result: { ...scored, halfTime: { us: 10, them: 10 } },
    birthday: { player: person(0) },
    playerCard: { player: person(0) },
    schedule: { entries: [0, 1, 2, 3, 4].map(entry) },
  };
  return { ...facts, ...(additions[purpose] ?? { match }) };
}

/** The least that each purpose can be given. */
export function bareFacts(purpose) {
  const { type, occasion, skills } = sampleFacts(purpose);
  const match = { day: "2027-03-06", opponent: { name: "Ajax" } };
  const player = { name: "Mia K." };
  const needs = {
    cancellation: { match: { day: match.day }, training: true },
    tournament: { match: { day: match.day } },
    lineup: { match, noKeeper: true, lines: [[player], [{ name: "Jo B." }, { name: "Emil S." }]] },
    score: { match, moment: "kickOff", score: { us: 0, them: 0 } },
    result: { match, score: { us: 0, them: 1 } },
    birthday: { player },
    playerCard: { player, skills },
    schedule: { entries: [match] },
  };
  return { type, occasion, ...(needs[purpose] ?? { match }) };
}
