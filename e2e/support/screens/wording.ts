import { i18nOptions } from "../../../packages/i18n/src";

const { en, de } = i18nOptions.resources;

function textsOf(tree: object): string[] {
  return Object.values(tree).flatMap((value) => (typeof value === "string" ? value : textsOf(value)));
}

function wordsOf(text: string): string[] {
  const words = text.replace(/{{.*?}}|\S+[@/]\S+/g, " ").toLowerCase();
  return words.match(/\p{L}{2,}/gu) ?? [];
}

/** Months and weekdays, which no message holds. */
function calendarWords(locale: string): string[] {
  const days = Array.from({ length: 12 }, (_, month) => new Date(2027, month, 15));
  return (["long", "short"] as const).flatMap((style) =>
    days.map((day) => day.toLocaleDateString(locale, { weekday: style, month: style })),
  );
}

const german = new Set([...textsOf(de), ...calendarWords("de")].flatMap(wordsOf));
const englishOnly = new Set(
  [...textsOf(en), ...calendarWords("en")].flatMap(wordsOf).filter((word) => !german.has(word)),
);

const RAW = new RegExp(
  `\\b(${Object.keys(en.translation).join("|")})\\.[a-zA-Z]\\w+|{{|\\$t\\(|\\b(undefined|NaN)\\b|\\[object `,
);

/**
 * English is a phrase in which most words occur in the English messages and in no German one. That finds a label
 * written into the code as well as an untranslated one, and lets a German sentence borrow a word.
 */
function isEnglish(phrase: string): boolean {
  const words = wordsOf(phrase);
  return words.filter((word) => englishOnly.has(word)).length > words.length / 2;
}

export function wordingFaults(texts: string[]): string[] {
  return [...new Set(texts)].flatMap((text) => {
    if (RAW.test(text)) return `raw key or value: "${text}"`;
    return text.split(/[·:]/).some(isEnglish) ? `English: "${text}"` : [];
  });
}
