import { type FormationPlace, placesOf } from "./places";

export type { FormationPlace };

export interface Formation {
  name: string;
  playersASide: number;
  /** The goalkeeper, if there is one, then each line from the back, from left to right. */
  places: FormationPlace[];
}

/** The most usual first. Three and four a side are mostly played without a goalkeeper. */
const NAMES_BY_SIZE: Record<number, string[]> = {
  3: ["1-2", "2-1", "1-1"],
  4: ["1-2-1", "2-2", "2-1", "1-2"],
  5: ["1-2-1", "2-2", "2-1-1", "1-1-2"],
  6: ["2-1-2", "2-2-1", "1-3-1", "3-2"],
  7: ["2-3-1", "3-2-1", "3-1-2", "2-2-2", "2-1-2-1"],
  8: ["3-3-1", "2-3-2", "3-2-2", "2-4-1"],
  9: ["3-2-3", "3-3-2", "3-4-1", "4-3-1", "2-4-2"],
  10: ["4-4-1", "4-3-2", "3-4-2", "3-3-3"],
  11: ["4-4-2", "4-3-3", "4-2-3-1", "4-1-4-1", "4-1-2-1-2", "3-5-2", "3-4-3", "5-3-2", "4-5-1", "5-4-1"],
};

/** The most usual first. Empty outside 3 to 11 a side. */
export function formationsFor(playersASide: number): Formation[] {
  return (NAMES_BY_SIZE[playersASide] ?? []).map((name) => ({
    name,
    playersASide,
    places: placesOf(name, playersASide),
  }));
}

/** The size is part of the key: 1-2-1 has a goalkeeper at five a side, and none at four. */
export function findFormation(name: string | undefined, playersASide: number): Formation | undefined {
  return formationsFor(playersASide).find((formation) => formation.name === name);
}
