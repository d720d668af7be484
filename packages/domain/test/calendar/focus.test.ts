import { addDays } from "../../src";
import * as calendar from "../../src/calendar";
import { Device, withSeries } from "./device";

const MARCH = { focus: "firstTouch", start: "2027-03-01", end: "2027-03-28", goal: "Open body" };
const spans = (phone) =>
  Object.values(phone.records.focusPeriod)
    .map(({ start, end, focus }) => `${start.slice(5)} ${end.slice(5)} ${focus}`)
    .sort();

test.each([
  ["trims its end", "2027-03-22", "2027-04-10", ["03-01 03-21 firstTouch"]],
  ["trims its start", "2027-02-20", "2027-03-01", ["03-02 03-28 firstTouch"]],
  ["splits it", "2027-03-08", "2027-03-14", ["03-01 03-07 firstTouch", "03-15 03-28 firstTouch"]],
  ["replaces it", "2027-03-01", "2027-03-28", []],
  ["leaves a neighbour alone", "2027-03-29", "2027-04-10", ["03-01 03-28 firstTouch"]],
])("a new period over an old one %s", (_name, start, end, expected) => {
  const phone = new Device().set("focusPeriod", "old", MARCH);
  phone.write(calendar.giveWay(calendar.focusConflicts(phone.records, { start, end }), phone.newId));
  expect(spans(phone)).toEqual(expected);
  for (const period of Object.values(phone.records.focusPeriod)) expect(period.goal).toBe("Open body");
});

test("a period's weeks count from its first day", () => {
  const weeks = ["2027-03-01", "2027-03-07", "2027-03-08", "2027-03-28"].map((day) => calendar.focusWeek(MARCH, day));
  expect(weeks.map(({ week, weeks: of }) => `${week}/${of}`)).toEqual(["1/4", "1/4", "2/4", "4/4"]);
});

test("eight trainings of 90 minutes plan 720, and three done with 40 minutes of such drills have trained 120", () => {
  const phone = withSeries({ until: "2027-03-28" }).set("focusPeriod", "p", MARCH);
  const drills = [
    { drillId: "a", minutes: 40, role: "main", focus: "firstTouch" },
    { drillId: "b", minutes: 20, role: "finalGame", focus: "goals" },
  ];
  for (const { id } of phone.events().slice(0, 3)) phone.set("session", id, { drills });
  const minutesBy = (day) => calendar.focusMinutes(phone.records, phone.events(), (event) => event.day <= day);
  expect(minutesBy("2027-03-09")).toMatchObject({ firstTouch: { planned: 720, trained: 120 }, goals: { trained: 60 } });

  phone.write(calendar.cancelEvent(phone.records, phone.on("2027-03-25"), ""));
  expect(minutesBy("2027-03-11").firstTouch).toEqual({ planned: 630, trained: 210 });
});

describe("Plan my season", () => {
  const draft = {
    start: "2026-09-02",
    end: "2027-03-14",
    weekdays: [2, 4],
    time: "19:00",
    durationMin: 90,
    place: "",
    breaks: [{ name: "Winter", start: "2026-12-14", end: "2027-01-10" }],
    blockWeeks: 4,
    firstFocus: "firstTouch",
  };
  const apply = (phone, changes = {}) =>
    phone.write(calendar.applySeasonPlan(phone.records, "team", { ...draft, ...changes }, phone.newId));

  test("rotates the four areas around the break, as its preview says", () => {
    const preview = calendar.planSeason(new Device().records, draft);
    const phone = apply(new Device());
    expect(preview.periods.map(({ start, end, focus }) => `${start.slice(5)} ${end.slice(5)} ${focus}`)).toEqual([
      "09-02 09-27 firstTouch",
      "09-28 10-25 oneVsOne",
      "10-26 11-22 goals",
      "11-23 12-13 circulation",
      "01-11 02-07 firstTouch",
      "02-08 03-14 oneVsOne",
    ]);
    expect(Object.values(phone.records.focusPeriod)).toMatchObject(preview.periods);
    expect(phone.events()).toHaveLength(preview.trainings);
    expect(phone.events().every(({ day }) => calendar.activeFocusPeriod(phone.records, day))).toBe(true);
  });

  test("planning again keeps the past and the trainings, and leaves one period a day", () => {
    const phone = apply(new Device());
    const trainings = phone.events();
    apply(phone, { start: "2026-10-05", weekdays: [], breaks: [], blockWeeks: 2 });
    expect(phone.events()).toEqual(trainings);
    const periods = Object.values(phone.records.focusPeriod).sort((a, b) => a.start.localeCompare(b.start));
    expect(periods[1]).toMatchObject({ start: "2026-09-28", end: "2026-10-04" });
    for (const [index, period] of periods.slice(1).entries()) expect(period.start > periods[index].end).toBe(true);
  });

  test("a focus that a break cuts very short carries on after it", () => {
    const start = addDays(draft.breaks[0].start, -7);
    const { periods } = calendar.planSeason(new Device().records, { ...draft, start });
    expect(periods.map(({ focus }) => focus)).toEqual(["firstTouch", "firstTouch", "oneVsOne"]);
  });
});

test.each([
  ["marks days backwards", "2027-03-10", "2027-03-03", undefined, { start: "2027-03-03", end: "2027-03-10" }],
  ["resizes from the end", MARCH.end, "2027-04-04", MARCH, { start: MARCH.start, end: "2027-04-04" }],
  ["resizes from the start", MARCH.start, "2027-03-08", MARCH, { start: "2027-03-08", end: MARCH.end }],
  ["moves from the middle", "2027-03-10", "2027-03-17", MARCH, { start: "2027-03-08", end: "2027-04-04" }],
])("a drag %s", (_name, from, to, grabbed, expected) => {
  expect(calendar.draggedSpan(from, to, grabbed)).toEqual(expected);
});

test("the usual winter break covers Christmas, and is not offered for a summer", () => {
  const pause = calendar.usualWinterBreak({ start: "2026-08-01", end: "2027-06-30" });
  expect(pause).toEqual({ start: "2026-12-21", end: "2027-01-10" });
  expect(calendar.usualWinterBreak({ start: "2027-03-01", end: "2027-10-31" })).toBeUndefined();
});
