import type { Exercise } from "../exercise";
import { CIRCULATION_CHILDREN } from "./circulationChildren";
import { CIRCULATION_GRIDS } from "./circulationGrids";
import { CIRCULATION_TEAM } from "./circulationTeam";
import { FINAL_GAMES_CHILDREN } from "./finalGamesChildren";
import { FIRST_TOUCH_CHILDREN } from "./firstTouchChildren";
import { FIRST_TOUCH_PRESSURE } from "./firstTouchPressure";
import { FIRST_TOUCH_TECHNIQUE } from "./firstTouchTechnique";
import { GOALS_CHILDREN } from "./goalsChildren";
import { INTERVALS_UNDER13 } from "./intervalsUnder13";
import { ONE_VS_ONE_CHILDREN } from "./oneVsOneChildren";
import { WARM_UPS_CHILDREN } from "./warmUpsChildren";
import { WARM_UPS_SENIORS } from "./warmUpsSeniors";
import { WARM_UPS_YOUTH } from "./warmUpsYouth";

export const EXERCISES: Exercise[] = [
  ...WARM_UPS_CHILDREN,
  ...WARM_UPS_SENIORS,
  ...WARM_UPS_YOUTH,
  ...CIRCULATION_CHILDREN,
  ...CIRCULATION_GRIDS,
  ...CIRCULATION_TEAM,
  ...FIRST_TOUCH_CHILDREN,
  ...FIRST_TOUCH_PRESSURE,
  ...FIRST_TOUCH_TECHNIQUE,
  ...ONE_VS_ONE_CHILDREN,
  ...GOALS_CHILDREN,
  ...INTERVALS_UNDER13,
  ...FINAL_GAMES_CHILDREN,
];
