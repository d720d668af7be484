import { doubledGoal, publicPlayer, publicScorer, publishesScores } from "../src/match";

const luca = { id: "luca", firstName: "Luca", lastName: "Weidner", photoUri: "/media/portrait" };
const squad = (ageGroup, consent = {}) => ({
  team: { ageGroup },
  records: { player: { luca }, consent },
  today: "2027-01-13",
});

test("a child has a photo and a surname only with consent", () => {
  expect(publicPlayer(squad("U13"), luca)).toEqual({ name: "Luca W.", shortName: "Luca W." });
  expect(publicPlayer(squad("adult"), { ...luca, birthdate: "2009-01-14" }).name).toBe("Luca W.");
  expect(publicPlayer(squad("U13"), { ...luca, firstName: "Luca Weidner", lastName: "" }).name).toBe("Luca W.");
  const consented = publicPlayer(squad("U13", { luca: { given: true } }), luca);
  expect(consented).toMatchObject({ name: "Luca Weidner", photoUri: luca.photoUri });
});

test("scorers follow the same rule, guests too, and an own goal names nobody", () => {
  expect(publicScorer(squad("U13"), { scorerId: "luca" })).toBe("Luca W.");
  expect(publicScorer(squad("U13"), { scorerName: "Ben Ostermann" })).toBe("Ben O.");
  expect(publicScorer(squad("adult"), { scorerId: "luca", ownGoal: true })).toBeUndefined();
});

test("scores are published from U12", () => {
  expect(["U11", "U12"].map((ageGroup) => publishesScores({ ageGroup }))).toEqual([false, true]);
});

test("a goal is doubled only when two phones entered it", () => {
  const first = { id: "a", side: "us", minute: 12, enteredBy: "one" };
  const second = { id: "b", side: "us", minute: 13, enteredBy: "two", scorerId: "luca" };
  expect(doubledGoal([first, second])).toEqual({ kept: second, extra: first });
  expect(doubledGoal([first, { ...second, enteredBy: "one" }])).toBeUndefined();
});
