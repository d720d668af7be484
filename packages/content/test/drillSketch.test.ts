import { drawSketch, readSketch } from "../src/drills/sketch";

const draw = (notation) => drawSketch(readSketch(notation));

test("draws a labelled player with the ball on the side of the pass, and an arrow for each leg", () => {
  expect(draw("half; us A@50,50*; pass 50,50 20,50 20,10")).toEqual({
    pitch: "half",
    items: [
      { kind: "player", side: "us", label: "A", x: 50, y: 50 },
      { kind: "ball", x: 45, y: 50 },
      {
        kind: "pass",
        points: [
          [50, 50],
          [20, 50],
        ],
      },
      {
        kind: "pass",
        points: [
          [20, 50],
          [20, 10],
        ],
      },
    ],
  });
});

test("opens a goal towards the pitch unless told otherwise", () => {
  const { items } = draw("grid; mini 50,4 50,96 4,50 96,50 up@50,45");
  expect(items.map((goal) => goal.facing)).toEqual(["down", "up", "right", "left", "up"]);
});

test("takes out what a word drew, and starts again at a new pitch", () => {
  const drawing = "half; us 10,10*; cone 30,30";
  expect(draw(`${drawing}; -us`).items).toEqual([{ kind: "cone", x: 30, y: 30 }]);
  expect(draw(`${drawing}; full; ball 5,5`)).toEqual({ pitch: "full", items: [{ kind: "ball", x: 5, y: 5 }] });
});

test("names a statement that it cannot read", () => {
  expect(() => draw("grid; hurdle 10,10")).toThrow('"hurdle 10,10"');
});
