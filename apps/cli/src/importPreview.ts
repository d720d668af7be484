// Prints what the app's import screen would read from a file. The options are that screen's questions.
import { readFileSync, statSync } from "node:fs";
import { parseArgs } from "node:util";
import { isTimeZone, wallClockAt } from "@coach/domain";
import { openFile, readSchedule, readSquad } from "@coach/exchange/import";
import {
  ImportError,
  type ImportedEvent,
  type ImportedItem,
  MAX_FILE_BYTES,
  type Question,
  type Reading,
  type ReadOptions,
} from "@coach/exchange/model";
import { i18nOptions } from "@coach/i18n";
import i18next from "i18next";

const USAGE =
  "Usage: npm run -s import:preview -- FILE --as schedule|squad [--zone IANA] [--team NAME] [--age-class TEXT] [--dates dmy|mdy] [--sheet NAME]";
const OPTION_FOR = { team: "--team", ageClass: "--age-class", sheet: "--sheet" };
const t = await i18next.init({ ...i18nOptions, lng: "en" });

function fail(message: string): never {
  console.error(message);
  process.exit(1);
}

function readArguments(): { file: string; as: string; options: ReadOptions } {
  const text = { type: "string" } as const;
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { as: text, zone: text, team: text, "age-class": text, dates: text, sheet: text },
  });
  const { as, zone: timeZone = Intl.DateTimeFormat().resolvedOptions().timeZone, dates, team, sheet } = values;
  const [file, extra] = positionals;
  if (!file || extra || (as !== "schedule" && as !== "squad")) fail(USAGE);
  if (dates !== undefined && dates !== "dmy" && dates !== "mdy") fail("--dates takes dmy or mdy.");
  if (!isTimeZone(timeZone)) fail(`"${timeZone}" is not a time zone. Give a name such as Europe/Berlin.`);
  const today = wallClockAt(Date.now(), timeZone).slice(0, 10);
  return { file, as, options: { timeZone, today, team, sheet, dateOrder: dates, ageClass: values["age-class"] } };
}

function ask(question: Question): never {
  if (question.about === "dateOrder") {
    fail(`${t("exchange.question.dateOrder", { ...question })} Answer with --dates dmy or --dates mdy.`);
  }
  const choices = question.choices.map((choice) => `"${choice}"`).join(", ");
  fail(`${t(`exchange.question.${question.about}`)} Answer with ${OPTION_FOR[question.about]}: ${choices}.`);
}

function printable({ kind: _kind, ref: _ref, key: _key, type, day, time, cancelled, ...facts }: ImportedEvent): object {
  const status = cancelled ? "cancelled" : facts.scoreFor === undefined ? "planned" : "done";
  return { type, start: time ? `${day}T${time}` : day, status, ...facts };
}

function report(as: string, { question, items, skipped: rows }: Reading<ImportedItem>): object {
  if (question) ask(question);
  const skipped = rows.map(({ line, text, reason, value }) => ({
    line,
    text,
    reason: t(`exchange.skipped.${reason}`, { value }),
  }));
  if (items.length === 0 && skipped[0]) fail(t("exchange.problem.nothingReadable", skipped[0]));
  const plain = items
    .filter(({ kind }) => kind === "player" || kind === "break")
    .map(({ kind: _kind, ref: _ref, ...fields }) => fields);
  if (as === "squad") return { players: plain, skipped };
  const startOf = ({ day, time = "~" }: ImportedEvent): string => day + time;
  const events = items
    .flatMap((item) =>
      item.kind === "series" ? item.occurrences.flatMap(({ event }) => event ?? []) : item.kind === "event" ? item : [],
    )
    .sort((a, b) => Number(startOf(a) > startOf(b)) - Number(startOf(a) < startOf(b)));
  return { events: events.map(printable), breaks: plain, skipped };
}

try {
  const { file, as, options } = readArguments();
  if (statSync(file).size > MAX_FILE_BYTES) throw new ImportError("tooLarge");
  const source = await openFile(readFileSync(file));
  console.log(JSON.stringify(report(as, (as === "squad" ? readSquad : readSchedule)(source, options)), null, 2));
} catch (error) {
  if (error instanceof ImportError) fail(t(`exchange.problem.${error.code}`));
  // Node's own errors, such as a missing file or an unknown option, have a code and say enough.
  if (error instanceof Error && "code" in error) fail(error.message);
  throw error;
}
