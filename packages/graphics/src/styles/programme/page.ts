import { crowd } from "../../art/field";
import { bunting } from "../../art/party";
import { BLACK, contrast, mix, WHITE } from "../../color/rgb";
import type { Copy } from "../../copy/wording";
import { type Box, bottomOf, boxAt, columns, fullWidth, inset, takeTop, times } from "../../layout/box";
import { across, rectangle, svgPath } from "../../layout/paths";
import type { Sheet } from "../../layout/sheet";
import { grandstand, turf } from "./engravings";
import { doubleRule, label, rule } from "./type";

/** Whether a template has a picture frame of its own for the photo. */
export const FRAMES_PHOTO = true;

function edgeStripes(sheet: Sheet): void {
  const { dark, light } = sheet.colors;
  const foot = sheet.isStory ? sheet.page.h : bottomOf(sheet.safe);
  sheet.fill(rectangle(fullWidth(0, 22)) + rectangle(fullWidth(foot - 22, foot)), dark);
  sheet.fill(rectangle(fullWidth(22, 30)) + rectangle(fullWidth(foot - 30, foot - 22)), light);
}

/** A story's ends hold no text: flags hang in the upper one, and a scene fills the lower. */
function storyEnds(sheet: Sheet, hasPicture: boolean): void {
  const { ink, spot, paper } = sheet.colors;
  if (sheet.isBadNews) fineLines(sheet, fullWidth(48, 220));
  else for (const x of [0, 540]) bunting(sheet, boxAt(x, 60, 540, 150), [ink, paper, spot], ink);
  if (hasPicture) {
    // A second landscape would compete with the picture, so the fans line the fence.
    crowd(sheet, fullWidth(1600, 1810), ink, spot);
    sheet.rect(fullWidth(1790, 1824), paper);
    sheet.stroke("M0 1807H1080", ink, 34, { dash: "3 27", square: true });
    turf(sheet, fullWidth(1824, 1890));
  } else {
    grandstand(sheet, fullWidth(1570, 1890));
    rule(sheet, sheet.page, 1568, 5);
  }
}

/** Paper, edge stripes and the running head. Returns the room below. */
export function page(sheet: Sheet, left: Copy | undefined, right: Copy | undefined, framesPhoto = false): Box {
  const { paper, ink } = sheet.colors;
  const [head, body] = takeTop(sheet.frame(88, 68), 46, 46);
  const [first, second] = columns(head, [1, 1.3], 30);
  sheet.rect(sheet.page, paper);
  if (!framesPhoto) sheet.tintedPhoto(sheet.page, rectangle(sheet.page), paper, mix(ink, paper, 0.08));
  if (sheet.isStory) storyEnds(sheet, framesPhoto);
  edgeStripes(sheet);
  label(sheet, left, first, { align: "start", lines: 2 });
  label(sheet, right, second, { align: "end", lines: 2 });
  doubleRule(sheet, head, bottomOf(head) + 6);
  return body;
}

/** A rectangle with its corners scooped out. */
function scooped({ x, y, w, h }: Box, r: number): string {
  const scoop = (dx: number, dy: number): string => svgPath`a${r} ${r} 0 0 0 ${dx} ${dy}`;
  return [
    svgPath`M${x + r} ${y}h${w - 2 * r}`,
    scoop(r, r),
    svgPath`v${h - 2 * r}`,
    scoop(-r, r),
    svgPath`h${2 * r - w}`,
    scoop(-r, -r),
    svgPath`v${2 * r - h}`,
    scoop(r, -r),
    "Z",
  ].join("");
}

/** A card with a double border. */
export function cartouche(
  sheet: Sheet,
  box: Box,
  fill = mix(sheet.colors.paper, WHITE, 0.6),
  line = sheet.colors.ink,
): void {
  sheet.outlined(scooped(box, 28), fill, sheet.colors.ink, 5);
  sheet.stroke(scooped(inset(box, 13), 28), line, 1.5);
}

/** A card in ink, which holds the photo if there is one. Paper and `highlight` read on it. */
export function inkCartouche(sheet: Sheet, box: Box): void {
  cartouche(sheet, box, sheet.colors.ink, highlight(sheet));
  sheet.tintedPhoto(
    inset(box, 22),
    scooped(inset(box, 22), 28),
    mix(sheet.colors.ink, BLACK, 0.5),
    mix(highlight(sheet), BLACK, 0.06),
  );
}

/** The club's colour where it reads on ink, and else paper. */
export function highlight({ colors }: Sheet): string {
  return contrast(colors.light, colors.ink) >= 4.5 ? colors.light : colors.paper;
}

export function fineLines(sheet: Sheet, box: Box): void {
  sheet.stroke(times(box.h / 12, (line) => across(box, box.y + line * 12)).join(""), sheet.colors.ink, 1, {
    opacity: 0.35,
  });
}
