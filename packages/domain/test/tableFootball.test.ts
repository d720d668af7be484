import { advance, isBetter, newGame, TABLE, winnerOf } from "../src/tableFootball";

function seeded(seed) {
  let state = seed;
  return () => {
    state = (state * 48271) % 2147483647;
    return state / 2147483647;
  };
}

const THUMBS = {
  idle: () => 0,
  frantic: (_game, frame) => Math.sin(frame / 20),
  cornered: () => 5,
  watchful: ({ ball }) => (ball.x - TABLE.width / 2) / 20,
};

/** Every fiftieth frame comes five seconds late. */
function play(thumb, seed) {
  const random = seeded(seed * 7919);
  const faults = [];
  let game = newGame(random);
  for (let frame = 0; frame < 40_000 && !winnerOf(game); frame++) {
    const before = game;
    game = advance(game, thumb(game, frame), frame % 50 ? 0.03 : 5, random);
    const { x, y } = game.ball;
    if (x < 0 || x > TABLE.width || y < 0 || y > TABLE.height) faults.push(`left the table in frame ${frame}`);
    if (before.ball.rests <= 0 && x === before.ball.x && y === before.ball.y) faults.push(`stuck in frame ${frame}`);
  }
  return { faults, game };
}

const SEEDS = [1, 2, 3, 4, 5, 6];

test.each(Object.keys(THUMBS))(
  "with a thumb that is %s, games end at five and the ball never sticks or escapes",
  (name) => {
    for (const seed of SEEDS) {
      const { faults, game } = play(THUMBS[name], seed);
      expect(faults).toEqual([]);
      expect(Math.max(game.score.coach, game.score.computer)).toBe(5);
    }
  },
);

test("watching the ball beats the computer, and hiding in a corner does not", () => {
  const winners = (thumb) => new Set(SEEDS.map((seed) => winnerOf(play(thumb, seed).game)));
  expect(winners(THUMBS.watchful)).toEqual(new Set(["coach"]));
  expect(winners(THUMBS.cornered)).toContain("computer");
});

test("the best result is the one with the best margin", () => {
  expect(isBetter({ coach: 0, computer: 5 }, undefined)).toBe(true);
  expect(isBetter({ coach: 5, computer: 4 }, { coach: 4, computer: 5 })).toBe(true);
  expect(isBetter({ coach: 5, computer: 3 }, { coach: 5, computer: 1 })).toBe(false);
});
