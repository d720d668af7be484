import { type Edit, setRecord } from "@coach/domain";
import { pinEvent } from "@coach/domain/calendar";
import { type ReactElement, useEffect, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui/Button";
import { TextField } from "@/components/ui/TextField";
import { useRecords } from "@/hooks/useTeam";
import { save } from "@/store/save";
import type { ActionProps } from "./steps";

const LONGEST_NOTE = 4000;

export function NotesForm({ event, onDone }: ActionProps): ReactElement {
  const { t } = useTranslation();
  const records = useRecords();
  const [text, setText] = useState(records.note[event.id]?.text ?? "");
  const unsaved = useRef<Edit[]>([]);

  const change = (next: string): void => {
    setText(next);
    unsaved.current = [...pinEvent(records, event), setRecord(event.teamId, "note", event.id, { text: next.trim() })];
  };
  const saveAndClose = async (): Promise<void> => {
    if (!(await save(unsaved.current))) return;
    unsaved.current = [];
    onDone();
  };
  // Dismissing the sheet saves too, so that a stray tap beside it loses nothing.
  useEffect(() => () => void (unsaved.current.length > 0 && save(unsaved.current)), []);

  return (
    <>
      <TextField
        hideLabel
        multiline
        maxLength={LONGEST_NOTE}
        label={t("calendar.actions.notes")}
        hint={t("calendar.actions.notesHint")}
        value={text}
        onChange={change}
      />
      <Button size="large" label={t("common.save")} onPress={saveAndClose} />
    </>
  );
}
