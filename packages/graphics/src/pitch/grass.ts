import { AREAS, canvasOf, MARGIN, type Pitch, round } from "./geometry";
import { PALETTE } from "./palette";

const STRIPES = 9;

/** Penalty area, goal area, spot and arc of the top goal. */
function penaltyArea(pitch: Pitch): string {
  const { width } = AREAS[pitch];
  const metre = width / 68;
  const box = (across: number, deep: number): string =>
    `M${round(width / 2 - (across / 2) * metre)} 0v${round(deep * metre)}h${round(across * metre)}V0`;
  const radius = round(9.15 * metre);
  const arc = `M${round(width / 2 - 7.3 * metre)} ${round(16.5 * metre)}a${radius} ${radius} 0 0 0 ${round(14.6 * metre)} 0`;
  return `<path d="${box(40.3, 16.5)}${box(18.3, 5.5)}${arc}"/><circle cx="${width / 2}" cy="${round(11 * metre)}" r="1"/>`;
}

function markings(pitch: Pitch): string {
  const { width, height } = AREAS[pitch];
  const radius = round((9.15 * width) / 68);
  const outline = `<rect width="${width}" height="${height}"/>`;
  if (pitch === "grid") return "";
  if (pitch === "half") {
    return `${outline}${penaltyArea(pitch)}<path d="M${width / 2 - radius} ${height}a${radius} ${radius} 0 0 1 ${2 * radius} 0"/>`;
  }
  const halfway = `<path d="M0 ${height / 2}H${width}"/><circle cx="${width / 2}" cy="${height / 2}" r="${radius}"/>`;
  const farEnd = `<g transform="translate(${width} ${height}) rotate(180)">${penaltyArea(pitch)}</g>`;
  return outline + halfway + penaltyArea(pitch) + farEnd;
}

export function drawGrass(pitch: Pitch): string {
  const { width, height } = canvasOf(pitch);
  const stripes = Array.from({ length: (STRIPES - 1) / 2 }, (_, index) => {
    const share = (2 * index + 1) / STRIPES;
    // Stripes run on past the picture, into the sides of a frame that is wider or taller than the pitch.
    return pitch === "grid"
      ? `M${round(share * width - MARGIN)} ${-height}h${round(width / STRIPES)}v${3 * height}h${-round(width / STRIPES)}z`
      : `M${-width} ${round(share * height - MARGIN)}h${3 * width}v${round(height / STRIPES)}h${-3 * width}z`;
  });
  return (
    `<rect x="${-MARGIN}" y="${-MARGIN}" width="${width}" height="${height}" fill="${PALETTE.grass}"/>` +
    `<path d="${stripes.join("")}" fill="${PALETTE.mownGrass}"/>` +
    `<g fill="none" stroke="${PALETTE.chalk}" stroke-opacity="0.55" stroke-width="1.6">${markings(pitch)}</g>`
  );
}
