import { legacyHookDecode } from "@exodus/bytes/encoding-lite.js";
import chardet from "chardet";
import { ImportError, type ImportProblem, MAX_FILE_BYTES, MAX_ROWS, type Sheet, type Source } from "../../model";
import { cleanText } from "../cells/text";
import { readDelimited } from "./readDelimited";
import { readWorkbook } from "./readWorkbook";

const MAX_COLUMNS = 256;
/** The headings come on top of the limit. */
const MAX_LINES = MAX_ROWS + 1;
const CALENDAR = /^\W*BEGIN:V(CALENDAR|EVENT)/im;

/** Files that coaches may pick by mistake, by how they begin. */
const REFUSED_STARTS: [RegExp, ImportProblem][] = [
  [/^ÐÏ.à/, "oldExcel"],
  [/^(%PDF|.PNG|ÿØÿ|GIF8|RIFF|\{\\rtf|.{1,4}ftyp)/, "notATable"],
  [/^\W*<(!doctype|html|head|table|\?xml)/i, "webPage"],
];

function countLines(bytes: Uint8Array): number {
  let lines = 0;
  for (let at = bytes.indexOf(10); at >= 0; at = bytes.indexOf(10, at + 1)) lines += 1;
  return lines;
}

function toSheet(name: string, cells: string[][]): Sheet {
  const rows = cells
    .map((row, index) => ({ line: index + 1, cells: row.map(cleanText) }))
    .filter((row) => row.cells.some(Boolean));
  if (rows.length > MAX_LINES) throw new ImportError("tooManyRows");
  for (const row of rows) {
    while (row.cells.at(-1) === "") row.cells.pop();
    if (row.cells.length > MAX_COLUMNS) throw new ImportError("tooManyColumns");
  }
  return { name, rows };
}

function toTable(sheets: Sheet[]): Source {
  const filled = sheets.filter(({ rows }) => rows.length > 0);
  if (filled.length === 0) throw new ImportError("empty");
  return { kind: "table", sheets: filled };
}

/** Opens pasted rows or a pasted calendar. */
export function openText(text: string): Source {
  if (text.length > MAX_FILE_BYTES) throw new ImportError("tooLarge");
  const start = text.slice(0, 1000);
  if (CALENDAR.test(start)) return { kind: "calendar", text };
  if ((start.match(/[^\P{Cc}\t\r\n]/gu)?.length ?? 0) > start.length / 20) throw new ImportError("notATable");
  if (text.split(/\r{0,2}\n|\r/, MAX_LINES + 2).length > MAX_LINES + 1) throw new ImportError("tooManyRows");
  return toTable([toSheet("", readDelimited(text))]);
}

/** Tells a file's kind by its content, since phones often hand files over without their extension. */
export async function openFile(bytes: Uint8Array): Promise<Source> {
  if (bytes.length > MAX_FILE_BYTES) throw new ImportError("tooLarge");
  if (bytes[0] === 0x50 && bytes[1] === 0x4b && (bytes[2] ?? 9) < 9) {
    return toTable((await readWorkbook(bytes)).map(({ name, cells }) => toSheet(name, cells)));
  }
  // Decoding is the slowest step, so whatever can be refused without it is refused first.
  const start = String.fromCharCode(...bytes.subarray(0, 1000).filter(Boolean));
  const refusal = REFUSED_STARTS.find(([pattern]) => pattern.test(start));
  if (refusal) throw new ImportError(refusal[1]);
  if (!CALENDAR.test(start) && countLines(bytes) > MAX_LINES) throw new ImportError("tooManyRows");

  let text: string;
  try {
    text = legacyHookDecode(bytes, chardet.detect(bytes) ?? undefined);
  } catch {
    throw new ImportError("unknownEncoding");
  }
  return openText(text);
}
