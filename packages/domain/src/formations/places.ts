import type { Position } from "../records/fields";

/** In percent of an upright pitch: x from the left, y from the top. We attack upwards. */
export interface FormationPlace {
  x: number;
  y: number;
  position: Position;
}

const GOALKEEPER: FormationPlace = { x: 50, y: 91, position: "GK" };
const FRONT_LINE_Y = 17;
const BACK_LINE_Y = 73;
/** A team of two lines would otherwise leave most of the pitch between them. */
const TWO_LINE_INSET = 10;
const WIDEST_GAP = 32;
const WIDEST_LINE = 76;

function positionOfLine(index: number, lineCount: number): Position {
  if (index === 0) return "DEF";
  return index === lineCount - 1 ? "FWD" : "MID";
}

function heightOfLine(index: number, lineCount: number): number {
  const inset = lineCount === 2 ? TWO_LINE_INSET : 0;
  const back = BACK_LINE_Y - inset;
  const front = FRONT_LINE_Y + inset;
  return Math.round(back - ((back - front) * index) / (lineCount - 1));
}

function spreadAcross(players: number): number[] {
  const gap = Math.min(WIDEST_GAP, WIDEST_LINE / Math.max(1, players - 1));
  return Array.from({ length: players }, (_, index) => Math.round(50 + (index - (players - 1) / 2) * gap));
}

/** A name counts outfield players from the back, so the team has a goalkeeper when the name leaves one over. */
export function placesOf(name: string, playersASide: number): FormationPlace[] {
  const lines = name.split("-").map(Number);
  const outfield = lines.flatMap((players, index) =>
    spreadAcross(players).map((x) => ({
      x,
      y: heightOfLine(index, lines.length),
      position: positionOfLine(index, lines.length),
    })),
  );
  return outfield.length < playersASide ? [GOALKEEPER, ...outfield] : outfield;
}
