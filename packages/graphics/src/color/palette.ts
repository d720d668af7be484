import { BLACK, chroma, contrast, luminance, mix, shiftUntil, toHex, toRgb, WHITE, withPeak } from "./rgb";

/** Every colour of the three styles, derived from a club's two. */
export interface Palette {
  /** These two always stand 4.5:1 apart. */
  dark: string;
  light: string;
  /** Floodlight: the haze, the sky, the second text colour and the lamps' light. */
  glow: string;
  night: string;
  accent: string;
  beam: string;
  /** Terrace: the band across both fields, its text, a shadow, and the halftone on each field. */
  tape: string;
  onTape: string;
  deep: string;
  lightDots: string;
  darkDots: string;
  /** Programme: `spot` fills shapes and is never text on paper. */
  paper: string;
  ink: string;
  spot: string;
  onSpot: string;
  /** The sun and halo behind an engraving: `spot`, or sand where ink would not stand out on that. */
  wash: string;
}

const READABLE = 4.6;

/** Raises a colour's brightness before it adds white, so that red stays red for as long as it can. */
function brighten(color: string, ground: string, ratio: number): string {
  return shiftUntil(shiftUntil(color, withPeak(color, 255), ground, ratio), WHITE, ground, ratio);
}

/** A tone of `ground` on which `text` is still readable. */
function tone(ground: string, text: string, towards: string, shares: number[], otherwise: string): string {
  return (
    shares.map((share) => mix(ground, towards, share)).find((dots) => contrast(dots, text) >= READABLE) ?? otherwise
  );
}

/** Whether lightening has made another colour of it, such as pink of claret. */
function washedOut(original: string, lightened: string, limit: number): boolean {
  return contrast(original, lightened) > limit;
}

/** A deep, saturated shade. Blue gives navy; the others would turn muddy, and so go nearly black. */
function shadeOf(color: string): string {
  const channels = toRgb(withPeak(color, 255));
  const peak = channels[2] === 255 && chroma(color) > 24 ? 84 : 30;
  return toHex(channels.map((channel) => peak * (channel / 255) ** 3));
}

interface Pair {
  dark: string;
  light: string;
  /** The club's second colour, where white had to take its place as `light`. */
  third?: string;
}

function readablePair(darker: string, lighter: string, overPhoto: boolean): Pair {
  const pale = contrast(lighter, WHITE) < 1.25 && chroma(lighter) < 60;
  // Sky blue or yellow with white: the colour itself is the light one.
  if (pale && luminance(darker) > 0.3) return { dark: shadeOf(darker), light: darker };
  const dimmed = shiftUntil(darker, shadeOf(darker), lighter, pale ? 5.4 : READABLE, luminance(darker) > 0.1 ? 1 : 0.6);
  const lifted = brighten(lighter, dimmed, READABLE);
  const light = overPhoto ? brighten(lifted, mix(dimmed, BLACK, 0.62), 8) : lifted;
  if (!washedOut(lighter, light, 1.4)) return { dark: shiftUntil(dimmed, BLACK, light, READABLE), light };
  const third = darker === lighter ? undefined : shiftUntil(lighter, BLACK, WHITE, READABLE);
  return { dark: shiftUntil(darker, BLACK, WHITE, 5.4), light: WHITE, third };
}

function floodlightColors(
  dark: string,
  light: string,
  overPhoto: boolean,
): Pick<Palette, "glow" | "night" | "accent" | "beam"> {
  const lit = (source: string, second: string): ReturnType<typeof floodlightColors> => {
    const colorless = chroma(source) < 24;
    const glow = shiftUntil(colorless ? mix(source, WHITE, 0.24) : withPeak(source, 215), BLACK, WHITE, 6);
    const night = mix(glow, BLACK, 0.91);
    const accent = brighten(brighten(second, mix(night, glow, 0.5), 5.6), night, overPhoto ? 11.5 : 7);
    return { glow, night, accent, beam: mix(accent, WHITE, colorless ? 0.45 : 0.82) };
  };
  const colors = lit(dark, light);
  // A second colour that cannot shine lights the sky instead, under white type.
  return washedOut(light, colors.accent, 1.75) ? lit(chroma(light) < 24 ? dark : light, WHITE) : colors;
}

/** Over a photo, the second colour has to be brighter, or the photo could barely show. */
export function brandPalette(colors: readonly [string, string], overPhoto = false): Palette {
  const [first, second] = [toHex(toRgb(colors[0])), toHex(toRgb(colors[1]))];
  const [darker, lighter] = luminance(first) <= luminance(second) ? [first, second] : [second, first];
  const { dark, light, third } = readablePair(darker, lighter, overPhoto);
  const nearBlack = luminance(dark) < 0.012;
  const pale = contrast(light, WHITE) < 1.25 && !nearBlack;
  const deep = mix(dark, BLACK, 0.62);
  const paper = mix("#faf7f0", light, luminance(light) > 0.3 ? 0.05 : 0);
  const ink = shiftUntil(dark, BLACK, paper, 9);
  const spot = third ?? (pale ? dark : light);
  const tape = third ?? (pale ? deep : WHITE);
  return {
    dark,
    light,
    ...(light === darker ? floodlightColors(dark, light, overPhoto) : floodlightColors(darker, lighter, overPhoto)),
    tape,
    onTape: tape === WHITE ? dark : WHITE,
    deep,
    lightDots: tone(light, dark, dark, [0.2, 0.14, 0.09], mix(light, WHITE, 0.24)),
    darkDots: tone(dark, light, WHITE, nearBlack ? [0.13, 0.08] : [], mix(dark, BLACK, nearBlack ? 0.8 : 0.28)),
    paper,
    ink,
    spot,
    onSpot: spot === light ? ink : WHITE,
    wash: contrast(spot, ink) < 3 ? mix(paper, "#b08a3c", 0.32) : spot,
  };
}
