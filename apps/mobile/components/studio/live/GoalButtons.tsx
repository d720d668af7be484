import type { Side } from "@coach/domain/match";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Row } from "@/components/ui/Row";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { layout } from "@/constants/theme";
import { makeStyles } from "@/hooks/useTheme";
import type { MatchSides } from "./sides";

const useStyles = makeStyles(({ colors }) => ({
  button: {
    flex: 1,
    minHeight: 96,
    padding: 10,
    borderRadius: layout.radius,
    alignItems: "center",
    justifyContent: "center",
  },
  us: { backgroundColor: colors.accent },
  them: { backgroundColor: colors.inset },
}));

/** Large enough for a gloved thumb, each under its side of the scoreboard. */
export function GoalButtons({ sides, onGoal }: { sides: MatchSides; onGoal(side: Side): void }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Row align="stretch">
      {sides.homeFirst.map((side) => {
        const ink = side === "us" ? "onAccent" : "text";
        return (
          <Touchable
            key={side}
            aria-label={t("lineup.live.goalFor", { name: sides.names[side] })}
            onPress={() => onGoal(side)}
            style={[styles.button, styles[side]]}
          >
            <Text variant="title" color={ink}>
              + {t("lineup.live.steps.goal")}
            </Text>
            <Text variant="label" color={ink} center numberOfLines={2}>
              {sides.names[side]}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}
