import fc from "fast-check";
import { addDays, addYears, daysBetween, instantOf, isTimeZone, wallClockAt, weekdayOf } from "../src";

const day = fc.integer({ min: 0, max: 20_000 }).map((offset) => addDays("2000-01-01", offset));

test("adding days and counting them agree", () => {
  fc.assert(
    fc.property(
      day,
      fc.integer({ min: -900, max: 900 }),
      (from, days) => daysBetween(from, addDays(from, days)) === days,
    ),
    { seed: 1 },
  );
  expect(weekdayOf("2027-02-28")).toBe(7);
});

test("29 February falls on 28 February in other years", () => {
  expect([1, 4].map((years) => addYears("2012-02-29", years))).toEqual(["2013-02-28", "2016-02-29"]);
});

test("an evening keeps its wall-clock time through an instant", () => {
  const zone = fc.constantFrom("Europe/Berlin", "Europe/London", "America/New_York", "Australia/Sydney");
  fc.assert(
    fc.property(day, zone, (on, name) => wallClockAt(instantOf(`${on}T19:00`, name), name) === `${on}T19:00`),
    { seed: 1 },
  );
  expect(instantOf("2027-02-28T11:30", "Europe/Berlin")).toBe(Date.parse("2027-02-28T10:30Z"));
  expect([isTimeZone("Europe/Berlin"), isTimeZone("Mars/Olympus")]).toEqual([true, false]);
});
