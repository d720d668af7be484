import { fold } from "./text";

export interface Score {
  first: number;
  second: number;
  /** Whose goals stand first, or which side we were. */
  order: "home" | "ours" | "won" | "lost";
}

const SCORE = /^(?:([a-z]+)\.? ?)?\(?(\d{1,3}) ?([-–:]) ?(\d{1,3})(?![\d./-])\)?(?: \(?([a-z]+)\)?$)?/i;

export function readOutcome(text = ""): "won" | "lost" | "drawn" | undefined {
  const word = fold(text);
  if (/^(w|won|win|s|sieg|gewonnen)$/.test(word)) return "won";
  if (/^(l|lost|loss|n|niederlage|verloren)$/.test(word)) return "lost";
  return /^(d|t|drew|draw|tie|u|unentschieden|remis)$/.test(word) ? "drawn" : undefined;
}

/**
 * "2:1 (1:0)", "3 - 3" or "W 3-1". Where only the opponent is named, German lists put the home side first and use a
 * colon, and English ones put their own goals first and use a dash.
 */
export function readScore(text: string, namesBothSides: boolean, outcomeText?: string): Score | undefined {
  const found = SCORE.exec(text);
  if (!found) return undefined;
  const goals = { first: Number(found[2]), second: Number(found[4]) };
  const outcome = readOutcome(found[1]) ?? readOutcome(found[5]) ?? readOutcome(outcomeText);
  if (outcome === "won" || outcome === "lost") return { ...goals, order: outcome };
  return { ...goals, order: namesBothSides || found[3] === ":" ? "home" : "ours" };
}

export function fromOurSide(
  { first, second, order }: Score,
  away: boolean,
): { scoreFor: number; scoreAgainst: number } {
  const swapped = { home: away, ours: false, won: first < second, lost: first > second }[order];
  return swapped ? { scoreFor: second, scoreAgainst: first } : { scoreFor: first, scoreAgainst: second };
}
