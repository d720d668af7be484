import fc from "fast-check";
import { addDays, instantOf, isWithin, wallClockAt, weekdayOf } from "../../src";
import * as calendar from "../../src/calendar";
import { Device, withSeries } from "./device";

const check = (property, numRuns = 60) => fc.assert(property, { seed: 2027, numRuns });
const dayFrom = (first, days) => fc.nat(days).map((offset) => addDays(first, offset));
const weekdays = fc.uniqueArray(fc.integer({ min: 1, max: 7 }), { minLength: 1, maxLength: 4 });
const rule = fc
  .record({ day: dayFrom("2026-01-01", 1100), weekdays, everyWeeks: fc.constantFrom(1, 2), days: fc.nat(380) })
  .map(({ days, ...rest }) => ({ ...rest, until: addDays(rest.day, days + 28) }));
const pick = (events, index) => events[index % events.length];

describe.each(["Europe/Berlin", "Europe/London", "America/New_York", "Australia/Sydney"])(
  "a team in %s",
  (timeZone) => {
    const clockFace = new Intl.DateTimeFormat("en-GB", { timeZone, timeStyle: "short" });

    test("19:00 stays 19:00 over clock changes, in the calendar and in its reminders", () => {
      check(
        fc.property(dayFrom("2026-01-01", 1100), weekdays, (day, chosen) => {
          const phone = withSeries({ day, weekdays: chosen, until: addDays(day, 365) });
          expect(new Set(phone.events().map(({ time }) => time))).toEqual(new Set(["19:00"]));
          for (let month = 0; month < 12; month++) {
            const now = instantOf(addDays(day, month * 30), timeZone);
            const reminders = calendar.upcomingReminders(phone.records, {
              timeZone,
              now,
              leadMinutes: { training: 60 },
            });
            expect(new Set(reminders.map(({ at }) => clockFace.format(at)))).toEqual(new Set(["18:00"]));
          }
        }),
        6,
      );
    });

    test("an end date includes its last training, whose evening is on that day in the team's zone", () => {
      check(
        fc.property(rule, (series) => {
          const last = withSeries(series).events().at(-1);
          const events = withSeries({ ...series, until: last.day }).events();
          expect(events.at(-1)).toEqual(last);
          expect(wallClockAt(instantOf(`${last.day}T19:00`, timeZone), timeZone)).toBe(`${last.day}T19:00`);
        }),
        20,
      );
    });
  },
);

test("a series has exactly the events that its form counts, on its weekdays", () => {
  check(
    fc.property(rule, (series) => {
      const events = withSeries(series).events();
      const range = { start: series.day, end: series.until };
      expect(events).toHaveLength(calendar.countOccurrences(range, series.weekdays, series.everyWeeks));
      expect(events.every(({ day }) => series.weekdays.includes(weekdayOf(day)) && isWithin(day, range))).toBe(true);
    }),
  );
});

test("a moved occurrence appears once, however the calendar is paged", () => {
  check(
    fc.property(rule, fc.nat(), fc.integer({ min: -45, max: 45 }), (series, index, shift) => {
      const phone = withSeries(series);
      const before = phone.events();
      const moved = pick(before, index);
      const day = addDays(moved.day, shift);
      phone.write(calendar.moveEvent(phone.records, moved, { day, time: "17:30" }));
      const months = calendar.monthsOf({ start: addDays(series.day, -45), end: addDays(series.until, 45) });
      const paged = months.flatMap(({ start, end }) => phone.events(start, end));
      expect(paged.filter(({ id }) => id === moved.id)).toMatchObject([{ day, time: "17:30" }]);
      expect(paged).toHaveLength(before.length);
    }),
  );
});

test("bands cover exactly their days at month and year ends, and agree with the active focus", () => {
  const spans = fc.array(fc.tuple(dayFrom("2027-11-20", 110), fc.nat(45)), { maxLength: 5 });
  check(
    fc.property(spans, fc.constantFrom(1, 6, 7), (raw, firstWeekday) => {
      const periods = raw.map(([start, days], index) => ({ id: `p${index}`, start, end: addDays(start, days) }));
      const focusPeriod = Object.fromEntries([...periods].reverse().map((period) => [period.id, period]));
      const months = calendar.monthsOf({ start: "2027-12-01", end: "2028-03-01" });
      for (const row of [...months, ...months.flatMap((month) => calendar.weeksOf(month, firstWeekday))]) {
        const days = calendar.daysOf(row);
        const drawn = days.map(() => undefined);
        for (const band of calendar.bandsIn(periods, row)) {
          drawn.fill(band.span.id, band.offset, band.offset + band.length);
          expect([band.start, band.end]).toEqual([days[band.offset], days[band.offset + band.length - 1]]);
        }
        expect(drawn).toEqual(days.map((day) => calendar.activeFocusPeriod({ focusPeriod }, day)?.id));
      }
    }),
  );
});

const changes = fc.record(
  {
    time: fc.constantFrom("17:00", "18:30"),
    place: fc.constantFrom("Hall", undefined),
    weekdays,
    everyWeeks: fc.constantFrom(1, 2),
  },
  { requiredKeys: [] },
);
const seriesEdit = fc.record({ index: fc.nat(), scope: fc.constantFrom("following", "all"), changes });
const SEASON = { day: "2027-03-01", until: "2027-05-30" };

function editSeries(phone, { index, scope, changes: changed }, today) {
  const event = pick(
    phone.events().filter(({ seriesId }) => seriesId),
    index,
  );
  return event ? phone.write(calendar.updateSeries(phone.records, event, scope, changed, today)) : phone;
}

test("no run of series edits rewrites the past or loses a training with attendance", () => {
  check(
    fc.property(fc.array(seriesEdit, { maxLength: 4 }), dayFrom("2027-02-25", 60), fc.nat(), (edits, today, index) => {
      const phone = withSeries(SEASON);
      const excused = pick(phone.events(), index);
      phone.write(calendar.pinEvent(phone.records, excused)).attend(excused, "excused");
      const past = phone.events(undefined, addDays(today, -1));
      for (const edit of edits) editSeries(phone, edit, today);
      expect(phone.events(undefined, addDays(today, -1))).toEqual(past);
      expect(phone.events().filter(({ id }) => id === excused.id)).toHaveLength(1);
    }),
    300,
  );
});

test("two devices that edit one series offline get no duplicates, and a cancelled training stays cancelled", () => {
  const edits = fc.array(seriesEdit, { minLength: 1, maxLength: 3 });
  const own = fc.constantFrom(
    calendar.pinEvent,
    (records, event) => calendar.updateEvent(records, event, { place: "Gym" }),
    (records, event) => calendar.moveEvent(records, event, { day: event.day, time: "16:00" }),
    (records, event) => calendar.markDone(records, event, true),
  );
  check(
    fc.property(edits, edits, fc.nat(), dayFrom("2027-02-25", 40), own, (editsOfA, editsOfB, index, today, touch) => {
      const a = withSeries(SEASON);
      const b = new Device("b").pull(a);
      const cancelled = pick(a.events(), index);
      a.write(calendar.cancelEvent(a.records, cancelled, "Flooded"));
      b.write(touch(b.records, cancelled));
      for (const edit of editsOfA) editSeries(a, edit, today);
      for (const edit of editsOfB) editSeries(b, edit, today);

      const events = a.pull(b).events();
      expect(b.pull(a).events()).toEqual(events);
      expect(new Set(events.map(({ id }) => id)).size).toBe(events.length);
      expect(new Set(events.map(({ day }) => day)).size).toBe(events.length);
      expect(calendar.eventById(a.records, cancelled.id)?.status ?? "cancelled").toBe("cancelled");
    }),
    300,
  );
});
