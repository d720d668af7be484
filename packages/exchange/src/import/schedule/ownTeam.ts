import type { Question, ReadOptions } from "../../model";
import { fold, isPlaceholder, remembering } from "../cells/text";
import { agesAgree, mayBeSameClub, mayBeSameTeam, type TeamName, teamName } from "../names/teamNames";
import type { Entry } from "./entry";

/** One team of the file, in the spelling that first came up. */
interface Candidate extends TeamName {
  name: string;
  games: number;
  spellings: Set<string>;
  /** It came from a title that splits in one way only, so it is no mere piece of a hyphenated name. */
  isWhole: boolean;
}

const MOST_CHOICES = 400;
/** How many of the most frequent names are tried as the one common to all games. */
const FRONT_RUNNERS = 8;

const namesIn = ({ pairings = [] }: Entry): string[] =>
  pairings.flatMap(({ home, away }) => [home, away]).filter((name) => !isPlaceholder(name));

function candidatesOf(fixtures: Entry[]): Candidate[] {
  const candidates = new Map<string, Candidate>();
  const candidateFor = remembering((name: string) => {
    const parts = teamName(name);
    const id = `${parts.key}/${parts.age}`;
    const candidate = candidates.get(id) ?? { ...parts, name, games: 0, isWhole: false, spellings: new Set<string>() };
    candidates.set(id, candidate);
    candidate.spellings.add(name);
    return candidate;
  });
  for (const entry of fixtures) {
    for (const candidate of namesIn(entry).map(candidateFor)) {
      candidate.games += 1;
      candidate.isWhole ||= entry.pairings?.length === 1;
    }
  }
  // Among equals the longer name comes first: "SV Planegg" is only a piece of "SV Planegg-Krailling".
  return [...candidates.values()].sort((a, b) => b.games - a.games || b.name.length - a.name.length);
}

/** Every spelling of one team. A side may add its age in cups, but a club's men and its U17 are two teams. */
function spellingsOf(team: Candidate, all: Candidate[], games: number): Set<string> {
  const dominates = team.games >= (games * 2) / 3;
  const isVariant = (other: Candidate): boolean => {
    if (other.key !== team.key) return dominates && other.isWhole && mayBeSameTeam(team, other);
    const [fewer = 0, more = 0] = [team.games, other.games].sort((a, b) => a - b);
    return other === team || (agesAgree(team, other) && (fewer < 3 || fewer < more / 2));
  };
  return new Set(all.filter(isVariant).flatMap(({ spellings }) => [...spellings]));
}

function isPieceOf(piece: Candidate, whole: Candidate): boolean {
  return whole.name.startsWith(`${piece.name}-`) || whole.name.endsWith(`-${piece.name}`);
}

function only<Item>(items: Item[]): Item | undefined {
  return items.length === 1 ? items[0] : undefined;
}

function answered(answer: string, all: Candidate[]): Candidate | undefined {
  const wanted = teamName(answer);
  return (
    all.find(({ spellings }) => [...spellings].some((name) => fold(name) === fold(answer))) ??
    all.find(({ key, age }) => key === wanted.key && age === wanted.age) ??
    only(all.filter((team) => team.key === wanted.key && agesAgree(team, wanted))) ??
    only(all.filter((team) => mayBeSameTeam(team, wanted)))
  );
}

/** The one team that is in every game, or in nine of ten in a long list. */
function commonToAll(fixtures: Entry[], all: Candidate[]): Candidate | undefined {
  const common = all.slice(0, FRONT_RUNNERS).flatMap((team) => {
    const spellings = spellingsOf(team, all, fixtures.length);
    const games = fixtures.filter((entry) => namesIn(entry).some((name) => spellings.has(name))).length;
    return games >= fixtures.length * 0.9 ? { team, spellings } : [];
  });
  const [best] = common;
  if (!best) return undefined;
  const hasRival = common.some(({ team }) => !best.spellings.has(team.name) && !isPieceOf(team, best.team));
  return hasRival ? undefined : best.team;
}

/** Gives every name under which our team appears, or the question that the coach must answer. */
export function ownSpellings(fixtures: Entry[], { team, ownName = "" }: ReadOptions): Set<string> | Question {
  if (fixtures.length === 0) return new Set();
  const all = candidatesOf(fixtures);
  const own = teamName(team ?? ownName);
  const alike = all.filter((candidate) => mayBeSameClub(candidate, own));
  const hinted = only(alike) ?? (fixtures.length === 1 ? alike.find(({ key }) => key === own.key) : undefined);
  const ours = team
    ? answered(team, all)
    : (commonToAll(fixtures, all) ?? (hinted && mayBeSameTeam(hinted, own) ? hinted : undefined));
  if (ours) return spellingsOf(ours, all, fixtures.length);

  const whole = all.filter(({ isWhole, games }) => isWhole || games > 1 || fixtures.length < 3);
  const ranked = [...new Set([...alike, ...(whole.length > 0 ? whole : all)])];
  return { about: "team", choices: ranked.slice(0, MOST_CHOICES).map(({ name }) => name) };
}
