import { type Day, dayFromNumber, weekdayOf } from "@coach/domain";
import type { DateOrder } from "../../model";

/** A date as typed. With no `order`, the cell alone does not say which of `first` and `second` is the day. */
export interface TypedDate {
  first: number;
  second: number;
  order?: DateOrder;
  year?: string;
  weekday?: number;
  /** The last day, where the cell names a span. */
  until?: TypedDate;
  /** What follows the date in its cell, such as a time. */
  rest: string;
}

/** Dates with no year, or with two digits for it, are placed by this. */
export interface YearRule {
  /** The first day of the year in which a date with no year lies. Without it, such a date is not read. */
  from?: Day;
  latestYear: number;
}

// biome-ignore format: a year's months
const MONTHS = [
  "jan(?:uary?)?|jän(?:ner)?", "feb(?:ruary?)?", "mar(?:ch)?|m(?:ä|ae)rz?|mrz", "apr(?:il)?", "ma[yi]", "jun[ei]?",
  "jul[yi]?", "aug(?:ust)?", "sep(?:t|tember)?", "o[ck]t(?:ober)?", "nov(?:ember)?", "de[cz](?:ember)?",
];
const WEEKDAYS = [
  "mo(?:n|nday|ntag)?",
  "tu(?:e|es|esday)?|di(?:e|enstag)?",
  "we(?:d|ds|dnesday)?|mi(?:t|ttwoch)?",
  "th(?:u|ur|urs|ursday)?|do(?:n|nnerstag)?",
  "fr(?:i|iday|e|eitag)?",
  "sa(?:t|turday|m|mstag)?|sonnabend",
  "su(?:n|nday)?|so(?:n|nntag)?",
];
const whole = (names: string): RegExp => new RegExp(`^(?:${names})\\.?,?$`, "i");
const MONTH_NAMES = MONTHS.map(whole);
const WEEKDAY_NAMES = WEEKDAYS.map(whole);

const MONTH = `(${MONTHS.join("|")})(?![a-z])\\.?`;
const DAY = "(\\d{1,2})(?:st|nd|rd|th|\\.)?";
/** The 10 of "24.10. 10-13 Uhr", or the 30 of "26 Oct - 30 Oct". */
const PART_OF_SPAN = `(?<= )\\d\\d[-–]\\d|(?<=- ?)\\d\\d(?:st|nd|rd|th|\\.)? (?:${MONTHS.join("|")})(?![a-z])`;
/** Two digits are a year only where they cannot be the start of a time. */
const YEAR = `((?:19|20)\\d\\d(?!\\d)|(?!${PART_OF_SPAN})\\d\\d(?![\\d:]|\\.\\d| ?(?:[ap]\\.?m|uhr|h)\\b))`;
const LEADING_WEEKDAY = new RegExp(`^(${WEEKDAYS.join("|")})(?![a-z])[.,\\s-]*(?:(?:den|der|the) )?`, "i");
const TRAILING_WEEKDAY = new RegExp(`^\\(?(${WEEKDAYS.join("|")})\\.?\\)?(?=$|,? \\d)`, "i");
const YEAR_FIRST = /^((?:19|20)\d\d)(?:[-/.] ?(\d\d?)[-/.] ?(\d\d?)\.?|(\d\d)(\d\d))(?!\d)/;
const NUMERIC = new RegExp(`^(\\d\\d?) ?([-/.]) ?(\\d\\d?)(?: ?\\2 ?${YEAR}|\\.(?!\\d)|(?![-/.]?\\d|:))`, "i");
const DAY_MONTH = new RegExp(`^${DAY}(?: of)?[-/ ]?${MONTH}(?:[-/, ]*'?${YEAR})?`, "i");
const MONTH_DAY = new RegExp(`^${MONTH}[-/ ]?${DAY}(?!\\d)(?:[-/, ]+'?${YEAR})?`, "i");
/** "02.-06.11.2026" */
const SHORT_RANGE = /^(\d\d?\.) ?[-–] ?(\d\d?\.)(\d\d?\.\d*)/;
/** "26-30 Oct" and "Oct 26-30" */
const DAYS_THEN_MONTH = new RegExp(`^${DAY} ?[-–] ?${DAY} ${MONTH}`, "i");
const MONTH_THEN_DAYS = new RegExp(`^${MONTH} ${DAY}[-–]${DAY}(?![\\d:.]| ?[ap]m)`, "i");
const UNTIL = /^ ?(?:[-–]|bis(?: zum)?|to) ?/i;
/** As likely a time or a score as a date. */
const TWO_NUMBERS = /^\d\d? ?[-.] ?\d\d?$/;
const BULLET = /^[•*–-] |^\d\d?[.)] (?=\d\d?\.\d\d?\.)/;
const EXCEL_SERIAL = /^[2-6]\d{4}([.,]\d+)?$/;
const EXCEL_DAYS_BEFORE_1970 = 25_569;

function numberIn(names: RegExp[], text = ""): number {
  return names.findIndex((name) => name.test(text)) + 1;
}

/** 1 is Monday. */
export function readWeekday(text: string): number | undefined {
  return numberIn(WEEKDAY_NAMES, text) || undefined;
}

function readLeadingDate(text: string): TypedDate | undefined {
  const dayFirst = (found: string[], day?: string, month?: string | number, year?: string): TypedDate => ({
    first: Number(day),
    second: Number(month),
    order: "dmy",
    year,
    rest: text.slice(found[0]?.length),
  });
  let found = YEAR_FIRST.exec(text);
  if (found) return dayFirst(found, found[3] ?? found[5], found[2] ?? found[4], found[1]);
  found = NUMERIC.exec(text);
  // Dots mean day first, wherever they are used.
  if (found) return { ...dayFirst(found, found[1], found[3], found[4]), order: found[2] === "." ? "dmy" : undefined };
  found = DAY_MONTH.exec(text);
  if (found) return dayFirst(found, found[1], numberIn(MONTH_NAMES, found[2]), found[3]);
  found = MONTH_DAY.exec(text);
  return found ? dayFirst(found, found[2], numberIn(MONTH_NAMES, found[1]), found[3]) : undefined;
}

function readSerial(text: string): TypedDate | undefined {
  const serial = Number(text.replace(",", "."));
  const date = readLeadingDate(dayFromNumber(Math.floor(serial) - EXCEL_DAYS_BEFORE_1970));
  return date && { ...date, rest: serial % 1 ? (serial % 1).toFixed(6) : "" };
}

/** Gives each end of a span its month. */
function spelledOut(text: string): string {
  return text
    .replace(SHORT_RANGE, "$1$3 - $2$3")
    .replace(DAYS_THEN_MONTH, "$1 $3 - $2 $3")
    .replace(MONTH_THEN_DAYS, "$1 $2 - $1 $3");
}

function readLastDay(rest: string): TypedDate | undefined {
  if (!UNTIL.test(rest)) return undefined;
  const text = rest.replace(UNTIL, "").replace(LEADING_WEEKDAY, "");
  const date = readLeadingDate(text);
  if (!date || (date.order && date.second > 12)) return undefined;
  return TWO_NUMBERS.test(text.slice(0, text.length - date.rest.length)) ? undefined : date;
}

/** Reads the date that a cell starts with, in English or German. */
export function readTypedDate(cell: string): TypedDate | undefined {
  const text = cell.replace(BULLET, "");
  if (EXCEL_SERIAL.test(text)) return readSerial(text);
  const before = LEADING_WEEKDAY.exec(text);
  const date = readLeadingDate(spelledOut(text.slice(before?.[0].length)));
  if (!date) return undefined;
  const until = readLastDay(date.rest);
  const tail = (until ?? date).rest.replace(/^(T(?=\d)|[\s,:|@–-]+)/, "");
  const after = TRAILING_WEEKDAY.exec(tail);
  const rest = tail.slice(after?.[0].length).replace(/^[\s,]*((at|um|ab) (?=\d))?/i, "");
  return { ...date, weekday: readWeekday(before?.[1] ?? after?.[1] ?? ""), until, rest };
}

export function validDay(year: number, month: number, day: number): Day | undefined {
  const date = new Date(Date.UTC(year, month - 1, day));
  const exists = year >= 1900 && year < 2100 && date.getUTCMonth() === month - 1 && date.getUTCDate() === day;
  return exists ? date.toISOString().slice(0, 10) : undefined;
}

/** Gives nothing for a day that does not exist. */
export function dayOf(date: TypedDate, order: DateOrder, { from, latestYear }: YearRule): Day | undefined {
  const [day, month] = (date.order ?? order) === "dmy" ? [date.first, date.second] : [date.second, date.first];
  if (date.year?.length === 4) return validDay(Number(date.year), month, day);
  if (date.year) return validDay(latestYear - ((latestYear - Number(date.year)) % 100), month, day);
  if (!from) return undefined;
  const fromYear = Number(from.slice(0, 4));
  const year = month >= Number(from.slice(5, 7)) ? fromYear : fromYear + 1;
  const nearby = [year, year + 1, year - 1].map((candidate) => validDay(candidate, month, day));
  return nearby.find((candidate) => candidate && weekdayOf(candidate) === date.weekday) ?? nearby[0];
}
