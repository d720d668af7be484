import { attackingCards } from "./attacking";
import type { TacticCard } from "./card";
import { pressingCards } from "./pressing";

export type { TacticCard };

/** The cards that suit a team size, attacking ones first. */
export function tacticCardsFor(playersASide: number): TacticCard[] {
  return [...attackingCards, ...pressingCards].filter(
    (card) => card.minPlayersASide <= playersASide && playersASide <= card.maxPlayersASide,
  );
}
