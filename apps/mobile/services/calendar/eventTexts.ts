import type { Day, DayRange } from "@coach/domain";
import {
  addMinutes,
  awaitsNewDay,
  type CalendarEvent,
  type EventFacts,
  type FocusPeriod,
  focusWeek,
  lastDayOf,
} from "@coach/domain/calendar";
import type { Format } from "@/lib/format";
import { i18n } from "@/lib/i18n";

export function joinFacts(facts: (string | false | undefined)[]): string {
  return facts.filter(Boolean).join(" · ");
}

/** What heads an event's card: the opponent, the title, or else its type. */
export function eventName({ type, opponent, title }: EventFacts): string {
  return opponent ?? title ?? i18n.t(`common.eventType.${type}`);
}

/** The name where no card says that it is a match: "Match against SG Nord (Away)". */
export function eventFullName(event: EventFacts): string {
  const { type, opponent, homeAway } = event;
  if (!opponent) return eventName(event);
  const name = i18n.t("calendar.event.versus", { type: i18n.t(`common.eventType.${type}`), opponent });
  return homeAway ? `${name} (${i18n.t(`common.homeAway.${homeAway}`)})` : name;
}

/** "19:00–20:30". A match has only its kick-off, and an event of several days names its last. */
export function eventTimes({ type, day, time, durationMin }: EventFacts, format: Format): string {
  const last = lastDayOf({ day, time, durationMin });
  if (last !== day) {
    return joinFacts([time && format.time(time), i18n.t("calendar.event.until", { day: format.day(last) })]);
  }
  if (!time) return i18n.t("calendar.event.timeNotSet");
  return type === "match" ? format.time(time) : `${format.time(time)}–${format.time(addMinutes(time, durationMin))}`;
}

export function meetingText({ meetTime }: EventFacts, format: Format): string | undefined {
  return meetTime && i18n.t("calendar.event.meetAt", { time: format.time(meetTime) });
}

export function cancelledText(event: CalendarEvent): string {
  return i18n.t(awaitsNewDay(event) ? "calendar.event.postponed" : "calendar.event.cancelled");
}

export function overlapText(others: CalendarEvent[], format: Format): string {
  const names = others.map((other) => `${eventName(other)} (${eventTimes(other, format)})`).join(", ");
  return i18n.t("calendar.event.overlaps", { names });
}

/** "3–9 May", or "26 Apr – 2 May". */
export function spanText({ start, end }: DayRange, format: Format): string {
  const last = format.day(end, "dayMonth");
  if (start === end) return last;
  if (start.slice(0, 7) !== end.slice(0, 7)) return `${format.day(start, "dayMonth")} – ${last}`;
  return `${Number(start.slice(8))}${format.language === "de" ? "." : ""}–${last}`;
}

/** "week 2 of 4", in one piece. */
export function focusWeekText(period: FocusPeriod, day: Day): string {
  return i18n.t("calendar.focus.week", focusWeek(period, day)).replaceAll(" ", "\u00a0");
}

/** Any week will do for naming a weekday. 1 is Monday. */
export function weekdayName(weekday: number, format: Format, style: "weekday" | "weekdayShort"): string {
  return format.day(`2024-01-0${weekday}`, style);
}

export function weekdaysInOrder({ firstWeekday }: Format): number[] {
  return Array.from({ length: 7 }, (_, index) => ((firstWeekday - 1 + index) % 7) + 1);
}

/** What a day's marks say, for screen readers. */
export function agendaLabels({ events, birthdays }: { events: CalendarEvent[]; birthdays: unknown[] }): string[] {
  const names = events.map((event) =>
    event.status === "cancelled" ? `${eventFullName(event)} (${cancelledText(event)})` : eventFullName(event),
  );
  return birthdays.length > 0 ? [...names, i18n.t("calendar.birthday")] : names;
}
