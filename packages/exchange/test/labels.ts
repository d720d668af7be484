// The app's own words, so that a reworded heading cannot break reading our files back unnoticed.
import { exchange } from "../../i18n/src/locales/exchange";

const csvLabels = (language) => ({ language, headings: exchange[language].column, values: exchange[language].value });

export const CSV_LABELS = { en: csvLabels("en"), de: csvLabels("de") };
export const CALENDAR_LABELS = exchange.en.value;
