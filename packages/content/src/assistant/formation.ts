import type { Language } from "@coach/domain";

export type Wording = Record<Language, string>;

function againstBackLine(defenders: number, smallSided: boolean): Wording {
  if (defenders <= 2)
    return {
      en: "They keep few players back: stay wide and play forward as soon as you win the ball.",
      de: "Sie sichern mit wenigen ab: Bleibt breit und spielt nach Ballgewinn sofort nach vorn.",
    };
  if (defenders === 3 && !smallSided)
    return {
      en: "A back three leaves room behind the wing-backs: send your wingers there.",
      de: "Die Dreierkette lässt Raum hinter den Schienenspielern: Schickt eure Außen dorthin.",
    };
  if (defenders === 4 && !smallSided)
    return {
      en: "Draw a full-back out of their back four, then run into the gap beside the centre-back.",
      de: "Lockt einen Außenverteidiger aus der Viererkette und startet in die Lücke neben dem Innenverteidiger.",
    };
  return {
    en: "Their back line is crowded: switch sides patiently and look for cut-backs.",
    de: "Ihre letzte Linie ist dicht: Verlagert geduldig und sucht den Rückraum.",
  };
}

function againstMidfield(outnumbersDefence: boolean): Wording {
  return outnumbersDefence
    ? {
        en: "They pack the midfield: drop a forward in to help and attack around the outside.",
        de: "Sie verdichten das Mittelfeld: Lasst eine Spitze mithelfen und greift über außen an.",
      }
    : {
        en: "Their midfield has a lot of ground to cover: put an extra player between the lines.",
        de: "Ihr Mittelfeld muss viel Raum abdecken: Stellt einen Spieler mehr zwischen die Linien.",
      };
}

function againstAttack(forwards: number): Wording {
  if (forwards === 1)
    return {
      en: "One forward cannot press two defenders: let the free one carry the ball out.",
      de: "Eine Spitze kann nicht zwei Verteidiger anlaufen: Der freie dribbelt an.",
    };
  if (forwards === 2)
    return {
      en: "Build up with three against their two forwards, and keep one spare at the back.",
      de: "Baut zu dritt gegen ihre zwei Spitzen auf und sichert mit einem Spieler mehr ab.",
    };
  return {
    en: "Their front line can press high: use your goalkeeper and play over it.",
    de: "Ihre vordere Reihe kann hoch pressen: Bezieht den Torwart ein und überspielt sie.",
  };
}

/** Advice for each line of a formation such as "4-2-3-1" or "231". Nothing if it is no formation. */
export function formationAdvice(formation: string): Wording[] {
  const digits = (formation.match(/\d/g) ?? []).map(Number);
  const players = digits.reduce((sum, line) => sum + line, 0);
  const namesKeeper = players === 11 && digits[0] === 1;
  const [defenders, ...others] = namesKeeper ? digits.slice(1) : digits;
  const forwards = others.pop();
  if (!defenders || !forwards || (players > 10 && !namesKeeper)) return [];
  const midfielders = others.reduce((sum, line) => sum + line, 0);
  return [
    againstBackLine(defenders, players < 9),
    ...(midfielders ? [againstMidfield(midfielders > defenders)] : []),
    againstAttack(forwards),
  ];
}
