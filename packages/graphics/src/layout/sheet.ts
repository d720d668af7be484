import { ageOf } from "@coach/domain";
import { brandPalette, type Palette } from "../color/palette";
import { BLACK, contrast, luminance, mix, WHITE } from "../color/rgb";
import { type Copy, plainText, type TextKey, textOf } from "../copy/wording";
import { type Brand, type Facts, type GraphicStyle, isBadNews, type Photo } from "../facts";
import { FORMATS, type Format } from "../formats";
import { memory } from "../memory";
import { fitText, type TextStyle } from "../text/fit";
import type { Fonts } from "../text/fonts";
import { cleanText } from "../text/shape";
import { type PlacedText, type SetLine, typeset } from "../text/typeset";
import { around, type Box, bottomOf, boxAt, clamp, fullWidth, inset, moved, pointIn, rightOf, spread } from "./box";
import { Canvas } from "./canvas";
import { applied } from "./matrix";
import { cornersOf, rectangle } from "./paths";

export interface SheetSetup {
  style: GraphicStyle;
  format: Format;
  facts: Facts;
  brand: Brand;
  fonts: Fonts;
  photo?: Photo;
}

/** The room that a text took. */
export interface Ink extends Box {
  lastLine: Box;
}

const SPONSOR_STRIP = 96;
const MOST_SPONSORS = 6;
const OLDEST_CHILDREN = ageOf("U15");
const palettes = memory<Palette>(16);

/** One picture in the making: a canvas that knows its format, colours and photo, and notes the text that it sets. */
export class Sheet extends Canvas {
  readonly colors: Palette;
  readonly style: GraphicStyle;
  readonly page: Box;
  /** Where text may go: clear of a story's ends, and of the sponsors. */
  readonly safe: Box;
  readonly isStory: boolean;
  readonly isSquare: boolean;
  readonly hasPhoto: boolean;
  readonly isBadNews: boolean;
  readonly showsChildren: boolean;
  /** Gives a player the same silhouette in every picture. */
  readonly playerSeed: number;
  readonly texts: PlacedText[] = [];
  readonly editable = new Map<TextKey, string>();
  photoTravel?: { x: number; y: number };

  constructor(private readonly setup: SheetSetup) {
    super();
    const { height, top, bottom } = FORMATS[setup.format];

    this.style = setup.style;
    this.isStory = setup.format === "story";
    this.isSquare = setup.format === "square";
    this.hasPhoto = setup.photo !== undefined;
    this.isBadNews = isBadNews(setup.facts);
    this.showsChildren = ageOf(setup.brand.ageGroup ?? "adult") <= OLDEST_CHILDREN;
    this.playerSeed = "player" in setup.facts ? setup.facts.player.name.length : 0;
    this.colors = palettes(`${setup.brand.colors} ${this.hasPhoto}`, () =>
      brandPalette(setup.brand.colors, this.hasPhoto),
    );
    this.page = fullWidth(0, height);
    this.safe = fullWidth(top, bottom - (setup.brand.sponsors?.length && !this.isStory ? SPONSOR_STRIP : 0));
  }

  /** The area inside the margins. A story's ends are margin enough. */
  frame(side: number, ends = side): Box {
    return inset(this.safe, side, this.isStory ? 8 : ends * (this.isSquare ? 0.8 : 1));
  }

  /** Fits the text into the box, and returns the room that it took. */
  text(copy: Copy | undefined, box: Box, style: TextStyle): Ink {
    if (typeof copy === "object" && copy.key) this.editable.set(copy.key, plainText(copy.text));
    if (!copy || !cleanText(textOf(copy))) return { ...around(pointIn(box), 0), lastLine: around(pointIn(box), 0) };
    const paint = (color: string): string => (style.gloss ? this.gloss(color) : color);
    const lines = typeset(this.setup.fonts, copy, box, style, paint);
    for (const { markup, ink, ...line } of lines) {
      this.body += markup;
      this.texts.push({ ...line, corners: cornersOf(ink).map((corner) => applied(this.matrix, corner)) });
    }
    return { ...inkOf(lines), lastLine: inkOf(lines.slice(-1)) };
  }

  /** The room that the text would take, for what is drawn behind it. */
  measure(copy: Copy, box: Box, style: TextStyle): Box {
    return inkOf(typeset(this.setup.fonts, copy, box, style, String));
  }

  /** One size for a list, so that it looks even. An outlier shrinks alone. */
  evenSize(copies: readonly Copy[], box: Box, style: TextStyle): number {
    const sizes = copies.map((copy) => fitText(this.setup.fonts, copy, box, style).size);
    return Math.max(Math.min(...sizes), 0.78 * Math.max(...sizes));
  }

  gloss(color: string): string {
    if (luminance(color) > 0.85)
      return this.linear([
        [0.5, color],
        [1, mix(color, "#0a1a30", 0.19)],
      ]);
    return this.linear([
      [0, mix(color, WHITE, 0.62)],
      [0.6, mix(color, WHITE, 0.14)],
      [1, color],
    ]);
  }

  /** Covers the box with the coach's photo, if there is one. */
  photo(box: Box, outline = rectangle(box), opacity = 1): void {
    if (!this.setup.photo) return;
    const { href, width, height, zoom = 1, offsetX = 0, offsetY = 0 } = this.setup.photo;
    const ratio = width / height || 1;
    const h = Math.max(box.h, box.w / ratio) * clamp(zoom, 1, 8);
    const travel = { x: (h * ratio - box.w) / 2, y: (h - box.h) / 2 };
    const frame = moved(
      around(pointIn(box), h * ratio, h),
      travel.x * clamp(offsetX, -1, 1),
      travel.y * clamp(offsetY, -1, 1),
    );
    this.photoTravel = travel;
    this.clipped(outline, () => this.image(href, frame, opacity));
  }

  /** The photo as a tint of `ground`, as strong as it can be while `text` stays readable on any part of it. */
  tintedPhoto(box: Box, outline: string, ground: string, text: string): void {
    if (!this.hasPhoto) return;
    const worst = luminance(text) > luminance(ground) ? WHITE : BLACK;
    const opacity = [0.42, 0.36, 0.3, 0.25, 0.2, 0.15].find(
      (share) => contrast(mix(ground, worst, share), text) >= 4.5,
    );
    this.fill(outline, ground);
    this.photo(box, outline, opacity ?? 0.1);
  }

  /** Logos come in any colours, so they stand on white. */
  sponsors(): void {
    const logos = this.setup.brand.sponsors?.slice(0, MOST_SPONSORS) ?? [];
    if (!logos.length) return;
    const top = bottomOf(this.safe) + (this.isStory ? 44 : 0);
    const strip = fullWidth(top, top + SPONSOR_STRIP);
    this.rect(inset(strip, 0, -2), this.colors.deep);
    this.rect(strip, WHITE);
    for (const [logo, cell] of spread(inset(strip, 60, 16), logos, { gap: 44, max: 220 })) this.image(logo, cell);
  }
}

function inkOf(lines: SetLine[]): Box {
  const [x, y] = [Math.min(...lines.map(({ ink }) => ink.x)), Math.min(...lines.map(({ ink }) => ink.y))];
  return boxAt(
    x,
    y,
    Math.max(...lines.map(({ ink }) => rightOf(ink))) - x,
    Math.max(...lines.map(({ ink }) => bottomOf(ink))) - y,
  );
}
