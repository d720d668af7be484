import { isWithin, removeRecord } from "@coach/domain";
import { earlier, eventsBetween, later } from "@coach/domain/calendar";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { EventRow } from "@/components/calendar/EventRow";
import { PeriodFigures } from "@/components/calendar/PeriodFigures";
import { Banner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { Eyebrow } from "@/components/ui/Eyebrow";
import { Gone } from "@/components/ui/Gone";
import { IconButton } from "@/components/ui/IconButton";
import { Screen } from "@/components/ui/Screen";
import { SectionTitle } from "@/components/ui/SectionTitle";
import { Text } from "@/components/ui/Text";
import { useFillPeriod } from "@/hooks/training/useFillPeriod";
import { useToday } from "@/hooks/useClock";
import { useFormat } from "@/hooks/useFormat";
import { useHistory } from "@/hooks/useHistory";
import { useCanEdit, useRecords, useTeam } from "@/hooks/useTeam";
import { goBack } from "@/navigation/actions";
import type { ScreenProps } from "@/navigation/types";
import { focusWeekText, joinFacts, spanText } from "@/services/calendar/eventTexts";
import { save } from "@/store/save";

export function FocusPeriodScreen({ route, navigation }: ScreenProps<"FocusPeriod">): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const team = useTeam();
  const records = useRecords();
  const canEdit = useCanEdit();
  const today = useToday();
  const fillPeriod = useFillPeriod();
  const [filling, setFilling] = useState(false);
  const period = records.focusPeriod[route.params.periodId];
  useHistory(team.id, period ?? { start: today, end: today });
  if (!period) return <Gone />;

  const trainings = eventsBetween(records, period).filter(({ type }) => type === "training");
  const hasGaps = trainings.some(({ id, day, status }) => status === "planned" && day >= today && !records.session[id]);
  const fill = (): void => {
    setFilling(true);
    void fillPeriod(period).finally(() => setFilling(false));
  };
  const remove = (): void => {
    goBack();
    void save([removeRecord(team.id, "focusPeriod", period.id)], { undoable: t("calendar.actions.deleted") });
  };
  const addTraining = (): void =>
    navigation.navigate("EventForm", { type: "training", day: later(period.start, earlier(today, period.end)) });

  return (
    <Screen
      title={t(`common.focus.${period.focus}`)}
      subtitle={joinFacts([spanText(period, format), isWithin(today, period) && focusWeekText(period, today)])}
      actions={
        canEdit && (
          <IconButton
            icon="create-outline"
            label={t("common.edit")}
            onPress={() => navigation.navigate("FocusForm", { periodId: period.id })}
          />
        )
      }
      footer={
        canEdit &&
        hasGaps && <Button size="large" icon="flash" label={t("calendar.focus.fill")} busy={filling} onPress={fill} />
      }
    >
      {period.goal ? (
        <Card style={{ gap: 4 }}>
          <Eyebrow icon="flag" label={t("calendar.focus.goal")} />
          <Text variant="cardTitle">{period.goal}</Text>
        </Card>
      ) : null}
      <PeriodFigures period={period} trainings={trainings} records={records} />
      <SectionTitle title={t("calendar.focus.trainings")} />
      {trainings.map((training) => (
        <EventRow key={training.id} event={training} records={records} dateStyle="short" />
      ))}
      {trainings.length === 0 && (
        <Banner
          text={t("calendar.focus.noTrainings")}
          action={canEdit ? { label: t("calendar.form.new.training"), onPress: addTraining } : undefined}
        />
      )}
      {canEdit && <Button variant="danger" icon="trash-outline" label={t("common.delete")} onPress={remove} />}
    </Screen>
  );
}
