import { setRecord } from "@coach/domain";
import { type CalendarEvent, pinEvent } from "@coach/domain/calendar";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Card } from "@/components/ui/Card";
import { TextField } from "@/components/ui/TextField";
import { useAutosavedText } from "@/hooks/training/useAutosavedText";
import { useCanEdit, useRecords } from "@/hooks/useTeam";
import { save } from "@/store/save";

export function OpponentAnalysis({ event }: { event: CalendarEvent }): ReactElement {
  const { t } = useTranslation();
  const records = useRecords();
  const canEdit = useCanEdit();
  const analysis = useAutosavedText(records.matchPlan[event.id]?.opponentNotes ?? "", (opponentNotes) =>
    save([...pinEvent(records, event), setRecord(event.teamId, "matchPlan", event.id, { opponentNotes })]),
  );
  return (
    <Card>
      <TextField
        multiline
        label={t("match.analysis")}
        placeholder={canEdit ? t("match.analysisExample") : undefined}
        maxLength={4000}
        readOnly={!canEdit}
        {...analysis}
      />
    </Card>
  );
}
