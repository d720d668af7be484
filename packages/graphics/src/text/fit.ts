import { type Copy, textOf } from "../copy/wording";
import type { Align, Box } from "../layout/box";
import { EM, type FontName, type Fonts } from "./fonts";
import { cleanText, type Shaped, shapeLine } from "./shape";
import { balanceLines, breakablePieces } from "./wrap";

export interface TextStyle {
  font: FontName;
  color: string;
  /** The largest size. Without one, the text fills its box. */
  size?: number;
  caps?: boolean;
  /** As a share of the size. */
  tracking?: number;
  align?: Align;
  valign?: Align;
  /** The most lines that it may wrap to. */
  lines?: number;
  /** Breaks into lines even if that makes it somewhat smaller. */
  stacked?: boolean;
  /** The gap between lines, as a share of the size. */
  leading?: number;
  /** The colour of the last line, or of a single line's last word. */
  accent?: string;
  /** Sets the last of several lines in italics. */
  aside?: boolean;
  /** A metallic sheen. */
  gloss?: boolean;
  /** The colour of a hard drop shadow. */
  shadow?: string;
  /** Part of a drawing, such as a monogram or an echo: it may be small or faint. */
  ornament?: boolean;
}

interface FittedLine {
  text: string;
  shaped: Shaped;
  /** From the first line's baseline. */
  baseline: number;
}

export interface Fitted {
  size: number;
  lines: FittedLine[];
  above: number;
  height: number;
}

/** A further line must make the text this much larger to be worth it. */
const WRAP_GAIN = 1.14;
/** Below this size, a short name reads better than the full one. */
const SHORTEN_BELOW = 25;

function measure(fonts: Fonts, texts: string[], box: Box, style: TextStyle): Fitted {
  const pitch = fonts(style.font).capHeight + (style.leading ?? 0.3) * EM;
  const lines: FittedLine[] = [];
  for (const text of texts) {
    const last = lines.at(-1);
    const italic = style.aside && last && lines.length === texts.length - 1;
    const shaped = shapeLine(fonts, italic ? "italic" : style.font, text, style.tracking ?? 0);
    const baseline = last ? last.baseline + Math.max(pitch, last.shaped.below + shaped.above + 30) : 0;
    lines.push({ text, shaped, baseline });
  }
  const above = lines[0]?.shaped.above ?? 0;
  const height = above + Math.max(...lines.map(({ baseline, shaped }) => baseline + shaped.below));
  const width = Math.max(1, ...lines.map(({ shaped }) => shaped.width));
  const size = Math.max(0, Math.min(style.size ?? EM, (box.w * EM) / width, (box.h * EM) / height));
  return { size, lines, above, height };
}

function wrapAndShrink(fonts: Fonts, raw: string, box: Box, style: TextStyle): Fitted {
  const text = style.caps ? cleanText(raw).toUpperCase() : cleanText(raw);
  let best = measure(fonts, [text], box, style);
  if (!style.lines || best.size === style.size) return best;
  const pieces = breakablePieces(text, style.size !== undefined);
  const widths = pieces.map((piece) => shapeLine(fonts, style.font, piece, style.tracking ?? 0).width);
  for (let count = 2; count <= Math.min(style.lines, pieces.length) && best.size !== style.size; count++) {
    const wrapped = measure(fonts, balanceLines(pieces, widths, count), box, style);
    if (wrapped.size > best.size * (style.stacked ? 0.6 : WRAP_GAIN)) best = wrapped;
  }
  return best;
}

/** Wraps, then shrinks, then takes the short form. Nothing is ever cut off. */
export function fitText(fonts: Fonts, copy: Copy, box: Box, style: TextStyle): Fitted {
  const full = wrapAndShrink(fonts, textOf(copy), box, style);
  if (typeof copy === "string" || !copy.short || full.size >= SHORTEN_BELOW) return full;
  const short = wrapAndShrink(fonts, copy.short, box, style);
  return short.size > full.size ? short : full;
}
