import { AGE_GROUPS, ageOf, FOCUS_AREAS } from "@coach/domain";
import { fromBuiltin, generateSession, intervalSets, suits, totalMinutes } from "@coach/domain/training";
import fc from "fast-check";
import { builtinDrills } from "../src/drills";

const library = builtinDrills().map((drill) => fromBuiltin(drill, "en"));
const AGES = AGE_GROUPS.map(ageOf);
const COUNTS = Array.from({ length: 21 }, (_, index) => index + 4);

function brokenRules(request, seed) {
  let state = seed;
  const parts = generateSession(library, request, () => {
    state = (state * 16807) % 2147483647;
    return state / 2147483647;
  });
  if (!parts) return ["makes a session"];
  const drills = parts.map(({ drill }) => drill);
  const mains = drills.filter(({ role }) => role === "main");
  const interval = parts.find(({ drill }) => drill.role === "interval");
  const rules = {
    "running order": /^warmUp( main){2,3}( interval)? finalGame$/.test(drills.map(({ role }) => role).join(" ")),
    "within 5 minutes": Math.abs(totalMinutes(parts) - request.durationMin) <= 5,
    "sensible times": parts.every(({ drill, minutes }) => minutes >= drill.shortestMin && minutes <= drill.longestMin),
    "suits the group": drills.every((drill) => suits(drill, request)),
    "main drills on focus": mains.every(({ focus }) => focus === request.focus),
    "no exercise twice": new Set(drills.map(({ exerciseId }) => exerciseId)).size === drills.length,
    "intervals when asked, from U12":
      Boolean(interval) === (request.fitness && request.age >= 12 && !request.nearMatch),
    "interval sets fit": !interval || Boolean(intervalSets(request.age, interval.minutes)),
  };
  return Object.keys(rules).filter((rule) => !rules[rule]);
}

test("the generator's rules hold for any request", () => {
  const request = fc.record({
    durationMin: fc.integer({ min: 30, max: 120 }),
    players: fc.constantFrom(...COUNTS),
    focus: fc.constantFrom(...FOCUS_AREAS),
    age: fc.constantFrom(...AGES),
    fitness: fc.boolean(),
    nearMatch: fc.boolean(),
    recentDrillIds: fc.array(fc.constantFrom(...library.map(({ id }) => id)), { maxLength: 18, size: "max" }),
  });
  fc.assert(
    fc.property(request, fc.integer({ min: 1, max: 1e9 }), (asked, seed) => {
      expect(brokenRules(asked, seed)).toEqual([]);
    }),
    { seed: 7, numRuns: 1500 },
  );
});

// A session is hardest to make at its shortest with intervals and at its longest without.
test.each([
  [30, true],
  [120, false],
])("they hold at %i minutes for every player count, focus and age group", (durationMin, fitness) => {
  const requests = AGES.flatMap((age) =>
    COUNTS.flatMap((players) => FOCUS_AREAS.map((focus) => ({ durationMin, fitness, age, players, focus }))),
  );
  const failures = requests.flatMap((request, index) =>
    brokenRules(request, index + 1).map((rule) => `${rule}: ${JSON.stringify(request)}`),
  );
  expect(failures).toEqual([]);
});
