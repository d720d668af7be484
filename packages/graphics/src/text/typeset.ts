import { escape as escapeXml } from "html-escaper";
import { type Copy, plainText } from "../copy/wording";
import { type Align, type Box, boxAt, clamp, type Point, SHARES } from "../layout/box";
import { round } from "../layout/paths";
import { type Fitted, fitText, type TextStyle } from "./fit";
import { EM, type Fonts } from "./fonts";
import { RIGHT_TO_LEFT, type Shaped, shapeLine } from "./shape";
import { breakablePieces } from "./wrap";

/** A line of text as it was drawn. */
export interface PlacedText {
  text: string;
  size: number;
  color: string;
  ornament: boolean;
  /** The corners of its ink, on the picture. */
  corners: Point[];
}

export interface SetLine extends Omit<PlacedText, "corners"> {
  ink: Box;
  markup: string;
}

type Painter = (color: string) => string;

function runMarkup(
  { outline, system }: Shaped,
  x: number,
  y: number,
  size: number,
  color: string,
  fill: string,
): string {
  const scale = size / EM;
  const transform = `translate(${round(x)} ${round(y)}) scale(${scale.toFixed(4)})`;
  const fallbacks = system.map((run) => {
    const centre = x + (run.x + run.width / 2) * scale;
    const font = `font-size="${round(size)}" font-family="sans-serif" font-weight="700" text-anchor="middle"`;
    // Between right-to-left marks, a number or a bracket at its end goes to the left.
    const text = RIGHT_TO_LEFT.test(run.text) ? `\u200f${run.text.trim()}\u200f` : run.text;
    return `<text x="${round(centre)}" y="${round(y)}" ${font} fill="${color}">${escapeXml(text)}</text>`;
  });
  return (outline && `<path transform="${transform}" fill="${fill}" d="${outline}"/>`) + fallbacks.join("");
}

/** Capitals are aligned, so that neighbours share a baseline; accents and descenders only push when they must. */
function firstBaseline({ size, lines, above, height }: Fitted, capHeight: number, box: Box, valign: Align): number {
  const scale = size / EM;
  const block = (capHeight + (lines.at(-1)?.baseline ?? 0)) * scale;
  const wanted = box.y + (box.h - block) * SHARES[valign] + capHeight * scale;
  return clamp(wanted, box.y + above * scale, box.y + box.h - (height - above) * scale);
}

export function typeset(fonts: Fonts, copy: Copy, box: Box, style: TextStyle, paint: Painter): SetLine[] {
  const fitted = fitText(fonts, copy, box, style);
  const { size, lines } = fitted;
  const scale = size / EM;
  const top = firstBaseline(fitted, fonts(style.font).capHeight, box, style.valign ?? "middle");
  return lines.map(({ text, shaped, baseline }, index) => {
    const x = box.x + (box.w - shaped.width * scale) * SHARES[style.align ?? "start"];
    const y = top + baseline * scale;
    const run = (part: Shaped, left: number, color: string): string =>
      runMarkup(part, left, y, size, color, paint(color));
    const color = style.accent && index > 0 && index === lines.length - 1 ? style.accent : style.color;
    const drop = Math.min(14, size * 0.035);
    let markup = style.shadow
      ? runMarkup({ ...shaped, system: [] }, x + drop, y + drop, size, style.shadow, style.shadow)
      : "";
    const pieces = style.accent && lines.length === 1 ? breakablePieces(text, false) : [];
    if (style.accent && pieces.length > 1) {
      const part = (words: string[]): Shaped => shapeLine(fonts, style.font, words.join(""), style.tracking ?? 0);
      const tail = part(pieces.slice(-1));
      markup +=
        run(part(pieces.slice(0, -1)), x, color) + run(tail, x + (shaped.width - tail.width) * scale, style.accent);
    } else markup += run(shaped, x, color);
    const ink = boxAt(x, y - shaped.above * scale, shaped.width * scale, (shaped.above + shaped.below) * scale);
    return { text: plainText(text), size, color, ornament: style.ornament ?? false, ink, markup };
  });
}
