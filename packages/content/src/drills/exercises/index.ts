import type { Exercise } from "../exercise";
import { CIRCULATION_CHILDREN } from "./circulationChildren";
import { CIRCULATION_GRIDS } from "./circulationGrids";
import { CIRCULATION_TEAM } from "./circulationTeam";
import { FINAL_GAMES_CHILDREN } from "./finalGamesChildren";
import { FINAL_GAMES_SENIORS } from "./finalGamesSeniors";
import { FINAL_GAMES_YOUTH } from "./finalGamesYouth";
import { FIRST_TOUCH_CHILDREN } from "./firstTouchChildren";
import { FIRST_TOUCH_PRESSURE } from "./firstTouchPressure";
import { FIRST_TOUCH_TECHNIQUE } from "./firstTouchTechnique";
import { GOALS_CHILDREN } from "./goalsChildren";
import { GOALS_FINISHING } from "./goalsFinishing";
import { GOALS_GAMES } from "./goalsGames";
import { INTERVALS_SENIORS } from "./intervalsSeniors";
import { INTERVALS_UNDER13 } from "./intervalsUnder13";
import { INTERVALS_UNDER15 } from "./intervalsUnder15";
import { ONE_VS_ONE_CHILDREN } from "./oneVsOneChildren";
import { ONE_VS_ONE_DUELS } from "./oneVsOneDuels";
import { ONE_VS_ONE_TEAM } from "./oneVsOneTeam";
import { VERTICAL_GAMES } from "./verticalGames";
import { VERTICAL_PATTERNS } from "./verticalPatterns";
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
  ...ONE_VS_ONE_DUELS,
  ...ONE_VS_ONE_TEAM,
  ...GOALS_CHILDREN,
  ...GOALS_FINISHING,
  ...GOALS_GAMES,
  ...VERTICAL_GAMES,
  ...VERTICAL_PATTERNS,
  ...INTERVALS_SENIORS,
  ...INTERVALS_UNDER13,
  ...INTERVALS_UNDER15,
  ...FINAL_GAMES_CHILDREN,
  ...FINAL_GAMES_SENIORS,
  ...FINAL_GAMES_YOUTH,
];
