import { crest } from "../../../art/crest";
import { balloon, confetti } from "../../../art/party";
import { WHITE } from "../../../color/rgb";
import type { BirthdayCopy } from "../../../copy/player";
import { around, bottomOf, fullWidth, inset, partOf, pointIn, rows } from "../../../layout/box";
import { oval } from "../../../layout/paths";
import type { Sheet } from "../../../layout/sheet";
import { frameOf, groundsOf, slant, storyEnds, stripedWall } from "../../../styles/terrace/ground";
import { block, headline, tape } from "../../../styles/terrace/type";

const BUNCH = [
  [0.1, 0.5, 0.5],
  [0.9, 0.36, 0.52],
  [0.26, 0.3, 0.56],
  [0.74, 0.56, 0.5],
] as const;

export function balloons(sheet: Sheet, birthday: BirthdayCopy): void {
  const { light, dark } = groundsOf(sheet);
  const [sky, title, band, , wish] = rows(frameOf(sheet), [560, 310, 130, 70, 70], 34);
  stripedWall(sheet, dark);

  confetti(sheet, fullWidth(sky.y - 40, bottomOf(sky) - 60), [light.fill, WHITE], 50);
  BUNCH.forEach(([x, y, size], index) => {
    balloon(sheet, around(pointIn(sky, x, y), sky.h * size), index < 2 ? light.fill : WHITE, sheet.colors.deep, 0.4);
  });
  const biggest = around(pointIn(sky, 0.5, 0.44), sky.h * 0.92);
  balloon(sheet, biggest, light.fill, sheet.colors.deep, 0.2);
  const face = partOf(biggest, 0.24, 0.2, 0.52, 0.48);
  const disc = partOf(biggest, 0.145, 0.06, 0.71, 0.75);
  if (sheet.hasPhoto) sheet.photo(disc, oval(disc));
  else if (birthday.age) block(sheet, birthday.age, face, light.text, { align: "middle" });
  else crest(sheet, birthday.club, face);
  slant(sheet, () =>
    headline(sheet, birthday.headline, inset(title, 0, 10), dark.text, {
      align: "middle",
      accent: dark.second,
      shadow: sheet.colors.deep,
    }),
  );
  tape(sheet, birthday.name, undefined, band);
  block(sheet, birthday.tagline, wish, dark.second, { size: 40, lines: 2, align: "end" });
  storyEnds(sheet, dark);
}
