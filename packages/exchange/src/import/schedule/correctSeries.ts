import { addDays, type Day, daysBetween, weekdayOf } from "@coach/domain";
import { daysOf, firstDayOn, weekStartOf } from "@coach/domain/calendar";
import type { ImportedEvent, ImportedSeries, WeeklyRule } from "../../model";

const SHARED = ["type", "time", "durationMin", "title", "place"] as const;

type SeriesCorrection = WeeklyRule & Pick<ImportedSeries, "day" | (typeof SHARED)[number]>;

/** The day of the file's rule that a day of the corrected one stands for. Weekdays that were exchanged pair up in order. */
function dayInFile(day: Day, { weekdays: before }: ImportedSeries, after: number[]): Day {
  const weekday = weekdayOf(day);
  const leaving = before.filter((one) => !after.includes(one));
  const arriving = after.filter((one) => !before.includes(one));
  const paired = leaving.length === arriving.length ? leaving[arriving.indexOf(weekday)] : undefined;
  return addDays(day, (paired ?? weekday) - weekday);
}

/** A weekly rule as the coach corrected it in the preview. What the file left out, moved or cancelled stays so. */
export function correctSeries(series: ImportedSeries, correction: SeriesCorrection): ImportedSeries {
  const weekdays = [...correction.weekdays].sort();
  const first = firstDayOn(correction.day, weekdays);
  const inFile = new Map(series.occurrences.map(({ plannedDay, event }) => [plannedDay, event]));
  const isPlanned = (day: Day): boolean =>
    weekdays.includes(weekdayOf(day)) &&
    Math.floor(daysBetween(weekStartOf(first), day) / 7) % correction.everyWeeks === 0;

  const eventOn = (day: Day): ImportedEvent | undefined => {
    const fileDay = dayInFile(day, series, weekdays);
    const read = inFile.get(fileDay);
    if (!read && inFile.has(fileDay)) return undefined;
    const facts = SHARED.map((field) => [field, (read && read[field] !== series[field] ? read : correction)[field]]);
    const own = { kind: "event", ref: `${series.ref}.${day}`, day: read && read.day !== fileDay ? read.day : day };
    return { ...read, ...Object.fromEntries(facts), ...own };
  };
  const days = daysOf({ start: first, end: correction.end }).filter(isPlanned);
  const occurrences = days.map((plannedDay) => ({ plannedDay, event: eventOn(plannedDay) }));
  return { ...series, ...correction, weekdays, day: first, end: days.at(-1) ?? first, occurrences };
}
