// The mini-game's rules, on an upright table. The coach defends the bottom goal.

export const TABLE = { width: 100, height: 160, goalWidth: 40, ballRadius: 2.5, figureRadius: 4 };
const WINNING_SCORE = 5;
/** Each kick is a little harder than the last, so that no rally goes on for ever. */
const BALL_SPEED = { first: 62, gain: 3, top: 130 };
/** Time to see the score and find the rods again. */
const KICK_OFF_SECONDS = 0.8;
const COMPUTER_SPEED = 24;
/** The ball moves less than its radius in one step, so it cannot pass through anything. */
const STEP_SECONDS = 1 / 120;
const LONGEST_FRAME_SECONDS = 0.1;
/** A kick always has some length in it, so the ball cannot shuttle between the side walls. */
const WIDEST_KICK = 1.05;

export type Side = "coach" | "computer";

const RODS: { side: Side; y: number; offsets: number[]; reach: number }[] = [
  { side: "computer", y: 14, offsets: [0], reach: 20 },
  { side: "coach", y: 58, offsets: [-28, 0, 28], reach: 17 },
  { side: "computer", y: 102, offsets: [-28, 0, 28], reach: 17 },
  { side: "coach", y: 146, offsets: [0], reach: 20 },
];

export interface Game {
  /** `rests` is the time until it is kicked off. */
  ball: { x: number; y: number; angle: number; speed: number; rests: number };
  /** How far each side's rods are pushed, from -1 (left) to 1. */
  push: Record<Side, number>;
  score: Record<Side, number>;
}

function kickOff(towards: Side, random: () => number): Game["ball"] {
  return {
    x: TABLE.width / 2,
    y: TABLE.height / 2,
    angle: (towards === "coach" ? Math.PI : 0) + (random() - 0.5) * 1.6,
    speed: BALL_SPEED.first,
    rests: KICK_OFF_SECONDS,
  };
}

export function newGame(random: () => number): Game {
  return { ball: kickOff("computer", random), push: { coach: 0, computer: 0 }, score: { coach: 0, computer: 0 } };
}

export function winnerOf({ score }: Game): Side | undefined {
  return (["coach", "computer"] as const).find((side) => score[side] >= WINNING_SCORE);
}

/** The best result is the one with the coach's biggest lead, or smallest defeat. */
export function isBetter(score: Game["score"], best: Game["score"] | undefined): boolean {
  return !best || score.coach - score.computer > best.coach - best.computer;
}

export function figuresOf({ push }: Game): { side: Side; x: number; y: number }[] {
  return RODS.flatMap(({ side, y, offsets, reach }) =>
    offsets.map((offset) => ({ side, y, x: TABLE.width / 2 + offset + push[side] * reach })),
  );
}

const clamp = (value: number, limit: number): number => Math.max(-limit, Math.min(limit, value));

function step(game: Game, seconds: number, random: () => number): Game {
  if (game.ball.rests > 0) return { ...game, ball: { ...game.ball, rests: game.ball.rests - seconds } };
  const { width, height, goalWidth, ballRadius, figureRadius } = TABLE;
  // Angle 0 is straight up.
  let { angle, speed } = game.ball;
  let x = game.ball.x + Math.sin(angle) * speed * seconds;
  let y = game.ball.y - Math.cos(angle) * speed * seconds;

  if (x < ballRadius || x > width - ballRadius) [x, angle] = [game.ball.x, -angle];
  if (y < ballRadius || y > height - ballRadius) {
    if (Math.abs(x - width / 2) < goalWidth / 2) {
      const [scorer, loser] = y < height / 2 ? (["coach", "computer"] as const) : (["computer", "coach"] as const);
      return { ...game, ball: kickOff(loser, random), score: { ...game.score, [scorer]: game.score[scorer] + 1 } };
    }
    [y, angle] = [game.ball.y, Math.PI - angle];
  }

  // A figure kicks forwards, and lets a ball from behind pass.
  const defender: Side = Math.cos(angle) > 0 ? "computer" : "coach";
  const kicker = figuresOf(game).find(
    (figure) => figure.side === defender && Math.hypot(figure.x - x, figure.y - y) < ballRadius + figureRadius,
  );
  if (kicker) {
    const slant = clamp((x - kicker.x) / 7 + (random() - 0.5) * 0.6, WIDEST_KICK);
    angle = defender === "coach" ? slant : Math.PI - slant;
    speed = Math.min(speed + BALL_SPEED.gain, BALL_SPEED.top);
  }

  const wanted = clamp((x - width / 2) / 20, 1);
  const computer = game.push.computer + clamp(wanted - game.push.computer, (COMPUTER_SPEED / 20) * seconds);
  return { ...game, ball: { x, y, angle, speed, rests: 0 }, push: { ...game.push, computer } };
}

export function advance(game: Game, coachPush: number, seconds: number, random: () => number): Game {
  let next = { ...game, push: { ...game.push, coach: clamp(coachPush, 1) } };
  for (let left = Math.min(seconds, LONGEST_FRAME_SECONDS); left > 0 && !winnerOf(next); left -= STEP_SECONDS) {
    next = step(next, Math.min(left, STEP_SECONDS), random);
  }
  return next;
}
