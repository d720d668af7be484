// Home shows one drill a day. This digest lets it do so without loading the library, which is over ten times its size.
import type { Diagram, Focus, Translated } from "@coach/domain";
import { drawSketch, readSketch } from "../drills/sketch";
import digest from "./digest.generated.json";

/** What a card shows of an exercise. */
export interface DailyDrill {
  id: string;
  focus: Focus;
  minAge: number;
  maxAge: number;
  minPlayers: number;
  maxPlayers: number;
  durationMin: number;
  title: Translated;
  /** In the notation of `drills/sketch.ts`. */
  sketch: string;
}

/** Written by `npm run -s drills:list -- --digest`. A test holds it equal to the library. */
export const DAILY_DRILLS = digest as DailyDrill[];

export function diagramOf({ sketch }: DailyDrill): Diagram {
  return drawSketch(readSketch(sketch));
}
