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

function floodlightColors(dark: string, light: string): Pick<Palette, "glow" | "night" | "accent" | "beam"> {
  const colorless = chroma(dark) < 24;
  const glow = shiftUntil(colorless ? mix(dark, WHITE, 0.24) : withPeak(dark, 215), BLACK, WHITE, 6);
  const night = mix(glow, BLACK, 0.91);
  const accent = brighten(light, mix(night, glow, 0.5), 5.6);
  return { glow, night, accent, beam: mix(accent, WHITE, colorless ? 0.45 : 0.82) };
}

export function brandPalette(colors: readonly [string, string]): Palette {
  const [first, second] = [toHex(toRgb(colors[0])), toHex(toRgb(colors[1]))];
  const [darker, lighter] = luminance(first) <= luminance(second) ? [first, second] : [second, first];
  const dimmed = shiftUntil(darker, BLACK, lighter, READABLE, luminance(darker) > 0.1 ? 0.8 : 0.6);
  const light = brighten(lighter, dimmed, READABLE);
  const dark = shiftUntil(dimmed, BLACK, light, READABLE);
  const pale = contrast(light, WHITE) < 1.25;
  const nearBlack = luminance(dark) < 0.012;
  const deep = mix(dark, BLACK, 0.62);
  const paper = mix("#faf7f0", light, 0.05);
  const ink = shiftUntil(dark, BLACK, paper, 9);
  const spot = pale && !nearBlack ? dark : light;
  const darkTape = pale && !nearBlack;
  return {
    dark,
    light,
    ...floodlightColors(darker, lighter),
    tape: darkTape ? deep : WHITE,
    onTape: darkTape ? WHITE : dark,
    deep,
    lightDots: tone(light, dark, dark, [0.2, 0.14, 0.09], mix(light, WHITE, 0.24)),
    darkDots: tone(dark, light, WHITE, nearBlack ? [0.13, 0.08] : [], mix(dark, BLACK, nearBlack ? 0.8 : 0.28)),
    paper,
    ink,
    spot,
    onSpot: spot === dark ? WHITE : ink,
  };
}

/** A dim second colour would leave a photo behind it barely visible, so it is raised. */
export function overPhoto(palette: Palette): Palette {
  const light = brighten(palette.light, palette.deep, 8);
  const spot = palette.spot === palette.light ? light : palette.spot;
  return { ...palette, light, spot, accent: brighten(palette.accent, palette.night, 11.5) };
}
