import type { EventType, HomeAway } from "@coach/domain";
import { readScore, type Score } from "../cells/scores";
import { ageNamedIn } from "./teamNames";
import {
  CANCELLED_MARK,
  isBye,
  looksLikeClub,
  MATCH_WORD,
  namesCompetition,
  readSide,
  SIDE_WORD,
  typeNamedIn,
} from "./words";

interface Pairing {
  home: string;
  away: string;
}

/** Who plays, as far as one title can tell. */
interface Fixture {
  /** Every way to split the title into two teams. Hyphenated names give several, and the whole file decides. */
  pairings?: Pairing[];
  opponent?: string;
  homeAway?: HomeAway;
  /** "vs" means at home only in a file that also says "at". */
  joint?: "versus" | "at";
}

export interface TitleFacts extends Fixture {
  /** Without marks such as "Cancelled:". */
  title: string;
  /** With none, a pairing may be no match at all: "Kit sale - club house". */
  type?: EventType;
  competition?: string;
  ageClass?: string;
  cancelled?: boolean;
  score?: Score;
}

const VERSUS = "vs?\\.?|versus|against|gegen|ggn?\\.?";
const AT = "at|@|bei|beim";
const ONE_SIDED = new RegExp(`^(?:(?:.* )?(${MATCH_WORD}|${SIDE_WORD}) )?(?:(${VERSUS}) |(?:${AT}|in) |@)(.+)$`, "i");
const LEADING_MATCH_WORD = new RegExp(`^(${MATCH_WORD})(?: #?\\d+\\b(?!\\.))?(?: [-–] | |$)`, "i");
const SIDE_MARK = new RegExp(` ?[[(](h|a|(?:${SIDE_WORD})(?:spiel)?)[\\])]`, "i");
const TRAILING_SCORE = /(?:,| [-–])? [[(]?((?:[WLDT] )?\d\d? ?[:-] ?(?:\d|1[0-4]))[\])]?$/;
const INNER_SCORE = / (\d\d? ?[:–-] ?(?:\d|1[0-4])) (?=\S)/;
export const TRAILING_TIME = /,? \(?(?:(?:ko|um|at|@) )?(\d\d?(?:[:.]\d\d ?(?:[ap]m|uhr)?| ?(?:[ap]m|uhr)))\)?$/i;
const PICTURES = /[\u2600-\u27bf\u{1f000}-\u{1faff}]|\ufe0f|\u200d/gu;
const ANY_DASH = / ?[-–] ?/g;
/** From the surest joint to the least sure. The first that occurs is used. */
const JOINTS: [RegExp, Fixture["joint"]][] = [
  [new RegExp(` (?:${VERSUS}) `, "gi"), "versus"],
  [/ [–—] /g, undefined],
  [/ [-:] /g, undefined],
  [new RegExp(` (?:${AT}) `, "gi"), "at"],
  [ANY_DASH, undefined],
];
const MOST_PAIRINGS = 8;

function trimmed(text: string): string {
  return text.replace(/ {2,}/g, " ").replace(/^([\s:,|·–]|-(?!\d))+|[\s:,|·–-]+$/g, "");
}

/** "Hill Town at Riverside Park" is Hill Town. */
function withoutPlace(name: string): string {
  return trimmed(name.replace(/ (at|@) .*$/i, ""));
}

function pairingsIn(text: string, joints = JOINTS): Fixture {
  for (const [pattern, joint] of joints) {
    const pairings = [...text.matchAll(pattern)]
      .slice(0, MOST_PAIRINGS)
      .map((found) => [trimmed(text.slice(0, found.index)), withoutPlace(text.slice(found.index + found[0].length))])
      .flatMap(([first, second]) => {
        if (!first || !second) return [];
        return joint === "at" ? { home: second, away: first } : { home: first, away: second };
      });
    if (pairings.length > 0) return { pairings, joint };
  }
  return {};
}

/** `isMatch` is whether anything else in the title has already said that this is one. */
function fixtureIn(text: string, isMatch: boolean): Fixture & { isMatch: boolean } {
  const [, word = "", versus, opponent] = ONE_SIDED.exec(text) ?? [];
  if (opponent) {
    const homeAway = readSide(word) ?? (versus ? undefined : "away");
    // "Home game at Riverside Park" names the ground.
    if (!versus && homeAway === "home") return { homeAway, isMatch: true };
    return { opponent: withoutPlace(opponent), homeAway, joint: versus ? "versus" : "at", isMatch: true };
  }
  const leading = LEADING_MATCH_WORD.exec(text);
  const names = text.slice(leading?.[0].length);
  const homeAway = readSide(leading?.[1] ?? "");
  const found = pairingsIn(names);
  const named = isMatch || Boolean(leading);
  const alone = named && /\p{L}{2}/u.test(names) && !/^day\b/i.test(names) && !isLabel(names);
  // A bare hyphen is more often part of the opponent's name than a joint: "Heimspiel: FC Rot-Weiß".
  const isOneName = !found.pairings || (!found.joint && !/ [-–—:] /.test(names) && !found.pairings.some(bothAreClubs));
  if (alone && isOneName) return { opponent: names, homeAway, isMatch: true };
  return { ...found, homeAway, isMatch: named || found.joint === "versus" };
}

function bothAreClubs({ home, away }: Pairing): boolean {
  return looksLikeClub(home) && looksLikeClub(away);
}

/** A part of a title that names no team: a competition, a side, an age class, or the word "match". */
function isLabel(text: string): boolean {
  const bareAge = text.length < 13 && ageNamedIn(text) !== undefined && /^(u|under|[a-g])[- \d]/i.test(text);
  const bareWord = LEADING_MATCH_WORD.exec(text)?.[0] === text || (text.length > 1 && readSide(text) !== undefined);
  return bareAge || bareWord || (namesCompetition(text) && !looksLikeClub(text) && !pairingsIn(text).joint);
}

/** Splits a title into the part that names the teams, and the labels around it. */
function partsOf(text: string): { core: string; labels: string[] } {
  const labels: string[] = [];
  const unbracketed = text.replace(/\[([^\]]*)\]|\(([^()]*)\)$/g, (all, square?: string, round?: string) => {
    if (round !== undefined && !isLabel(round)) return all;
    labels.push(square ?? round ?? "");
    return "";
  });
  const parts = unbracketed.split(/ [|·•] |, |(?<=\S): /).map(trimmed);
  const rank = (part: string): number => {
    if (ONE_SIDED.test(part) || pairingsIn(part).joint === "versus") return 4;
    if (pairingsIn(part).pairings?.some(bothAreClubs)) return 3;
    if (/ [-–—:] /.test(part)) return 2;
    return isLabel(part) ? 0 : Number(Boolean(pairingsIn(part).pairings)) / 2 + 1;
  };
  const ranks = parts.map(rank);
  const [chosen = ""] = parts.splice(ranks.indexOf(Math.max(...ranks)), 1);
  const chunks = chosen.split(/( [-–—] )/);
  while (chunks.length > 1 && isLabel(chunks[0] ?? "")) labels.push(chunks.splice(0, 2)[0] ?? "");
  while (chunks.length > 1 && isLabel(chunks.at(-1) ?? "")) labels.push(chunks.splice(-2)[1] ?? "");
  return { core: chunks.join(""), labels: [...labels, ...parts].filter(Boolean) };
}

/** Reads an event's title, in English or German, as federations, team apps and people write them. */
export function readTitle(raw: string): TitleFacts {
  const plain = raw.replace(PICTURES, "");
  const title = trimmed(plain.replace(CANCELLED_MARK, ""));
  const facts: TitleFacts = { title, cancelled: CANCELLED_MARK.test(plain) || undefined };

  const sideMark = SIDE_MARK.exec(title);
  let text = title.replace(SIDE_MARK, "").replace(TRAILING_TIME, "");
  const trailing = TRAILING_SCORE.exec(text);
  // In "SV Au 2 - 1 FC Lind" the score is the joint.
  const inner = trailing || pairingsIn(text).joint === "versus" ? null : INNER_SCORE.exec(text);
  if (trailing) text = text.slice(0, trailing.index);
  else if (inner && !typeNamedIn(text)) text = text.replace(INNER_SCORE, " vs ");

  const { core, labels } = partsOf(text);
  const labelTypes = labels.map(typeNamedIn);
  const labelSide =
    readSide(sideMark?.[1] ?? "") ??
    labels.map((label) => (label.length > 1 ? readSide(label) : undefined)).find(Boolean);
  const { isMatch, ...fixture } = fixtureIn(core, labelTypes.includes("match") || labelSide !== undefined);
  const competition = labels.filter(namesCompetition).at(-1);
  // A federation's "A-B, kind, competition" may have a spaced hyphen inside one of the names.
  if (
    competition &&
    labels.length > 1 &&
    fixture.pairings &&
    !fixture.joint &&
    /\S-\S/.test(core) &&
    core.includes(" - ")
  ) {
    fixture.pairings = pairingsIn(core, [[ANY_DASH, undefined]]).pairings;
  }
  const hasBye = fixture.pairings?.some(({ home, away }) => isBye(home) || isBye(away));
  const inCompetition = Boolean(fixture.pairings && (competition || hasBye || fixture.pairings.some(bothAreClubs)));

  const named = typeNamedIn(title);
  const opensWith = typeNamedIn(title.split(/[ :]/, 2).join(" "));
  const isNoMatch = opensWith === "training" || (named && named !== "match" && !isMatch && !inCompetition);
  if (isNoMatch) return { ...facts, type: named };
  const scoreText = (trailing ?? inner)?.[1];
  return {
    ...facts,
    ...fixture,
    type: isMatch || inCompetition ? "match" : named,
    homeAway: labelSide ?? fixture.homeAway,
    competition,
    ageClass: labels.map(ageNamedIn).find(Boolean),
    score: scoreText ? readScore(scoreText, Boolean(fixture.pairings)) : undefined,
  };
}
