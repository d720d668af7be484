import { fold } from "../fold";

export interface Shape {
  /** As in "4-2-3-1", without the goalkeeper. */
  name: string;
  defenders: number;
  midfield: number[];
  forwards: number;
  outfield: number;
}

const MOST_OUTFIELD = 10;
const DIAMOND = /diamond|raute/;

const sumOf = (lines: number[]): number => lines.reduce((sum, line) => sum + line, 0);

/** Coaches write 1-4-4-2 and 1-2-3-1 too. But 1-2-1 and 1-3-1 are formations of their own. */
function namesKeeper(lines: number[], playersASide: number | undefined): boolean {
  if (lines[0] !== 1 || lines.length < 3) return false;
  return lines.length > 3 || (sumOf(lines) === playersASide && playersASide >= 5);
}

function linesIn(folded: string, playersASide: number | undefined): number[] {
  // The first of the longest runs of digits, since a coach may add a second guess or an age group.
  const runs = folded.match(/\b[1-6]( ?[1-6])+\b/g) ?? [];
  const digits = runs.map((run) => [...run.replaceAll(" ", "")].map(Number)).sort((a, b) => b.length - a.length);
  const [typed = []] = digits;
  const lines = namesKeeper(typed, playersASide) ? typed.slice(1) : typed;
  if (!DIAMOND.test(folded)) return lines;
  if (lines.length === 0) return playersASide && playersASide <= 5 ? [1, 2, 1] : [4, 1, 2, 1, 2];
  return lines.join("") === "442" ? [4, 1, 2, 1, 2] : lines;
}

/** Reads "4-2-3-1", "4231", "1:4:4:2" or "4-4-2 Raute". Nothing if it is no formation. */
export function readShape(typed: string, playersASide?: number): Shape | undefined {
  const lines = linesIn(fold(typed), playersASide);
  const [defenders, ...midfield] = lines;
  const forwards = midfield.pop();
  const outfield = sumOf(lines);
  if (!defenders || !forwards || outfield > MOST_OUTFIELD) return undefined;
  return { name: lines.join("-"), defenders, midfield, forwards, outfield };
}

/** The defenders in "back three" or "Viererkette", for a coach who knows no more than that. */
export function readBackLine(typed: string): number | undefined {
  const names = [/back (three|3)|dreier|3er/, /back (four|4)|vierer|4er/, /back (five|5)|fuenfer|5er/];
  const index = names.findIndex((name) => name.test(fold(typed)));
  return index < 0 ? undefined : index + 3;
}
