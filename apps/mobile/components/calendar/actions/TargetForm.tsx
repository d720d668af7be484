import { addDays, type Edit } from "@coach/domain";
import {
  duplicateEvent,
  isPlannable,
  meetTimeAfterMove,
  moveDraftSchema,
  moveEvent,
  postponeEvent,
} from "@coach/domain/calendar";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { FieldPair } from "@/components/calendar/forms/FieldPair";
import { OverlapNote } from "@/components/calendar/OverlapNote";
import { Button } from "@/components/ui/Button";
import { Chip } from "@/components/ui/Chip";
import { MomentField } from "@/components/ui/MomentField";
import { Row } from "@/components/ui/Row";
import { useOverlaps } from "@/hooks/calendar/useOverlaps";
import { useAppForm } from "@/hooks/useAppForm";
import { useFormat } from "@/hooks/useFormat";
import { useRecords } from "@/hooks/useTeam";
import { dayToShow } from "@/services/calendar/shownDay";
import { newId } from "@/services/ids";
import { save } from "@/store/save";
import type { ActionProps } from "./steps";

interface TargetFormProps extends ActionProps {
  action: "move" | "duplicate" | "postpone";
}

/** Asks for the day and time that an event moves, is copied or is postponed to. */
export function TargetForm({ event, action, onDone }: TargetFormProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const records = useRecords();
  const isOn = event.status !== "cancelled";
  const { field, values, submit, saving } = useAppForm(moveDraftSchema, {
    day: action === "move" ? event.day : addDays(event.day, 7),
    time: event.time ?? "",
  });
  const meetTime = meetTimeAfterMove(event, values.time);
  const overlaps = useOverlaps(records, {
    ...event,
    ...values,
    meetTime,
    id: action === "duplicate" ? undefined : event.id,
  });

  const finish = async (edits: Edit[], undoable: string): Promise<void> => {
    if (await save(edits, { undoable })) onDone();
  };
  const apply = submit(async ({ day, time }) => {
    const target = { day, time: time || undefined };
    const edits = {
      move: () => moveEvent(records, event, target),
      postpone: () => postponeEvent(records, event, target),
      duplicate: () => duplicateEvent(event, newId(), target),
    }[action]();
    dayToShow.emit(day);
    await finish(
      edits,
      t(action === "duplicate" ? "calendar.actions.duplicated" : "calendar.actions.moved", { day: format.day(day) }),
    );
  });
  const shift = (days: number): void =>
    field("day").onChange(addDays(isPlannable(values.day) ? values.day : event.day, days));

  return (
    <>
      <FieldPair>
        <MomentField
          mode="date"
          label={t("calendar.form.day")}
          hint={isPlannable(values.day) ? format.day(values.day, "weekday") : undefined}
          {...field("day")}
        />
        <MomentField optional mode="time" label={t("calendar.form.time")} {...field("time")} />
      </FieldPair>
      <Row wrap gap={6}>
        <Chip label={t("calendar.actions.dayLater")} onPress={() => shift(1)} />
        <Chip label={t("calendar.actions.weekLater")} onPress={() => shift(7)} />
      </Row>
      <OverlapNote others={overlaps} />
      {action === "postpone" && isOn && (
        <Button
          variant="neutral"
          label={t("calendar.actions.postponeOpen")}
          onPress={() => finish(postponeEvent(records, event), t("calendar.event.postponed"))}
        />
      )}
      <Button size="large" label={t(`calendar.actions.${action}`)} disabled={saving} onPress={apply} />
    </>
  );
}
