import { markDone, reinstateEvent } from "@coach/domain/calendar";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { IconName } from "@/components/ui/Icon";
import { ListRow } from "@/components/ui/ListRow";
import { Stack } from "@/components/ui/Stack";
import { useExportEvent } from "@/hooks/exchange/useExportEvent";
import { useRecords } from "@/hooks/useTeam";
import { save } from "@/store/save";
import type { ActionProps, ActionStep } from "./steps";

interface ActionMenuProps extends ActionProps {
  onStep(step: ActionStep): void;
}

export function ActionMenu({ event, onDone, onStep }: ActionMenuProps): ReactElement {
  const { t } = useTranslation();
  const records = useRecords();
  const exportEvent = useExportEvent();
  const isOn = event.status !== "cancelled";
  const isMarkedDone = event.status === "done";
  const step = (icon: IconName, title: string, next: ActionStep): ReactElement => (
    <ListRow
      icon={icon}
      title={title}
      subtitle={next === "postpone" && isOn ? t("calendar.actions.postponeHint") : undefined}
      destructive={next === "delete"}
      onPress={() => onStep(next)}
    />
  );
  const action = (icon: IconName, title: string, act: () => Promise<unknown>): ReactElement => {
    const closeAndAct = (): void => {
      onDone();
      void act();
    };
    return <ListRow icon={icon} title={title} trailing={false} onPress={closeAndAct} />;
  };
  const reinstate = (): Promise<boolean> =>
    save(reinstateEvent(records, event), { undoable: t("calendar.actions.reinstated") });
  return (
    <Stack gap={0}>
      {isOn &&
        event.type === "match" &&
        step("football-outline", t(records.result[event.id] ? "calendar.score.edit" : "calendar.score.enter"), "score")}
      {isOn &&
        event.type !== "match" &&
        action("checkmark-done", t(isMarkedDone ? "calendar.actions.markPlanned" : "calendar.actions.markDone"), () =>
          save(markDone(records, event, !isMarkedDone)),
        )}
      {!isOn && action("arrow-undo-outline", t("calendar.actions.reinstate"), reinstate)}
      {step("document-text-outline", t("calendar.actions.notes"), "notes")}
      {isOn && step("swap-horizontal", t("calendar.actions.move"), "move")}
      {step("time-outline", t(isOn ? "calendar.actions.postpone" : "calendar.actions.setNewDay"), "postpone")}
      {step("copy-outline", t("calendar.actions.duplicate"), "duplicate")}
      {action("share-outline", t("calendar.actions.export"), () => exportEvent(event))}
      {isOn && step("close-circle-outline", t("calendar.actions.cancel"), "cancel")}
      {step("trash-outline", t("common.delete"), "delete")}
    </Stack>
  );
}
