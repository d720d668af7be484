import type { AdviceRequest } from "@coach/domain/api";
import type { Point } from "../point";
import { againstBackLine, planByLines } from "./byLines";
import { ELEVEN_A_SIDE } from "./elevenASide";
import { matchUp } from "./matchUp";
import type { Plan } from "./plan";
import { readBackLine, readShape, type Shape } from "./shape";
import { SMALL_SIDED } from "./smallSided";

export interface FormationAdvice {
  theirs?: string;
  ours?: string;
  withBall?: Point;
  withoutBall?: Point;
  /** Empty unless both formations are known, and for the same number of players. */
  numbers: Point[];
  unknown: string[];
}

function planFor(shape: Shape): Plan {
  return ELEVEN_A_SIDE[shape.name] ?? SMALL_SIDED[shape.name] ?? planByLines(shape);
}

export function formationAdvice({ formation, ownFormation, playersASide }: AdviceRequest): FormationAdvice {
  const theirs = readShape(formation, playersASide);
  const ours = readShape(ownFormation, playersASide);
  const defenders = readBackLine(formation);
  const unknown = [theirs || defenders ? "" : formation, ours ? "" : ownFormation].filter(Boolean);
  if (!theirs) {
    const withBall = defenders ? againstBackLine(defenders, (playersASide ?? 11) < 9) : undefined;
    return { withBall, numbers: [], unknown };
  }
  const { withBall, withoutBall, central } = planFor(theirs);
  const numbers =
    ours?.outfield === theirs.outfield
      ? matchUp({ ...ours, central: planFor(ours).central }, { ...theirs, central })
      : [];
  return { theirs: theirs.name, ours: ours?.name, withBall, withoutBall, numbers, unknown };
}
