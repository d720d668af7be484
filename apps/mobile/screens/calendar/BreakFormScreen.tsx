import { addDays, changedFields, removeRecord, setRecord } from "@coach/domain";
import { type Break, breakDraftSchema, isPlannable } from "@coach/domain/calendar";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { SpanFields } from "@/components/calendar/forms/SpanFields";
import { SuggestField } from "@/components/calendar/forms/SuggestField";
import { Banner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { Gone } from "@/components/ui/Gone";
import { Screen } from "@/components/ui/Screen";
import { useAppForm } from "@/hooks/useAppForm";
import { useToday } from "@/hooks/useClock";
import { useLeaveGuard } from "@/hooks/useLeaveGuard";
import { useRecords, useTeam } from "@/hooks/useTeam";
import type { ScreenProps } from "@/navigation/types";
import { dayToShow } from "@/services/calendar/shownDay";
import { newId } from "@/services/ids";
import { save } from "@/store/save";

const USUAL_NAMES = ["winter", "holidays", "summer"] as const;

export function BreakFormScreen({ route: { params } }: ScreenProps<"BreakForm">): ReactElement {
  const { t } = useTranslation();
  const team = useTeam();
  const records = useRecords();
  const today = useToday();
  const [pause] = useState(() => records.break[params?.breakId ?? ""]);
  const start = pause?.start ?? (params?.start && isPlannable(params.start) ? params.start : today);
  const form = useAppForm(breakDraftSchema, { name: pause?.name ?? "", start, end: pause?.end ?? addDays(start, 13) });
  const leave = useLeaveGuard(form.dirty);
  if (params?.breakId && !pause) return <Gone />;

  const saveAndClose = form.submit(async (draft) => {
    const edit = setRecord(team.id, "break", pause?.id ?? newId(), pause ? changedFields(pause, draft) : draft);
    if (!(await save([edit], { undoable: t("calendar.form.saved") }))) return;
    dayToShow.emit(draft.start);
    leave();
  });
  const remove = async ({ id }: Break): Promise<void> => {
    if (await save([removeRecord(team.id, "break", id)], { undoable: t("calendar.break.removed") })) leave();
  };

  return (
    <Screen
      title={t(pause ? "calendar.break.edit" : "calendar.break.new")}
      footer={<Button size="large" label={t("common.save")} disabled={form.saving} onPress={saveAndClose} />}
    >
      <Card>
        <SuggestField
          label={t("calendar.break.name")}
          known={USUAL_NAMES.map((key) => t(`calendar.break.names.${key}`))}
          {...form.field("name")}
        />
        <SpanFields start={form.field("start")} end={form.field("end")} />
      </Card>
      <Banner text={t("calendar.break.explain")} />
      {pause && (
        <Button
          variant="danger"
          icon="trash-outline"
          label={t("calendar.break.remove")}
          onPress={() => remove(pause)}
        />
      )}
    </Screen>
  );
}
