import type { MatchState, Score, Side } from "@coach/domain/match";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Crest } from "@/components/team/Crest";
import { Card } from "@/components/ui/Card";
import { Pill } from "@/components/ui/Pill";
import { Row } from "@/components/ui/Row";
import { Stack } from "@/components/ui/Stack";
import { Text } from "@/components/ui/Text";
import { joinFacts } from "@/services/calendar/eventTexts";
import type { MatchSides } from "./sides";

interface ScoreboardProps {
  state: MatchState;
  sides: MatchSides;
  minute?: number;
}

export function Scoreboard({ state, sides, minute }: ScoreboardProps): ReactElement {
  const { t } = useTranslation();
  const { whistle, score, halfTime, penalties } = state;
  const [home, away] = sides.homeFirst;
  const written = (goals: Score): string => `${goals[home]}${t("graphics.scoreSeparator")}${goals[away]}`;
  const phase = joinFacts([t(`lineup.live.phases.${whistle ?? "before"}`), minute !== undefined && `${minute}’`]);
  const notes = joinFacts([
    halfTime && whistle !== "halfTime" && t("graphics.halfTime", { score: written(halfTime) }),
    penalties && t("graphics.penalties", { score: written(penalties) }),
  ]);
  const club = (side: Side): ReactElement => (
    <Stack grow center gap={6}>
      <Crest club={sides.clubs[side]} size={56} />
      <Text variant="label" center numberOfLines={3}>
        {sides.names[side]}
      </Text>
    </Stack>
  );
  return (
    <Card style={{ alignItems: "center", paddingHorizontal: 8 }}>
      <Pill tone={whistle && whistle !== "fullTime" ? "accent" : "neutral"} label={phase} />
      <Row align="flex-start" gap={4} style={{ alignSelf: "stretch" }}>
        {club(home)}
        <Text
          testID="live-score"
          aria-live="polite"
          variant="hero"
          style={{ fontSize: 52, lineHeight: 60, flexShrink: 0 }}
        >
          {written(score)}
        </Text>
        {club(away)}
      </Row>
      {notes ? (
        <Text variant="small" color="secondary">
          {notes}
        </Text>
      ) : null}
    </Card>
  );
}
