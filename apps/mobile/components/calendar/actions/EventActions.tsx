import { awaitsNewDay, type CalendarEvent, deleteEvent, deleteSeries, type SeriesScope } from "@coach/domain/calendar";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui/Button";
import { ButtonPair } from "@/components/ui/ButtonPair";
import { Sheet } from "@/components/ui/Sheet";
import { useNow, useToday } from "@/hooks/useClock";
import { useRecords } from "@/hooks/useTeam";
import type { TextKey } from "@/lib/i18n";
import { goBack, navigationRef } from "@/navigation/actions";
import { save } from "@/store/save";
import { ActionMenu } from "./ActionMenu";
import { CancelForm } from "./CancelForm";
import { NotesForm } from "./NotesForm";
import { ScopeMenu } from "./ScopeMenu";
import { ScoreForm } from "./ScoreForm";
import type { ActionStep } from "./steps";
import { TargetForm } from "./TargetForm";

const TITLES: Record<ActionStep, TextKey> = {
  menu: "calendar.actions.title",
  edit: "common.edit",
  delete: "common.delete",
  move: "calendar.actions.move",
  duplicate: "calendar.actions.duplicate",
  postpone: "calendar.actions.postpone",
  cancel: "calendar.actions.cancel",
  notes: "calendar.actions.notes",
  score: "calendar.score.enter",
};

/** An event's buttons, and the one sheet in which each of its actions takes place. */
export function EventActions({ event }: { event: CalendarEvent }): ReactElement {
  const { t } = useTranslation();
  const records = useRecords();
  const today = useToday();
  const now = useNow();
  const [step, setStep] = useState<ActionStep>();
  const close = (): void => setStep(undefined);

  const edit = (scope?: SeriesScope): void => {
    close();
    navigationRef.navigate("EventForm", { eventId: event.id, ...(scope && { scope }) });
  };
  const remove = async (scope?: SeriesScope): Promise<void> => {
    close();
    goBack();
    const edits = scope ? deleteSeries(records, event, scope) : deleteEvent(event);
    await save(edits, { undoable: t("calendar.actions.deleted") });
  };
  // A single event has no scope to ask for.
  const begin = (next: ActionStep): void => {
    if (next === "edit" && !event.seriesId) edit();
    else if (next === "delete" && !event.seriesId) void remove();
    else setStep(next);
  };

  const shared = { event, onDone: close };
  const hasBegun = `${event.day}T${event.time ?? "00:00"}` <= now;
  const needsScore =
    event.type === "match" && event.status !== "cancelled" && event.day <= today && !records.result[event.id];
  return (
    <>
      {needsScore && (
        <Button
          variant={hasBegun ? "primary" : "neutral"}
          icon="football-outline"
          label={t("calendar.score.enter")}
          onPress={() => begin("score")}
        />
      )}
      {awaitsNewDay(event) && (
        <Button icon="calendar-outline" label={t("calendar.actions.setNewDay")} onPress={() => begin("postpone")} />
      )}
      <ButtonPair>
        <Button
          size="small"
          variant="neutral"
          icon="create-outline"
          label={t("common.edit")}
          onPress={() => begin("edit")}
        />
        <Button
          size="small"
          variant="neutral"
          icon="ellipsis-horizontal"
          label={t("calendar.actions.more")}
          accessibilityLabel={t("calendar.actions.title")}
          onPress={() => begin("menu")}
        />
      </ButtonPair>
      <Sheet title={step ? String(t(TITLES[step])) : ""} open={step !== undefined} onClose={close}>
        {step === "menu" && <ActionMenu {...shared} onStep={begin} />}
        {step === "edit" && <ScopeMenu deletes={false} onChoose={edit} />}
        {step === "delete" && <ScopeMenu deletes onChoose={remove} />}
        {(step === "move" || step === "duplicate" || step === "postpone") && <TargetForm {...shared} action={step} />}
        {step === "cancel" && <CancelForm {...shared} />}
        {step === "notes" && <NotesForm {...shared} />}
        {step === "score" && <ScoreForm {...shared} />}
      </Sheet>
    </>
  );
}
