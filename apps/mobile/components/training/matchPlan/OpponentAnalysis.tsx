import { setRecord } from "@coach/domain";
import { type CalendarEvent, pinEvent } from "@coach/domain/calendar";
import { analysisOf } from "@coach/domain/match";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { NotesCard } from "@/components/training/NotesCard";
import { useAutosavedText } from "@/hooks/training/useAutosavedText";
import { useRecords } from "@/hooks/useTeam";
import { save } from "@/store/save";

export function OpponentAnalysis({ event }: { event: CalendarEvent }): ReactElement {
  const { t } = useTranslation();
  const records = useRecords();
  const analysis = useAutosavedText(analysisOf(records, event.id), (text) =>
    save([...pinEvent(records, event), setRecord(event.teamId, "opponentAnalysis", event.id, { text })]),
  );
  return <NotesCard label={t("match.analysis")} example={t("match.analysisExample")} text={analysis} />;
}
