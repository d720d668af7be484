import { findFormation, formationsFor } from "../src/formations";

const SIZES = [3, 4, 5, 6, 7, 8, 9, 10, 11];
const positions = (name, size) => findFormation(name, size).places.map((place) => place.position);

test.each(SIZES)("%i a side has formations with one place for each player, well apart and on the pitch", (size) => {
  const formations = formationsFor(size);
  expect(new Set(formations.map(({ name }) => name)).size).toBeGreaterThanOrEqual(3);
  for (const { places } of formations) {
    expect(places).toHaveLength(size);
    places.forEach(({ x, y }, index) => {
      expect(Math.min(x, y, 100 - x, 100 - y)).toBeGreaterThanOrEqual(9);
      for (const other of places.slice(index + 1)) {
        expect(Math.hypot(x - other.x, y - other.y)).toBeGreaterThanOrEqual(18);
      }
    });
  }
});

test.each(SIZES.filter((size) => size >= 5))("%i a side starts with its only goalkeeper", (size) => {
  for (const { name } of formationsFor(size)) expect(positions(name, size).lastIndexOf("GK")).toBe(0);
});

test("places run from the back, and from left to right", () => {
  expect(findFormation("2-3-1", 7).places).toEqual([
    { x: 50, y: 91, position: "GK" },
    { x: 34, y: 73, position: "DEF" },
    { x: 66, y: 73, position: "DEF" },
    { x: 18, y: 45, position: "MID" },
    { x: 50, y: 45, position: "MID" },
    { x: 82, y: 45, position: "MID" },
    { x: 50, y: 17, position: "FWD" },
  ]);
});

test("the size decides whether a name has a goalkeeper", () => {
  expect(positions("1-2-1", 4)).toEqual(["DEF", "MID", "MID", "FWD"]);
  expect(positions("1-2-1", 5)).toEqual(["GK", "DEF", "MID", "MID", "FWD"]);
});

test("an unknown name or size finds nothing", () => {
  expect(findFormation("4-4-2", 7)).toBeUndefined();
  expect(findFormation(undefined, 11)).toBeUndefined();
  expect(formationsFor(12)).toEqual([]);
});
