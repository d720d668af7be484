import type { Brand, Club } from "../facts";
import { cleanText } from "../text/shape";
import type { Copy, TextKey, Wording } from "./wording";

/** Enough to draw a crest or a monogram shield. */
export interface Badge {
  crest?: string;
  monogram: string;
  ours: boolean;
}

export interface ClubCopy extends Badge {
  name?: Copy;
}

/** What every template can show. */
export interface BaseCopy {
  club: ClubCopy;
  headline?: Copy;
  tagline?: Copy;
  hashtags?: Copy;
  label(key: string): string;
}

const SQUAD = /^(?:[IVX]{1,4}|U-?\d{1,2}|[1-9]|[A-G]\d)$/i;

/** Initials that no club wants on a shield. */
const UNFORTUNATE = /^(?:SS|SA|NS|HJ|KZ|HH|AH|NO|WC|KKK|NSU|NPD|ASS|SEX|FAG|FUC|FUK|CUM|TIT|NIG|NEG|POO|WTF|DIE)$/i;

/** A short name keeps what tells a club's teams apart. */
export function shortNameOf({ name, shortName }: Club): string | undefined {
  if (!shortName?.trim()) return undefined;
  const kept = shortName.toUpperCase().split(/\s+/);
  const marks = name.split(/[\s()]+/).filter((word) => SQUAD.test(word) && !kept.includes(word.toUpperCase()));
  return [shortName.trim(), ...marks].join(" ");
}

function isCapital(character = ""): boolean {
  return character !== character.toLowerCase();
}

/** "FC", "SpVgg", "von", years and squad marks say nothing about which club it is. */
function isTelling(word: string): boolean {
  const [first = "", ...rest] = word;
  const abbreviation = word.length <= 5 && rest.some(isCapital);
  return rest.length > 0 && first === first.toUpperCase() && !abbreviation && !/\d/.test(word);
}

/** The initials of the words that name the place. */
function monogramOf({ name, shortName }: Club): string {
  if (shortName && /^\S{2,4}$/.test(shortName)) return shortName;
  // Letters and digits of any script, by ranges: Unicode classes are slow to compile.
  const words = cleanText(name).match(/[0-9A-Za-z\u00c0-\u1fff\u3040-\ud7ff]+/g) ?? [];
  const telling = words.filter(isTelling);
  const chosen = telling.length ? telling : words;
  const letters = chosen.length === 1 ? [...(chosen[0] ?? "")] : chosen.map((word) => [...word][0]);
  const monogram = letters.slice(0, 3).join("");
  return UNFORTUNATE.test(monogram) ? (letters[0] ?? "") : monogram;
}

export function badgeOf(club: Club, ours: boolean): Badge {
  return { crest: club.crest, monogram: monogramOf(club), ours };
}

export function clubCopy(words: Wording, key: TextKey, club: Club): ClubCopy {
  return { ...badgeOf(club, club === words.brand), name: words.editable(key, club.name, shortNameOf(club)) };
}

export function hashtagsOf({ hashtags = [] }: Brand): string[] {
  return hashtags
    .map((tag) => tag.replace(/[#\s]/g, ""))
    .filter(Boolean)
    .map((tag) => `#${tag}`);
}

export function baseCopy(words: Wording, headline: string, tagline?: string): BaseCopy {
  return {
    club: clubCopy(words, "club", words.brand),
    headline: words.editable("headline", headline),
    tagline: words.editable("tagline", tagline),
    hashtags: words.editable("hashtags", hashtagsOf(words.brand)[0]),
    label: (key) => words.t(`labels.${key}`),
  };
}
