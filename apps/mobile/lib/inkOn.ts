import { colord } from "colord";
import { kitColors } from "@/constants/theme";

/** Black or white, whichever reads better on a club's colour. */
export function inkOn(fill: string): string {
  return colord(fill).isDark() ? kitColors.white : kitColors.black;
}
