import type { Point } from "../point";

/** Something that an opponent can be good or bad at. Patterns read folded text: lower case, "ä" as "ae", "ß" as "ss". */
export interface Trait {
  /** A phrase must hold each of these. What they match is used up, so an earlier trait hides a more general one. */
  words: RegExp[];
  strong: Point;
  weak: Point;
}
