import { correctSeries, planSchedule } from "../src/import";
import { Club, calendar, read, readPlayers } from "./support";

const WEEKLY = "UID:t|SUMMARY:Training|DTSTART:20261013T190000|DURATION:PT90M|RRULE:FREQ=WEEKLY;COUNT=6";
const startsIn = (club) => club.events.map(({ day, time }) => `${day.slice(5)} ${time}`);

test("a table's mended row is read like any other, and the rest keep their references", () => {
  const file = "Date,Time,Opponent\n31.02.2027,10:00,Lions\n06.03.2027,11:00,Tigers";
  const before = read(file);
  expect(before.skipped).toMatchObject([{ line: 2, cells: ["31.02.2027", "10:00", "Lions"] }]);
  const { items, skipped } = read(file, { mends: { 2: { cells: [" 27.02.2027", "10:00", "Lions"] } } });
  expect(skipped).toEqual([]);
  expect(items).toMatchObject([{ day: "2027-02-27", opponent: "Lions" }, before.items[0]]);
});

test("a squad's shifted row is mended", () => {
  const file = "Name,Number\nRoth, Mia,7\nBen Kurz,9\nLeo Au,4";
  const { items } = readPlayers(file, { mends: { 2: { cells: ["Roth, Mia", "7", "7"] } } });
  expect(items[0]).toMatchObject({ firstName: "Mia", lastName: "Roth", number: 7 });
});

test("a calendar's event is given a start, or a rule, in place of one that cannot be read", () => {
  const file = calendar([
    "SUMMARY:Game at Lions|DTSTART:20270231T100000Z",
    "SUMMARY:Training|DTSTART:20261013T190000|RRULE:FREQ=SECONDLY",
  ]);
  const [game, training] = read(file).skipped.map(({ line }) => line);
  const mends = {
    [game]: { day: "2027-02-27", time: "10:00" },
    [training]: { day: "2026-10-13", time: "19:00", everyWeeks: 2 },
  };
  expect(read(file, { mends }).items).toMatchObject([
    { kind: "series", weekdays: [2], everyWeeks: 2, time: "19:00" },
    { type: "match", opponent: "Lions", day: "2027-02-27", time: "10:00" },
  ]);
});

test("a corrected weekly rule keeps what the file left out, moved and cancelled", () => {
  const [series] = read(
    calendar([
      `${WEEKLY}|EXDATE:20261020T190000`,
      "UID:t|RECURRENCE-ID:20261027T190000|DTSTART:20261030T170000",
      "UID:t|RECURRENCE-ID:20261103T190000|STATUS:CANCELLED",
    ]),
  ).items;
  const club = new Club();
  const corrected = correctSeries(series, { ...series, weekdays: [3], time: "18:00", end: "2026-11-12" });
  club.apply(planSchedule([corrected], club));
  expect(startsIn(club)).toEqual(["10-14 18:00", "10-30 17:00", "11-04 18:00", "11-11 18:00"]);
  expect(club.events.map(({ status }) => status)).toEqual(["planned", "planned", "cancelled", "planned"]);
});

describe("RANGE=THISANDFUTURE", () => {
  const FROM_THE_THIRD =
    "UID:t|RECURRENCE-ID;RANGE=THISANDFUTURE:20261027T190000|DTSTART:20261028T180000|LOCATION:Hall";
  const file = calendar([
    `${WEEKLY}|EXDATE:20261103T190000`,
    FROM_THE_THIRD,
    "UID:t|RECURRENCE-ID:20261110T190000|DTSTART:20261112T170000",
  ]);
  const STARTS = ["10-13 19:00", "10-20 19:00", "10-28 18:00", "11-12 17:00", "11-18 18:00"];

  test("moves every later occurrence, as a series of its own", () => {
    const club = new Club();
    expect(club.import(file).rows.map(({ item }) => item.weekdays)).toEqual([[2], [3]]);
    expect(startsIn(club)).toEqual(STARTS);
    expect(club.events.at(-1)).toMatchObject({ place: "Hall", durationMin: 90 });
    expect(club.plan(file).rows.flatMap(({ edits }) => edits)).toEqual([]);
  });

  test("takes over from the series of an earlier import", () => {
    const club = new Club();
    club.import(calendar([WEEKLY]));
    club.import(file);
    expect(startsIn(club)).toEqual(STARTS);
  });
});
