import type { Question, ReadOptions } from "../../model";
import { fold, remembering } from "../cells/text";
import { ageNamedIn, teamName } from "../names/teamNames";
import { isBye } from "../names/words";
import { type Entries, type Entry, skip } from "./entry";
import { ownSpellings } from "./ownTeam";

/** With this many games that all read "Us vs Them", the order says nothing about the ground. */
const ALWAYS_FIRST = 5;

/** "Tigers - Lions" is a match if one of them is our team, or turns up both at home and away. */
function recogniseMatches(entries: Entry[], { team, ownName }: ReadOptions): Entry[] {
  const keyOf = remembering((name: string) => teamName(name).key);
  const pairings = entries.flatMap((entry) => ((entry.type ?? "match") === "match" ? (entry.pairings ?? []) : []));
  const homes = new Set(pairings.map(({ home }) => keyOf(home)));
  const teams = new Set(pairings.map(({ away }) => keyOf(away)).filter((key) => homes.has(key)));
  for (const name of [team, ownName]) if (name) teams.add(keyOf(name));
  return entries.map((entry) => {
    if (!entry.pairings || entry.type === "match") return entry;
    const isMatch =
      !entry.type &&
      !entry.breakEnd &&
      entry.pairings.some(({ home, away }) => teams.has(keyOf(home)) || teams.has(keyOf(away)));
    return isMatch ? { ...entry, type: "match" } : { ...entry, pairings: undefined };
  });
}

function hasBye({ pairings, opponent, title }: Entry, isByeName: (name: string) => boolean): boolean {
  return pairings?.some(({ home, away }) => isByeName(home) || isByeName(away)) || isByeName(opponent ?? title);
}

function withSides(entry: Entry, ours: Set<string>): Entry | undefined {
  if (!entry.pairings) return entry;
  // The longest of our names wins, so that a hyphen inside it is not taken for the joint.
  const [best] = entry.pairings
    .flatMap(({ home, away }) => [
      { own: home, opponent: away, side: "home" as const },
      { own: away, opponent: home, side: "away" as const },
    ])
    .filter(({ own }) => ours.has(own))
    .sort((a, b) => b.own.length - a.own.length);
  if (!best) return undefined;
  // A score follows the order of the names, even where a mark such as "(A)" gives the ground.
  const { score } = entry;
  const swapped = score && best.side === "away" ? { ...score, first: score.second, second: score.first } : score;
  const ourScore =
    swapped && score?.order === "home" && entry.joint !== "at" ? { ...swapped, order: "ours" as const } : score;
  return { ...entry, opponent: best.opponent || undefined, homeAway: entry.homeAway ?? best.side, score: ourScore };
}

/** In team apps "vs" is a home game and "at" an away game. A list that only ever says "vs" does not tell. */
function settleVersus(entries: Entry[], stated: Set<number>): Entry[] {
  const saysAt = entries.some(({ joint }) => joint === "at");
  const open = entries.filter(({ joint, line }) => joint === "versus" && !stated.has(line));
  const alwaysFirst = !saysAt && open.length >= ALWAYS_FIRST && open.every(({ homeAway }) => homeAway !== "away");
  return entries.map((entry) => {
    if (entry.joint !== "versus" || stated.has(entry.line)) return entry;
    return { ...entry, homeAway: alwaysFirst ? undefined : (entry.homeAway ?? (saysAt ? "home" : undefined)) };
  });
}

/** The age class to keep, "" for all of them, or the question. */
function chosenAgeClass(entries: Entry[], { ageClass, team }: ReadOptions): string | Question {
  const choices = [...new Set(entries.flatMap((entry) => entry.ageClass ?? []))];
  if (ageClass === "" || choices.length === 0) return "";
  const wanted = ageClass ?? team ?? "";
  const age = ageNamedIn(wanted);
  const sameAge = choices.filter((choice) => age && ageNamedIn(choice) === age);
  const chosen =
    choices.find((choice) => fold(choice) === fold(wanted)) ??
    (ageClass && sameAge.length === 1 ? sameAge[0] : undefined);
  return chosen ?? (choices.length === 1 && !ageClass ? "" : { about: "ageClass", choices });
}

/** Keeps our team's entries, each with its opponent and side, and says why the others are left out. */
export function ourEntries(all: Entry[], options: ReadOptions): Entries {
  const skipped: Entries["skipped"] = [];
  const isByeName = remembering(isBye);
  const games = recogniseMatches(all, options).filter((entry) => {
    if (!hasBye(entry, isByeName)) return true;
    skipped.push(skip(entry, "bye"));
    return false;
  });
  const spellings = ownSpellings(
    games.filter(({ pairings }) => pairings),
    options,
  );
  if (!(spellings instanceof Set)) return { entries: [], skipped: [], question: spellings };
  const ours = games.flatMap((entry) => {
    const sided = withSides(entry, spellings);
    if (!sided) skipped.push(skip(entry, "otherTeams"));
    return sided ?? [];
  });
  const ageClass = chosenAgeClass(ours, options);
  if (typeof ageClass !== "string") return { entries: [], skipped: [], question: ageClass };
  const entries = ours.filter((entry) => {
    if (!ageClass || !entry.ageClass || entry.ageClass === ageClass) return true;
    skipped.push(skip(entry, "otherAgeClass", entry.ageClass));
    return false;
  });
  const stated = new Set(games.flatMap(({ homeAway, line }) => (homeAway ? line : [])));
  return { entries: settleVersus(entries, stated), skipped };
}
