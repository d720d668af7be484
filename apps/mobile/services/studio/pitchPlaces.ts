import type { FormationPlace } from "@coach/domain/formations";

/** A place as shares of the pitch, drawn in a little so that the names at its edges have room. */
export function placeOnPitch({ x, y }: FormationPlace): { x: number; y: number } {
  return { x: 0.5 + (x - 50) / 102, y: 0.48 + (y - 54) / 96 };
}
