import { calendar, eventsOf, read, startsOf } from "./support";

const TRAINING = "UID:t|SUMMARY:Training|DTSTART;TZID=Europe/Berlin:20261013T190000|DURATION:PT90M";

test.each([
  ["DTSTART:20261024T103000Z", [], "12:30"],
  ["DTSTART:20261024T103000", [], "10:30"],
  ["DTSTART:2026-10-24T10:30Z", [], "12:30"],
  ["DTSTART:20261024T103000", ["X-WR-TIMEZONE:Europe/London"], "11:30"],
  ["DTSTART;TZID=America/New_York:20261024T103000", [], "16:30"],
  ['DTSTART;TZID="GMT Standard Time":20261024T103000', [], "11:30"],
  ["DTSTART;TZID=/example.org/2007/Europe/London:20261024T103000", [], "11:30"],
  ["DTSTART;TZID=BST:20261024T103000", ["X-WR-TIMEZONE:Europe/London"], "11:30"],
  ["DTSTART;TZID=Nowhere:20261024T103000", [], "10:30"],
  [
    "DTSTART;TZID=Own zone:20261024T103000",
    "BEGIN:VTIMEZONE|TZID:Own zone|BEGIN:STANDARD|DTSTART:16010101T020000|TZOFFSETFROM:-0400|TZOFFSETTO:-0500|RRULE:FREQ=YEARLY;BYDAY=1SU;BYMONTH=11|END:STANDARD|BEGIN:DAYLIGHT|DTSTART:16010101T020000|TZOFFSETFROM:-0500|TZOFFSETTO:-0400|RRULE:FREQ=YEARLY;BYDAY=2SU;BYMONTH=3|END:DAYLIGHT|END:VTIMEZONE".split(
      "|",
    ),
    "16:30",
  ],
])("%s is read in its zone", (line, head, time) => {
  expect(startsOf(calendar([`SUMMARY:Training|${line}`], head))).toEqual([`2026-10-24 ${time}`]);
});

test("a weekly rule is a series, with its left-out, moved and cancelled days", () => {
  const file = calendar([
    "UID:t|RECURRENCE-ID:20261027T180000Z|DTSTART;TZID=Europe/Berlin:20261028T173000",
    `${TRAINING}|RRULE:FREQ=WEEKLY;BYDAY=TU,TH;UNTIL=20261029T180000Z|EXDATE:20261015T170000Z,20261020T170000Z`,
    "UID:t|RECURRENCE-ID;TZID=Europe/Berlin:20261022T190000|STATUS:CANCELLED",
    "UID:other|SUMMARY:Elternabend|DTSTART;TZID=Europe/Berlin:20261027T190000",
  ]);
  expect(read(file).items[0]).toMatchObject({ kind: "series", weekdays: [2, 4], everyWeeks: 1, end: "2026-10-29" });
  expect(eventsOf(file).map(({ type, day, time, cancelled }) => [type, day, time, cancelled])).toEqual([
    ["training", "2026-10-13", "19:00", undefined],
    ["training", "2026-10-22", "19:00", true],
    ["training", "2026-10-28", "17:30", undefined],
    ["training", "2026-10-29", "19:00", undefined],
    ["other", "2026-10-27", "19:00", undefined],
  ]);
});

test.each([
  ["FREQ=MONTHLY;BYDAY=2TU;COUNT=2", ["2026-10-13 19:00", "2026-11-10 19:00"]],
  ["FREQ=WEEKLY;INTERVAL=3;UNTIL=20261103", ["2026-10-13 19:00", "2026-11-03 19:00"]],
  ["FREQ=DAILY;COUNT=1|RDATE:20261201T170000Z", ["2026-10-13 19:00", "2026-12-01 18:00"]],
  ["FREQ=DAILY;BYMONTH=2;BYMONTHDAY=30", ["2026-10-13 19:00"]],
])("%s gives single events", (rule, starts) => {
  const { items } = read(calendar([`${TRAINING}|RRULE:${rule}`]));
  expect(items.map(({ kind, day, time }) => `${kind} ${day} ${time}`)).toEqual(starts.map((start) => `event ${start}`));
});

test("a weekly rule in UTC shifts with the clocks, so it is no series", () => {
  const file = calendar(["SUMMARY:Training|DTSTART:20261020T170000Z|RRULE:FREQ=WEEKLY;COUNT=2"]);
  expect(read(file).items).toMatchObject([
    { kind: "event", time: "19:00" },
    { kind: "event", time: "18:00" },
  ]);
});

test("an endless rule stops a year after its start or today, whichever is later", () => {
  const file = calendar([`${TRAINING}|RRULE:FREQ=WEEKLY`]);
  expect(startsOf(file).at(-1)).toBe("2027-10-12 19:00");
  expect(startsOf(file, { today: "2027-01-06" }).at(-1)).toBe("2028-01-04 19:00");
});

test("bad events are skipped with their reasons, and the rest is read", () => {
  const { items, skipped } = read(
    calendar([
      "SUMMARY:a|DTSTART:20261013T190000|RRULE:FREQ=SECONDLY",
      "SUMMARY:b|DTSTART:20261013T190000|RRULE:FREQ=SOMETIMES",
      "SUMMARY:c|DTSTART:20261013T190000|RRULE:FREQ=DAILY;INTERVAL=999999999",
      "SUMMARY:d|DTSTART:20260230T190000",
      "SUMMARY:e",
      `${TRAINING}|DESCRIPTION:a line that|was never folded|BEGIN:VALARM|DURATION:PT5M|SUMMARY:Alarm|END:VALARM`,
    ]),
  );
  expect(skipped.map(({ reason }) => reason)).toEqual(["repeatsTooOften", "badRule", "badRule", "badDate", "noDate"]);
  expect(items).toMatchObject([{ type: "training", durationMin: 90 }]);
});

test("many rules together cannot pass the limit", () => {
  const rules = Array.from({ length: 100 }, (_, index) => `UID:${index}|DTSTART:19500101T100000|RRULE:FREQ=DAILY`);
  expect(() => read(calendar(rules))).toThrow("tooManyRows");
});

describe("whole days", () => {
  const span = (title, start, end) => `SUMMARY:${title}|DTSTART;VALUE=DATE:${start}|DTEND;VALUE=DATE:${end}`;

  test("holidays are breaks that end the day before DTEND, and a camp is an event", () => {
    const { items } = read(
      calendar([span("Herbstferien - Bayern", 20261102, 20261107), span("Feriencamp", 20261103, 20261105)]),
    );
    expect(items).toMatchObject([
      { kind: "break", name: "Herbstferien - Bayern", start: "2026-11-02", end: "2026-11-06" },
      { kind: "event", type: "other", day: "2026-11-03", time: undefined },
    ]);
  });

  test("a span that ends on its first day shows that the file's ends are last days", () => {
    const file = calendar([span("Half term", 20261026, 20261030), span("Bank holiday", 20270503, 20270503)]);
    expect(read(file).items.map(({ end }) => end)).toEqual(["2026-10-30", "2027-05-03"]);
  });

  test("every day of a holiday calendar is a break", () => {
    expect(read(calendar([span("Neujahr", 20270101, 20270102)], ["X-WR-CALNAME:Feiertage"])).items[0].kind).toBe(
      "break",
    );
  });
});

test("a higher SEQUENCE replaces an event, and a UID shared by all does not", () => {
  const at = (day, more = "") => `UID:same|SUMMARY:Training|DTSTART:202610${day}T190000${more}`;
  expect(startsOf(calendar([at(14, "|SEQUENCE:2"), at(13, "|SEQUENCE:1")]))).toEqual(["2026-10-14 19:00"]);
  expect(startsOf(calendar([at(13), at(14)]))).toHaveLength(2);
});

test("a calendar that is empty or breaks off is refused", () => {
  expect(() => read(calendar([]))).toThrow("noEvents");
  expect(() => read(calendar([TRAINING]).slice(0, -20))).toThrow("damagedCalendar");
});
