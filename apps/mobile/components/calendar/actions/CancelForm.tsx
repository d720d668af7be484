import { cancelEvent } from "@coach/domain/calendar";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui/Button";
import { Chip } from "@/components/ui/Chip";
import { Row } from "@/components/ui/Row";
import { TextField } from "@/components/ui/TextField";
import { useRecords } from "@/hooks/useTeam";
import { save } from "@/store/save";
import type { ActionProps } from "./steps";

const USUAL_REASONS = ["weather", "pitch", "players"] as const;

export function CancelForm({ event, onDone }: ActionProps): ReactElement {
  const { t } = useTranslation();
  const records = useRecords();
  const [reason, setReason] = useState("");
  const cancel = async (): Promise<void> => {
    if (await save(cancelEvent(records, event, reason), { undoable: t("calendar.event.cancelled") })) onDone();
  };
  return (
    <>
      <TextField label={t("calendar.actions.reason")} maxLength={200} value={reason} onChange={setReason} />
      <Row wrap gap={6}>
        {USUAL_REASONS.map((key) => {
          const label = t(`calendar.actions.reasons.${key}`);
          return <Chip key={key} label={label} onPress={() => setReason(label)} />;
        })}
      </Row>
      <Button size="large" variant="danger" label={t("calendar.actions.cancel")} onPress={cancel} />
    </>
  );
}
