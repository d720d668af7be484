import type { Translated } from "@coach/domain";

/** One piece of advice. Its first sentence stands alone and speaks to the team, since a speech uses only that. */
export interface Point extends Translated {
  /** Takes its place up to U11, where nobody is told to head the ball. */
  forChildren?: Translated;
}
