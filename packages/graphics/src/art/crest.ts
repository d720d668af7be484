import { mix, WHITE } from "../color/rgb";
import type { Badge } from "../copy/clubs";
import type { GraphicStyle } from "../facts";
import { type Box, boxAt } from "../layout/box";
import { fitting, placement } from "../layout/matrix";
import { star } from "../layout/paths";
import type { Sheet } from "../layout/sheet";
import type { FontName } from "../text/fonts";

const OUR_SHIELD = "M0-118C30-104 66-99 100-100V6C100 62 56 100 0 122C-56 100-100 62-100 6V-100C-66-99-30-104 0-118Z";
const THEIR_SHIELD = "M-98-106H98V30C98 62 50 96 0 120C-50 96-98 62-98 30Z";
const CHEVRON = "M-44 34L0 56L44 34V49L0 71L-44 49Z";
const MONOGRAM_FONTS: Record<GraphicStyle, FontName> = { floodlight: "anton", terrace: "archivo", programme: "serif" };

function opponentColors({ style, colors }: Sheet): [field: string, line: string] {
  if (style === "floodlight") return [mix(colors.night, colors.glow, 0.25), "#e5ecf7"];
  return style === "terrace" ? [WHITE, colors.dark] : [colors.paper, colors.ink];
}

/** The club's crest, or else a shield with its monogram: ours in our colours, and an opponent's in none. */
export function crest(sheet: Sheet, { crest: image, monogram, ours }: Badge, box: Box): void {
  if (image) {
    sheet.image(image, box);
    return;
  }
  const { dark, light } = sheet.colors;
  const [field, line] = ours ? [dark, light] : opponentColors(sheet);
  const shield = ours ? OUR_SHIELD : THEIR_SHIELD;
  sheet.transformed(fitting(box, 206, 246), () => {
    sheet.outlined(shield, ours ? light : field, ours ? dark : line, 5);
    sheet.transformed(placement([0, 0], 0.87), () => sheet.outlined(shield, field, ours ? field : line, 3));
    if (ours) {
      sheet.fill(star([0, -68], 15) + star([-38, -62], 11) + star([38, -62], 11), light);
      sheet.fill("M-36 44H-22V84L-36 75ZM-7 44H7V96L0 99L-7 96ZM22 44H36V75L22 84Z", light);
    } else sheet.fill(CHEVRON, line);
    const style = { font: MONOGRAM_FONTS[sheet.style], color: ours ? WHITE : line, caps: true, ornament: true };
    sheet.text(monogram, boxAt(-68, ours ? -38 : -58, 136, 70), { ...style, align: "middle" });
  });
}
