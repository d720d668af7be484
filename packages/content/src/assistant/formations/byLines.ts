import type { Point } from "../point";
import type { Plan } from "./plan";
import type { Shape } from "./shape";

export function againstBackLine(defenders: number, smallSided: boolean): Point {
  if (defenders <= 2)
    return {
      en: "Play forward as soon as you win the ball, because they keep few players back. Stay wide to stretch them.",
      de: "Spielt nach Ballgewinn sofort nach vorn, denn sie sichern mit wenigen ab. Bleibt breit, um sie auseinanderzuziehen.",
    };
  if (defenders === 3 && !smallSided)
    return {
      en: "Attack the corners beside their back three. Once a centre-back is drawn out wide, run into the gap.",
      de: "Greift die Räume neben ihrer Dreierkette an. Ist ein Innenverteidiger nach außen gelockt, startet in die Lücke.",
    };
  if (defenders === 4 && !smallSided)
    return {
      en: "Draw a full-back out of their back four, then run into the gap beside the centre-back. The winger comes short as the bait.",
      de: "Lockt einen Außenverteidiger aus der Viererkette und startet in die Lücke neben dem Innenverteidiger. Der Außenspieler kommt als Köder entgegen.",
    };
  return {
    en: "Switch sides patiently, because their back line is crowded. Look for cut-backs and shots from the edge of the box.",
    de: "Verlagert geduldig, denn ihre letzte Linie ist dicht. Sucht den Rückraum und Schüsse von der Strafraumkante.",
  };
}

function againstAttack(forwards: number): Point {
  if (forwards === 1)
    return {
      en: "Cut off their lone forward, and follow the runners from behind. One marks, one covers, and the rest can step up.",
      de: "Schneidet ihre einzige Spitze ab und nehmt die Läufe von hinten auf. Einer deckt, einer sichert, der Rest schiebt vor.",
    };
  if (forwards === 2)
    return {
      en: "Keep one player spare against their two forwards. When one comes short, guard the space behind for the other's run.",
      de: "Sichert mit einem Spieler mehr gegen ihre zwei Spitzen. Kommt eine entgegen, schließt dahinter den Raum für die andere.",
    };
  return {
    en: "Stay narrow against their broad front line, with a midfielder dropping in. Stop the diagonal pass at its source.",
    de: "Bleibt eng gegen ihre breite vordere Reihe, ein Mittelfeldspieler hilft hinten. Verhindert den Diagonalball schon beim Passgeber.",
  };
}

/** For a formation without a plan of its own. */
export function planByLines({ defenders, midfield, forwards, outfield }: Shape): Plan {
  return {
    // A line of four or more has a player on each wing, and so has a lone line of three on a small pitch.
    central: midfield.reduce((sum, line) => sum + (line > (outfield < 9 ? 2 : 3) ? line - 2 : line), 0),
    withBall: againstBackLine(defenders, outfield < 9),
    withoutBall: againstAttack(forwards),
  };
}
