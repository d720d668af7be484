import { isDone } from "@coach/domain/attendance";
import { type CalendarEvent, looseEnds } from "@coach/domain/calendar";
import { type ReactElement, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { ScoreForm } from "@/components/calendar/actions/ScoreForm";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { Eyebrow } from "@/components/ui/Eyebrow";
import { ListRow } from "@/components/ui/ListRow";
import { Sheet } from "@/components/ui/Sheet";
import { useToday } from "@/hooks/useClock";
import { useFormat } from "@/hooks/useFormat";
import { useCanEdit, useRecords } from "@/hooks/useTeam";
import { openEvent } from "@/navigation/actions";
import { eventName, joinFacts } from "@/services/calendar/eventTexts";

const SHOWN_AT_FIRST = 3;

/** Home asks for the attendance of past trainings and the scores of past matches. */
export function OpenTasks(): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const records = useRecords();
  const canEdit = useCanEdit();
  const today = useToday();
  const [expanded, setExpanded] = useState(false);
  const [scoring, setScoring] = useState<CalendarEvent>();
  const tasks = useMemo(() => {
    // Without a squad there is nobody to mark.
    const hasSquad = Object.keys(records.player).length > 0;
    return looseEnds(records, today, (training) => !hasSquad || isDone(training, records, today));
  }, [records, today]);
  if (!canEdit) return null;

  const shown = expanded ? tasks : tasks.slice(0, SHOWN_AT_FIRST);
  return (
    <>
      {tasks.length > 0 && (
        <Card testID="open-tasks" style={{ gap: 0, paddingBottom: 8 }}>
          <Eyebrow icon="create-outline" label={t("calendar.tasks.title")} />
          {shown.map((event) => {
            const isMatch = event.type === "match";
            return (
              <ListRow
                key={event.id}
                icon={isMatch ? "football-outline" : "people-outline"}
                title={t(isMatch ? "calendar.tasks.score" : "calendar.tasks.attendance")}
                subtitle={joinFacts([format.day(event.day), eventName(event)])}
                onPress={() => (isMatch ? setScoring(event) : openEvent(event))}
              />
            );
          })}
          {shown.length < tasks.length && (
            <Button
              size="small"
              variant="neutral"
              label={t("calendar.tasks.more", { count: tasks.length - shown.length })}
              onPress={() => setExpanded(true)}
            />
          )}
        </Card>
      )}
      <Sheet title={t("calendar.score.enter")} open={scoring !== undefined} onClose={() => setScoring(undefined)}>
        {scoring && <ScoreForm event={scoring} onDone={() => setScoring(undefined)} />}
      </Sheet>
    </>
  );
}
