import { type DayRange, dayFromNumber, dayNumber } from "../time/days";
import { byPrecedence } from "./activeFocus";
import { rangesOverlap } from "./weeks";

/** The piece of a focus period or break that lies in one row of a calendar: a week, or a month of the season. */
export interface Band<Span> extends DayRange {
  span: Span;
  /** In days from the row's first. */
  offset: number;
  length: number;
  /** Whether the span itself begins or ends here, and is not merely cut by the row. */
  opens: boolean;
  closes: boolean;
}

/** Where spans overlap, a day goes to the one that `activeFocusPeriod` would pick. */
export function bandsIn<Span extends DayRange & { id: string }>(spans: Span[], row: DayRange): Band<Span>[] {
  const candidates = spans
    .filter((span) => rangesOverlap(span, row))
    .sort(byPrecedence)
    .map((span) => ({ span, first: dayNumber(span.start), last: dayNumber(span.end) }));
  const rowStart = dayNumber(row.start);
  const rowEnd = dayNumber(row.end);
  const runs: { span: Span; offset: number; length: number }[] = [];
  for (let day = rowStart; day <= rowEnd; day++) {
    const span = candidates.find(({ first, last }) => day >= first && day <= last)?.span;
    const run = runs.at(-1);
    if (run && run.span === span) run.length += 1;
    else if (span) runs.push({ span, offset: day - rowStart, length: 1 });
  }
  return runs.map((run) => {
    const start = dayFromNumber(rowStart + run.offset);
    const end = dayFromNumber(rowStart + run.offset + run.length - 1);
    return { ...run, start, end, opens: start === run.span.start, closes: end === run.span.end };
  });
}
