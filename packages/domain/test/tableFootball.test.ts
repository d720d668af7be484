import { advance, newGame, TABLE, winnerOf } from "../src/tableFootball";

function seeded(seed) {
  let state = seed;
  return () => {
    state = (state * 48271) % 2147483647;
    return state / 2147483647;
  };
}

test.each([1, 2, 3, 4, 5, 6, 7, 8])("game %i ends at five, and the ball never sticks or leaves the table", (seed) => {
  const random = seeded(seed * 7919);
  let game = newGame(random);
  let faults = 0;
  for (let frame = 0; frame < 20_000 && !winnerOf(game); frame++) {
    const before = game.ball;
    game = advance(game, seed % 2 ? 0 : Math.sin(frame / 20), frame % 50 ? 0.03 : 5, random);
    const { x, y } = game.ball;
    if (x < 0 || x > TABLE.width || y < 0 || y > TABLE.height || (x === before.x && y === before.y)) faults++;
  }
  expect(faults).toBe(0);
  expect(Math.max(game.score.coach, game.score.computer)).toBe(5);
});
