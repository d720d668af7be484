import { setRecord } from "@coach/domain";
import type { CalendarEvent } from "@coach/domain/calendar";
import { fitnessNotice, saveSession, totalMinutes } from "@coach/domain/training";
import { StackActions, useNavigation } from "@react-navigation/native";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { Banner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { IconButton } from "@/components/ui/IconButton";
import { ListRow } from "@/components/ui/ListRow";
import { Row } from "@/components/ui/Row";
import { Screen } from "@/components/ui/Screen";
import { Sheet } from "@/components/ui/Sheet";
import { Stack } from "@/components/ui/Stack";
import { Text } from "@/components/ui/Text";
import type { DrillLibrary } from "@/hooks/training/useDrillLibrary";
import { useSessionDraft } from "@/hooks/training/useSessionDraft";
import { useToday } from "@/hooks/useClock";
import { useFormat } from "@/hooks/useFormat";
import { useLeaveGuard } from "@/hooks/useLeaveGuard";
import { useCanEdit, useRecords, useTeam } from "@/hooks/useTeam";
import { newId } from "@/services/ids";
import { showToast } from "@/services/toast";
import { save } from "@/store/save";
import { DraftDrills } from "./DraftDrills";
import { RequestFields } from "./RequestFields";
import { TrainingPicker } from "./TrainingPicker";

interface GeneratorProps {
  library: DrillLibrary;
  /** The training that the session is for. Without one, saving asks. */
  event?: CalendarEvent;
  /** Skips the settings and starts with a session. */
  instant?: boolean;
}

export function Generator({ library, event, instant = false }: GeneratorProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const team = useTeam();
  const records = useRecords();
  const canEdit = useCanEdit();
  const today = useToday();
  const { settings, draft, ask, generate, arrange } = useSessionDraft(library, event, instant);
  const leave = useLeaveGuard(canEdit && Boolean(draft?.unsaved));
  const [picking, setPicking] = useState(false);
  const [adjusting, setAdjusting] = useState(false);
  const frame = { title: t("sessions.generator.title"), subtitle: event && format.day(event.day, "long") };

  const fields = <RequestFields settings={settings} ask={ask} />;
  const onGenerate = (): void => {
    setAdjusting(false);
    generate(settings);
  };
  const generateButton = <Button size="large" icon="flash" label={t("sessions.generate")} onPress={onGenerate} />;

  if (!draft) {
    return (
      <Screen key="settings" {...frame} footer={generateButton}>
        <Card>{fields}</Card>
        <Card list>
          <ListRow
            icon="school-outline"
            title={t("sessions.pillars.title")}
            onPress={() => navigation.navigate("Pillars")}
          />
        </Card>
      </Screen>
    );
  }

  const { request, parts } = draft;
  const saveTo = async (chosen?: CalendarEvent): Promise<void> => {
    setPicking(false);
    const { durationMin, focus } = request;
    const training = chosen ?? {
      id: newId(),
      teamId: team.id,
      type: "training",
      day: today,
      durationMin,
      status: "planned",
    };
    const created = chosen
      ? []
      : [setRecord(team.id, "event", training.id, { type: "training", start: today, durationMin })];
    if (!(await save([...created, ...saveSession(records, training, parts, focus)]))) return;
    showToast(t("sessions.generator.saved"));
    leave(() => navigation.dispatch(StackActions.popTo("Session", { eventId: training.id })));
  };

  const notice = fitnessNotice(request, parts);
  const footer = (
    <Row>
      <Button
        grow
        size="large"
        variant="soft"
        icon="shuffle"
        label={t("sessions.generator.again")}
        onPress={() => generate(request)}
      />
      {canEdit && (
        <Button grow size="large" label={t("common.save")} onPress={() => (event ? saveTo(event) : setPicking(true))} />
      )}
    </Row>
  );
  return (
    <Screen key="draft" {...frame} footer={footer}>
      <Row spread>
        <Stack gap={0} grow>
          <Text variant="stat">{t("common.minutes", { count: totalMinutes(parts) })}</Text>
          <Text color="secondary">{`${t(`common.focus.${request.focus}`)} · ${t("drills.players", { range: request.players })}`}</Text>
        </Stack>
        <IconButton
          icon="options-outline"
          label={t("sessions.generator.settings")}
          onPress={() => setAdjusting(true)}
        />
      </Row>
      {notice && <Banner text={t(`sessions.notices.${notice}`)} />}
      <DraftDrills library={library} request={request} parts={parts} onChange={arrange} />
      <Sheet title={t("sessions.generator.settings")} open={adjusting} onClose={() => setAdjusting(false)}>
        {fields}
        {generateButton}
      </Sheet>
      {picking && (
        <TrainingPicker
          intervals={parts.some(({ drill }) => drill.role === "interval")}
          onPick={saveTo}
          onClose={() => setPicking(false)}
        />
      )}
    </Screen>
  );
}
