// The readers as a phone runs them: the builds that Metro picks, and none of the globals that Hermes lacks.
import { openFile, readSchedule } from "@coach/exchange/import";
import { workbook } from "../../../packages/exchange/test/workbook";

const read = async (bytes) =>
  readSchedule(await openFile(bytes), { timeZone: "Europe/Berlin", today: "2026-09-01" }).items;
const codesOf = (text) => [...text].map((letter) => letter.charCodeAt(0));
const TABLE = "Datum;Gegner;Spielstätte\n24.10.2026;TSV Großaue;Sportpark Süd\n31.10.2026;JSG Mühlbach;Am Wäldchen";

test.each([
  ["Windows-1252", Uint8Array.from(codesOf(TABLE))],
  ["UTF-16", new Uint8Array(Uint16Array.from(codesOf(`\ufeff${TABLE}`)).buffer)],
])("reads a table in %s", async (_, bytes) => {
  expect((await read(bytes))[0]).toMatchObject({ opponent: "TSV Großaue", place: "Sportpark Süd" });
});

test("reads a calendar with a weekly rule in a Windows zone", async () => {
  const event = "SUMMARY:Training\nDTSTART;TZID=GMT Standard Time:20261020T180000\nRRULE:FREQ=WEEKLY;COUNT=3";
  const bytes = Uint8Array.from(codesOf(`BEGIN:VCALENDAR\nBEGIN:VEVENT\n${event}\nEND:VEVENT\nEND:VCALENDAR`));
  expect(await read(bytes)).toMatchObject([{ kind: "series", time: "19:00", end: "2026-11-03" }]);
});

test("reads an Excel sheet of over 512 KiB", async () => {
  const rows = Array.from({ length: 4000 }, (_, index) => [46319 + index, 0.5, `Team ${index} of the district`, "H"]);
  expect(await read(workbook({ Plan: [["Date", "Time", "Opponent", "H/A"], ...rows] }))).toHaveLength(4000);
});
