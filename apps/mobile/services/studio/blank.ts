/** Every design has text at 3:1 or more on its ground, which is far beyond this. */
const LEAST_SPREAD = 24;

/** Whether a small copy of an export is one flat colour, or has holes, which no design has. */
export function looksBlank(rgba: Uint8Array | Uint8ClampedArray): boolean {
  let [varied, holes] = [false, 0];
  for (const [index, value] of rgba.entries()) {
    if (index % 4 === 3) holes += Number(value === 0);
    else varied ||= Math.abs(value - (rgba[index % 4] ?? 0)) >= LEAST_SPREAD;
  }
  return !varied || holes > rgba.length / 4 / 10;
}
