import { WHITE } from "../color/rgb";
import { type Box, boxAt, type Point, times } from "../layout/box";
import { fitting } from "../layout/matrix";
import { polar, polyline, rectangle, star, svgPath } from "../layout/paths";
import type { Sheet } from "../layout/sheet";

const CUP =
  "M-120-226H120V-130C120-30 70 30 24 48V110C24 130 50 146 76 150V172H-76V150C-50 146-24 130-24 110V48C-70 30-120-30-120-130Z";
const CUP_SHADE =
  "M70-226H120V-130C120-30 70 30 24 48V110C24 130 50 146 76 150V172H30C14 150 6 130 6 110V40C50 0 70-60 70-130Z";
const HANDLES = "M-120-190H-186C-194-90-160-40-92-26M120-190H186C194-90 160-40 92-26";

export function trophy(sheet: Sheet, box: Box, metal: string, line: string): void {
  sheet.transformed(fitting(box, 420, 520), () => {
    sheet.stroke(HANDLES, line, 32);
    sheet.stroke(HANDLES, metal, 19);
    sheet.outlined(CUP, metal, line, 7);
    sheet.fill(CUP_SHADE, line, 0.2);
    sheet.stroke("M-92-196V-130C-92-90-82-56-64-28", WHITE, 12, { opacity: 0.6 });
    sheet.outlined(rectangle(boxAt(-138, -254, 276, 30), 12) + rectangle(boxAt(-42, 58, 84, 22), 11), metal, line, 7);
    sheet.fill(star([0, -116], 56), line);
    sheet.outlined("M-100 172H100L112 232H-112Z", line, metal, 5);
    sheet.outlined("M-132 232H132V254H-132ZM-52 190H52V214H-52Z", metal, line, 5);
  });
}

function leaf([x, y]: Point, length: number, turns: number): string {
  const [tipX, tipY] = polar([x, y], length, turns);
  const [leftX, leftY] = polar([x, y], length * 0.6, turns - 0.1);
  const [rightX, rightY] = polar([x, y], length * 0.6, turns + 0.1);
  return svgPath`M${x} ${y}Q${leftX} ${leftY} ${tipX} ${tipY}Q${rightX} ${rightY} ${x} ${y}Z`;
}

/** A wreath, open at the top. What it holds fits in the middle 70%. */
export function laurel(sheet: Sheet, box: Box, leaves: string, line: string): void {
  sheet.transformed(fitting(box, 500, 500), () => {
    for (const side of [-1, 1]) {
      const turnAt = (step: number): number => side * (0.475 - step * 0.031);
      const stem = times(13, (step) => polar([0, 0], 208, turnAt(step)));
      const sprig = (lean: number): string =>
        stem.map((point, step) => leaf(point, 64 - step, turnAt(step) - side * lean)).join("");
      sheet.stroke(polyline([polar([0, 0], 222, side * 0.54), ...stem]), line, 3);
      sheet.outlined(sprig(0.16), leaves, line, 2);
      sheet.outlined(sprig(0.355), line, line, 1);
    }
  });
}

/** A hanging banner that ends in a point. */
export function pennantShape({ x, y, w, h }: Box, point = 0.2): string {
  return svgPath`M${x} ${y}h${w}v${h * (1 - point)}l${-w / 2} ${h * point}l${-w / 2} ${-h * point}Z`;
}

/** A band with a notch in each end. */
export function ribbonShape({ x, y, w, h }: Box): string {
  return svgPath`M${x} ${y}h${w}l${-h * 0.3} ${h / 2}l${h * 0.3} ${h / 2}h${-w}l${h * 0.3} ${-h / 2}Z`;
}
