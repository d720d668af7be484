import type { Exercise } from "../exercise";
import { CIRCULATION_CHILDREN } from "./circulationChildren";
import { FINAL_GAMES_CHILDREN } from "./finalGamesChildren";
import { FIRST_TOUCH_CHILDREN } from "./firstTouchChildren";
import { GOALS_CHILDREN } from "./goalsChildren";
import { INTERVALS_UNDER13 } from "./intervalsUnder13";
import { ONE_VS_ONE_CHILDREN } from "./oneVsOneChildren";
import { WARM_UPS_CHILDREN } from "./warmUpsChildren";

export const EXERCISES: Exercise[] = [
  ...WARM_UPS_CHILDREN,
  ...CIRCULATION_CHILDREN,
  ...FIRST_TOUCH_CHILDREN,
  ...ONE_VS_ONE_CHILDREN,
  ...GOALS_CHILDREN,
  ...INTERVALS_UNDER13,
  ...FINAL_GAMES_CHILDREN,
];
