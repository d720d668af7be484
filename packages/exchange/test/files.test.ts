import { strToU8, zipSync } from "fflate";
import { openFile, readSchedule } from "../src/import";
import { OPTIONS } from "./support";
import { workbook } from "./workbook";

const readFile = async (bytes, options = {}) => readSchedule(await openFile(bytes), { ...OPTIONS, ...options });
const HEADINGS = ["Datum", "Zeit", "Gegner", "H/A", "Ergebnis"];
const TEXT = "Datum;Gegner;Spielstätte\r\n24.10.2026;TSV Großaue;Sportpark Süd\r\n31.10.2026;JSG Mühlbach;Am Wäldchen";

test.each([
  ["UTF-8", Buffer.from(TEXT)],
  ["UTF-8 with a mark", Buffer.from(`\ufeff${TEXT}`)],
  ["UTF-16", Buffer.from(`\ufeff${TEXT}`, "utf16le")],
  ["Windows-1252", Buffer.from(TEXT, "latin1")],
])("reads %s", async (_, bytes) => {
  expect((await readFile(bytes)).items[0]).toMatchObject({ opponent: "TSV Großaue", place: "Sportpark Süd" });
});

test("reads Excel's dates and times, and a score that Excel took for a time", async () => {
  const file = workbook({
    Info: [["Stand: Oktober"]],
    Plan: [HEADINGS, [46319, 0.583333333, "Au", "A", 1 / 24 + 3 / 1440]],
  });
  expect((await readFile(file)).items).toMatchObject([
    { day: "2026-10-24", time: "14:00", scoreFor: 3, scoreAgainst: 1 },
  ]);
});

test("asks which sheet where several would do", async () => {
  const file = workbook({ U11: [HEADINGS, [46319, "", "Au"]], U13: [HEADINGS, [46319, "", "Lind"]] });
  expect((await readFile(file)).question).toEqual({ about: "sheet", choices: ["U11", "U13"] });
  expect((await readFile(file, { sheet: "U13" })).items).toMatchObject([{ opponent: "Lind" }]);
});

test("reads a sheet of over 512 KiB without a Worker, which Hermes lacks", async () => {
  const rows = Array.from({ length: 4000 }, (_, index) => [46319 + index, 0.5, `Team ${index} of the district`, "H"]);
  const worker = jest.spyOn(require("node:worker_threads"), "Worker");
  expect((await readFile(workbook({ Plan: [HEADINGS, ...rows] }))).items).toHaveLength(4000);
  expect(worker).not.toHaveBeenCalled();
});

test("a small zip that inflates hugely is refused, even if it states a small size", async () => {
  const file = Buffer.from(workbook({ Plan: " ".repeat(26_000_000) }));
  await expect(openFile(file)).rejects.toThrow("inflatesTooFar");
  // In a part's header, its size stands eight bytes before its name.
  file.writeUInt32LE(100, file.indexOf("xl/worksheets/sheet0.xml") - 8);
  await expect(openFile(file)).rejects.toThrow("inflatesTooFar");
});

test.each([
  ["tooLarge", () => new Uint8Array(5 * 1024 * 1024 + 1)],
  ["tooManyRows", () => Buffer.from(`Date,Opponent\n${"2026-10-24,Au\n".repeat(20_001)}`)],
  ["tooManyRows", () => workbook({ Plan: '<row r="900000"><c r="A900000"><v>1</v></c></row>' })],
  ["tooManyColumns", () => workbook({ Plan: '<row r="1"><c r="XFD1"><v>1</v></c></row>' })],
  ["empty", () => new Uint8Array()],
  ["empty", () => Buffer.from(";;\r\n")],
  ["notATable", () => Buffer.from("%PDF-1.7")],
  ["notATable", () => zipSync({ "word/document.xml": strToU8("<w/>") })],
  ["oldExcel", () => Buffer.from("d0cf11e0a1b11ae1", "hex")],
  ["webPage", () => Buffer.from("<!DOCTYPE html><title>Sign in</title>")],
  ["damagedWorkbook", () => workbook({ Plan: [HEADINGS] }).slice(0, 400)],
])("refuses with %s", async (code, make) => {
  await expect(openFile(make())).rejects.toThrow(code);
});
