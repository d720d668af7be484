import type { Language, Tone } from "@coach/domain";
import * as features from "./locales";

/** Every text under its feature's name, as in `calendar.today`. */
export type Translation = { [Feature in keyof typeof features]: (typeof features)[Feature]["en"] };

function bundle(language: Language, tone: Tone): { translation: Record<string, object> } {
  const texts = Object.entries(features).map(([name, messages]) => [
    name,
    tone === "punk" ? (messages.punk?.[language] ?? {}) : messages[language],
  ]);
  return { translation: Object.fromEntries(texts) };
}

/** Punk is a variant of its language, so i18next falls back from `de-Punk` to `de`. */
export function languageTag(language: Language, tone: Tone): string {
  return tone === "punk" ? `${language}-Punk` : language;
}

/** What every i18next instance starts with. Texts are never HTML, so nothing is escaped here. */
export const i18nOptions = {
  resources: {
    en: bundle("en", "normal"),
    de: bundle("de", "normal"),
    "en-Punk": bundle("en", "punk"),
    "de-Punk": bundle("de", "punk"),
  },
  fallbackLng: "en",
  initAsync: false,
  interpolation: { escapeValue: false },
};
