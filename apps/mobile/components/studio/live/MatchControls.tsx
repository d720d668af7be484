import type { CalendarEvent } from "@coach/domain/calendar";
import { blowWhistle, lastStep, matchState, mayGoToPenalties, nextWhistles, type Whistle } from "@coach/domain/match";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui/Button";
import { IconButton } from "@/components/ui/IconButton";
import { Row } from "@/components/ui/Row";
import { useRecords } from "@/hooks/useTeam";
import { changeMatch } from "@/services/studio/changeMatch";

/** The referee's whistle, and undo. */
export function MatchControls({ event }: { event: CalendarEvent }): ReactElement {
  const { t } = useTranslation();
  const records = useRecords();
  const step = lastStep(records, event);
  const over = step?.kind === "fullTime";
  const whistles: Whistle[] = mayGoToPenalties(records, event) ? ["penalties"] : nextWhistles(records, event);
  const label = step ? t("lineup.live.undo", { name: t(`lineup.live.steps.${step.kind}`) }) : t("common.undo");
  const { score, goals } = matchState(records, event);
  // A result that was typed in cannot be counted again from goals, so its removal can be undone in turn.
  const undoable = goals.length !== score.us + score.them ? t("lineup.live.resultRemoved") : undefined;
  const undo = (): void =>
    void changeMatch(event.teamId, (current) => lastStep(current, event)?.undo ?? [], { undoable });
  if (whistles.length === 0) return <Button variant="neutral" icon="arrow-undo" label={label} onPress={undo} />;
  return (
    <Row gap={8} align="stretch">
      <IconButton icon="arrow-undo" size={48} label={label} disabled={!step} onPress={undo} />
      {whistles.map((whistle) => (
        <Button
          key={whistle}
          grow
          size="small"
          variant={whistle === "kickOff" ? "primary" : over ? "neutral" : "soft"}
          label={t(over ? "lineup.live.toPenalties" : `lineup.live.steps.${whistle}`)}
          onPress={() => changeMatch(event.teamId, (current) => blowWhistle(current, event, whistle, Date.now()))}
        />
      ))}
    </Row>
  );
}
