import { memory } from "../memory";
import { EM, type Face, type FontName, type Fonts, type Glyph } from "./fonts";

/** Characters that no bundled font has. The system draws them, centred in the room that is kept for them. */
interface SystemRun {
  text: string;
  x: number;
  width: number;
}

/** One line, in thousandths of the font size. */
export interface Shaped {
  width: number;
  above: number;
  below: number;
  outline: string;
  system: SystemRun[];
}

const FALLBACKS: FontName[] = ["outfit", "anton"];
/** The fonts have a few of these as mathematical signs, which would split a word between two faces. */
const GREEK_OR_CYRILLIC = /[\u0370-\u052f]/;
export const RIGHT_TO_LEFT = /[\u0590-\u08ff]/;
/**
 * What stays with the word before it, and so on its proper side. "·" and "–" part two names, and a phone would spell
 * out the entities of the other five.
 */
const FOLLOWER = /[^\p{L}·–<>&"']/u;
const JOINER = /\p{M}|\u200c|\u200d/u;
/** A flag, a keycap, or a picture with its skin tone and whatever is joined to it. */
const EMOJI =
  /([\u{1f1e6}-\u{1f1ff}]{2}|[#*\d]\ufe0f?\u20e3|\p{Extended_Pictographic}(?:\ufe0f|[\u{1f3fb}-\u{1f3ff}\u{e0020}-\u{e007f}]|\u200d\p{Extended_Pictographic})*)/u;
const EMOJI_WIDTH = 1300;
/** Most texts have nothing beyond this, and are spared the patterns that are slow to compile. */
const BEYOND_LATIN = /[\u2030-\uffff]/;
const INVISIBLE = /[\p{Cc}\p{Cs}\u00ad\u200e\u200f\u202a-\u202e\u2060-\u2069\ufeff\ufffe\uffff]/gu;

/** Keeps the zero-width space, which marks a place to break, and the joiners that emoji need. */
export function cleanText(text: string): string {
  return text
    .normalize("NFC")
    .replace(/[^\S\ufeff]+/g, " ")
    .replace(INVISIBLE, "")
    .trim();
}

/** Generous guesses, since the system's font is unknown. */
function systemWidth(character: string): number {
  if (JOINER.test(character)) return 0;
  if (RIGHT_TO_LEFT.test(character)) return 600;
  if (character >= "\u1100") return 1050;
  return character === character.toLowerCase() ? 700 : 840;
}

function borrowed(fonts: Fonts, character: string): Glyph | undefined {
  return FALLBACKS.map((name) => fonts(name).glyph(character)).find(Boolean);
}

/** The plain face is the nearest to the system's, and a little narrower. */
function signWidth(fonts: Fonts, character: string): number {
  return (borrowed(fonts, character)?.advance ?? EM / 2) * 1.1;
}

/** Builds a letter such as "ễ" from the face's own "ê" and an accent, which looks better than another face's. */
function withAccent(fonts: Fonts, face: Face, character: string): Glyph | undefined {
  const parts = character.normalize("NFD");
  const accent = /\u0323|[\u0300-\u030c]$/.exec(parts)?.[0];
  const letter = parts.replace(accent ?? "", "").normalize("NFC");
  const base = accent && letter.length === 1 && face.glyph(letter);
  const mark = accent && (face.glyph(accent) ?? borrowed(fonts, accent));
  if (!base || !mark) return undefined;
  const lift = mark.floor > 0 ? base.above + 24 - mark.floor : 0;
  const move = `m${Math.round(base.middle - mark.middle) - base.end[0]} ${-lift - base.end[1]}`;
  const [above, below] = [Math.max(base.above, mark.above + lift), Math.max(base.below, mark.below)];
  return { ...base, above, below, outline: base.outline + move + mark.outline };
}

/** Each letter, and each emoji as a whole. Signs such as "™" count as letters where the face has them. */
function unitsOf(text: string, face: Face): [unit: string, isEmoji: boolean][] {
  return (BEYOND_LATIN.test(text) ? text.split(EMOJI) : [text]).flatMap((part, index): [string, boolean][] =>
    index % 2 && (part.length > 1 || !face.glyph(part))
      ? [[part, true]]
      : Array.from(part, (letter) => [letter, false]),
  );
}

function widen(line: Shaped, run: SystemRun, text: string, width: number): void {
  if (!run.text) line.system.push(run);
  run.text += text;
  run.width += width;
  line.width += width;
  line.above = Math.max(line.above, 900);
  line.below = Math.max(line.below, 240);
}

function shape(fonts: Fonts, font: FontName, text: string, tracking: number): Shaped {
  const face = fonts(font);
  const line: Shaped = { width: 0, above: face.capHeight, below: 0, outline: "", system: [] };
  let previous: Glyph | undefined;
  let run: SystemRun | undefined;
  for (const [character, isEmoji] of unitsOf(text, face)) {
    if (isEmoji) {
      widen(line, { text: "", x: line.width, width: 0 }, character, EMOJI_WIDTH);
      line.width += tracking * EM;
      [run, previous] = [undefined, undefined];
      continue;
    }
    if (character === "\u200b" || (!run && (character === "\u200c" || character === "\u200d"))) continue;
    const foreign = GREEK_OR_CYRILLIC.test(character);
    const own = foreign ? undefined : face.glyph(character);
    const glyph = foreign ? undefined : (own ?? withAccent(fonts, face, character) ?? borrowed(fonts, character));
    if (!glyph || (run && FOLLOWER.test(character))) {
      run ??= { text: "", x: line.width, width: 0 };
      widen(line, run, character, glyph ? signWidth(fonts, character) : systemWidth(character));
    } else {
      run = undefined;
      if (previous && own) line.width += face.kerning(previous, own);
      if (glyph.outline) line.outline += `M${Math.round(line.width)} 0${glyph.outline}`;
      line.width += glyph.advance + tracking * EM;
      line.above = Math.max(line.above, glyph.above);
      line.below = Math.max(line.below, glyph.below);
    }
    previous = own;
  }
  if (!run && line.width) line.width -= tracking * EM;
  return line;
}

const shapes = memory<Shaped>(1500);

/** Fitting measures the same words many times, and every thumbnail has the same ones. */
export function shapeLine(fonts: Fonts, font: FontName, text: string, tracking: number): Shaped {
  return shapes(`${font} ${tracking} ${text}`, () => shape(fonts, font, text, tracking));
}
