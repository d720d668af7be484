import { strFromU8, strToU8, Unzip, UnzipInflate, zipSync } from "fflate";
import readExcelFile from "read-excel-file/universal";
import { ImportError, MAX_ROWS } from "../../model";

const MAX_INFLATED_BYTES = 24 * 1024 * 1024;
/** Deflate multiplies by about 1,000 at most, so one step cannot run far past the limit. */
const STEP_BYTES = 2048;
const NEEDED_PART = /^xl\/((_rels|worksheets)\/)?[^/]+\.(xml|rels)$/;
const SHEET_PART = /^xl\/worksheets\//;

function joined(chunks: Uint8Array[]): Uint8Array {
  const whole = new Uint8Array(chunks.reduce((size, chunk) => size + chunk.length, 0));
  let at = 0;
  for (const chunk of chunks) {
    whole.set(chunk, at);
    at += chunk.length;
  }
  return whole;
}

/** Counts what really comes out, since the sizes that a zip states can be false. */
function inflateParts(bytes: Uint8Array): Map<string, Uint8Array> {
  const parts = new Map<string, Uint8Array>();
  let inflated = 0;
  const unzip = new Unzip((file) => {
    if (!NEEDED_PART.test(file.name)) return;
    if ((file.originalSize ?? 0) > MAX_INFLATED_BYTES) throw new ImportError("inflatesTooFar");
    const chunks: Uint8Array[] = [];
    file.ondata = (error, chunk, final) => {
      if (error) throw error;
      inflated += chunk.length;
      chunks.push(chunk);
      if (final) parts.set(file.name, joined(chunks));
    };
    file.start();
  });
  unzip.register(UnzipInflate);
  for (let at = 0; at < bytes.length; at += STEP_BYTES) {
    unzip.push(bytes.subarray(at, at + STEP_BYTES), at + STEP_BYTES >= bytes.length);
    if (inflated > MAX_INFLATED_BYTES) throw new ImportError("inflatesTooFar");
  }
  return parts;
}

/** Drops cells that hold only a style. The reader fills the whole rectangle in use, so that must be small. */
function trimmedSheet(part: Uint8Array): Uint8Array {
  const xml = strFromU8(part)
    .replace(/<(\w+:)?c\b[^<>]*(\/>|><\/(\w+:)?c>)/g, "")
    .replace(/<(\w+:)?row\b[^<>]*(\/>|><\/(\w+:)?row>)/g, "");
  for (const [, column = "", row] of xml.matchAll(/\sr\s?=\s?["']([A-Z]*)([^"'<>]+)["']/g)) {
    if (!(Number(row) <= MAX_ROWS + 1)) throw new ImportError("tooManyRows");
    if (column.length > 2) throw new ImportError("tooManyColumns");
  }
  return strToU8(xml);
}

function cellText(value: unknown): string {
  if (!(value instanceof Date)) return String(value ?? "");
  if (Number.isNaN(value.getTime())) return "";
  // Excel counts in fractions of a day, so 14:00 can come as 13:59:59.999.
  const moment = new Date(Math.round(value.getTime() / 60_000) * 60_000).toISOString();
  const time = moment.slice(11, 16);
  if (moment < "1905") return time;
  return time === "00:00" ? moment.slice(0, 10) : `${moment.slice(0, 10)} ${time}`;
}

/**
 * The Excel reader inflates large parts in a Worker, which Hermes lacks, and sets no limit. So the parts are inflated
 * here and handed over in a zip without compression.
 */
export async function readWorkbook(bytes: Uint8Array): Promise<{ name: string; cells: string[][] }[]> {
  try {
    const parts = inflateParts(bytes);
    if (parts.size === 0 && strFromU8(bytes.subarray(-22, -20)) === "PK") throw new ImportError("notATable");
    const trimmed = [...parts].map(([name, part]) => [name, SHEET_PART.test(name) ? trimmedSheet(part) : part]);
    const sheets = await readExcelFile(zipSync(Object.fromEntries(trimmed), { level: 0 }).buffer);
    return sheets.map(({ sheet, data }) => ({ name: sheet, cells: data.map((row) => row.map(cellText)) }));
  } catch (error) {
    throw error instanceof ImportError ? error : new ImportError("damagedWorkbook");
  }
}
