import { addDays, addYears, type Day, weekdayOf } from "@coach/domain";
import ICAL from "ical.js";
import { ImportError, MAX_ROWS, type SkipReason } from "../../model";
import { type Clock, type Moment, readMoment } from "./moments";

/** An RRULE in jCal form. */
export interface Rule {
  freq?: string;
  interval?: number;
  count?: number;
  until?: string;
  [part: string]: unknown;
}

export interface RepeatContext {
  clock: Clock;
  today: Day;
  /** Shared by all rules of a file, so that many small ones cannot add up to a hang. */
  budget: { steps: number };
}

const LONGEST_INTERVAL = 400;
/** A rule that ends later than this many years from now is cut there. */
const YEARS_AHEAD = 5;
const PAST_THE_END = new Error("past the end");

/** The library searches for ever when no day fits a rule, as with 30 February. This one stops. */
class BoundedIterator extends ICAL.RecurIterator {
  lastYear?: number;
  budget?: RepeatContext["budget"];

  override check_contracting_rules(): boolean {
    if (this.budget && ++this.budget.steps > MAX_ROWS) throw new ImportError("tooManyRows");
    if (this.lastYear && this.last.year > this.lastYear) throw PAST_THE_END;
    return super.check_contracting_rules();
  }
}

/** Every start of a rule, in the event's own wall-clock time, so that 19:00 stays 19:00 over a clock change. */
export function expandRule(rule: Rule, start: Moment, { clock, today, budget }: RepeatContext): Moment[] | SkipReason {
  const { until: untilText, byhour, byminute, bysecond, ...daily } = rule;
  if (/^(SECOND|MINUTE|HOUR)LY$/.test(rule.freq ?? "") || [byhour, byminute, bysecond].some(Array.isArray)) {
    return "repeatsTooOften";
  }
  const until = readMoment(untilText, start.zone);
  if (!rule.freq || (untilText && !until && !/^[2-9]\d{3}-/.test(untilText)) || (rule.interval ?? 1) > LONGEST_INTERVAL)
    return "badRule";

  const firstDay = start.local.slice(0, 10);
  const horizon = addYears(firstDay > today ? firstDay : today, until || rule.count ? YEARS_AHEAD : 1);
  const untilDay = until?.local.slice(0, 10) ?? horizon;
  const isOver = (moment: Moment): boolean => {
    const day = moment.local.slice(0, 10);
    if (!until || until.local.length === 10 || moment.local.length === 10) return day > untilDay || day > horizon;
    return day > horizon || (day >= addDays(untilDay, -1) && clock.minutesBetween(moment, until) < 0);
  };
  const starts: Moment[] = [];
  try {
    const dtstart = ICAL.Time.fromDateTimeString(`${firstDay}T12:00:00`);
    const iterator = new BoundedIterator({ rule: ICAL.Recur.fromData(daily as never), dtstart });
    Object.assign(iterator, { lastYear: Number(horizon.slice(0, 4)), budget });
    for (let next = iterator.next(); next; next = iterator.next()) {
      const moment = { local: next.toString().slice(0, 10) + start.local.slice(10), zone: start.zone };
      if (next.year > 2099 || isOver(moment)) break;
      if (moment.local !== starts.at(-1)?.local) starts.push(moment);
    }
  } catch (error) {
    if (error instanceof ImportError) throw error;
    if (error !== PAST_THE_END) return "badRule";
  }
  // The first date always counts, even where the rule does not give it.
  return starts[0]?.local === start.local ? starts : [start, ...starts].slice(0, rule.count || undefined);
}

/** The weekdays and rhythm of starts that one of our series would give exactly, all at one time of day. */
export function weeklyPattern(
  starts: string[],
  everyWeeks: number,
): { weekdays: number[]; everyWeeks: 1 | 2 } | undefined {
  const [first, last] = [starts[0], starts.at(-1)];
  if (!first || !last || first === last || (everyWeeks !== 1 && everyWeeks !== 2)) return undefined;
  const weekdays = [...new Set(starts.map((start) => weekdayOf(start.slice(0, 10))))].sort();
  const firstDay = first.slice(0, 10);
  const planned: string[] = [];
  for (
    let monday = addDays(firstDay, 1 - weekdayOf(firstDay));
    monday <= last;
    monday = addDays(monday, 7 * everyWeeks)
  ) {
    planned.push(...weekdays.map((weekday) => addDays(monday, weekday - 1) + first.slice(10)));
  }
  const fits = planned.filter((start) => start >= first && start <= last).join() === starts.join();
  return fits ? { weekdays, everyWeeks } : undefined;
}
