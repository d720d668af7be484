import opentype, { type Font, type Glyph as FontGlyph } from "opentype.js";
import type { Point } from "../layout/box";

/** The files that `createFonts` needs, as module paths. */
export const FONT_FILES = {
  anton: "@expo-google-fonts/anton/400Regular/Anton_400Regular.ttf",
  archivo: "@expo-google-fonts/archivo-black/400Regular/ArchivoBlack_400Regular.ttf",
  serif: "@expo-google-fonts/dm-serif-display/400Regular/DMSerifDisplay_400Regular.ttf",
  italic: "@expo-google-fonts/dm-serif-display/400Regular_Italic/DMSerifDisplay_400Regular_Italic.ttf",
  outfit: "@expo-google-fonts/outfit/600SemiBold/Outfit_600SemiBold.ttf",
} as const;

export type FontName = keyof typeof FONT_FILES;

/** Glyphs are measured and drawn in thousandths of the font size. */
export const EM = 1000;

export interface Glyph {
  source: FontGlyph;
  advance: number;
  /** How far the ink reaches above and below the baseline. */
  above: number;
  below: number;
  /** The middle of the ink, its lowest point above the baseline, and where the outline ends: for stacking accents. */
  middle: number;
  floor: number;
  end: Point;
  /** Relative commands only, so a line is its glyphs' outlines joined, with no arithmetic. */
  outline: string;
}

export interface Face {
  capHeight: number;
  glyph(character: string): Glyph | undefined;
  kerning(left: Glyph, right: Glyph): number;
}

export type Fonts = (name: FontName) => Face;

function traceGlyph(source: FontGlyph, scale: number): Glyph {
  let [x, y, outline] = [0, 0, ""];
  const [xs, ys]: [number[], number[]] = [[], []];
  const offset = (toX: number, toY: number): string => `${Math.round(toX * scale) - x} ${Math.round(-toY * scale) - y}`;
  for (const command of source.path.commands) {
    if (command.type === "Z") continue;
    const end = offset(command.x, command.y);
    if (command.type === "M") outline += `m${end}`;
    else if (command.type === "Q") outline += `q${offset(command.x1, command.y1)} ${end}`;
    else if (end !== "0 0") outline += `l${end}`;
    x = Math.round(command.x * scale);
    y = Math.round(-command.y * scale);
    xs.push(x);
    ys.push(y);
  }
  return {
    source,
    advance: (source.advanceWidth ?? 0) * scale,
    above: -Math.min(0, ...ys),
    below: Math.max(0, ...ys),
    middle: (Math.min(...xs) + Math.max(...xs)) / 2,
    floor: -Math.max(...ys),
    end: [x, y],
    outline: outline.replace(/ -/g, "-"),
  };
}

function faceOf(font: Font): Face {
  const scale = EM / font.unitsPerEm;
  const glyphs = new Map<string, Glyph>();
  const pairs = new Map<number, number>();
  return {
    capHeight: font.tables.os2?.sCapHeight * scale,
    glyph(character: string): Glyph | undefined {
      if (!glyphs.has(character)) {
        const index = font.charToGlyphIndex(character);
        if (index) glyphs.set(character, traceGlyph(font.glyphs.get(index), scale));
      }
      return glyphs.get(character);
    },
    kerning(left: Glyph, right: Glyph): number {
      const pair = left.source.index * 65_536 + right.source.index;
      if (!pairs.has(pair)) pairs.set(pair, font.getKerningValue(left.source, right.source) * scale);
      return pairs.get(pair) ?? 0;
    },
  };
}

/** Make it once and keep it: each font is parsed on first use, and its glyphs are cached. */
export function createFonts(files: Record<FontName, ArrayBuffer>): Fonts {
  const faces: Partial<Record<FontName, Face>> = {};
  return (name) => {
    faces[name] ??= faceOf(opentype.parse(files[name], { lowMemory: true }));
    return faces[name];
  };
}
