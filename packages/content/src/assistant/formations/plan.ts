import type { Point } from "../point";

/** How to play against one formation. */
export interface Plan {
  /** Their midfielders who play in the middle. */
  central: number;
  withBall: Point;
  withoutBall: Point;
}
