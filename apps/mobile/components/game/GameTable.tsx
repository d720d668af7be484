import { figuresOf, type Game, TABLE } from "@coach/domain/tableFootball";
import type { ReactElement } from "react";
import Svg, { Circle, Path, Rect } from "react-native-svg";
import { kitColors } from "@/constants/theme";

const { width, height, goalWidth, ballRadius, figureRadius } = TABLE;

export function GameTable({ game }: { game: Game }): ReactElement {
  const figures = figuresOf(game);
  const rods = [...new Set(figures.map(({ y }) => `M0 ${y}H${width}`))].join("");
  const goals = [1, height - 1].map((y) => `M${(width - goalWidth) / 2} ${y}h${goalWidth}`).join("");
  return (
    <Svg width="100%" height="100%" viewBox={`0 0 ${width} ${height}`} pointerEvents="none">
      <Rect width={width} height={height} rx={2} fill={kitColors.green} />
      <Circle cx={width / 2} cy={height / 2} r={12} fill="none" stroke={kitColors.white} strokeOpacity={0.4} />
      <Path d={`M0 ${height / 2}H${width}`} stroke={kitColors.white} strokeOpacity={0.4} />
      <Path d={goals} stroke={kitColors.white} strokeWidth={2} />
      <Path d={rods} stroke={kitColors.black} strokeWidth={1.2} />
      {(["coach", "computer"] as const).map((side) => (
        <Path
          key={side}
          d={figures
            .filter((figure) => figure.side === side)
            .map(({ x, y }) => `M${x - figureRadius} ${y}h${2 * figureRadius}`)
            .join("")}
          stroke={side === "coach" ? kitColors.yellow : kitColors.red}
          strokeWidth={1.5 * figureRadius}
        />
      ))}
      <Circle cx={game.ball.x} cy={game.ball.y} r={ballRadius} fill={kitColors.white} />
    </Svg>
  );
}
