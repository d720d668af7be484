import { weekdayOf } from "@coach/domain";
import type { DateOrder, Question } from "../../model";
import { dayOf, type TypedDate, type YearRule } from "./dates";

export interface DateCell {
  line: number;
  text: string;
  date?: TypedDate;
}

function statedOrder(heading: string): DateOrder | undefined {
  if (/\b(dd?|tt)\W?mm?\b/i.test(heading)) return "dmy";
  return /\bmm?\W?(dd?|tt)\b/i.test(heading) ? "mdy" : undefined;
}

/** Day or month first: told by dates that exist only one way, by weekdays or by the heading, and else asked. */
export function dateOrderOf(cells: DateCell[], heading: string, years: YearRule): DateOrder | Question {
  const votes = { dmy: 0, mdy: 0 };
  let question: Question | undefined;
  for (const { line, text, date } of cells) {
    if (!date || date.order) continue;
    const dmy = dayOf(date, "dmy", years);
    const mdy = dayOf(date, "mdy", years);
    if (dmy === mdy) continue;
    const [fitsDmy, fitsMdy] = [dmy, mdy].map(
      (day) => day && (!dmy || !mdy || !date.weekday || weekdayOf(day) === date.weekday),
    );
    if (Boolean(fitsDmy) !== Boolean(fitsMdy)) votes[fitsDmy ? "dmy" : "mdy"] += 1;
    else if (dmy && mdy) question ??= { about: "dateOrder", line, value: text, readings: { dmy, mdy } };
  }
  // One slip among many does not unsettle the rest.
  if (votes.dmy > 3 * votes.mdy) return "dmy";
  if (votes.mdy > 3 * votes.dmy) return "mdy";
  return statedOrder(heading) ?? question ?? (votes.mdy > votes.dmy ? "mdy" : "dmy");
}
