import type { Side } from "@coach/domain/match";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui/Button";
import { Icon } from "@/components/ui/Icon";
import { Row } from "@/components/ui/Row";
import { Stack } from "@/components/ui/Stack";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { layout } from "@/constants/theme";
import { makeStyles } from "@/hooks/useTheme";
import type { MatchSides } from "./sides";

const useStyles = makeStyles(({ colors }) => ({
  button: {
    flexGrow: 1,
    minHeight: 96,
    padding: 10,
    borderRadius: layout.radius,
    alignItems: "center",
    justifyContent: "center",
  },
  us: { backgroundColor: colors.accent },
  them: { backgroundColor: colors.text },
}));

interface GoalButtonsProps {
  sides: MatchSides;
  onGoal(side: Side): void;
  /** In a shoot-out. */
  onMiss?(side: Side): void;
}

/** Large enough for a gloved thumb, each under its side of the scoreboard. */
export function GoalButtons({ sides, onGoal, onMiss }: GoalButtonsProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const word = t(onMiss ? "lineup.live.scored" : "lineup.live.steps.goal");
  const missed = t("lineup.live.missed");
  return (
    <Row align="stretch">
      {sides.homeFirst.map((side) => {
        const ink = side === "us" ? "onAccent" : "page";
        const name = sides.names[side];
        return (
          <Stack key={side} grow gap={6}>
            <Touchable
              aria-label={`${word} ${name}`}
              onPress={() => onGoal(side)}
              style={[styles.button, styles[side]]}
            >
              <Row gap={6}>
                <Icon name="football" size={24} color={ink} />
                <Text variant="title" color={ink}>
                  {word}
                </Text>
              </Row>
              <Text variant="label" color={ink} center maxFontSizeMultiplier={1.2} style={{ alignSelf: "stretch" }}>
                {name}
              </Text>
            </Touchable>
            {onMiss && (
              <Button
                size="small"
                variant="neutral"
                icon="close"
                label={missed}
                accessibilityLabel={`${missed} ${name}`}
                onPress={() => onMiss(side)}
              />
            )}
          </Stack>
        );
      })}
    </Row>
  );
}
