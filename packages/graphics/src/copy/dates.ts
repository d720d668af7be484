import { type Day, weekdayOf } from "@coach/domain";
import type { Wording } from "./wording";

export interface DateCopy {
  short: string;
  long: string;
  weekday: string;
  shortWeekday: string;
  dayNumber: string;
  month: string;
  shortMonth: string;
}

/** From the locale's own lists: Intl is slow on Hermes, and words dates differently on each platform. */
export function dateCopy({ t }: Wording, date: Day): DateCopy {
  const pick = (list: string, place: number): string => t(`dates.${list}`).split(" ")[place - 1] ?? "";
  const [monthNumber, day] = [Number(date.slice(5, 7)), Number(date.slice(8, 10))];
  const [weekday, shortWeekday] = [pick("weekdays", weekdayOf(date)), pick("shortWeekdays", weekdayOf(date))];
  const [month, shortMonth] = [pick("months", monthNumber), pick("shortMonths", monthNumber)];
  return {
    short: t("dates.short", { weekday: shortWeekday, day, month: shortMonth }),
    long: t("dates.long", { weekday, day, month }),
    weekday,
    shortWeekday,
    dayNumber: String(day),
    shortMonth,
    month,
  };
}
