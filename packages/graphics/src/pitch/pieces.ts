import type { DiagramItem } from "@coach/domain";
import { escape as escapeMarkup } from "html-escaper";
import { PLAYER_RADIUS } from "./geometry";
import { PALETTE } from "./palette";

// Each piece is drawn around the origin.

type Player = Extract<DiagramItem, { kind: "player" }>;
type Goal = Extract<DiagramItem, { kind: "goal" }>;

const GOAL_TURNS = { down: 0, left: 90, up: 180, right: 270 };

function shadow(radius: number, drop: number): string {
  return `<ellipse cy="${drop}" rx="${radius}" ry="${radius / 2}" fill="${PALETTE.ink}" fill-opacity="0.3"/>`;
}

/** Sides differ in shape as well as colour, for colour-blind coaches and grey printers. */
function body(side: Player["side"]): string {
  const paint = `fill="${PALETTE[side]}" stroke="${PALETTE.ink}" stroke-opacity="0.75" stroke-width="1.5"`;
  if (side === "them") return `<rect x="-11" y="-11" width="22" height="22" rx="5" ${paint}/>`;
  if (side === "neutral") return `<path d="M0 -14L14 0L0 14L-14 0z" ${paint}/>`;
  if (side === "us") return `<circle r="${PLAYER_RADIUS}" ${paint}/>`;
  if (side === "keeper") return `<path d="M-6.5 -11.5h13L13 0L6.5 11.5h-13L-13 0z" ${paint}/>`;
  return `<path d="M0 -13L13 -3.5L8 11.5h-16L-13 -3.5z" ${paint}/>`;
}

export function drawPlayer({ side, label = "" }: Player): string {
  const size = label.length > 2 ? 9 : 13;
  const mark = label
    ? `<text y="${size * 0.36}" text-anchor="middle" font-family="sans-serif" font-size="${size}" font-weight="700" fill="${PALETTE.ink}">${escapeMarkup(label)}</text>`
    : `<ellipse cx="-2" cy="-4" rx="4.5" ry="3" fill="${PALETTE.chalk}" fill-opacity="0.45"/>`;
  return shadow(PLAYER_RADIUS, 10) + body(side) + mark;
}

export function drawBall(): string {
  return (
    `${shadow(5.5, 5)}<circle r="6" fill="${PALETTE.chalk}" stroke="${PALETTE.ink}"/>` +
    `<path d="M0 -2.6L2.5 -0.8L1.5 2.1h-3L-2.5 -0.8zM0 -2.6V-6M2.5 -0.8L5.7 -1.9M1.5 2.1L3.5 4.9M-1.5 2.1L-3.5 4.9M-2.5 -0.8L-5.7 -1.9" fill="${PALETTE.ink}" stroke="${PALETTE.ink}" stroke-width="0.8"/>`
  );
}

export function drawCone(): string {
  return (
    `${shadow(8, 6)}<path d="M0 -8L6.5 6h-13z" fill="${PALETTE.cone}" stroke="${PALETTE.cone}" stroke-width="1.5"/>` +
    `<path d="M-3 0h6" stroke="${PALETTE.chalk}" stroke-width="2" stroke-opacity="0.85"/>`
  );
}

/** The origin is the middle of the goal line, and the net lies behind it. */
export function drawGoal({ size, facing }: Goal): string {
  const [half, depth] = size === "full" ? [36, 16] : [18, 11];
  const cords = Array.from({ length: half / 3 - 1 }, (_, index) => `M${6 * (index + 1) - half} 0v${-depth}`);
  const net = `${cords.join("")}M${-half} ${-depth / 2}h${2 * half}`;
  return (
    `<g transform="rotate(${GOAL_TURNS[facing]})" stroke="${PALETTE.chalk}">` +
    `<path d="${net}" fill="none" stroke-width="0.7" stroke-opacity="0.6"/>` +
    `<path d="M${-half} 0v${-depth}h${2 * half}v${depth}" fill="${PALETTE.chalk}" fill-opacity="0.15" stroke-width="2.6"/></g>`
  );
}

export function drawZone(width: number, height: number): string {
  return `<rect width="${width}" height="${height}" rx="4" fill="${PALETTE.zone}" fill-opacity="0.16" stroke="${PALETTE.zone}" stroke-opacity="0.7" stroke-width="1.3" stroke-dasharray="4 4"/>`;
}
