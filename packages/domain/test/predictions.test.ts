import { addDays } from "../src";
import { backtest, fitModel, headToHead } from "../src/predictions";

const TEAMS = ["Strong", "Fair", "Weak"];
const GOALS = { Strong: 3, Fair: 1, Weak: 0 };
const played = (days, home, away, score) => ({ day: addDays("2026-01-01", days), home, away, score });
const league = [0, 1, 2, 3, 4]
  .flatMap(() => TEAMS.flatMap((home) => TEAMS.filter((away) => away !== home).map((away) => [home, away])))
  .map(([home, away], index) => played(index * 7, home, away, [GOALS[home] + (index % 2), GOALS[away]]));
const TODAY = "2027-01-01";

test("the stronger team is the favourite, and score and tip agree with that", () => {
  const predict = fitModel(league, TODAY);
  const { chances, score, tip } = predict("Weak", "Strong");
  expect(chances.home + chances.draw + chances.away).toBeCloseTo(1, 9);
  expect(chances.away).toBeGreaterThan(0.6);
  expect(score[1]).toBeGreaterThan(score[0]);
  expect(tip).toEqual({ kind: "away", chance: chances.away });
  expect(predict("Strong", "Weak").chances.home).toBeGreaterThan(chances.away);
});

test("where every match ends 1:1, the chances are those of two Poisson draws with mean 1", () => {
  const level = league.map((match) => ({ ...match, score: [1, 1] }));
  const { chances, tip } = fitModel(level, TODAY)("Fair", "Promoted");
  expect(chances.draw).toBeCloseTo(0.3085, 4);
  expect(tip).toEqual({ kind: "fewGoals", chance: expect.closeTo(5 * Math.exp(-2), 6) });
});

test("results of the day itself and later are never read, and too few results give no forecast", () => {
  const later = [0, 5].map((days) => ({ day: addDays(TODAY, days), home: "Weak", away: "Strong", score: [9, 0] }));
  expect(fitModel([...league, ...later], TODAY)("Weak", "Strong")).toEqual(fitModel(league, TODAY)("Weak", "Strong"));
  expect(fitModel(league.slice(0, 9), TODAY)).toBeUndefined();
  expect(fitModel(league, "2031-01-01")).toBeUndefined();
});

test("the backtest scores the model beside the frequencies", () => {
  const scores = backtest(league, league);
  expect(scores.matches).toBe(league.length - 10);
  expect(scores.model).toBeLessThan(scores.hindsight);
  // Ten home wins, and then a draw: the frequencies were wholly wrong.
  const results = Array.from({ length: 11 }, (_, index) => played(index, "A", "B", [index < 10 ? 1 : 0, 0]));
  expect(backtest(results, results)).toMatchObject({ matches: 1, frequencies: 2, hindsight: 0 });
  expect(backtest(results.slice(0, 5), results)).toBeUndefined();
});

describe("head to head", () => {
  // Scores from A's side, oldest first. The venue alternates.
  const factAfter = (...scores) =>
    headToHead(
      [
        ...scores.map(([a, b], index) =>
          index % 2 ? played(index, "B", "A", [b, a]) : played(index, "A", "B", [a, b]),
        ),
        played(50, "A", "C", [9, 0]),
        played(365, "A", "B", [0, 9]),
      ],
      { day: TODAY, home: "A", away: "B" },
    );

  test("counts wins at either ground, and finds a run", () => {
    expect(factAfter([1, 0], [0, 1], [0, 2], [1, 3])).toEqual({
      since: "2026-01-01",
      record: { home: 1, draw: 0, away: 3 },
      fact: { kind: "winningRun", team: "B", count: 3 },
    });
    expect(factAfter([0, 1], [1, 0], [1, 1], [2, 0], [1, 0], [0, 0]).fact).toEqual({
      kind: "unbeatenRun",
      team: "A",
      count: 5,
    });
  });

  test("else tells of the most goals or the last meeting, and invents none", () => {
    expect(factAfter([1, 0], [2, 4], [1, 1]).fact).toEqual({ kind: "mostGoals", ...played(1, "B", "A", [4, 2]) });
    expect(factAfter([2, 2], [1, 0]).fact).toEqual({ kind: "lastMeeting", ...played(1, "B", "A", [0, 1]) });
    expect(factAfter()).toBeUndefined();
  });
});
