import {
  fitnessNotice,
  generateSession,
  intervalSets,
  moveDrill,
  swapChoices,
  swapDrill,
  totalMinutes,
} from "../../src/training";
import { drill, LIBRARY, seededRandom } from "./drills";

const REQUEST = { durationMin: 90, players: 14, focus: "firstTouch", fitness: false, age: 17 };
const generate = (request = {}, drills = LIBRARY) =>
  generateSession(drills, { ...REQUEST, ...request }, seededRandom());
const rolesOf = (parts) => parts.map(({ drill }) => drill.role);
const mainsOf = (parts) => parts.map(({ drill }) => drill).filter(({ role }) => role === "main");

test("90 minutes are a warm-up, three drills on the focus and a final game", () => {
  const parts = generate();
  expect(rolesOf(parts)).toEqual(["warmUp", "main", "main", "main", "finalGame"]);
  expect(totalMinutes(parts)).toBe(90);
  expect(parts.map(({ drill }) => drill.focus)).toEqual(Array(5).fill("firstTouch"));
});

test("with fewer than three matches it uses them, and fills from any focus", () => {
  const others = LIBRARY.filter(({ role, focus }) => role !== "main" || focus !== "firstTouch");
  const tooFew = drill("too-few", "main", "firstTouch", { maxPlayers: 8 });
  const mains = mainsOf(generate({}, [...others, tooFew, drill("only", "main", "firstTouch")]));
  expect(mains.filter(({ focus }) => focus === "firstTouch").map(({ id }) => id)).toEqual(["only"]);
  expect(mains).toHaveLength(3);
});

test("avoids the last sessions' drills, and includes vertical play", () => {
  const drills = [...LIBRARY, drill("deep", "main", "firstTouch", { vertical: true })];
  const recentDrillIds = generate({}, drills).map(({ drill }) => drill.id);
  expect(recentDrillIds).toContain("deep");
  expect(generate({ recentDrillIds }, drills).filter(({ drill }) => recentDrillIds.includes(drill.id))).toEqual([]);
});

test("gives nothing when the drills cannot make a session", () => {
  expect(
    generate(
      {},
      LIBRARY.filter(({ role }) => role !== "finalGame"),
    ),
  ).toBeUndefined();
});

test.each([
  [{ age: 11 }, false, "tooYoung"],
  [{ age: 13 }, true, "shorterSets"],
  [{ age: 17, nearMatch: true }, false, "nearMatch"],
  [{ age: 17 }, true, undefined],
])("fitness with %j: interval block %s, notice %s", (request, hasBlock, notice) => {
  const asked = { ...REQUEST, ...request, fitness: true };
  const parts = generate(asked);
  expect(rolesOf(parts).includes("interval")).toBe(hasBlock);
  expect(fitnessNotice(asked, parts)).toBe(notice);
});

test("interval sets grow with age and fit their block", () => {
  expect([11, 13, 15, 20].map((age) => intervalSets(age, 25))).toEqual([
    undefined,
    { sets: 5, workMin: 2, restMin: 2 },
    { sets: 4, workMin: 3, restMin: 2 },
    { sets: 4, workMin: 4, restMin: 3 },
  ]);
  expect(intervalSets(20, 8)).toEqual({ sets: 3, workMin: 2, restMin: 1 });
});

test("a swap offers own drills first, nothing in use or too long, and keeps the length", () => {
  const own = drill("own", "main", "goals", { source: "mine", shortestMin: 10, durationMin: 10, longestMin: 10 });
  const endless = drill("endless", "main", "firstTouch", { shortestMin: 80, durationMin: 80, longestMin: 80 });
  const parts = generate();
  const choices = swapChoices([...LIBRARY, own, endless], parts, 1, REQUEST);
  expect(choices[0]).toBe(own);
  expect(choices.filter((choice) => choice === endless || parts.some((part) => part.drill === choice))).toEqual([]);
  const swapped = swapDrill(parts, 1, own, 90);
  expect([swapped[1], totalMinutes(swapped)]).toEqual([{ drill: own, minutes: 10 }, 90]);
});

test("moving stops at both ends", () => {
  expect([moveDrill([1, 2, 3], 0, 1), moveDrill([1, 2, 3], 1, -4), moveDrill([1, 2, 3], 0, 9)]).toEqual([
    [2, 1, 3],
    [2, 1, 3],
    [2, 3, 1],
  ]);
});
