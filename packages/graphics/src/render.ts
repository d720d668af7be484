import { lineupCopy } from "./copy/lineup";
import { announcementCopy, noScoreCopy, noticeCopy } from "./copy/match";
import { birthdayCopy, cardCopy } from "./copy/player";
import { scheduleCopy } from "./copy/schedule";
import { resultCopy, scoreCopy } from "./copy/score";
import { createWording, type TextEdits, type TextKey, type Translate } from "./copy/wording";
import { type Brand, type Facts, isNotice, type Photo, purposeOf } from "./facts";
import { FORMATS, type Format } from "./formats";
import { Sheet } from "./layout/sheet";
import { DESIGNS, type Template } from "./templates/catalogue";
import type { Fonts } from "./text/fonts";
import type { PlacedText } from "./text/typeset";

export interface RenderRequest {
  /** One of `templatesFor(facts)`. */
  template: Template;
  format: Format;
  facts: Facts;
  brand: Brand;
  fonts: Fonts;
  t: Translate;
  /** On a birthday graphic or a player card, this is the portrait. */
  photo?: Photo;
  /** An empty text hides its line. */
  edits?: TextEdits;
  /** From 0, below `pageCount(facts)`. */
  page?: number;
}

export interface Drawing {
  svg: string;
  width: number;
  height: number;
  /** What the coach can edit here, as it reads now. Each key's label is `graphics.fields.<key>`. */
  editable: { key: TextKey; text: string }[];
  texts: PlacedText[];
  /** The pixels by which an offset of 1 moves the photo. */
  photoTravel?: { x: number; y: number };
}

function compose(sheet: Sheet, { template, facts, brand, t, edits, page = 0 }: RenderRequest): void {
  const words = createWording(brand, t, edits);
  const designs = DESIGNS[template.style];
  const draw = <Words>(named: Record<string, (sheet: Sheet, copy: Words) => void>, copy: Words): void =>
    named[template.name]?.(sheet, copy);
  if (facts.type === "lineup") draw(designs.lineup, lineupCopy(words, facts));
  else if (facts.type === "score") draw(designs.score, scoreCopy(words, facts));
  else if (facts.type === "result" && facts.score) draw(designs.result, resultCopy(words, facts));
  else if (facts.type === "result") draw(designs.noScore, noScoreCopy(words, facts));
  else if (facts.type === "birthday") draw(designs.birthday, birthdayCopy(words, facts));
  else if (facts.type === "playerCard") draw(designs.playerCard, cardCopy(words, facts));
  else if (facts.type === "schedule") draw(designs.schedule, scheduleCopy(words, facts, page));
  else if (isNotice(facts)) draw(designs[facts.occasion], noticeCopy(words, facts));
  else draw(designs.announcement, announcementCopy(words, facts));
}

export function renderGraphic(request: RenderRequest): Drawing {
  const { template, facts, format } = request;
  if (template.purpose !== purposeOf(facts))
    throw new RangeError(`${template.id} cannot draw ${purposeOf(facts)} facts`);
  const sheet = new Sheet({ ...request, style: template.style });
  compose(sheet, request);
  sheet.sponsors();
  const { width, height } = FORMATS[format];
  const editable = [...sheet.editable].map(([key, text]) => ({ key, text }));
  return {
    svg: sheet.toSvg(width, height),
    width,
    height,
    editable,
    texts: sheet.texts,
    photoTravel: sheet.photoTravel,
  };
}
