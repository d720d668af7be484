import { emptyTeamRecords } from "../src";
import { attendanceRate, markRest, recentTrainings } from "../src/attendance";

function team(trainings) {
  const records = emptyTeamRecords();
  for (const id of ["a", "b", "c"]) records.player[id] = { id, firstName: id, lastName: "" };
  for (const [day, marks, status] of trainings) {
    records.event[day] = { id: day, teamId: "t", type: "training", start: `${day}T19:00`, durationMin: 90, status };
    for (const [playerId, state] of Object.entries(marks))
      records.attendance[`${day}:${playerId}`] = { eventId: day, playerId, state };
  }
  return records;
}

test("the rate counts the last four done trainings, without cancelled ones, advance marks or deleted players", () => {
  const half = { a: "present", b: "excused", deleted: "absent" };
  const records = team([
    ["2027-01-01", { a: "present", b: "present" }],
    ...["02", "03", "04", "05"].map((day) => [`2027-01-${day}`, half]),
    ["2027-01-06", { a: "present" }, "cancelled"],
    ["2027-01-07", { a: "excused" }],
    ["2027-01-09", { a: "present" }],
  ]);
  expect(attendanceRate(records, recentTrainings(records, "2027-01-08"))).toBe(0.5);
  expect(attendanceRate(records, [])).toBeUndefined();
});

test("marking the rest keeps the marks already made", () => {
  const records = team([["2027-01-01", { a: "present", b: "excused" }]]);
  const [training] = recentTrainings(records, "2027-01-01");
  expect(markRest(records, training, "absent")).toMatchObject([{ id: "2027-01-01:c", generated: true }]);
});
