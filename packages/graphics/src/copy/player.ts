import { SKILLS } from "@coach/domain";
import type { BirthdayFacts, Person, PlayerCardFacts } from "../facts";
import { type BaseCopy, baseCopy } from "./clubs";
import type { Copy, Wording } from "./wording";

export interface PersonCopy extends BaseCopy {
  name?: Copy;
  /** The name in two parts, for a small line over a large one. A child's is all in `lastName`. */
  firstName?: Copy;
  lastName?: Copy;
  /** Empty if the player has none. */
  number: string;
}

export interface BirthdayCopy extends PersonCopy {
  age?: string;
}

export interface StatCopy {
  name: string;
  short: string;
  /** From 1 to 5. */
  level: number;
  value: string;
}

export interface CardCopy extends PersonCopy {
  rating: string;
  stats: StatCopy[];
  role?: Copy;
  shortRole?: string;
  season?: Copy;
}

const ADULT = 18;

function personCopy(words: Wording, { name, shortName, number }: Person, base: BaseCopy): PersonCopy {
  const last = shortName && name.endsWith(` ${shortName}`) ? shortName : name;
  return {
    ...base,
    name: words.editable("name", name, shortName),
    firstName: words.editable("firstName", name.slice(0, -last.length).trim()),
    lastName: words.editable("name", last),
    number: String(number ?? ""),
  };
}

export function birthdayCopy(words: Wording, { player, age = 0 }: BirthdayFacts): BirthdayCopy {
  const base = baseCopy(words, words.t("birthday.headline"), words.t("birthday.tagline"));
  return { ...personCopy(words, player, base), age: age >= ADULT ? String(age) : undefined };
}

export function cardCopy(words: Wording, { player, position, skills, season }: PlayerCardFacts): CardCopy {
  const stats = SKILLS.map((skill) => ({
    name: words.t(`skills.${skill}`),
    short: words.t(`shortSkills.${skill}`),
    level: skills[skill],
    value: String(50 + 9 * skills[skill]),
  }));
  return {
    ...personCopy(words, player, baseCopy(words, words.t("labels.portrait"))),
    rating: String(Math.round(stats.reduce((sum, stat) => sum + Number(stat.value), 0) / stats.length)),
    stats,
    role: words.editable("role", position && words.t(`positions.${position}`)),
    shortRole: position && words.t(`shortPositions.${position}`),
    season: words.editable("season", season),
  };
}
