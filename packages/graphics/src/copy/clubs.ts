import { monogramOf } from "@coach/domain/monogram";
import type { Brand, Club } from "../facts";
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

/** A short name keeps what tells a club's teams apart. */
export function shortNameOf({ name, shortName }: Club): string | undefined {
  if (!shortName?.trim()) return undefined;
  const kept = shortName.toUpperCase().split(/\s+/);
  const marks = name.split(/[\s()]+/).filter((word) => SQUAD.test(word) && !kept.includes(word.toUpperCase()));
  return [shortName.trim(), ...marks].join(" ");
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
