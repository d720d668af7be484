import type { Sheet, TableRow } from "../../model";
import { findTable } from "../tables/findTable";
import { FOOTER, isName, readPosition, squadTable } from "./squadTable";

const atEnd = (detail: string): RegExp => new RegExp(`[ :–(*-]+(?:geb\\. ?|born )?(${detail})\\)?$`, "u");
const BIRTHDATE = atEnd("\\d\\d?[./]\\d\\d?[./]\\d{2,4}|\\d{4}-\\d\\d-\\d\\d");
const YEAR = atEnd("(?:19|20)\\d\\d");
const NUMBER = atEnd("#?\\d\\d?");
const POSITION = atEnd("\\p{Lu}{2,3}|(?<=\\()\\p{L}{3,}");
const EMOJI = /[\u2600-\u27bf\u2b50\u{1f000}-\u{1faff}]|\ufe0f|\u200d/gu;
const LEAST_NAMES_IN_A_LINE = 3;

/** A line's name, number, position and birthdate. */
function cellsOf(line: string, takesYears: boolean): string[] {
  let name = line.replace(EMOJI, "").trim();
  const take = (detail: RegExp, fits: (text: string) => unknown = Boolean): string => {
    const found = detail.exec(name);
    if (!found?.[1] || !fits(found[1])) return "";
    name = name.slice(0, found.index);
    return found[1];
  };
  let [number, position, born] = ["", "", ""];
  // They come in any order, and each round takes at least the last one.
  for (let round = 0; round < 3; round += 1) {
    born ||= take(BIRTHDATE) || (takesYears ? take(YEAR) : "");
    position ||= take(POSITION, (text) => /\p{Ll}/u.test(name) && readPosition(text));
    number ||= take(NUMBER);
  }
  return [name, number, position, born];
}

function inColumns(rows: TableRow[]): TableRow[] {
  // A year on a single line belongs to a title.
  const takesYears = rows.filter(({ cells: [text = ""] }) => YEAR.test(text)).length > rows.length / 2;
  const split = rows.map(({ cells: [text = ""] }) => (FOOTER.test(text) ? [text] : cellsOf(text, takesYears)));
  const used = [0, 1, 2, 3].filter((column) => split.some((cells) => cells[column]));
  return rows.map((row, index) => {
    const cells = used.map((column) => split[index]?.[column] ?? "");
    return { ...row, cells: cells.slice(1).some(Boolean) ? cells : cells.slice(0, 1) };
  });
}

/** A list as it is typed into a chat becomes a table: "Mia Roth 7 22.03.2018" a line, or "Mia, Ben, Leo" in one. */
export function asTable(sheet: Sheet): Sheet {
  const { name, rows } = sheet;
  if (name || findTable([sheet], squadTable, {}).table.headings.length > 0) return sheet;
  if (rows.every(({ cells }) => cells.length === 1)) return { name, rows: inColumns(rows) };
  const names = (rows.length === 1 && rows[0]?.cells) || [];
  const isEnumeration =
    names.length >= LEAST_NAMES_IN_A_LINE && names.every((cell) => isName(cell) && !readPosition(cell));
  return isEnumeration ? { name, rows: names.map((cell, index) => ({ line: index + 1, cells: [cell] })) } : sheet;
}
