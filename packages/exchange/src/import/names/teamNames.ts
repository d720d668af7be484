import { fold } from "../cells/text";

/** A team's name, taken apart for comparing. */
export interface TeamName {
  words: string[];
  /** 2 for "SV Au II". A first team may or may not say so. */
  squad: number;
  age?: string;
  /** Equal for two spellings of one team, whether or not they name the age. */
  key: string;
}

const AGE = /\b(?:u|under)[- ]?(\d{1,2})'?s?\b|\b([a-g])[- ]?(?:jun(?:ior(?:inn)?en)?|jugend|jgd)\b/;
const FILLERS = new Set(["fc", "jfc", "yfc", "youth", "juniors", "ev", "the"]);
const ROMAN = ["i", "ii", "iii", "iv", "v"];

/** "U17" or "D-Jun", where the text names an age class. */
export function ageNamedIn(text: string): string | undefined {
  const [, years, letter] = AGE.exec(fold(text)) ?? [];
  return years ? `U${Number(years)}` : letter && `${letter.toUpperCase()}-Jun`;
}

export function teamName(name: string): TeamName {
  const all = fold(name)
    .replace(new RegExp(AGE, "g"), " ")
    .replace(/['’]|\be\. ?v\b/g, "")
    .replace(/\b(\w)\.(?=\w\b)/g, "$1")
    .replace(/([aou])e/g, "$1")
    .split(/[^\p{L}\d]+/u)
    .filter(Boolean);
  const last = all.at(-1) ?? "";
  const stated = all.length > 1 ? ROMAN.indexOf(last) + 1 || (/^[1-9]$/.test(last) ? Number(last) : 0) : 0;
  const words = (stated ? all.slice(0, -1) : all).filter((word) => !FILLERS.has(word));
  const squad = stated || 1;
  return { words, squad, age: ageNamedIn(name), key: `${words.join(" ") || fold(name)}/${squad}` };
}

export function agesAgree(a: TeamName, b: TeamName): boolean {
  return !a.age || !b.age || a.age === b.age;
}

const isTelling = (word: string): boolean => word.length > 3;

/** "Talheim" and "SV Talheim 1920" may be one club. */
export function mayBeSameClub(a: TeamName, b: TeamName): boolean {
  const [fewer, more] = a.words.length <= b.words.length ? [a.words, b.words] : [b.words, a.words];
  return (fewer.some(isTelling) || fewer.join() === more.join()) && fewer.every((word) => more.includes(word));
}

export function mayBeSameTeam(a: TeamName, b: TeamName): boolean {
  return agesAgree(a, b) && (a.key === b.key || (a.squad === b.squad && mayBeSameClub(a, b)));
}
