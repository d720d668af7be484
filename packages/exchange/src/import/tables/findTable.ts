import type { Answers, Column, Field, Question, Sheet, TableRow } from "../../model";
import { cleanText, fold, isPlaceholder } from "../cells/text";

export interface FieldRule {
  field: Field;
  /** Whole headings, folded and with letters and digits only. An earlier pattern beats a later one. */
  headings: RegExp[];
  /** Settles headings with two meanings: "Venue" may hold grounds, or H and A. */
  fits?: (cell: string) => boolean;
}

export interface TableKind {
  /** An earlier rule chooses its column first. */
  rules: FieldRule[];
  /** A heading that only the other kind of list has. It keeps a squad from passing as a schedule of birthdays. */
  otherKind: RegExp;
  /** Whether a row holds data, which headings never do. */
  isData(cells: string[]): boolean;
  /** Fills in what the headings left open, from what the columns hold. */
  guess(fields: (Field | undefined)[], samples: string[][], hasHeadings: boolean): void;
  isUsable(fields: (Field | undefined)[]): boolean;
}

export interface Table {
  name: string;
  /** What stands above the headings. */
  title: string;
  headings: string[];
  columns: Column[];
  rows: TableRow[];
  has(field: Field): boolean;
  headingOf(field: Field): string;
  cell(row: TableRow, field: Field): string;
}

const ROWS_SEARCHED = 30;
const ROWS_SAMPLED = 60;

export function headings(...patterns: string[]): RegExp[] {
  return patterns.map((pattern) => new RegExp(`^(?:${pattern})$`));
}

export function mostly(cells: string[], fits: (cell: string) => boolean): boolean {
  return cells.length > 0 && cells.filter(fits).length >= cells.length / 2;
}

function headingKey(heading: string): string {
  return fold(heading)
    .replace(/(?<=.)[([].*[)\]]/, "")
    .replace(/#/g, "no")
    .replace(/[^a-z0-9]/g, "");
}

function countHeadings({ cells }: TableRow, kind: TableKind): number {
  if (kind.isData(cells)) return 0;
  const keys = new Set(cells.map(headingKey));
  return [...keys].filter((key) => kind.rules.some((rule) => rule.headings.some((name) => name.test(key)))).length;
}

/** The row with most known headings. A single one counts only where no data stands above it. */
function headingIndex(rows: TableRow[], kind: TableKind): number {
  const top = rows.slice(0, ROWS_SEARCHED);
  const counts = top.map((row) => countHeadings(row, kind));
  const most = Math.max(...counts);
  const index = counts.indexOf(most);
  return most > 1 || (most === 1 && !top.slice(0, index).some(({ cells }) => kind.isData(cells))) ? index : -1;
}

function assignFields(names: string[], samples: string[][], kind: TableKind): (Field | undefined)[] {
  const keys = samples.map((_, index) => headingKey(names[index] ?? ""));
  const fields: (Field | undefined)[] = samples.map(() => undefined);
  for (const { field, headings: patterns, fits } of names.length > 0 ? kind.rules : []) {
    if (fields.includes(field)) continue;
    const candidates = patterns.flatMap((pattern) =>
      keys.flatMap((key, index) => (!fields[index] && pattern.test(key) ? index : [])),
    );
    const filled = candidates.find((index) => mostly(samples[index] ?? [], fits ?? Boolean));
    const chosen = filled ?? (fits ? undefined : candidates[0]);
    if (chosen !== undefined) fields[chosen] = field;
  }
  kind.guess(fields, samples, names.length > 0);
  return fields;
}

function tableOf({ name, rows: all }: Sheet, kind: TableKind, byHand?: (Field | undefined)[]): Table {
  const index = headingIndex(all, kind);
  const names = all[index]?.cells ?? [];
  const repeated = names.join();
  // Printed lists repeat their headings on every page.
  const rows = all.slice(index + 1).filter(({ cells }) => cells[0] !== names[0] || cells.join() !== repeated);
  const sampled = rows.slice(0, ROWS_SAMPLED);
  const width = Math.max(names.length, ...sampled.map(({ cells }) => cells.length));
  const dataRows = sampled.filter(({ cells }) => kind.isData(cells));
  const telling = dataRows.length > sampled.length / 3 ? dataRows : sampled;
  const samples = Array.from({ length: width }, (_, column) =>
    telling.map(({ cells }) => cells[column] ?? "").filter((cell) => !isPlaceholder(cell)),
  );
  const firstRow = (all[Math.max(index, 0)]?.cells ?? []).map(headingKey);
  const isOtherKind = firstRow.some((key) => kind.otherKind.test(key));
  const fields = byHand ?? (isOtherKind ? [] : assignFields(names, samples, kind));
  const indexes = new Map(fields.map((field, column) => [field, column]));
  return {
    name,
    title: all
      .slice(0, Math.max(index, 0))
      .flatMap(({ cells }) => cells)
      .join(" "),
    headings: names,
    columns: samples.map(([example = ""], at) => ({ heading: names[at] ?? "", example, field: fields[at] })),
    rows,
    has: (field) => indexes.has(field),
    headingOf: (field) => names[indexes.get(field) ?? -1] ?? "",
    cell: (row, field) => row.cells[indexes.get(field) ?? -1] ?? "",
  };
}

function mended(table: Table, { mends }: Answers): Table {
  if (!mends) return table;
  const rows = table.rows.map((row) => {
    const mend = mends[row.line];
    // Cells beyond the headings are what had shifted the row.
    const width = table.headings.length > 1 ? table.headings.length : undefined;
    return mend && "cells" in mend ? { ...row, cells: mend.cells.slice(0, width).map(cleanText) } : row;
  });
  return { ...table, rows };
}

/** Finds the sheet, the headings and what each column holds. Several sheets that would do are a question. */
export function findTable(sheets: Sheet[], kind: TableKind, answers: Answers): { table: Table; question?: Question } {
  const all = sheets.map((sheet) => ({ sheet, table: tableOf(sheet, kind) }));
  const usable = all.filter(({ table }) => table.rows.length && kind.isUsable(table.columns.map(({ field }) => field)));
  const headed = usable.filter(({ table }) => table.headings.length > 1);
  const candidates = headed.length > 0 ? headed : usable;
  const named = all.find(({ sheet }) => sheet.name === (answers.sheet ?? answers.ageClass));
  const chosen = named ?? candidates[0] ?? (all[0] as (typeof all)[number]);
  const table = mended(answers.fields ? tableOf(chosen.sheet, kind, answers.fields) : chosen.table, answers);
  if (named || candidates.length < 2) return { table };
  return { table, question: { about: "sheet", choices: candidates.map(({ sheet }) => sheet.name) } };
}

/** A separator inside an unquoted cell shifts the rest of its row, which must not be read as if nothing had happened. */
export function shiftedRowTest(table: Table): (row: TableRow) => boolean {
  const isLong = ({ cells }: TableRow): boolean => table.headings.length > 1 && cells.length > table.headings.length;
  // Text that spills over from a last column of no use, such as notes, shifts nothing that is read.
  const lastIsRead = ![undefined, "status"].includes(table.columns[table.headings.length - 1]?.field);
  const isRare = table.rows.filter(isLong).length <= table.rows.length / 2;
  return (row) => table.name === "" && lastIsRead && isRare && isLong(row);
}
