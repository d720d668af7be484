import { figuresOf, type Game, TABLE } from "@coach/domain/tableFootball";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import Svg, { Circle, G, Path, Rect } from "react-native-svg";
import { kitColors } from "@/constants/theme";

const { width, height, goalWidth, ballRadius } = TABLE;
const FRAME = 5;
const STRIPE = height / 8;
const SHIRTS = { coach: kitColors.yellow, computer: kitColors.red };

const stripes = [0, 2, 4, 6].map((row) => `M0 ${row * STRIPE}h${width}v${STRIPE}H0Z`).join("");
const goals = [-FRAME, height].map((y) => `M${(width - goalWidth) / 2} ${y}h${goalWidth}v${FRAME}h-${goalWidth}Z`);
const markings = `M0 ${height / 2}H${width}M22 0v24h56V0M22 ${height}v-24h56v24`;

const FIELD = (
  <G>
    <Rect x={-FRAME} y={-FRAME} width={width + 2 * FRAME} height={height + 2 * FRAME} rx={4} fill={kitColors.claret} />
    <Rect width={width} height={height} fill={kitColors.green} />
    <Path d={stripes} fill={kitColors.white} fillOpacity={0.06} />
    <Path d={goals.join("")} fill={kitColors.black} stroke={kitColors.white} strokeWidth={0.8} />
    <G fill="none" stroke={kitColors.white} strokeOpacity={0.5} strokeWidth={0.8}>
      <Path d={markings} />
      <Circle cx={width / 2} cy={height / 2} r={12} />
    </G>
  </G>
);

type Figure = ReturnType<typeof figuresOf>[number];

/** Seen from above, in blocks: shoulders on the rod, and a boot towards the goal that the figure attacks. */
const body = ({ side, x, y }: Figure): string =>
  `M${x - 4.5} ${y - 2.2}h9v4.4h-9ZM${x - 1.8} ${side === "coach" ? y - 4.4 : y + 2}h3.6v2.4h-3.6Z`;
const head = ({ x, y }: Figure): string => `M${x - 1.4} ${y - 1.4}h2.8v2.8h-2.8Z`;

export function GameTable({ game }: { game: Game }): ReactElement {
  const figures = figuresOf(game);
  const rods = [...new Set(figures.map(({ y }) => `M${-FRAME} ${y}H${width + FRAME}`))].join("");
  return (
    <Svg
      width="100%"
      height="100%"
      viewBox={`${-FRAME} ${-FRAME} ${width + 2 * FRAME} ${height + 2 * FRAME}`}
      style={[StyleSheet.absoluteFill, { pointerEvents: "none" }]}
    >
      {FIELD}
      <Circle testID="ball" cx={game.ball.x} cy={game.ball.y} r={ballRadius} fill={kitColors.white} />
      <Path d={rods} stroke={kitColors.white} strokeOpacity={0.75} strokeWidth={1.2} />
      {Object.entries(SHIRTS).map(([side, shirt]) => (
        <Path
          key={side}
          testID={`${side}-figures`}
          d={figures
            .filter((figure) => figure.side === side)
            .map(body)
            .join("")}
          fill={shirt}
        />
      ))}
      <Path d={figures.map(head).join("")} fill={kitColors.black} />
    </Svg>
  );
}
