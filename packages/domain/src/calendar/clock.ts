import type { ClockTime, Day } from "../records/fields";
import { addDays } from "../time/days";

export const MINUTES_A_DAY = 1440;

export function minutesOf(time: ClockTime): number {
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3));
}

/** On the clock face: it wraps at midnight. */
export function addMinutes(time: ClockTime, minutes: number): ClockTime {
  const total = (((minutesOf(time) + minutes) % MINUTES_A_DAY) + MINUTES_A_DAY) % MINUTES_A_DAY;
  return `${String(Math.floor(total / 60)).padStart(2, "0")}:${String(total % 60).padStart(2, "0")}`;
}

/** Keeps the lead of the meeting when the start changes. */
export function meetTimeAfterMove(
  { time, meetTime }: { time?: ClockTime; meetTime?: ClockTime },
  newTime: ClockTime | undefined,
): ClockTime | undefined {
  if (!time || !meetTime || !newTime) return meetTime;
  const moved = addMinutes(meetTime, minutesOf(newTime) - minutesOf(time));
  return moved <= newTime ? moved : undefined;
}

export const LONGEST_EVENT_DAYS = 14;

/** The day that a camp or long tournament ends on. An evening that runs past midnight still counts as one day. */
export function lastDayOf({ day, time, durationMin }: { day: Day; time?: ClockTime; durationMin: number }): Day {
  if (durationMin <= MINUTES_A_DAY) return day;
  const days = Math.floor((minutesOf(time ?? "00:00") + durationMin - 1) / MINUTES_A_DAY);
  return addDays(day, Math.min(days, LONGEST_EVENT_DAYS));
}
