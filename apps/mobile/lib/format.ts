import type { ClockTime, Day, Language } from "@coach/domain";
import { format } from "date-fns/format";
import { de } from "date-fns/locale/de";
import { enGB } from "date-fns/locale/en-GB";

const DAY_PATTERNS = {
  /** Sun 9 May */
  short: { en: "EEE d MMM", de: "EEEEEE, d. MMM" },
  /** Sunday 9 May */
  long: { en: "EEEE d MMMM", de: "EEEE, d. MMMM" },
  /** 9 May */
  dayMonth: { en: "d MMM", de: "d. MMM" },
  /** 9 May 2027 */
  date: { en: "d MMM yyyy", de: "d. MMM yyyy" },
  monthYear: { en: "LLLL yyyy", de: "LLLL yyyy" },
  monthShort: { en: "LLL", de: "LLL" },
  weekday: { en: "EEEE", de: "EEEE" },
  weekdayShort: { en: "EEE", de: "EEEEEE" },
};

export interface Format {
  language: Language;
  hour12: boolean;
  /** 1 is Monday and 7 is Sunday. */
  firstWeekday: number;
  day(day: Day, style?: keyof typeof DAY_PATTERNS): string;
  time(time: ClockTime): string;
  number(value: number): string;
  /** A share from 0 to 1 as "83%", or "–" with no data. */
  percent(share: number | undefined): string;
}

export function createFormat(language: Language, hour12: boolean, firstWeekday: number): Format {
  const locale = language === "de" ? de : enGB;
  // A calendar names the same days again and again.
  const dayTexts = new Map<string, string>();
  return {
    language,
    hour12,
    firstWeekday,
    day(day, style = "short") {
      // Noon on the device's own clock is that day in every zone.
      const text =
        dayTexts.get(style + day) ?? format(new Date(`${day}T12:00:00`), DAY_PATTERNS[style][language], { locale });
      dayTexts.set(style + day, text);
      return text;
    },
    time: (time) => (hour12 ? format(new Date(`2000-01-01T${time}:00`), "h:mm aaa") : time),
    number: (value) => value.toLocaleString(language),
    percent: (share) => (share === undefined ? "–" : `${Math.round(share * 100)}%`),
  };
}
