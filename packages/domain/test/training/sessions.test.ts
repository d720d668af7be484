import { emptyTeamRecords } from "../../src";
import { eventById } from "../../src/calendar";
import {
  fillTrainings,
  savePlay,
  saveSession,
  togglePin,
  topScoutingNote,
  trainingsToFill,
  usualRequest,
} from "../../src/training";
import { drill, LIBRARY, seededRandom } from "./drills";

const team = { id: "t", ageGroup: "U15", timeZone: "Europe/Berlin" };
const byId = (rows) => Object.fromEntries(rows.map((row) => [row.id, { teamId: "t", ...row }]));
const recordsWith = (tables) => ({
  ...emptyTeamRecords(),
  ...Object.fromEntries(Object.entries(tables).map(([type, rows]) => [type, byId(rows)])),
});
const training = (id, day, fields) => ({ id, type: "training", start: `${day}T18:00`, durationMin: 75, ...fields });
const period = { id: "p", start: "2027-03-01", end: "2027-03-28", focus: "goals" };

test("the request starts from the training, the squad and the active focus", () => {
  const player = [..."abcdef"].map((id) => ({ id, leftOn: id === "a" ? "2027-01-01" : undefined }));
  const records = recordsWith({ event: [training("e", "2027-03-02")], focusPeriod: [period], player });
  expect(usualRequest(records, team, eventById(records, "e"))).toMatchObject({
    durationMin: 75,
    players: 5,
    focus: "goals",
    age: 15,
  });
});

test.each([
  ["2027-03-04T17:00", "planned", true],
  ["2027-03-04T19:00", "planned", false],
  ["2027-03-01T11:00", "planned", true],
  ["2027-03-03T11:00", "cancelled", false],
])("a match at %s, %s, is near: %s", (start, status, near) => {
  const records = recordsWith({ event: [training("e", "2027-03-02"), { id: "m", type: "match", start, status }] });
  expect(usualRequest(records, team, eventById(records, "e")).nearMatch).toBe(near);
});

test("saving copies a private drill to the team, and leaves the final game's rules alone", () => {
  const records = recordsWith({ event: [training("e", "2027-03-02")] });
  const parts = [drill("own", "main", "goals", { source: "mine" }), LIBRARY[0]].map((drill) => ({
    drill,
    minutes: 10,
  }));
  const edits = saveSession(records, eventById(records, "e"), parts, "goals");
  expect(edits.map(({ teamId, type, id }) => `${teamId} ${type} ${id}`)).toEqual(["t drill own", "t session e"]);
  expect(edits[1].set).not.toHaveProperty("finalGameRules");
});

test("filling a period plans each coming training that has no session, without repeats", () => {
  const event = [
    training("past", "2027-03-02"),
    training("planned", "2027-03-09"),
    training("off", "2027-03-11", { status: "cancelled" }),
    training("a", "2027-03-16"),
    training("b", "2027-03-23"),
    training("after", "2027-03-30"),
  ];
  const records = recordsWith({ event, session: [{ id: "planned", drills: [] }] });
  const trainings = trainingsToFill(records, period, "2027-03-05");
  const { edits, filled } = fillTrainings(records, team, trainings, {
    drills: LIBRARY,
    focus: "goals",
    random: seededRandom(),
  });
  expect([filled, edits.map(({ id }) => id)]).toEqual([2, ["a", "b"]]);
  const used = edits.flatMap(({ set }) => set.drills.map(({ drillId }) => drillId));
  expect(new Set(used).size).toBe(10);
});

test("an eleventh play is refused, and a saved one can still change", () => {
  const records = recordsWith({ tacticPlay: Array.from({ length: 10 }, (_, index) => ({ id: `p${index}` })) });
  expect(savePlay(records, "t", "new", {})).toBe("limitReached");
  expect(savePlay(records, "t", "p3", { name: "Corner" })).toHaveLength(1);
});

test("the top scouting note is the pinned one, else the newest on the next opponent", () => {
  const notes = [
    { id: "old", opponent: "FC Nord", updatedAt: "1" },
    { id: "new", opponent: "fc  nord", updatedAt: "2" },
    { id: "other", opponent: "SV Süd", updatedAt: "3" },
  ];
  expect(topScoutingNote(recordsWith({ scoutingNote: notes }), "FC Nord").id).toBe("new");
  expect(topScoutingNote(recordsWith({ scoutingNote: notes }))).toBeUndefined();
  const pinned = recordsWith({
    scoutingNote: [...notes, { id: "pin", opponent: "TSV", updatedAt: "0", pinned: true }],
  });
  expect(topScoutingNote(pinned, "FC Nord").id).toBe("pin");
  expect(togglePin(pinned, pinned.scoutingNote.old).map(({ id, set }) => [id, set.pinned])).toEqual([
    ["pin", false],
    ["old", true],
  ]);
});
