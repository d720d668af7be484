import { emptyTeamRecords } from "../src";
import { labFigures, recommendations } from "../src/lab";
import { closeSeason, seasonStats } from "../src/seasons";

const TODAY = "2027-01-13";
const team = { id: "t", ageGroup: "U12", seasonStart: "2026-07-01", seasonEnd: "2027-06-30" };

function smallSquad() {
  const records = { ...emptyTeamRecords(), team: { t: team } };
  for (const [id, skill] of [
    ["a", 1],
    ["b", 4],
  ] as const) {
    const skills = { pace: skill, technique: 3, passing: 3, fitness: 3, mentality: 3 };
    records.player[id] = { id, firstName: id, lastName: "", position: "DEF", skill, skills };
  }
  for (const [id, type] of [
    ["e", "training"],
    ["m", "match"],
  ] as const) {
    records.event[id] = { id, teamId: "t", type, day: "2027-01-10", durationMin: 90, status: "done" };
  }
  records.attendance = { "e:a": { state: "present" }, "e:b": { state: "excused" } };
  records.result.m = { scoreFor: 2, scoreAgainst: 1 };
  records.goal = {
    g: { eventId: "m", side: "us", scorerId: "b" },
    h: { eventId: "m", side: "us", scorerId: "a", ownGoal: true },
  };
  return records;
}

test("the Lab's figures and reasons equal those worked out by hand", () => {
  const { positions } = labFigures(smallSquad(), TODAY);
  expect(positions[1]).toEqual({
    position: "DEF",
    players: 2,
    rating: 2.5,
    skills: [2.5, 3, 3, 3, 3],
    attendance: 0.5,
    latest: [0.5],
  });
  const advice = recommendations(positions, 7).filter(({ position }) => position === "DEF");
  expect(advice.map(({ reason }) => reason)).toEqual(["thin", "rating", "attendance"]);
});

test("closing archives the season under its label, and the next starts from nothing", () => {
  const records = smallSquad();
  const [archive, ...rest] = closeSeason(records, team, {
    today: TODAY,
    closedAt: TODAY,
    ageGroup: "U13",
    leaverIds: ["a"],
  });
  expect(archive.id).toBe("2026/27");
  expect(archive.set.stats).toMatchObject({
    wins: 1,
    goalsFor: 2,
    trainings: 1,
    topScorers: [{ name: "b", goals: 1 }],
  });
  expect(rest.map(({ set }) => set)).toEqual([{ ageGroup: "U13" }, { leftOn: TODAY }]);
  records.seasonArchive[archive.id] = archive.set;
  expect(seasonStats(records, TODAY)).toMatchObject({ wins: 0, trainings: 0, topScorers: [], attendance: [] });
});
