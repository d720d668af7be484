import {
  type Answers,
  type Column,
  ImportError,
  type ImportedPlayer,
  type Reading,
  type ReadOptions,
  type SkippedRow,
  type Source,
  type TableRow,
} from "../../model";
import { dateOrderOf } from "../cells/dateOrder";
import { dayOf, readTypedDate } from "../cells/dates";
import { fold, isPlaceholder } from "../cells/text";
import { findTable, shiftedRowTest, type Table } from "../tables/findTable";
import { FOOTER, isName, namesStaff, readPosition, readShirtNumber, squadTable } from "./squadTable";
import { asTable } from "./typedList";

type Name = Pick<ImportedPlayer, "firstName" | "lastName" | "number">;

const PARTICLE = /^(von|van|vom|zu|de[rnl]?|d[aiu]|dos|la|le|el|al|ter|ten|bin)$/i;
const TOTAL = /^((grand )?totals?|sum|(gesamt)?(summe|anzahl)|(ins)?gesamt)( players| spieler(innen)?)?:?$/i;

/** Drops marks such as "(m)" or "(C)". */
function bareName(cell: string): string {
  return isPlaceholder(cell) || /^not applicable$/i.test(cell)
    ? ""
    : cell.replace(/ ?\([^()]*\)|^\*+(?! )|\*+$/g, "").trim();
}

function splitName(cell: string, familyNameFirst: boolean): Name {
  const [, digits, text = ""] = /^(?:#?(\d{1,2})(?: [-–])? |\d+[.)] |[-•*] )?(.*)$/.exec(cell) ?? [];
  const number = digits === undefined ? undefined : Number(digits);
  const [before = "", after] = text.split(/ ?, ?/);
  if (after) return { firstName: after, lastName: before, number };
  const words = before.split(" ");
  if (familyNameFirst && words.length > 1) return { firstName: words.pop() ?? "", lastName: words.join(" "), number };
  const particle = words.findIndex((word, index) => index > 0 && PARTICLE.test(word));
  const cut = particle > 0 ? particle : Math.max(words.length - 1, 1);
  return { firstName: words.slice(0, cut).join(" "), lastName: words.slice(cut).join(" "), number };
}

function nameIn(row: TableRow, table: Table): Name {
  const [firstName = "", lastName = "", fullName = ""] = (["firstName", "lastName", "fullName"] as const).map((field) =>
    bareName(table.cell(row, field)),
  );
  // A column headed "Surname" may yet hold "Roth, Mia".
  if (!firstName && lastName.includes(",")) return splitName(lastName, false);
  if (firstName || lastName) return { firstName, lastName };
  return splitName(fullName, /^(nach|last|sur)?name\W.*(vor|first)/i.test(table.headingOf("fullName")));
}

function unreadCells(row: TableRow, table: Table, player: ImportedPlayer): ImportedPlayer["unread"] {
  const unread = (["number", "position", "birthdate"] as const)
    .map((field) => ({ field, value: table.cell(row, field) }))
    .filter(({ field, value }) => player[field] === undefined && !isPlaceholder(value));
  return unread.length > 0 ? unread : undefined;
}

export function readSquad(source: Source, options: ReadOptions): Reading<ImportedPlayer> {
  if (source.kind === "calendar") throw new ImportError("noNameColumn");
  const { table, question } = findTable(source.sheets.map(asTable), squadTable, options);
  if (question) return { question, items: [], skipped: [] };
  if (!squadTable.isUsable(table.columns.map(({ field }) => field))) throw new ImportError("noNameColumn");

  const years = { latestYear: Number(options.today.slice(0, 4)) };
  const dateCells = table.rows.map((row) => {
    const text = table.cell(row, "birthdate");
    return { row, line: row.line, text, date: readTypedDate(text) };
  });
  const order = options.dateOrder ?? dateOrderOf(dateCells, table.headingOf("birthdate"), years);
  if (typeof order === "object") return { question: order, items: [], skipped: [] };

  const items: ImportedPlayer[] = [];
  const skipped: SkippedRow[] = [];
  const seen = new Set<string>();
  const isShifted = shiftedRowTest(table);
  const usuallyFilled = table.rows.filter(({ cells }) => cells.length > 1).length > table.rows.length / 2;
  for (const { row, line, text: dateText, date } of dateCells) {
    const name = nameIn(row, table);
    const text = `${name.firstName} ${name.lastName}`.trim();
    const birthdate = date && dayOf(date, order, years);
    const number = readShirtNumber(table.cell(row, "number")) ?? name.number;
    const identity = `${fold(text)}/${birthdate}/${number}`;
    const isHeading =
      usuallyFilled &&
      row.cells.length === 1 &&
      (FOOTER.test(text) || text.startsWith("#") || Boolean(readPosition(text) && !(name.firstName && name.lastName)));
    // A year alone is what many youth lists give, and is no mistake.
    const isBadDate = birthdate ? birthdate > options.today : /\d/.test(dateText) && !/^\d{4}$/.test(dateText);
    const origin = { line, text, cells: row.cells };
    if (!isName(text) || isHeading || TOTAL.test(text))
      skipped.push({ ...origin, text: text || (row.cells[0] ?? ""), reason: "noName" });
    else if (namesStaff(`${table.cell(row, "role")} ${table.cell(row, "position")}`))
      skipped.push({ ...origin, reason: "notAPlayer" });
    else if (isShifted(row)) skipped.push({ ...origin, reason: "extraCells" });
    else if (isBadDate) skipped.push({ ...origin, reason: "badDate", value: dateText });
    else if (seen.has(identity)) skipped.push({ ...origin, reason: "duplicate" });
    else {
      seen.add(identity);
      const position = readPosition(table.cell(row, "position"));
      const player: ImportedPlayer = { kind: "player", ref: String(line), ...name, number, position, birthdate };
      items.push({ ...player, unread: unreadCells(row, table, player) });
    }
  }
  if (items.length + skipped.length === 0) throw new ImportError("noPlayers");
  return { items, skipped };
}

export function squadColumns(source: Source, answers: Answers): Column[] {
  return source.kind === "table" ? findTable(source.sheets.map(asTable), squadTable, answers).table.columns : [];
}
