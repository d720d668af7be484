import type { StatCopy } from "../copy/player";
import { around, type Box, type Placed, type Point, pointIn, times } from "../layout/box";
import { circle, polar, polygon, spokes } from "../layout/paths";
import type { Sheet } from "../layout/sheet";

export interface RadarColors {
  web: string;
  shape: string;
  edge: string;
}

/** The five skills as a web. Returns a box beyond each corner, for its label. */
export function radarChart(sheet: Sheet, box: Box, stats: StatCopy[], colors: RadarColors): Placed<StatCopy>[] {
  const radius = Math.min((box.w - 300) / 1.9, (box.h - 170) / 1.81);
  const centre: Point = [pointIn(box)[0], pointIn(box)[1] + radius * 0.095];
  const corner = (share: number, index: number): Point => polar(centre, radius * share, index / stats.length);
  const rings = times(5, (ring) => polygon(stats.map((_, index) => corner((ring + 1) / 5, index))));
  const points = stats.map((stat, index) => corner(stat.level / 5, index));
  sheet.fill(polygon(points), colors.shape, 0.62);
  sheet.stroke(rings.join("") + spokes(centre, 0, radius, stats.length), colors.web, 1.5, { opacity: 0.55 });
  sheet.stroke(polygon(points), colors.edge, 5);
  sheet.fill(points.map((point) => circle(point, 9)).join(""), colors.edge);
  return stats.map((stat, index) => {
    const [x, y] = corner(1, index);
    const beside = Math.abs(x - centre[0]) > radius * 0.8;
    return [
      stat,
      around(beside ? [x + Math.sign(x - centre[0]) * 82, y] : [x, y + Math.sign(y - centre[1]) * 52], 136, 72),
      index,
    ];
  });
}
