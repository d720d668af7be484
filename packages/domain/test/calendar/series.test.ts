import { cancelEvent, deleteSeries, moveEvent, pinEvent, updateEvent, updateSeries } from "../../src/calendar";
import { Device, withSeries } from "./device";

const BEFORE = "2027-02-01";
const edit = (phone, day, scope, changes, today = BEFORE) =>
  phone.write(updateSeries(phone.records, phone.on(day), scope, changes, today));
const days = (phone) => phone.events().map(({ day }) => Number(day.slice(8)));
const times = (phone) => phone.events().map(({ time }) => Number(time.slice(0, 2)));
const planSession = (phone, day) => {
  const training = phone.on(day);
  phone.write(pinEvent(phone.records, training)).set("session", training.id, { drills: [] });
  return training.id;
};

test("this and following changes the rest, under the same ids", () => {
  const phone = withSeries();
  const ids = phone.events().map(({ id }) => id);
  expect(times(edit(phone, "2027-03-11", "following", { time: "18:00" }))).toEqual([19, 19, 19, 18, 18, 18]);
  expect(phone.events().map(({ id }) => id)).toEqual(ids);
});

test("all leaves the past alone, and today's training too once it has been held", () => {
  const phone = withSeries();
  expect(times(edit(phone, "2027-03-02", "all", { time: "18:00" }, "2027-03-09"))).toEqual([19, 19, 18, 18, 18, 18]);
  phone.attend(phone.on("2027-03-09"));
  expect(times(edit(phone, "2027-03-18", "all", { time: "17:00" }, "2027-03-09"))).toEqual([19, 19, 18, 17, 17, 17]);
});

test("a training brought forward into the past is not rewritten", () => {
  const phone = withSeries();
  phone.write(moveEvent(phone.records, phone.on("2027-03-11"), { day: "2027-03-05", time: "19:00" }));
  expect(edit(phone, "2027-03-18", "all", { time: "18:00" }, "2027-03-08").on("2027-03-05").time).toBe("19:00");
});

test("single changes and sessions move along with a weekday", () => {
  const phone = withSeries();
  const id = planSession(phone, "2027-03-09");
  phone.write(updateEvent(phone.records, phone.on("2027-03-11"), { place: "Hall" }));
  edit(phone, "2027-03-02", "all", { weekdays: [3, 5], time: "18:00", until: "2027-03-19" });
  expect(days(phone)).toEqual([3, 5, 10, 12, 17, 19]);
  expect(phone.on("2027-03-10").id).toBe(id);
  expect(phone.on("2027-03-12")).toMatchObject({ place: "Hall", time: "18:00" });
});

test.each([
  ["an earlier day of its week", [2, 3], BEFORE, [2, 4, 9, 10, 16, 17]],
  ["a day before the week's other training", [1, 2], BEFORE, [2, 4, 8, 9, 15, 16]],
  ["a day that has passed this week", [2, 3], "2027-03-11", [2, 4, 9, 11, 16, 17]],
])("Thursday moves to %s and no training is lost", (_name, weekdays, today, expected) => {
  expect(days(edit(withSeries(), "2027-03-11", "following", { weekdays }, today))).toEqual(expected);
});

test("the first training of a series can move to an earlier weekday", () => {
  const phone = edit(withSeries(), "2027-03-02", "all", { weekdays: [1, 4] });
  expect(days(phone)).toEqual([1, 4, 8, 11, 15, 18]);
  expect(phone.on("2027-03-01").seriesId).toBe("root");
});

test("a dropped weekday keeps the trainings that have plans of their own", () => {
  const phone = withSeries();
  planSession(phone, "2027-03-11");
  phone.write(cancelEvent(phone.records, phone.on("2027-03-18"), ""));
  expect(days(edit(phone, "2027-03-02", "all", { weekdays: [2] }))).toEqual([2, 9, 11, 16]);
});

test("the opened training takes the new time even if it had its own", () => {
  const phone = withSeries();
  phone.write(updateEvent(phone.records, phone.on("2027-03-09"), { time: "17:00" }));
  expect(times(edit(phone, "2027-03-09", "following", { time: "20:00" }))).toEqual([19, 19, 20, 20, 20, 20]);
});

test("a fortnightly series keeps its rhythm when it is split in a week off", () => {
  const phone = withSeries({ weekdays: [2], everyWeeks: 2, until: "2027-03-31" });
  edit(phone, "2027-03-16", "all", { time: "18:00" }, "2027-03-08");
  expect(phone.starts()).toEqual(["03-02 19:00", "03-16 18:00", "03-30 18:00"]);
});

test("the end moves either way, across parts", () => {
  const phone = edit(withSeries(), "2027-03-11", "following", { time: "18:00" });
  expect(times(edit(phone, "2027-03-02", "all", { until: "2027-03-23" }))).toEqual([19, 19, 19, 18, 18, 18, 18]);
  expect(days(edit(phone, "2027-03-02", "all", { until: "2027-03-10" }))).toEqual([2, 4, 9]);
});

test("deleting from the start of a later part does not let the earlier one run on", () => {
  const phone = edit(withSeries(), "2027-03-11", "following", { time: "18:00" });
  expect(days(phone.write(deleteSeries(phone.records, phone.on("2027-03-11"), "following")))).toEqual([2, 4, 9]);
});

test("deleting all keeps only the trainings with attendance", () => {
  const phone = withSeries();
  planSession(phone, "2027-03-11");
  phone.attend(phone.on("2027-03-04"));
  phone.write(deleteSeries(phone.records, phone.on("2027-03-16"), "all"));
  expect(phone.events()).toMatchObject([{ day: "2027-03-04", time: "19:00", place: "Pitch 1", seriesId: undefined }]);
});

test("attendance taken offline keeps its training when another device deletes the series", () => {
  const a = withSeries();
  const b = new Device("b").pull(a);
  b.write(pinEvent(b.records, b.on("2027-03-04"))).attend(b.on("2027-03-04"));
  a.write(deleteSeries(a.records, a.on("2027-03-02"), "all"));
  expect(a.pull(b).starts()).toEqual(["03-04 19:00"]);
});
