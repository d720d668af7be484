import { DAILY_DRILLS, diagramOf } from "../src/dailyDrills";
import { builtinDrills, digestOfExercises } from "../src/drills";

test("the digest is up to date: see docs/drills.md for the command that rewrites it", () => {
  expect(DAILY_DRILLS).toEqual(digestOfExercises());
});

test("Home's card shows a drill as the library does", () => {
  for (const daily of DAILY_DRILLS) {
    const { sketch: _sketch, ...facts } = daily;
    const drill = builtinDrills().find(({ id }) => id === daily.id);
    expect({ ...drill }).toMatchObject({ ...facts, diagram: diagramOf(daily) });
  }
});
