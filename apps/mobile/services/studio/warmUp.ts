import type { Facts } from "@coach/graphics";
import { loadEngine } from "./engine";

/** Start-up comes first. */
const START_AFTER_MS = 1000;
/** Leaves room for a tap and its frame between two steps. */
const BREATH_MS = 40;

const facts: Facts = { type: "announcement", match: { day: "2000-01-01", time: "15:00", opponent: { name: "FC" } } };
const brand = { name: "SV", colors: ["#000000", "#ffffff"] } as const;

/** Each step holds up the app for a moment, so none does much. */
async function prepareSteps(): Promise<(() => unknown)[]> {
  const { FONT_FILES, GRAPHIC_STYLES, fonts, renderGraphic, t, templatesFor } = await loadEngine();
  const parseFonts = Object.keys(FONT_FILES).map((name) => () => fonts(name as keyof typeof FONT_FILES));
  const rehearse = GRAPHIC_STYLES.flatMap(
    (style) => templatesFor(facts).find((each) => each.style === style) ?? [],
  ).map((template) => () => renderGraphic({ template, format: "post", facts, brand, fonts, t }));
  return [...parseFonts, ...rehearse];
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
