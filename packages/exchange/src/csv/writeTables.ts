import {
  type AttendanceState,
  attendanceId,
  type EventType,
  type HomeAway,
  type Language,
  type Player,
  type TeamRecords,
} from "@coach/domain";
import type { CalendarEvent } from "@coach/domain/calendar";
import Papa from "papaparse";

// biome-ignore format: in the order of the files
const SCHEDULE_COLUMNS = [
  "date", "time", "duration", "meetTime", "type", "title", "opponent", "homeAway", "competition", "place", "status",
  "scoreFor", "scoreAgainst",
] as const;
const SQUAD_COLUMNS = ["number", "firstName", "lastName", "position", "birthdate"] as const;

type Heading = (typeof SCHEDULE_COLUMNS)[number] | (typeof SQUAD_COLUMNS)[number];
type Cell = string | number | undefined;

export interface CsvLabels {
  language: Language;
  headings: Record<Heading, string>;
  values: Record<EventType | HomeAway | CalendarEvent["status"] | AttendanceState, string>;
}

/**
 * The byte order mark tells Excel that this is UTF-8, and a German Excel splits at semicolons only. Dates are ISO, which
 * every Excel reads alike, and a score takes two cells, since "2-1" would become a date.
 */
function toCsv(rows: Cell[][], { language }: CsvLabels): string {
  const delimiter = language === "de" ? ";" : ",";
  // An Excel that splits at the other separator starts a cell in the middle of a text, quoted or not.
  const inert = (cell: Cell): Cell =>
    typeof cell === "string" ? cell.replace(/([,;\t])(?=[ "]*[=+\-@])/g, "$1'") : cell;
  const quotes = (cell: unknown): boolean => /[,;\t]/.test(String(cell));
  const csv = Papa.unparse(
    rows.map((row) => row.map(inert)),
    { delimiter, quotes, escapeFormulae: /^\s*[=+\-@]|^[\t\r\n]/ },
  );
  return `\ufeff${csv}\r\n`;
}

export function writeScheduleCsv(events: CalendarEvent[], results: TeamRecords["result"], labels: CsvLabels): string {
  const { headings, values } = labels;
  const rows = events.map((event) => {
    const cells = {
      ...results[event.id],
      ...event,
      date: event.day,
      duration: event.time && event.durationMin,
      type: values[event.type],
      homeAway: event.homeAway && values[event.homeAway],
      status: values[event.status],
    };
    return SCHEDULE_COLUMNS.map((column) => cells[column]);
  });
  return toCsv([SCHEDULE_COLUMNS.map((column) => headings[column]), ...rows], labels);
}

export function writeSquadCsv(players: Player[], labels: CsvLabels): string {
  const rows = players.map((player) => SQUAD_COLUMNS.map((column) => player[column]));
  return toCsv([SQUAD_COLUMNS.map((column) => labels.headings[column]), ...rows], labels);
}

/** A row for each player, and a column for each event that has any mark and was not cancelled. */
export function writeAttendanceCsv(
  players: Player[],
  events: CalendarEvent[],
  marks: TeamRecords["attendance"],
  labels: CsvLabels,
): string {
  const { headings, values } = labels;
  const stateOf = (event: CalendarEvent, player: Player): AttendanceState | undefined =>
    marks[attendanceId(event.id, player.id)]?.state;
  const marked = events.filter((event) => event.status !== "cancelled" && players.some((one) => stateOf(event, one)));
  const totals = ["present", "absent", "excused"] as const;
  const rows = players.map((player) => {
    const states = marked.map((event) => stateOf(event, player));
    const counts = totals.map((total) => states.filter((state) => state === total).length);
    return [player.firstName, player.lastName, ...counts, ...states.map((state) => state && values[state])];
  });
  const days = marked.map(({ day, type, opponent }) => `${day} ${opponent ?? values[type]}`);
  return toCsv(
    [[headings.firstName, headings.lastName, ...totals.map((total) => values[total]), ...days], ...rows],
    labels,
  );
}
