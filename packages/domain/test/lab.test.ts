import { emptyTeamRecords } from "../src";
import { isInSquad, labFigures, recommendations } from "../src/lab";
import { canClose, closeSeason, currentSeason, playerSeason, renamedFor, seasonStats } from "../src/seasons";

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

test("the Lab's figures and reasons equal those worked out separately", () => {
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

test("leavers and players with no position stay out of the figures, and unmarked players out of the rates", () => {
  const records = smallSquad();
  records.player.c = { ...records.player.b, id: "c", position: undefined };
  records.player.d = { ...records.player.a, id: "d", leftOn: "2027-01-12" };
  records.player.f = { ...records.player.b, id: "f" };
  records.attendance["e:d"] = { state: "absent" };
  const { positions, unplaced } = labFigures(records, TODAY);
  expect(unplaced).toBe(1);
  expect(positions[1]).toMatchObject({ players: 3, rating: 3, attendance: 0.5 });
  expect(positions[0]).toMatchObject({ players: 0, rating: undefined, attendance: undefined });
});

test("a name moves up with its age group, and no other number does", () => {
  const named = { ...team, name: "TuS 12 U-12 II", shortName: "TuS" };
  const [, moved] = closeSeason(smallSquad(), named, { today: TODAY, ageGroup: "U13", leaverIds: [] });
  expect(moved.set).toEqual({ ageGroup: "U13", name: "TuS 12 U-13 II" });
  expect(renamedFor({ ...named, name: "U120", shortName: "U12" }, "U14")).toEqual({ shortName: "U14" });
  expect(renamedFor(named, "adult")).toEqual({});
});

test("a figure that is shown as the threshold is not called weak", () => {
  const figures = { position: "MID", players: 9, skills: [], latest: [] };
  expect(recommendations([{ ...figures, rating: 2.96, attendance: 0.597 }], 11)).toEqual([]);
  expect(recommendations([{ ...figures, rating: 2.94 }], 11)).toMatchObject([{ reason: "rating", value: 2.9 }]);
});

test("a cup final between two seasons counts for the one that is being closed, and the next cannot close early", () => {
  const records = smallSquad();
  records.team.t = { ...team, seasonStart: "2026-08-01", seasonEnd: "2027-05-31" };
  records.event.m.day = "2027-06-12";
  const today = "2027-06-15";
  expect(canClose(currentSeason(records), today)).toBe(true);
  const [archive] = closeSeason(records, team, { today, ageGroup: "U12", leaverIds: [] });
  expect(archive.set.stats.wins).toBe(1);

  records.seasonArchive[archive.id] = archive.set;
  expect(seasonStats(records, "2027-08-01").wins).toBe(0);
  expect(["2027-07-31", "2027-08-01"].map((day) => canClose(currentSeason(records), day))).toEqual([false, true]);
});

test("a player's season counts their marks, starts and goals, and no own goal", () => {
  const records = smallSquad();
  records.matchPlan.m = { lineup: ["a", null] };
  expect(playerSeason(records, records.player.a, TODAY)).toEqual({ attendance: 1, starts: 1, goals: 0 });
  expect(playerSeason(records, records.player.b, TODAY)).toEqual({ attendance: 0, starts: 0, goals: 1 });
});

test("a signing is not offered to the squad twice", () => {
  expect(isInSquad(smallSquad(), "a", "Renamed")).toBe(true);
  expect(isInSquad(smallSquad(), "target", " B ")).toBe(true);
  expect(isInSquad(smallSquad(), "target", "Noel")).toBe(false);
});
