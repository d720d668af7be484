import fc from "fast-check";
import { findFormation, formationsFor } from "../src/formations";
import {
  addGoal,
  analysisOf,
  answersOf,
  blowWhistle,
  changeFormation,
  fittingGraphic,
  goalsToName,
  lastStep,
  lineupOf,
  matchNews,
  matchState,
  mayGoToPenalties,
  minuteAt,
  movePlayer,
  recount,
  removeGoal,
  setClock,
  storeLineup,
  takeKick,
  touchlineNames,
} from "../src/match";
import { Device } from "./calendar/device";

const TEAM = {
  name: "SV Testhausen",
  primaryColor: "#12305F",
  secondaryColor: "#F7B800",
  playersASide: 3,
  timeZone: "UTC",
  seasonStart: "2026-07-01",
  seasonEnd: "2027-06-30",
};
const MATCH = { type: "match", start: "2027-01-17T15:00", durationMin: 105, opponent: "FC Rivalen" };
const at = (minutes) => 1e12 + minutes * 60_000;

function matchDay(ageGroup = "adult") {
  const phone = new Device().set("team", "team", { ...TEAM, ageGroup }).set("event", "match", MATCH);
  const ask = (rule, ...values) => rule(phone.records, phone.on("2027-01-17"), ...values);
  const act = (rule, ...values) => phone.write(ask(rule, ...values));
  const goal = (side, minutes) => act(addGoal, { id: phone.newId(), side, enteredAt: at(minutes), enteredBy: "a" });
  const blow = (whistle, minutes) => act(blowWhistle, whistle, at(minutes));
  return { phone, ask, act, goal, blow, undo: () => phone.write(ask(lastStep).undo) };
}

test("the graphic follows the moment, and up to U11 skips the score", () => {
  for (const [ageGroup, during] of [
    ["adult", "score"],
    ["U11", "lineup"],
  ]) {
    const { phone, ask, act, blow } = matchDay(ageGroup);
    expect(ask(fittingGraphic, "2027-01-17T14:00")).toBe("announcement");
    expect(ask(fittingGraphic, "2027-01-17T16:45")).toBe("result");
    for (const id of "abc") phone.set("player", id, { firstName: id });
    act(storeLineup, { ...ask(lineupOf), starters: [..."abc"] });
    expect(ask(fittingGraphic, "2027-01-17T14:00")).toBe("lineup");
    blow("kickOff", 0);
    expect(ask(fittingGraphic, "2027-01-17T15:10")).toBe(during);
    blow("fullTime", 20);
    expect(ask(fittingGraphic, "2027-01-17T15:20")).toBe("result");
  }
});

test("Home tells of a result for two days, and of a cancellation three days ahead", () => {
  const { phone, blow } = matchDay();
  const news = (today) => matchNews(phone.records, phone.records.team.team, today);
  expect(news("2027-01-18").finished).toBeUndefined();
  blow("fullTime", 0);
  expect(["2027-01-19", "2027-01-20"].map((day) => news(day).finished?.id)).toEqual(["match", undefined]);
  phone.set("event", "match", { status: "cancelled" });
  expect(["2027-01-13", "2027-01-14", "2027-01-18"].map((day) => news(day).cancelled.length)).toEqual([0, 1, 0]);
});

test("a goal in added time stays in the first half, and so does one that is entered late", () => {
  const { phone, ask, goal, blow } = matchDay();
  blow("kickOff", 0);
  goal("us", 47);
  blow("halfTime", 48);
  blow("secondHalf", 60);
  goal("them", 60.5);
  expect(ask(matchState).goals.map(({ minute }) => minute)).toEqual([45, 46]);
  expect(ask(matchState).halfTime).toEqual({ us: 1, them: 0 });
  phone.set("goal", "a2", { minute: 30 });
  expect(ask(matchState).halfTime).toEqual({ us: 1, them: 1 });
});

test("the clock is set after a forgotten kick-off, and the goal before is still the last step", () => {
  const { ask, act, goal, undo } = matchDay();
  goal("us", 0);
  expect(ask(minuteAt, at(1))).toBeUndefined();
  act(setClock, 12, at(1));
  expect([ask(minuteAt, at(1)), ask(minuteAt, at(4)), ask(minuteAt, at(200))]).toEqual([12, 15, undefined]);
  expect(ask(lastStep).kind).toBe("goal");
  undo();
  undo();
  act(blowWhistle, "kickOff", at(10));
  expect(ask(minuteAt, at(10))).toBe(1);
});

test("a draw goes to penalties after full time, and each kick can be taken back", () => {
  const { phone, ask, act, blow, undo } = matchDay();
  blow("kickOff", 0);
  blow("fullTime", 15);
  expect(ask(mayGoToPenalties)).toBe(true);
  blow("penalties", 16);
  for (const [side, scored] of [
    ["us", true],
    ["them", false],
    ["them", true],
  ])
    act(takeKick, { side, scored });
  undo();
  blow("fullTime", 20);
  expect(phone.records.result.match).toMatchObject({ scoreFor: 0, penaltiesFor: 1, penaltiesAgainst: 0 });
  expect(ask(mayGoToPenalties)).toBe(false);
});

test("removing a goal after full time corrects a counted result, and not a typed one", () => {
  const { phone, ask, goal, blow } = matchDay();
  blow("kickOff", 0);
  goal("us", 5);
  goal("us", 6);
  blow("halfTime", 45);
  blow("fullTime", 90);
  const remove = (id) => phone.write(removeGoal(phone.records, phone.records.goal[id]));
  remove("a1");
  expect(phone.records.result.match).toMatchObject({ scoreFor: 1, halfTimeFor: 1 });
  phone.set("result", "match", { scoreFor: 4 });
  remove("a2");
  expect([phone.records.result.match.scoreFor, ask(goalsToName)]).toEqual([4, 4]);
});

test("a new formation keeps the goalkeeper, the centre forward and the wingers", () => {
  const starters = ["gk", "lb", "lcb", "rcb", "rb", "lm", "cm", "rm", "lw", "cf", "rw"];
  const before = { formation: findFormation("4-3-3", 11), starters, bench: [] };
  const after = changeFormation(before, findFormation("4-2-3-1", 11)).starters;
  expect([after[0], after[7], after[9], after[10]]).toEqual(["gk", "lw", "rw", "cf"]);
});

test("no move or formation doubles a player, and no formation loses one", () => {
  const formation = fc.integer({ min: 3, max: 11 }).chain((size) => fc.constantFrom(...formationsFor(size)));
  const move = fc.tuple(fc.constantFrom(..."abcdefghijklmn"), fc.oneof(fc.nat(10), fc.constantFrom("bench", "out")));
  const sheet = ({ starters, bench }) => [...starters.filter(Boolean), ...bench].sort();
  const property = fc.property(fc.array(move, { size: "medium" }), formation, (moves, next) => {
    const empty = { formation: findFormation("4-4-2", 11), starters: Array(11).fill(null), bench: [] };
    const lineup = moves.reduce((current, [id, to]) => movePlayer(current, id, to), empty);
    expect(sheet(lineup)).toEqual([...new Set(sheet(lineup))]);
    expect(sheet(changeFormation(lineup, next))).toEqual(sheet(lineup));
  });
  fc.assert(property, { seed: 6 });
});

test("children go by their first name and adults by their last, unless two share it", () => {
  const names = [
    ["Mia", "Sommer"],
    ["Max", "Sommer"],
    ["Max", "Pohl"],
    ["Kim", ""],
  ];
  const player = Object.fromEntries(names.map(([firstName, lastName], id) => [id, { id, firstName, lastName }]));
  const called = (ageGroup) => Object.values(player).map((each) => touchlineNames({ ageGroup }, { player }, each)[0]);
  expect(called("adult")).toEqual(["Mia", "Max", "Pohl", "Kim"]);
  expect(called("U11")).toEqual(["Mia", "Sommer", "Pohl", "Kim"]);
});

test("a recount adds the goals that came in after full time, and never lowers a typed result", () => {
  const { phone, ask, act, goal, blow } = matchDay();
  blow("kickOff", 0);
  blow("halfTime", 45);
  blow("secondHalf", 60);
  goal("us", 70);
  expect(ask(recount)).toEqual([]);
  blow("fullTime", 105);
  expect(ask(recount)).toEqual([]);
  phone.set("result", "match", { scoreFor: 3 });
  phone.set("goal", "late", { eventId: "match", side: "them", minute: 20, enteredAt: at(20) });
  act(recount);
  expect(ask(matchState)).toMatchObject({ score: { us: 3, them: 1 }, halfTime: { us: 0, them: 1 } });
  expect(ask(recount)).toEqual([]);
});

test("an analysis and answers stored in the match plan show until they are changed", () => {
  const answer = { kind: "speech", text: "Go on", createdAt: "2027-01-10T10:00:00.000Z" };
  const { phone } = matchDay();
  const shown = () => [analysisOf(phone.records, "match"), answersOf(phone.records, "match")];
  phone.set("matchPlan", "match", { opponentNotes: "Tall", aiAnswers: [answer] });
  expect(shown()).toEqual(["Tall", [answer]]);
  phone.set("opponentAnalysis", "match", { text: "" }).set("savedAnswers", "match", { answers: [] });
  expect(shown()).toEqual(["", []]);
});
