export const WHITE = "#ffffff";
export const BLACK = "#000000";

export type Rgb = readonly [number, number, number];

export function toRgb(color: string): Rgb {
  const value = Number.parseInt(color.slice(1), 16) || 0;
  return [(value >> 16) & 255, (value >> 8) & 255, value & 255];
}

export function toHex(channels: readonly number[]): string {
  return `#${channels.map((channel) => Math.round(channel).toString(16).padStart(2, "0")).join("")}`;
}

/** `color` with the given share of `other`. */
export function mix(color: string, other: string, share: number): string {
  const to = toRgb(other);
  return toHex(toRgb(color).map((channel, index) => channel + ((to[index] ?? 0) - channel) * share));
}

function linear(channel: number): number {
  return channel <= 10.31 ? channel / 3294.6 : ((channel / 255 + 0.055) / 1.055) ** 2.4;
}

export function luminance(color: string): number {
  const [red, green, blue] = toRgb(color);
  return 0.2126 * linear(red) + 0.7152 * linear(green) + 0.0722 * linear(blue);
}

/** The WCAG ratio, from 1 to 21. */
export function contrast(first: string, second: string): number {
  const ratio = (luminance(first) + 0.05) / (luminance(second) + 0.05);
  return Math.max(ratio, 1 / ratio);
}

/** Moves `color` towards `target`, by `limit` at most, until it stands out from `ground` by `ratio`. */
export function shiftUntil(color: string, target: string, ground: string, ratio: number, limit = 1): string {
  for (let share = 0; share < limit; share += 0.03) {
    const shifted = mix(color, target, share);
    if (contrast(shifted, ground) >= ratio) return shifted;
  }
  return mix(color, target, limit);
}

/** The same hue, scaled so that its strongest channel is `peak`. */
export function withPeak(color: string, peak: number): string {
  const channels = toRgb(color);
  const strongest = Math.max(...channels);
  return toHex(channels.map((channel) => (strongest ? (channel * peak) / strongest : peak)));
}

export function chroma(color: string): number {
  const channels = toRgb(color);
  return Math.max(...channels) - Math.min(...channels);
}
