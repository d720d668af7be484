import { type Player, SKILLS } from "@coach/domain";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import Svg, { Polygon, Text as SvgText } from "react-native-svg";
import { fonts } from "@/constants/theme";
import { useTheme } from "@/hooks/useTheme";
import { RATINGS } from "./RatingDots";

const CENTRE = { x: 160, y: 118 };
const STEP = 17;

function corner(index: number, radius: number): [number, number] {
  const angle = (2 * Math.PI * index) / SKILLS.length;
  return [CENTRE.x + radius * Math.sin(angle), CENTRE.y - radius * Math.cos(angle)];
}

const outline = (values: number[]): string =>
  values.map((value, index) => corner(index, value * STEP).join()).join(" ");

export function SkillRadar({ skills }: Pick<Player, "skills">): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const labels = SKILLS.map((skill) => `${t(`squad.skills.${skill}`)} ${skills[skill]}`);
  return (
    <View
      role="img"
      accessible
      aria-label={labels.join(", ")}
      style={{ width: "100%", maxWidth: 360, aspectRatio: 320 / 220, alignSelf: "center" }}
    >
      <Svg width="100%" height="100%" viewBox="0 0 320 220">
        {RATINGS.map((ring) => (
          <Polygon
            key={ring}
            points={outline(SKILLS.map(() => ring))}
            fill="none"
            stroke={colors.secondary}
            strokeOpacity={0.3}
          />
        ))}
        <Polygon
          points={outline(SKILLS.map((skill) => skills[skill]))}
          fill={colors.accent}
          fillOpacity={0.3}
          stroke={colors.accent}
          strokeWidth={2.5}
          strokeLinejoin="round"
        />
        {labels.map((label, index) => {
          const [x, y] = corner(index, 5 * STEP + 18);
          const beside = index === 1 ? 20 : index === 4 ? -20 : 0;
          return (
            <SvgText
              key={label}
              x={x + beside}
              y={y + 4}
              fontSize={13}
              fontFamily={fonts.medium}
              fill={colors.text}
              textAnchor="middle"
            >
              {label}
            </SvgText>
          );
        })}
      </Svg>
    </View>
  );
}
