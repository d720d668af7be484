import { type Facts, GRAPHIC_STYLES, type GraphicStyle, type GraphicType, type Purpose, purposeOf } from "../facts";
import type { Designs } from "./designs";
import { floodlight } from "./floodlight";
import { programme } from "./programme";
import { terrace } from "./terrace";

export interface Template {
  /** `STYLE-TYPE-NAME`, such as `floodlight-player-card-shield`. */
  id: string;
  style: GraphicStyle;
  type: GraphicType;
  purpose: Purpose;
  /** Its label is `graphics.templates.<name>`. */
  name: string;
  free: boolean;
}

export const DESIGNS: Record<GraphicStyle, Designs> = { floodlight, terrace, programme };

/** Each purpose's type, and the style whose first composition for it is free. */
const PURPOSES: Record<Purpose, [GraphicType, GraphicStyle]> = {
  announcement: ["announcement", "floodlight"],
  cancellation: ["announcement", "terrace"],
  tournament: ["announcement", "programme"],
  lineup: ["lineup", "floodlight"],
  score: ["score", "floodlight"],
  result: ["result", "terrace"],
  noScore: ["result", "terrace"],
  birthday: ["birthday", "terrace"],
  playerCard: ["playerCard", "floodlight"],
  schedule: ["schedule", "programme"],
};

export const TEMPLATES: readonly Template[] = GRAPHIC_STYLES.flatMap((style) =>
  (Object.keys(PURPOSES) as Purpose[]).flatMap((purpose) =>
    Object.keys(DESIGNS[style][purpose]).map((name, index) => {
      const [type, freeStyle] = PURPOSES[purpose];
      const id = `${style}-${type}-${name}`.replace(/[A-Z]/g, (letter) => `-${letter.toLowerCase()}`);
      return { id, style, type, purpose, name, free: style === freeStyle && index === 0 };
    }),
  ),
);

/** The templates that can draw these facts. Exactly one of them is free. */
export function templatesFor(facts: Facts): Template[] {
  return TEMPLATES.filter((template) => template.purpose === purposeOf(facts));
}
