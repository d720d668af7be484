import { removeRecord, setRecord } from "@coach/domain";
import { isDone } from "@coach/domain/attendance";
import type { CalendarEvent } from "@coach/domain/calendar";
import { totalMinutes } from "@coach/domain/training";
import { useNavigation } from "@react-navigation/native";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { EventHeader } from "@/components/calendar/EventHeader";
import { AttendanceChecklist } from "@/components/team/AttendanceChecklist";
import { WithDrills } from "@/components/training/drills/WithDrills";
import { NotesCard } from "@/components/training/NotesCard";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { IconButton } from "@/components/ui/IconButton";
import { ListRow } from "@/components/ui/ListRow";
import { Row } from "@/components/ui/Row";
import { Screen } from "@/components/ui/Screen";
import { SectionTitle } from "@/components/ui/SectionTitle";
import { useAutosavedText } from "@/hooks/training/useAutosavedText";
import { useDrillLibrary } from "@/hooks/training/useDrillLibrary";
import { useToday } from "@/hooks/useClock";
import { useFormat } from "@/hooks/useFormat";
import { useCanEdit, useRecords, useTeam } from "@/hooks/useTeam";
import { showToast } from "@/services/toast";
import { sessionHtml } from "@/services/training/printedSession";
import { sharePdf } from "@/services/training/printing";
import { save } from "@/store/save";
import { SessionDrillRow } from "./SessionDrillRow";

export function SessionView({ event }: { event: CalendarEvent }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const team = useTeam();
  const records = useRecords();
  const canEdit = useCanEdit();
  const { library } = useDrillLibrary();
  const [exporting, setExporting] = useState(false);
  const session = records.session[event.id];
  const today = useToday();
  // Held from the opening, so that the list never moves under the thumb.
  const [attendanceFirst] = useState(
    () =>
      (session ? event.day <= today : event.day < today) &&
      canEdit &&
      event.status === "planned" &&
      !isDone(event, records, today),
  );
  const rules = useAutosavedText(session?.finalGameRules ?? "", async (finalGameRules) =>
    // Writing to a session that has just been removed would bring it back.
    session ? save([setRecord(team.id, "session", event.id, { finalGameRules })]) : true,
  );
  const parts = session?.drills.map(({ drillId, ...part }) => ({ ...part, drill: library?.find(drillId) })) ?? [];
  const openGenerator = (): void => navigation.navigate("Generator", { eventId: event.id });

  const exportPdf = async (): Promise<void> => {
    setExporting(true);
    const html = sessionHtml({ team, records, event, parts, rules: rules.value }, t, format);
    await sharePdf(html, `${t("sessions.pdf.title")} ${event.day}`).catch(() =>
      showToast(t("sessions.exportFailed"), { tone: "danger" }),
    );
    setExporting(false);
  };

  const footer = session ? (
    <Button
      size="large"
      icon="share-outline"
      label={t("sessions.exportPdf")}
      disabled={!library}
      busy={exporting}
      onPress={exportPdf}
    />
  ) : (
    canEdit && <Button size="large" icon="flash" label={t("sessions.generate")} onPress={openGenerator} />
  );

  return (
    <Screen title={t("sessions.title")} footer={footer}>
      <EventHeader event={event} />
      {attendanceFirst && <AttendanceChecklist event={event} />}
      {session ? (
        <>
          <SectionTitle title={t("sessions.drills")} aside={t("common.minutes", { count: totalMinutes(parts) })} />
          <WithDrills>
            {() => (
              <Card list>
                {parts.map((part, place) => (
                  <SessionDrillRow key={session.drills[place]?.drillId} part={part} focus={session.focus} />
                ))}
              </Card>
            )}
          </WithDrills>
          {canEdit && (
            <Row>
              <Button grow variant="soft" icon="swap-horizontal" label={t("sessions.change")} onPress={openGenerator} />
              <IconButton
                icon="trash-outline"
                size={48}
                label={t("sessions.remove")}
                onPress={() => save([removeRecord(team.id, "session", event.id)], { undoable: t("sessions.removed") })}
              />
            </Row>
          )}
          <NotesCard label={t("sessions.rules")} example={t("sessions.rulesExample")} text={rules} />
        </>
      ) : (
        <Card list>
          <ListRow
            icon="clipboard-outline"
            title={t(canEdit ? "sessions.none.title" : "sessions.staffOnly")}
            subtitle={canEdit ? t("sessions.none.message") : undefined}
          />
        </Card>
      )}
      {!attendanceFirst && <AttendanceChecklist event={event} />}
    </Screen>
  );
}
