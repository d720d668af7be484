import type { MatchState, Side } from "@coach/domain/match";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Crest } from "@/components/team/Crest";
import { Card } from "@/components/ui/Card";
import { Pill } from "@/components/ui/Pill";
import { Row } from "@/components/ui/Row";
import { Stack } from "@/components/ui/Stack";
import { Text } from "@/components/ui/Text";
import { joinFacts } from "@/services/calendar/eventTexts";
import { KickMarks } from "./KickMarks";
import { type MatchSides, scoreText } from "./sides";

const CREST_SIZE = 56;

interface ScoreboardProps {
  state: MatchState;
  sides: MatchSides;
  /** "First half · 12’". */
  phase: string;
}

export function Scoreboard({ state, sides, phase }: ScoreboardProps): ReactElement {
  const { t } = useTranslation();
  const { whistle, score, halfTime, penalties, kicks } = state;
  const written = scoreText(sides, score);
  const notes = joinFacts([
    halfTime && whistle !== "halfTime" && t("graphics.halfTime", { score: scoreText(sides, halfTime) }),
    penalties && t("graphics.penalties", { score: scoreText(sides, penalties) }),
  ]);
  const club = (side: Side): ReactElement => (
    <Stack key={side} grow center gap={4}>
      <Crest club={sides.clubs[side]} size={CREST_SIZE} />
      <Text variant="label" center maxFontSizeMultiplier={1.2} style={{ alignSelf: "stretch" }}>
        {sides.names[side]}
      </Text>
      {penalties && <KickMarks kicks={kicks.filter((kick) => kick.side === side)} />}
    </Stack>
  );
  return (
    <Card style={{ alignItems: "center", padding: 12, gap: 4 }}>
      <Pill tone={whistle && whistle !== "fullTime" ? "accent" : "neutral"} label={phase} />
      <Row align="flex-start" gap={36} style={{ alignSelf: "stretch" }}>
        {sides.homeFirst.map(club)}
        <Text
          testID="live-score"
          aria-live="polite"
          variant="hero"
          center
          maxFontSizeMultiplier={1}
          // Between the crests, and smaller once it has more digits.
          style={{
            position: "absolute",
            left: 0,
            right: 0,
            fontSize: written.length > 3 ? 36 : 54,
            lineHeight: CREST_SIZE,
          }}
        >
          {written}
        </Text>
      </Row>
      {notes ? (
        <Text variant="label" color="secondary" center maxFontSizeMultiplier={1.2}>
          {notes}
        </Text>
      ) : null}
    </Card>
  );
}
