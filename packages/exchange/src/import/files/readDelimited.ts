import Papa from "papaparse";

const SEPARATORS = ["\t", ";", "|", ","];
const SAMPLE_ROWS = 60;
/** Never occurs, so it switches quoting off or keeps a line in one piece. */
const NO_CHARACTER = "\uffff";

function parse(text: string, delimiter: string, more?: Papa.ParseConfig): Papa.ParseResult<string[]> {
  return Papa.parse<string[]>(text, { delimiter, newline: "\n", ...more });
}

/** The separator that splits most rows. The library's own guess is misled by title rows and by commas in names. */
function separatorOf(text: string): string | undefined {
  const sample = text.slice(0, 20_000);
  const scored = SEPARATORS.map((separator) => {
    const widths = parse(sample, separator, { preview: SAMPLE_ROWS }).data.map((row) => row.length);
    // Free text often holds a comma, and seldom one of the others.
    const weight = separator === "," ? 1 : 1.5;
    return { separator, score: weight * widths.reduce((sum, width) => sum + Math.min(width - 1, 2), 0) };
  });
  const best = scored.reduce((a, b) => (b.score > a.score ? b : a));
  return best.score > 0 ? best.separator : undefined;
}

/** A stray quote would swallow every row after it, so here each line stands alone. */
function parseLineByLine(text: string, separator: string): string[][] {
  return text.split("\n").map((line) => {
    const quoted = parse(line, separator);
    if (quoted.errors.length === 0) return quoted.data[0] ?? [];
    return line.split(separator).map((cell) => cell.replace(/^"|"$/g, ""));
  });
}

/** CSV with any usual separator, or columns lined up with spaces. */
export function readDelimited(raw: string): string[][] {
  const lines = raw.replace(/\r+\n?/g, "\n").replace(/^\ufeff+/, "");
  const stated = /^"?sep=(.)"?\n/i.exec(lines);
  const body = stated ? lines.slice(stated[0].length - 1) : lines;
  const separator = stated?.[1] ?? separatorOf(body);
  if (!separator) {
    return parseLineByLine(body, NO_CHARACTER).map(([line = ""]) => line.trim().split(/ {2,}/));
  }
  // People type a space after the separator, which would turn the next quote into text.
  const text = body.replace(
    new RegExp(`(^|[${separator.replace(/[\\\]^]/, "\\$&")}]) {1,40}"(?=[^\\s"])`, "gm"),
    '$1"',
  );
  const { data, errors } = parse(text, separator);
  const rows = errors.length === 0 ? data : parseLineByLine(text, separator);
  // Spreadsheets keep text from being read as a formula or a number with a leading ' or with ="…".
  return rows.map((row) => row.map((cell) => cell.replace(/^'(?=[=+\-@])|^="(.*)"$/, "$1")));
}
