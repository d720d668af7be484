import { chroma, luminance, toHex, toRgb, WHITE } from "./rgb";

interface Swatch {
  pixels: number;
  sum: [number, number, number];
}

function distance(first: string, second: string): number {
  const other = toRgb(second);
  return Math.hypot(...toRgb(first).map((channel, index) => channel - (other[index] ?? 0)));
}

function swatchesOf(rgba: ArrayLike<number>): Swatch[] {
  const swatches = new Map<number, Swatch>();
  const step = 4 * Math.ceil(rgba.length / 4 / 20_000);
  for (let at = 0; at + 3 < rgba.length; at += step) {
    const [red = 0, green = 0, blue = 0, alpha = 0] = [rgba[at], rgba[at + 1], rgba[at + 2], rgba[at + 3]];
    if (alpha < 200) continue;
    const key = ((red >> 5) << 6) | ((green >> 5) << 3) | (blue >> 5);
    const { pixels, sum } = swatches.get(key) ?? { pixels: 0, sum: [0, 0, 0] };
    swatches.set(key, { pixels: pixels + 1, sum: [sum[0] + red, sum[1] + green, sum[2] + blue] });
  }
  return [...swatches.values()];
}

/** White is often only the page behind a crest, and black or grey only its outline. */
function weightOf(color: string): number {
  if (chroma(color) > 40) return 1;
  return luminance(color) > 0.8 ? 0.04 : 0.25;
}

/** A crest's two main colours from its RGBA pixels, the leading one first. None if it is wholly transparent. */
export function suggestColors(rgba: ArrayLike<number>): [string, string] | undefined {
  const ranked = swatchesOf(rgba)
    .map(({ pixels, sum }) => {
      const color = toHex(sum.map((channel) => channel / pixels));
      return { color, weight: pixels * weightOf(color) };
    })
    .sort((a, b) => b.weight - a.weight);
  const main = ranked[0];
  if (!main) return undefined;
  const partner = ranked.find(({ color, weight }) => weight > main.weight / 40 && distance(color, main.color) > 110);
  return [main.color, partner?.color ?? (luminance(main.color) > 0.4 ? "#111111" : WHITE)];
}
