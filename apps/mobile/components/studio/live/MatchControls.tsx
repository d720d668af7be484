import type { CalendarEvent } from "@coach/domain/calendar";
import { blowWhistle, lastStep, type MatchState, type Whistle } from "@coach/domain/match";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui/Button";
import { IconButton } from "@/components/ui/IconButton";
import { Row } from "@/components/ui/Row";
import { useRecords } from "@/hooks/useTeam";
import { changeMatch } from "@/services/studio/changeMatch";
import { save } from "@/store/save";

/** Small-sided games have no half time, so full time is on offer from the kick-off. */
function nextWhistles({ whistle, score }: MatchState): Whistle[] {
  if (!whistle) return ["kickOff"];
  if (whistle === "fullTime") return [];
  if (whistle === "kickOff") return ["halfTime", "fullTime"];
  if (whistle === "halfTime") return ["secondHalf", "fullTime"];
  return whistle === "secondHalf" && score.us === score.them ? ["penalties", "fullTime"] : ["fullTime"];
}

/** The referee's whistle, and undo. */
export function MatchControls({ event, state }: { event: CalendarEvent; state: MatchState }): ReactElement {
  const { t } = useTranslation();
  const step = lastStep(useRecords(), event);
  const whistles = nextWhistles(state);
  const name = step && t(`lineup.live.steps.${step.kind}`);
  const label = name ? t("lineup.live.undo", { name }) : t("common.undo");
  const undo = (): void => void (step && save(step.undo));
  if (whistles.length === 0) return <Button variant="neutral" icon="arrow-undo" label={label} onPress={undo} />;
  return (
    <Row gap={8}>
      <IconButton icon="arrow-undo" size={48} label={label} disabled={!step} onPress={undo} />
      {whistles.map((whistle) => (
        <Button
          key={whistle}
          grow
          variant="soft"
          label={t(`lineup.live.steps.${whistle}`)}
          onPress={() => changeMatch(event.teamId, (records) => blowWhistle(records, event, whistle, Date.now()))}
        />
      ))}
    </Row>
  );
}
