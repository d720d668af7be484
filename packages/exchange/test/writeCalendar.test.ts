import fc from "fast-check";
import ical from "node-ical";
import { writeCalendar } from "../src/icalendar";
import { CALENDAR_LABELS as labels } from "./labels";

const write = (events, timeZone = "Europe/Berlin", name = "SV Talheim") =>
  writeCalendar({ team: { id: "team", name, timeZone }, events, labels, now: 0 });
const readIndependently = (text) => Object.values(ical.sync.parseICS(text)).filter(({ type }) => type === "VEVENT");
const match = {
  id: "a",
  type: "match",
  day: "2027-03-28",
  time: "11:30",
  durationMin: 80,
  status: "planned",
  opponent: "FC Au",
};

test("the home side stands first, and a cancelled event says so twice", () => {
  const [event] = readIndependently(write([{ ...match, homeAway: "away", status: "cancelled", meetTime: "10:45" }]));
  expect(event).toMatchObject({
    uid: "a.team@soccer-coaching-planner",
    summary: "Cancelled: FC Au – SV Talheim",
    status: "CANCELLED",
    description: "Meet at 10:45",
    start: new Date("2027-03-28T09:30Z"),
    end: new Date("2027-03-28T10:50Z"),
  });
});

test("an event with no time takes its whole day", () => {
  expect(write([{ ...match, time: undefined }])).toContain("DTSTART;VALUE=DATE:20270328\r\nDTEND;VALUE=DATE:20270329");
});

test("text stays text, and no line passes 75 bytes", () => {
  const place = `Süd;\r\nEND:VEVENT\rBEGIN:VEVENT\u0000, ${"ö".repeat(120)}`;
  const text = write([{ ...match, place }], "Europe/Berlin", "A\r\nBEGIN:VEVENT");
  expect(readIndependently(text).map(({ location }) => location)).toEqual([
    `Süd;\nEND:VEVENT\nBEGIN:VEVENT , ${"ö".repeat(120)}`,
  ]);
  expect(Math.max(...text.split("\r\n").map((line) => Buffer.byteLength(line)))).toBeLessThanOrEqual(75);
});

test("an independent parser reads the same instants in every zone", () => {
  const zones = fc.constantFrom("Europe/Berlin", "Europe/London", "America/New_York", "Australia/Sydney");
  const days = fc.date({ min: new Date("2024-01-01"), max: new Date("2031-01-01"), noInvalidDate: true });
  fc.assert(
    fc.property(zones, days, fc.constantFrom("04:00", "09:15", "19:00", "23:45"), (timeZone, date, time) => {
      const day = date.toISOString().slice(0, 10);
      const [{ start, end }] = readIndependently(write([{ ...match, day, time }], timeZone));
      expect(start.toLocaleString("sv-SE", { timeZone })).toBe(`${day} ${time}:00`);
      expect(end - start).toBe(80 * 60_000);
    }),
    { seed: 5 },
  );
});
