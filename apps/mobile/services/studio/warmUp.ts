import type { Facts, FontName } from "@coach/graphics";
import { loadEngine } from "./engine";
import { inShowOrder } from "./templates";

/** Start-up comes first. */
const START_AFTER_MS = 1000;
/** Leaves room for a tap and its frame between two steps. */
const BREATH_MS = 30;

const LETTERS = "ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz0123456789";
/** As many as the Studio shows at first. */
const REHEARSALS = 5;

const facts: Facts = {
  type: "announcement",
  match: { day: "2000-01-01", time: "15:00", place: "Park", competition: "Cup", opponent: { name: "FC" } },
};
const brand = { name: "SV", colors: ["#000000", "#ffffff"] } as const;

/** Each step holds up the app for a moment, so none does much. */
async function prepareSteps(): Promise<(() => unknown)[]> {
  const { FONT_FILES, fonts, renderGraphic, t, templatesFor } = await loadEngine();
  const prepareFonts = (Object.keys(FONT_FILES) as FontName[]).flatMap((name) => [
    () => fonts(name),
    () => Array.from(LETTERS, fonts(name).glyph),
  ]);
  const rehearse = inShowOrder(templatesFor(facts))
    .slice(0, REHEARSALS)
    .map((template) => () => renderGraphic({ template, format: "post", facts, brand, fonts, t }));
  return [...prepareFonts, ...rehearse];
}

/** Loads the templates and their fonts while the coach reads Home, so that the first graphic is as quick as the rest. */
export function warmUpEngine(): () => void {
  let timer: ReturnType<typeof setTimeout>;
  let stopped = false;
  const run = ([step, ...rest]: (() => unknown)[]): void => {
    if (!step || stopped) return;
    timer = setTimeout(() => {
      step();
      run(rest);
    }, BREATH_MS);
  };
  // The Studio tries again, and explains a failure.
  timer = setTimeout(() => prepareSteps().then(run, () => {}), START_AFTER_MS);
  return () => {
    stopped = true;
    clearTimeout(timer);
  };
}
