import { addDays, type Day, daysBetween, type HomeAway, wallClockAt } from "@coach/domain";
import { LONGEST_EVENT_DAYS } from "@coach/domain/calendar";
import {
  type DateOrder,
  ImportError,
  type ReadOptions,
  type ScheduleField,
  type SkippedRow,
  type TableRow,
} from "../../model";
import { dateOrderOf } from "../cells/dateOrder";
import { dayOf, readTypedDate, readWeekday, type TypedDate, type YearRule } from "../cells/dates";
import { readScore, type Score } from "../cells/scores";
import { isPlaceholder, remembering } from "../cells/text";
import { clockTime, MEETING, readDuration, readTypedTime, startsWithTime, type TypedTime } from "../cells/times";
import { readTitle, type TitleFacts, TRAILING_TIME } from "../names/titles";
import {
  isBye,
  looksLikeClub,
  namesBreak,
  namesCompetition,
  readSide,
  readYesNo,
  statesCancelled,
  typeNamedIn,
} from "../names/words";
import { type Entries, type Entry, skip } from "../schedule/entry";
import { shiftedRowTest, type Table } from "./findTable";

type Cells = (field: ScheduleField) => string;
type Timing = Pick<Entry, "day" | "time" | "durationMin" | "meetTime">;

/** Running numbers start again in every list, so they identify nothing. */
const SHORTEST_KEY = 6;
const LONGEST_LEAD_MIN = 180;
const ONE_SIDE = /^(vs?\.?|at|gegen|bei) |^@| [[(](h|a|home|away|heim|ausw\S+)[\])]/i;

/** Where the year starts for dates that have none: the season in the title, or else the team's. */
function yearRule({ title, name }: Table, { seasonStart, today }: ReadOptions): YearRule {
  const season = /\b(20\d\d) ?[/–-] ?(20)?\d\d\b(?![/-])/.exec(`${title} ${name}`);
  return { from: season ? `${season[1]}-07-01` : (seasonStart ?? addDays(today, -150)), latestYear: 2069 };
}

function timeIn(cell: string): TypedTime | undefined {
  const date = readTypedDate(cell);
  return readTypedTime(date?.year ? date.rest : cell);
}

/** A time of day, or how long before the start: "30", "45 min" or "00:30". */
function meetingOf(cell: string, heading: string, start: number): number | undefined {
  const inMinutes = /^\d+ ?min|^(15|[2-9]\d)$/i.test(cell) || (/min/i.test(heading) && /^\d+$/.test(cell));
  const minutes = inMinutes ? Number.parseInt(cell, 10) : timeIn(MEETING.exec(cell)?.[1] ?? cell)?.start;
  if (!minutes) return undefined;
  return inMinutes || minutes <= LONGEST_LEAD_MIN ? start - Math.min(minutes, LONGEST_LEAD_MIN) : minutes;
}

function timingOf(day: Day, time: TypedTime | undefined, cell: Cells, table: Table, timeZone: string): Timing {
  // Lists give midnight for a kick-off that is not set.
  if (!time || (time.start % 1440 === 0 && time.offset === undefined)) return { day };
  const end = time.end ?? (cell("endTime") ? timeIn(cell("endTime")) : undefined)?.start;
  const length = end === undefined ? 0 : (end - time.start + 1440) % 1440;
  const meet = meetingOf(cell("meetTime"), table.headingOf("meetTime"), time.start);
  const start =
    time.offset === undefined
      ? `${day}T${clockTime(time.start)}`
      : wallClockAt(Date.parse(day) + (time.start - time.offset) * 60_000, timeZone);
  return {
    day: start.slice(0, 10),
    time: start.slice(11),
    durationMin: readDuration(cell("duration")) ?? (length || undefined),
    meetTime: meet === undefined ? undefined : clockTime(meet),
  };
}

function sideOf(cell: Cells, table: Table): HomeAway | undefined {
  const stated =
    readSide(cell("homeAway")) ?? readSide(cell("place")) ?? readSide(cell("type").length > 1 ? cell("type") : "");
  // Some lists have a column each for home and away, and put a cross in one.
  if (readYesNo(cell("away"))) return "away";
  // Under "Home or away", N is a neutral ground and not a no.
  const yes = /away|ausw|\//i.test(table.headingOf("homeAway")) ? undefined : readYesNo(cell("homeAway"));
  return stated ?? (yes === undefined ? undefined : yes ? "home" : "away");
}

function scoreOf(cell: Cells, namesBothSides: boolean): Score | undefined {
  const pair = (first: ScheduleField, second: ScheduleField, order: Score["order"]): Score | undefined => {
    const score = cell(first) && cell(second) ? readScore(`${cell(first)}-${cell(second)}`, true) : undefined;
    return score && { ...score, order };
  };
  return (
    pair("scoreFor", "scoreAgainst", "ours") ??
    pair("homeScore", "awayScore", "home") ??
    readScore(cell("score"), namesBothSides, cell("outcome"))
  );
}

/** Hand-kept lists put "Training", "Half term" or "@ Hill Town" where the opponent goes. */
function factsOfOpponent(text: string, isMatch = false): TitleFacts {
  if (ONE_SIDE.test(text)) return readTitle(text);
  const type = typeNamedIn(text);
  const isNoTeam = !isMatch && !looksLikeClub(text) && ((type && type !== "match") || namesBreak(text));
  return isNoTeam ? { title: text, type } : { title: "", type: "match", opponent: text };
}

function factsOf(cell: Cells, looseText: string): TitleFacts {
  const [home, away, typeText] = [cell("home"), cell("away"), cell("type")];
  const stated = typeText ? typeNamedIn(typeText) : undefined;
  const isGame = stated !== "training" && stated !== "other";
  // "Cup" in a type column is a cup tie wherever an opponent is named.
  const isTournament = stated === "tournament" && !namesCompetition(typeText);
  const title = cell("title") || looseText;
  if (home && away && isGame) return { title, type: "match", pairings: [{ home, away }] };
  if (cell("opponent") && isGame && !isTournament) {
    const hasSide = readSide(cell("homeAway")) && !/training|practice|turnier|tournament/i.test(cell("opponent"));
    const facts = factsOfOpponent(cell("opponent"), stated === "match" || Boolean(hasSide));
    return { ...facts, title: facts.type === "match" ? title : facts.title };
  }
  const lone = home || away;
  if (lone && isGame && !title && factsOfOpponent(lone).opponent && stated !== "tournament") {
    // The other side is not known yet, as in a cup draw.
    return { title, type: "match", pairings: [{ home, away }] };
  }
  const facts = readTitle(title || cell("opponent") || lone);
  if (!isGame || isTournament) return { title: facts.title, cancelled: facts.cancelled, type: stated };
  const type = facts.type === "match" && (facts.pairings || facts.opponent) ? "match" : (stated ?? facts.type);
  return { ...facts, type, title: facts.title || (stated ? "" : typeText) };
}

function entryOf(
  row: TableRow,
  date: TypedDate,
  day: Day,
  lastDay: Day | undefined,
  table: Table,
  timeZone: string,
): Entry | SkippedRow {
  // With no time before it, "Treffen 19:00" is the event itself.
  const meeting = startsWithTime(date.rest) ? MEETING.exec(date.rest) : null;
  const rest = date.rest.slice(0, meeting?.index);
  const cell: Cells = (field) => {
    const text = table.cell(row, field) || (field === "meetTime" && meeting?.[1]) || "";
    return text && isPlaceholder(text) ? "" : text;
  };
  const origin = { line: row.line, text: rowText(row, table) };
  const restIsTime = startsWithTime(rest) || /^(0\.\d+|\d{4})$/.test(rest);
  const isOneCell = row.cells.length <= 2 && !table.has("title");
  const trailingTime = isOneCell ? TRAILING_TIME.exec(rest)?.[1] : undefined;
  const timeText = cell("time") || (restIsTime ? rest : (trailingTime ?? ""));
  const time = timeText ? timeIn(timeText) : undefined;
  if (!time && /\d/.test(timeText || (/^\d+:/.exec(rest)?.[0] ?? ""))) return skip(origin, "badTime", timeText || rest);

  // With no headings and no column of teams, the time's column holds the rest of a typed line.
  const isTypedLine = isOneCell || (table.headings.length === 0 && !table.has("opponent") && !table.has("home"));
  const afterTime = isTypedLine ? (time?.rest ?? timeText) : "";
  const facts = factsOf(cell, isOneCell && rest && !restIsTime ? rest : afterTime);
  if (isBye(cell("type"))) return skip(origin, "bye");
  const isFixture = Boolean(facts.opponent || (facts.pairings && facts.type === "match"));
  const timing = timingOf(day, time, cell, table, timeZone);
  const isBreak = !isFixture && !timing.time && namesBreak(`${facts.title} ${cell("type")}`);
  const days = lastDay ? daysBetween(day, lastDay) + 1 : 1;
  // A match's two dates are the weekend in which it is to be played.
  const isCamp = !isFixture && !timing.time && facts.type !== "training" && days > 1 && days <= LONGEST_EVENT_DAYS;
  const homeAway = sideOf(cell, table) ?? facts.homeAway;
  const flagged = /cancel|abgesagt/i.test(table.headingOf("status")) && readYesNo(cell("status"));
  const marks = [cell("status"), cell("score"), `${cell("homeScore")}-${cell("awayScore")}`, timeText];
  return {
    ...origin,
    ...facts,
    ...timing,
    ...(isCamp && { durationMin: days * 1440 }),
    type: facts.type ?? (homeAway && !facts.title ? "match" : undefined),
    homeAway,
    // One column often holds "Home" in some rows and a ground in others.
    place: [cell("place"), cell("homeAway")].find(
      (text) => text && !readSide(text) && readYesNo(text) === undefined && !/^neutral$/i.test(text),
    ),
    competition:
      cell("competition") || facts.competition || (namesCompetition(cell("type")) ? cell("type") : undefined),
    ageClass: cell("ageClass") || facts.ageClass,
    cancelled: facts.cancelled || flagged || marks.some((mark) => mark && statesCancelled(mark)) || undefined,
    score: scoreOf(cell, Boolean(facts.pairings)) ?? facts.score,
    key: cell("key").length >= SHORTEST_KEY && !/e\+/i.test(cell("key")) ? cell("key") : undefined,
    breakEnd: isBreak ? (days > 1 ? lastDay : day) : undefined,
  };
}

/** Only columns that we read, so that no referee's name or phone number shows up in a message. */
function rowText(row: TableRow, table: Table): string {
  const shown = (["date", "time", "home", "away", "opponent", "title"] as const).map((field) => table.cell(row, field));
  return shown.filter(Boolean).join(" · ") || (row.cells.find(Boolean) ?? "");
}

export function tableEntries(table: Table, options: ReadOptions): Entries {
  if (!table.has("date")) throw new ImportError("noDateColumn");
  const years = yearRule(table, options);
  const readDate = remembering(readTypedDate);
  const dateCells = table.rows.map((row) => {
    const text = table.cell(row, "date");
    const date = readDate(text);
    const weekday = table.has("weekday") ? readWeekday(table.cell(row, "weekday")) : undefined;
    return { row, line: row.line, text, date: date && weekday ? { ...date, weekday } : date };
  });
  const order: DateOrder | Entries["question"] =
    options.dateOrder ?? dateOrderOf(dateCells, table.headingOf("date"), years);
  if (typeof order === "object") return { entries: [], skipped: [], question: order };

  const result: Entries = { entries: [], skipped: [] };
  const isShifted = shiftedRowTest(table);
  for (const { row, line, text, date } of dateCells) {
    const day = date && dayOf(date, order, years);
    const end = readDate(table.cell(row, "endDate")) ?? date?.until;
    const read =
      date && day && !isShifted(row)
        ? entryOf(row, date, day, end && dayOf(end, order, years), table, options.timeZone)
        : skip({ line, text: rowText(row, table) }, day ? "extraCells" : /\d/.test(text) ? "badDate" : "noDate", text);
    if ("reason" in read) result.skipped.push({ ...read, cells: row.cells });
    else result.entries.push(read);
  }
  return result;
}
