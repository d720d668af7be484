import type { Point } from "../point";
import { type Phrase, splitPhrases } from "./phrases";
import { keeper, lineTraits, playerTraits } from "./players";
import { qualityTraits } from "./qualities";
import { styleTraits } from "./style";
import type { Trait } from "./trait";
import { type Verdict, verdictOn } from "./verdict";

const EXACT_TRAITS = [...styleTraits, ...playerTraits, ...qualityTraits];

function traitsIn({ folded }: Phrase): Trait[] {
  // "Small keeper" says nothing about the height of the others.
  if (keeper.words.every((word) => word.test(folded))) return [keeper];
  let rest = folded;
  const takes = ({ words }: Trait): boolean => {
    if (!words.every((word) => word.test(rest))) return false;
    for (const word of words) rest = rest.replace(word, " ");
    return true;
  };
  const exact = EXACT_TRAITS.filter(takes);
  return exact.length > 0 ? exact : lineTraits.filter(takes);
}

export interface Reading extends Record<Verdict, Point[]> {
  /** Phrases in which no trait was found, as they were typed. */
  unknown: string[];
}

/** What to do about an opponent's strengths and weaknesses, typed in English or German, in the order typed. */
export function readTraits(strengths: string, weaknesses: string): Reading {
  const reading: Reading = { strong: [], weak: [], unknown: [] };
  const read = (text: string, field: Verdict): void => {
    for (const phrase of splitPhrases(text)) {
      const verdict = verdictOn(phrase, field);
      const points = verdict ? traitsIn(phrase).map((trait) => trait[verdict]) : [];
      if (!verdict || points.length === 0) reading.unknown.push(phrase.typed);
      else reading[verdict].push(...points.filter((point) => !reading[verdict].includes(point)));
    }
  };
  read(strengths, "strong");
  read(weaknesses, "weak");
  return reading;
}
