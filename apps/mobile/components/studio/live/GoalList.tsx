import { countGoals, type Goal } from "@coach/domain/match";
import { fullName } from "@coach/domain/squad";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Card } from "@/components/ui/Card";
import { ListRow } from "@/components/ui/ListRow";
import { Pill } from "@/components/ui/Pill";
import { Text } from "@/components/ui/Text";
import { useRecords } from "@/hooks/useTeam";
import { type MatchSides, scoreText } from "./sides";

interface GoalListProps {
  goals: Goal[];
  sides: MatchSides;
  /** Every goal of the score is listed, so each can say how it stood then. */
  complete: boolean;
  onPress(goal: Goal): void;
}

/** The latest first. */
export function GoalList({ goals, sides, complete, onPress }: GoalListProps): ReactElement | null {
  const { t } = useTranslation();
  const players = useRecords().player;
  if (goals.length === 0) return null;
  const scorerOf = ({ ownGoal, scorerId = "", scorerName }: Goal): string => {
    if (ownGoal) return t("lineup.live.ownGoal");
    const player = players[scorerId];
    return player ? fullName(player) : (scorerName ?? t("lineup.live.steps.goal"));
  };
  const rows = goals.map((goal, index) => {
    const ours = goal.side === "us";
    const score = scoreText(sides, countGoals(goals.slice(0, index + 1)));
    return (
      <ListRow
        key={goal.id}
        title={scorerOf(goal)}
        subtitle={sides.names[goal.side]}
        leading={
          <Text variant="heading" color={ours ? "accent" : "secondary"} style={{ minWidth: 40, flexShrink: 0 }}>
            {goal.minute === undefined ? "–" : `${goal.minute}’`}
          </Text>
        }
        trailing={complete ? <Pill tone={ours ? "accent" : "neutral"} label={score} /> : undefined}
        onPress={() => onPress(goal)}
      />
    );
  });
  return <Card list>{rows.reverse()}</Card>;
}
