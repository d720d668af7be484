import type { Diagram } from "../records/diagram";
import { type DrillShape, type Sides, shapeDiagram } from "./shapes";

const MOST_DRAWN = 24;

/** English and German words that name a shape. The first that the text has wins. */
const CLUES: [DrillShape, RegExp][] = [
  ["rondo", /rondo|keep.?ball|keep.?away|possession|ballhalten|ballbesitz|eckchen|circle|kreis/],
  ["duel", /\bduel|zweik[aä]mpf/],
  ["shooting", /shoot|\bshots?\b|finish|schuss|schüsse|schie(ß|ss)|abschluss/],
  ["slalom", /slalom|dribb|parcours/],
  ["game", /\bgame|\bmatch|scrimmage|spiel\b|spielform|\bgoals\b|tore\b/],
];

/** Reads "4v2", "4 vs. 4 + 2" and "3 gegen 3". */
function sidesIn(text: string): Sides | undefined {
  const found =
    /\b(\d\d?)[\s-]*(?:vs?\.?|versus|against|on|gegen|gg\.?)[\s-]*(\d\d?)\b(?:\s*(?:\+|plus)\s*(\d)\b)?/.exec(text);
  const [us = 0, them = 0, neutral = 0] = (found?.slice(1) ?? []).map((count) => Number(count ?? 0));
  return us > 0 && them > 0 && us + them + neutral <= MOST_DRAWN ? { us, them, neutral } : undefined;
}

/** Draws what a drill's text describes. Sides that the text names are drawn as one group, whatever the player count. */
export function quickDiagram(description: string, playerCount: number): Diagram {
  const text = description.toLowerCase().replace(/abschlussspiel/g, "spiel");
  const players = Math.min(MOST_DRAWN, Math.max(2, playerCount));
  const sides = sidesIn(text);
  const named = CLUES.find(([, clue]) => clue.test(text))?.[0];
  const goals = /mini|small goals|kleine tore/.test(text) ? "mini" : "full";
  if (!sides) return shapeDiagram(named ?? "passing", players, { goals });
  if (sides.us + sides.them + sides.neutral === 2) return shapeDiagram("duel", players);
  const keepsBall = named === "rondo" || (!named && !/goal|\btor\b/.test(text) && sides.us >= 2 * sides.them);
  return shapeDiagram(keepsBall ? "rondo" : "game", players, { sides, goals });
}
