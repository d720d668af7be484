import { removeRecord } from "../../src";
import * as calendar from "../../src/calendar";
import { Device, TRAINING, withSeries } from "./device";

const MATCH = { type: "match", day: "2027-03-07", time: "15:00", meetTime: "13:45", durationMin: 105, opponent: "SG" };
const withMatch = () => new Device().write(calendar.createEvent("team", "m", MATCH));
const PAUSE = { name: "Holidays", start: "2027-03-07", end: "2027-03-14" };

test("a series is computed, and its occurrences are found by id", () => {
  const phone = withSeries();
  expect(phone.starts("2027-03-01", "2027-03-09")).toEqual(["03-02 19:00", "03-04 19:00", "03-09 19:00"]);
  expect(phone.records.event).toEqual({});
  for (const event of phone.events()) expect(calendar.eventById(phone.records, event.id)).toEqual(event);
  for (const id of ["root~2027-04-05~2", "root~2027-13-45~2", "constructor", ""]) {
    expect(calendar.eventById(phone.records, id)).toBeUndefined();
  }
});

test("a fortnightly series counts from its first training", () => {
  const phone = withSeries({ day: "2027-03-03", weekdays: [1], everyWeeks: 2, until: "2027-04-05" });
  expect(phone.starts()).toEqual(["03-08 19:00", "03-22 19:00", "04-05 19:00"]);
});

test("a series that arrives without a sensible end is cut short", () => {
  const slots = Array.from({ length: 900 }, (_, slot) => ({ slot, weekday: (slot % 7) + 1 }));
  const phone = withSeries().set("series", "root", { slots, end: "9999-12-31" });
  expect(phone.events().length).toBeLessThan(520);
});

test("an occurrence stores only what differs, and follows its series in the rest", () => {
  const phone = withSeries();
  phone.write(calendar.updateEvent(phone.records, phone.on("2027-03-09"), { place: undefined }));
  phone.set("series", "root", { time: "18:00" });
  expect(phone.on("2027-03-09")).toMatchObject({ time: "18:00", place: undefined });

  phone.write(calendar.updateEvent(phone.records, phone.on("2027-03-09"), { place: "Pitch 1" }));
  expect(phone.set("series", "root", { place: "Hall" }).on("2027-03-09").place).toBe("Hall");
});

test("an edit after an undone cancellation does not cancel again", () => {
  const phone = withSeries();
  const training = phone.on("2027-03-09");
  phone
    .write(calendar.cancelEvent(phone.records, training, "Rain"))
    .write([removeRecord("team", "event", training.id)]);
  phone.write(calendar.updateEvent(phone.records, training, { place: "Hall" }));
  expect(phone.on("2027-03-09")).toMatchObject({ status: "planned", place: "Hall" });
});

test("a deleted occurrence stays away", () => {
  const phone = withSeries();
  phone.write(calendar.deleteEvent(phone.on("2027-03-09")));
  expect(phone.on("2027-03-09")).toBeUndefined();
  expect(phone.events()).toHaveLength(5);
});

test("a break pauses the series, leaves matches alone, and gives the trainings back when removed", () => {
  const phone = withSeries().pull(withMatch()).set("break", "b", PAUSE);
  expect(phone.starts(PAUSE.start, PAUSE.end)).toEqual(["03-07 15:00"]);
  phone.write([removeRecord("team", "break", "b")]);
  expect(phone.events(PAUSE.start, PAUSE.end)).toHaveLength(3);
});

test("inside a break, a training shows if it is kept, moved there, or has attendance", () => {
  const phone = withSeries();
  phone.attend(phone.on("2027-03-09")).set("break", "b", PAUSE);
  const [paused] = calendar.pausedOn(phone.records, "2027-03-11");
  phone.write(calendar.keepEvent(phone.records, paused));
  phone.write(calendar.moveEvent(phone.records, phone.on("2027-03-16"), { day: "2027-03-13", time: "10:00" }));
  expect(phone.starts(PAUSE.start, PAUSE.end)).toEqual(["03-09 19:00", "03-11 19:00", "03-13 10:00"]);
});

test("moving a match keeps the lead of its meeting", () => {
  const phone = withMatch();
  phone.write(calendar.moveEvent(phone.records, phone.on(MATCH.day), { day: "2027-03-06", time: "11:00" }));
  expect(phone.events()).toMatchObject([{ day: "2027-03-06", time: "11:00", meetTime: "09:45" }]);
});

test("a form that changed the time keeps a day that sync changed meanwhile", () => {
  const phone = withMatch();
  const opened = phone.on(MATCH.day);
  phone.set("event", "m", { start: "2027-03-08T15:00" });
  expect(phone.write(calendar.updateEvent(phone.records, opened, { time: "16:00" })).starts()).toEqual(["03-08 16:00"]);
});

test("a postponed match waits struck through, and remembers its first day once it has a new one", () => {
  const phone = withMatch();
  phone.write(calendar.postponeEvent(phone.records, phone.on(MATCH.day)));
  expect(calendar.awaitsNewDay(phone.on(MATCH.day))).toBe(true);
  phone.write(calendar.postponeEvent(phone.records, phone.on(MATCH.day), { day: "2027-04-01", time: "15:00" }));
  expect(phone.events()).toMatchObject([{ day: "2027-04-01", status: "planned", postponedFrom: MATCH.day }]);
});

test("a cancelled event stays, with its reason, and its duplicate is planned", () => {
  const phone = withMatch();
  phone.write(calendar.cancelEvent(phone.records, phone.on(MATCH.day), " Snow "));
  phone.write(calendar.duplicateEvent(phone.on(MATCH.day), "copy", { day: "2027-03-14", time: "15:00" }));
  expect(phone.events()).toMatchObject([
    { status: "cancelled", cancelReason: "Snow" },
    { status: "planned", cancelReason: undefined, opponent: "SG" },
  ]);
  expect(phone.write(calendar.reinstateEvent(phone.records, phone.on(MATCH.day))).on(MATCH.day).status).toBe("planned");
});

test("overlaps count from the meeting, and not where one event ends as the next begins", () => {
  const events = withMatch().events();
  const overlaps = (time) => calendar.overlapsWith({ ...TRAINING, day: MATCH.day, time }, events).length;
  expect(["12:15", "12:16", "16:44", "16:45", undefined].map(overlaps)).toEqual([0, 1, 1, 0, 0]);
});

test("a new event is prefilled from the last of its kind, and known names are suggested", () => {
  const phone = withSeries().pull(withMatch());
  phone.set("event", "m", { homeAway: "home", place: "Sportpark Grünwald", competition: "League" });
  const events = phone.events();
  expect(calendar.prefill(events, "training", "2027-04-01")).toMatchObject(TRAINING);
  expect(calendar.prefill(events, "match", "2027-04-01")).toMatchObject({ meetTime: "13:45", competition: "League" });
  expect(calendar.usualGround(events, { day: "2027-04-01", homeAway: "away", opponent: "SG" })).toBeUndefined();
  const places = events.map(({ place }) => place);
  expect(calendar.suggest(places, "p", 5)).toEqual(["Pitch 1", "Sportpark Grünwald"]);
  expect(calendar.searchEvents(events, "GRUNWALD sg")).toMatchObject([{ id: "m" }]);
});

test("Home asks for recent trainings without attendance and matches without a score", () => {
  const phone = withSeries().pull(withMatch());
  const days = () =>
    calendar.looseEnds(phone.records, "2027-03-09", ({ day }) => day === "2027-03-02").map((e) => e.day);
  expect(days()).toEqual(["2027-03-07", "2027-03-04"]);
  phone.set("result", "m", { scoreFor: 0, scoreAgainst: 0 });
  expect(days()).toEqual(["2027-03-04"]);
});

test("attendance is looked up for paused occurrences too, since it brings them into view", () => {
  const phone = withSeries();
  const ids = phone.events(PAUSE.start, PAUSE.end).map(({ id }) => id);
  expect(calendar.attendableIds(phone.set("break", "b", PAUSE).records, PAUSE)).toEqual(ids);
});

test("birthdays are found across New Year, on 28 February for a leap day, and not for leavers", () => {
  const phone = new Device()
    .set("player", "leap", { firstName: "Lea", birthdate: "2012-02-29" })
    .set("player", "late", { firstName: "Sil", birthdate: "2011-12-31" })
    .set("player", "gone", { firstName: "Max", birthdate: "2011-01-05", leftOn: "2026-06-30" });
  expect(calendar.birthdaysBetween(phone.records, { start: "2026-12-28", end: "2027-03-01" })).toMatchObject([
    { day: "2027-02-28", age: 15 },
    { day: "2026-12-31", age: 15 },
  ]);
});

test("a camp covers its days, and a late evening only its own", () => {
  const lastDay = (time, durationMin) => calendar.lastDayOf({ day: "2027-12-30", time, durationMin });
  expect([lastDay("22:00", 240), lastDay(undefined, 3 * 1440), lastDay("10:00", 1e12)]).toEqual([
    "2027-12-30",
    "2028-01-01",
    "2028-01-13",
  ]);
});
