import { setRecord } from "@coach/domain";
import { cancelEvent, createEvent, createSeries, deleteEvent } from "@coach/domain/calendar";
import { Club, calendar } from "./support";

const game = (uid, start, title) => `UID:${uid}|DTSTART:${start}00|SUMMARY:${title.replace(/,/g, "\\,")}`;
const HOME = game("a", "20261010T1030", "Heimspiel gegen TSV Großaue, Kreisliga");
const AWAY = game("b", "20261017T0900", "Auswärts bei FC Lind, Kreisliga");
const states = ({ rows }) => rows.map(({ state, note }) => note ?? state);

let club: Club;
beforeEach(() => {
  club = new Club();
});

test("new fixtures are generated writes, under ids that a second coach derives too", () => {
  const edits = club.plan(calendar([HOME, AWAY])).rows.flatMap((row) => row.edits);
  const theirs = new Club().plan(calendar([AWAY, HOME]).replace(/UID:/g, "UID:new")).rows.flatMap((row) => row.edits);
  expect(edits).toMatchObject(Array(2).fill({ generated: true, id: expect.stringMatching(/^[\w-]+$/) }));
  expect(theirs.map(({ id }) => id)).toEqual(edits.map(({ id }) => id));
});

test.each(["a", "another"])("a moved match keeps its id and meets as early as before, with the UID %s", (uid) => {
  club.import(calendar([HOME, AWAY]));
  const [{ id }] = club.events;
  club.write([setRecord("team", "event", id, { meetTime: "09:45", place: "Platz 2" })]);
  const plan = club.import(calendar([AWAY, game(uid, "20261114T1200", "Heimspiel gegen TSV Großaue")]));
  expect(plan.rows[1].changes).toEqual([
    { field: "day", before: "2026-10-10", after: "2026-11-14" },
    { field: "time", before: "10:30", after: "12:00" },
    { field: "meetTime", before: "09:45", after: "11:15" },
  ]);
  expect(club.events).toMatchObject([{ opponent: "FC Lind" }, { id, day: "2026-11-14", place: "Platz 2" }]);
});

test("a match typed by hand is found under its shorter name", () => {
  club.write(createEvent("team", "typed", { type: "match", day: "2026-10-11", durationMin: 70, opponent: "Grossaue" }));
  club.import(calendar([HOME]));
  expect(club.events).toMatchObject([
    { id: "typed", day: "2026-10-10", opponent: "Grossaue", homeAway: "home", durationMin: 70 },
  ]);
});

test("a cup tie, a second team and next season's match are not the league match", () => {
  club.import(calendar([HOME]));
  const others = [
    game("c", "20261012T1800", "Heimspiel gegen TSV Großaue, Kreispokal"),
    game("d", "20261013T1800", "Heimspiel gegen TSV Großaue II, Kreisliga"),
    game("e", "20270910T1030", "Heimspiel gegen TSV Großaue, Kreisliga"),
  ];
  expect(states(club.import(calendar(others)))).toEqual(["new", "new", "new"]);
  expect(club.events).toHaveLength(4);
});

test("of two meetings on one ground, the nearer one moves", () => {
  const list = (second) => `Date,Opponent,H/A\n2026-10-10,Lions,H\n${second},Lions,H`;
  club.import(list("2027-03-06"));
  expect(states(club.import(list("2027-02-27")))).toEqual(["unchanged", "changed"]);
});

test("numbered UIDs that shift by one do not swap the matches", () => {
  club.import(calendar([HOME, AWAY]));
  const shifted = [
    game("a", "20261003T1000", "Heimspiel gegen SG Neu"),
    HOME.replace("UID:a", "UID:b"),
    AWAY.replace("UID:b", "UID:c"),
  ];
  expect(states(club.import(calendar(shifted)))).toEqual(["new", "unchanged", "unchanged"]);
});

test("a played match is never moved", () => {
  club.import(calendar([HOME]));
  club.write([setRecord("team", "result", club.events[0].id, { scoreFor: 2, scoreAgainst: 0 })]);
  expect(states(club.import(calendar([HOME.replace("20261010", "20261114")])))).toEqual(["played"]);
  expect(club.events).toMatchObject([{ day: "2026-10-10" }]);
});

test("a deleted match comes up marked, even when it has moved and has a new UID", () => {
  club.import(calendar([HOME, AWAY]));
  club.write(deleteEvent(club.events[0]));
  const moved = HOME.replace("UID:a", "UID:z").replace("20261010", "20261011");
  expect(states(club.plan(calendar([moved, AWAY])))).toEqual(["deleted", "unchanged"]);
});

test("a missing match is pointed out only while it is ahead, and stays", () => {
  club.import(calendar([HOME, AWAY]));
  expect(club.import(calendar([AWAY])).missing).toMatchObject([{ opponent: "TSV Großaue" }]);
  club.today = "2026-10-12";
  expect(club.import(calendar([AWAY])).missing).toEqual([]);
  expect(club.events).toHaveLength(2);
});

test("what the coach cancelled stays cancelled until the file has a new day", () => {
  club.import(calendar([HOME]));
  club.write(cancelEvent(club.records, club.events[0], "Snow"));
  expect(states(club.import(calendar([HOME])))).toEqual(["unchanged"]);
  club.import(calendar([HOME.replace("20261010", "20261114")]));
  expect(club.events).toMatchObject([{ day: "2026-11-14", status: "planned" }]);
});

test("a results list adds the score to the match", () => {
  club.import(calendar([AWAY]));
  club.import("Datum;Heim;Gast;Ergebnis\n17.10.2026;FC Lind;SV Talheim;1:2", { team: "SV Talheim" });
  expect(club.events).toMatchObject([{ time: "09:00", status: "done" }]);
  expect(Object.values(club.records.result)).toMatchObject([{ scoreFor: 2, scoreAgainst: 1 }]);
});

test("a break is updated in place", () => {
  const holidays = (end) => calendar([`SUMMARY:Herbstferien|DTSTART:20261102|DTEND:${end}`]);
  club.import(holidays(20261107));
  club.import(holidays(20261109));
  expect(Object.values(club.records.break)).toMatchObject([{ start: "2026-11-02", end: "2026-11-08" }]);
});

describe("a weekly rule", () => {
  const weekly = (time, more = "", until = "20261103") =>
    `UID:t|SUMMARY:Training|DTSTART:20261013T${time}00|RRULE:FREQ=WEEKLY;UNTIL=${until}${more}`;
  const starts = () => club.events.map(({ day, time }) => `${day.slice(5)} ${time}`);

  test("is stored as one series and its exceptions", () => {
    const file = calendar([
      weekly(1900, "|EXDATE:20261020T190000"),
      "UID:t|RECURRENCE-ID:20261027T190000|DTSTART:20261028T180000",
    ]);
    club.import(file);
    expect(starts()).toEqual(["10-13 19:00", "10-28 18:00", "11-03 19:00"]);
    expect([Object.keys(club.records.series).length, Object.keys(club.records.event).length]).toEqual([1, 2]);
    expect(states(club.plan(file))).toEqual(["unchanged"]);
  });

  test("changes from today on, and takes new exceptions", () => {
    club.import(calendar([weekly(1900)]));
    club.today = "2026-10-15";
    const file = calendar([weekly(1800, "|EXDATE:20261027T180000")]);
    club.import(file);
    expect(starts()).toEqual(["10-13 19:00", "10-20 18:00", "11-03 18:00"]);
    expect(states(club.plan(file))).toEqual(["unchanged"]);
  });

  test("may be ended and continued under a new UID", () => {
    club.import(calendar([weekly(1900)]));
    club.import(
      calendar([
        weekly(1900, "", "20261020"),
        "UID:u|SUMMARY:Training|DTSTART:20261027T180000|RRULE:FREQ=WEEKLY;COUNT=2",
      ]),
    );
    expect(starts()).toEqual(["10-13 19:00", "10-20 19:00", "10-27 18:00", "11-03 18:00"]);
  });

  test("does not double a series typed by hand", () => {
    const facts = { type: "training", day: "2026-10-13", time: "19:00", durationMin: 90 };
    club.write(createSeries("team", "typed", facts, { weekdays: [2], everyWeeks: 1, until: "2026-10-27" }));
    club.import(calendar([weekly(1900)]));
    expect(starts()).toEqual(["10-13 19:00", "10-20 19:00", "10-27 19:00", "11-03 19:00"]);
  });
});

test("a tournament moves or goes missing with its list, and one pasted alone is another", () => {
  club.import("05.09. Turnier in Au\n19.09. Kinderfestival\n03.10. Hallenturnier");
  const plan = club.import("05.09. Turnier in Au\n20.09. Kinderfestival");
  expect(states(plan)).toEqual(["unchanged", "changed"]);
  expect(plan.missing).toMatchObject([{ title: "Hallenturnier" }]);
  expect(states(club.import("14.11. Kinderfestival"))).toEqual(["new"]);
});
