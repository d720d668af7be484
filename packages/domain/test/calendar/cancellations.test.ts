import * as calendar from "../../src/calendar";
import { Device, withSeries } from "./device";

const DAY = "2027-03-09";
const cancel = (phone) => phone.write(calendar.cancelEvent(phone.records, phone.on(DAY), "Flooded"));
const reinstate = (phone) => phone.write(calendar.reinstateEvent(phone.records, phone.on(DAY)));
const relocate = (phone) => phone.write(calendar.updateEvent(phone.records, phone.on(DAY), { place: "Gym" }));

function twoPhones() {
  const a = withSeries();
  return [a, new Device("b").pull(a)];
}

test.each([
  ["after", (a, b) => [cancel(a), relocate(b)]],
  ["before", (a, b) => [relocate(b), cancel(a)]],
])("an edit made elsewhere %s a cancellation is kept, and so is the cancellation", (_, act) => {
  const [a, b] = twoPhones();
  act(a, b);
  for (const phone of [a.pull(b), b.pull(a)]) {
    expect(phone.on(DAY)).toMatchObject({ status: "cancelled", cancelReason: "Flooded", place: "Gym" });
  }
});

test("an event that is back on stays on, also against a phone that never saw it cancelled", () => {
  const [a, b] = twoPhones();
  reinstate(cancel(a));
  expect(a.pull(relocate(b)).on(DAY)).toMatchObject({ status: "planned", place: "Gym" });
});

test("an older app, which knows only the event's status, can cancel and put back on", () => {
  const [a, older] = twoPhones();
  const { id } = a.on(DAY);
  older.pull(cancel(a)).set("event", id, { status: "planned" });
  expect(a.pull(older).on(DAY).status).toBe("planned");
  expect(a.pull(older.set("event", id, { status: "cancelled" })).on(DAY).status).toBe("cancelled");
  expect(reinstate(a).on(DAY).status).toBe("planned");
});

test("a cancellation does not bring back an event that was deleted", () => {
  const a = new Device().set("event", "e", { type: "match", start: DAY });
  const b = new Device("b").pull(a);
  b.write(calendar.deleteEvent(b.on(DAY)));
  expect(cancel(a).pull(b).records.event).toEqual({});
});
