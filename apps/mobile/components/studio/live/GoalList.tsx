import type { Goal } from "@coach/domain/match";
import { fullName } from "@coach/domain/squad";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Card } from "@/components/ui/Card";
import { ListRow } from "@/components/ui/ListRow";
import { Text } from "@/components/ui/Text";
import { useRecords } from "@/hooks/useTeam";
import type { MatchSides } from "./sides";

interface GoalListProps {
  goals: Goal[];
  sides: MatchSides;
  onPress(goal: Goal): void;
}

/** The latest first. */
export function GoalList({ goals, sides, onPress }: GoalListProps): ReactElement | null {
  const { t } = useTranslation();
  const players = useRecords().player;
  if (goals.length === 0) return null;
  const scorerOf = ({ ownGoal, scorerId = "", scorerName }: Goal): string => {
    if (ownGoal) return t("lineup.live.ownGoal");
    const player = players[scorerId];
    return player ? fullName(player) : (scorerName ?? t("lineup.live.steps.goal"));
  };
  return (
    <Card list>
      {[...goals].reverse().map((goal) => (
        <ListRow
          key={goal.id}
          title={scorerOf(goal)}
          subtitle={sides.names[goal.side]}
          leading={
            <Text variant="heading" color={goal.side === "us" ? "accent" : "secondary"} style={{ minWidth: 40 }}>
              {goal.minute === undefined ? "–" : `${goal.minute}’`}
            </Text>
          }
          onPress={() => onPress(goal)}
        />
      ))}
    </Card>
  );
}
