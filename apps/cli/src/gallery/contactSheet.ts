import type { Drawing } from "@coach/graphics";

const ACROSS = 6;
const GAP = 48;
const SCALE = 1 / 3;

/** Drawings of one format side by side, as one SVG. */
export function contactSheet(drawings: Drawing[]): string {
  const { width = 0, height = 0 } = drawings[0] ?? {};
  const [across, down] = [ACROSS * (width + GAP) + GAP, Math.ceil(drawings.length / ACROSS) * (height + GAP) + GAP];
  const cells = drawings.map(({ svg }, index) => {
    const [x, y] = [GAP + (index % ACROSS) * (width + GAP), GAP + Math.floor(index / ACROSS) * (height + GAP)];
    return `<g transform="translate(${x} ${y})">${svg}</g>`;
  });
  const size = `width="${across * SCALE}" height="${down * SCALE}" viewBox="0 0 ${across} ${down}"`;
  return `<svg xmlns="http://www.w3.org/2000/svg" ${size}><rect width="100%" height="100%" fill="#2a2b2f"/>${cells.join("")}</svg>`;
}
