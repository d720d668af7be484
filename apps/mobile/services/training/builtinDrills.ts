import type { Language } from "@coach/domain";
import { type Drill, fromBuiltin } from "@coach/domain/training";

const loaded: Partial<Record<Language, Drill[]>> = {};

export function loadedBuiltinDrills(language: Language): Drill[] | undefined {
  return loaded[language];
}

/** The library is the app's largest module, so it is fetched and run only when first wanted. */
export async function loadBuiltinDrills(language: Language): Promise<Drill[]> {
  const { builtinDrills } = await import("@coach/content/drills");
  loaded[language] ??= builtinDrills().map((drill) => fromBuiltin(drill, language));
  return loaded[language];
}
