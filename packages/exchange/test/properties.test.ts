import { addDays, setRecord } from "@coach/domain";
import { createEvent } from "@coach/domain/calendar";
import fc from "fast-check";
import { writeScheduleCsv } from "../src/csv";
import { writeCalendar } from "../src/icalendar";
import { openFile, planSchedule, planSquad, readSchedule, readSquad } from "../src/import";
import { ImportError } from "../src/model";
import { CALENDAR_LABELS, CSV_LABELS } from "./labels";
import { Club, calendar, OPTIONS } from "./support";

const optional = (arbitrary) => fc.option(arbitrary, { nil: undefined });
const clockTime = fc.constantFrom("04:05", "09:00", "12:30", "19:00", "23:45");
const text = fc.constantFrom(
  "Süd, Platz 2",
  'Am "Wald"; links',
  "=SUM(A1)",
  "Çınar \\ Łąka",
  "-5 Grad",
  "+49 Halle",
  "@Halle",
);
const opponent = fc.constantFrom(
  "FC Rot-Weiß Lind",
  "TSV Großaue II",
  "St. Mary's, Rovers",
  "SG A / B - C",
  "Camp Hill",
  "1. FC Au",
  "Easter Road",
);
const shared = {
  day: fc.integer({ min: 0, max: 500 }).map((days) => addDays("2026-07-01", days)),
  timing: optional(
    fc.record({ time: clockTime, durationMin: fc.integer({ min: 10, max: 600 }), meetTime: optional(clockTime) }),
  ),
  place: optional(text),
  // In a table, a match with no opponent and the title "@Halle" is a match at Halle.
  title: optional(text.filter((title) => !title.startsWith("@"))),
  cancelled: fc.boolean(),
};
const event = fc.oneof(
  fc.record({ ...shared, type: fc.constantFrom("training", "tournament", "other") }),
  fc.record({
    ...shared,
    type: fc.constant("match"),
    opponent: optional(opponent),
    homeAway: optional(fc.constantFrom("home", "away")),
    competition: optional(fc.constantFrom("Kreisliga A", "County Cup")),
  }),
);
const schedule = fc.uniqueArray(event, {
  minLength: 1,
  maxLength: 12,
  selector: ({ day, timing }) => day + timing?.time,
});
const zone = fc.constantFrom("Europe/Berlin", "Europe/London", "America/New_York", "Australia/Sydney");

function clubWith(events) {
  const club = new Club();
  for (const [index, { timing, cancelled, ...facts }] of events.entries()) {
    club.write(createEvent("team", `e${index}`, { durationMin: 90, ...facts, ...timing }));
    if (cancelled) club.write([setRecord("team", "event", `e${index}`, { status: "cancelled" })]);
  }
  return club;
}

const factsOf = (club) => club.events.map(({ id, importKey, ...facts }) => facts);
const WRITERS = {
  ics: (club, timeZone) =>
    writeCalendar({ team: { ...club.team, timeZone }, events: club.events, labels: CALENDAR_LABELS, now: 0 }),
  "English CSV": (club) => writeScheduleCsv(club.events, {}, CSV_LABELS.en),
  "German CSV": (club) => writeScheduleCsv(club.events, {}, CSV_LABELS.de),
};

describe.each(Object.entries(WRITERS))("%s", (_, write) => {
  test("export then import gives the same events, and importing again changes nothing", () => {
    fc.assert(
      fc.property(schedule, zone, (events, timeZone) => {
        const [ours, theirs] = [clubWith(events), new Club()];
        const file = write(ours, timeZone);
        theirs.import(file, { timeZone });
        expect(factsOf(theirs)).toEqual(factsOf(ours));
        for (const club of [ours, theirs]) {
          expect(club.plan(file, { timeZone }).rows.filter(({ state }) => state !== "unchanged")).toEqual([]);
        }
      }),
      { seed: 11, numRuns: 150 },
    );
  });
});

const SAMPLES = [
  calendar(
    [
      "UID:t|SUMMARY:Training|DTSTART;TZID=Europe/Berlin:20261013T190000|DURATION:PT90M|RRULE:FREQ=WEEKLY;BYDAY=TU,TH;COUNT=9|EXDATE:20261015T170000Z",
      "UID:t|RECURRENCE-ID:20261027T180000Z|DTSTART:20261028T173000",
      "UID:g|SUMMARY:Spiel: FC Au - SV Talheim (1:2)|DTSTART:20261024T103000Z|DTEND:20261024T120000Z",
      "UID:m|SUMMARY:Elternabend|DTSTART:20261001T200000|RRULE:FREQ=MONTHLY;BYDAY=1TH;INTERVAL=2;UNTIL=20270301",
      "SUMMARY:Herbstferien|DTSTART;VALUE=DATE:20261102|DTEND;VALUE=DATE:20261107",
    ],
    ["X-WR-TIMEZONE:Europe/London"],
  ),
  'Datum;Zeit;Dauer;Treffen;Heim;Gast;Ort;Ergebnis\n24.10.2026;10:30;70;9:45;FC Au;SV Talheim;"Süd; 2";1:2\n31/10/26;2-4pm;;;SV Talheim;SG Lind;;\n',
  "Nr,Name,Position,Born\n7,Mia Roth,MID,22.03.2014\n1,Ben Kurz,GK,2013-01-02\n",
];
const damage = fc.record({
  at: fc.nat(),
  cut: fc.nat(6),
  put: fc.oneof(
    fc.uint8Array({ maxLength: 3 }),
    fc.constantFrom('"', ";", "\n", "9", "0", "-", "99999", ":").map((piece) => Buffer.from(piece)),
  ),
});

test("mangled input gives a message or a valid plan, which a second import leaves as it is", async () => {
  await fc.assert(
    fc.asyncProperty(fc.constantFrom(...SAMPLES), fc.array(damage, { maxLength: 5 }), async (sample, damages) => {
      const bytes = [...Buffer.from(sample)];
      for (const { at, cut, put } of damages) bytes.splice(at % bytes.length, cut, ...put);
      for (const [read, plan] of [
        [readSchedule, planSchedule],
        [readSquad, planSquad],
      ]) {
        try {
          const { items } = read(await openFile(Uint8Array.from(bytes)), { ...OPTIONS, team: "SV Talheim" });
          const club = new Club();
          club.apply(plan(items, club));
          expect(plan(items, club).rows.flatMap(({ edits }) => edits)).toEqual([]);
        } catch (error) {
          if (!(error instanceof ImportError)) throw error;
        }
      }
    }),
    { seed: 7, numRuns: 500 },
  );
}, 120_000);
