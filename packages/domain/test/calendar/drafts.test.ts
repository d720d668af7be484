import { addMonths, breakDraftSchema, eventDraftSchema, focusDraftSchema } from "../../src/calendar";

const problems = (schema, draft) =>
  (schema.safeParse(draft).error?.issues ?? []).map(
    ({ path, message }) => `${path.join(".")}: ${message.replace("calendar.errors.", "")}`,
  );
const series = {
  ...{ type: "training", day: "2027-03-01", time: "19:00", durationMin: 90, homeAway: "home" },
  ...{ title: "", place: "", opponent: "", competition: "", everyWeeks: 1, weekdays: [1], until: "2027-06-30" },
};

test.each([
  [{}, []],
  [{ day: "2027-02-29" }, ["day: impossibleDate"]],
  [{ day: "0027-03-01" }, ["day: yearOutOfRange"]],
  [{ time: "25:00" }, ["time: impossibleTime"]],
  [{ meetTime: "19:30" }, ["meetTime: meetAfterStart"]],
  [{ durationMin: 0 }, ["durationMin: badDuration"]],
  [{ until: "2027-02-28" }, ["until: endBeforeStart"]],
  [{ until: "2027-06-31" }, ["until: impossibleDate"]],
  [{ until: "2027-03-02", weekdays: [5] }, ["until: seriesEmpty"]],
  [{ until: "2036-09-28" }, []],
  [{ until: "2036-09-29" }, ["until: seriesTooLong"]],
  [{ until: "9999-12-31" }, ["until: seriesTooLong"]],
  [{ weekdays: [] }, ["weekdays: weekdayMissing"]],
  [{ everyWeeks: 0, until: "" }, []],
  [{ type: "match", opponent: "  " }, ["opponent: opponentMissing"]],
])("an event with %j has the problems %j", (fields, expected) => {
  expect(problems(eventDraftSchema, { ...series, ...fields })).toEqual(expected);
});

test("a focus period or break may last one day, but not end before it starts", () => {
  const focus = { focus: "goals", goal: "", start: "2027-03-01" };
  expect(problems(focusDraftSchema, { ...focus, end: "2027-03-01" })).toEqual([]);
  expect(problems(focusDraftSchema, { ...focus, end: "2027-02-28" })).toEqual(["end: endBeforeStart"]);
  expect(problems(breakDraftSchema, { name: " ", start: "2027-03-01", end: "" })).toEqual([
    "name: nameMissing",
    "end: impossibleDate",
  ]);
});

test("paging by month keeps the day where the month has it", () => {
  expect([1, 13, -1, 2].map((months) => addMonths("2027-01-31", months))).toEqual([
    "2027-02-28",
    "2028-02-29",
    "2026-12-31",
    "2027-03-31",
  ]);
});
