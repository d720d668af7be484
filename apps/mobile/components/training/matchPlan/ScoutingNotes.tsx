import { removeRecord, setRecord } from "@coach/domain";
import { notesOn, togglePin } from "@coach/domain/training";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { Eyebrow } from "@/components/ui/Eyebrow";
import { IconButton } from "@/components/ui/IconButton";
import { Row } from "@/components/ui/Row";
import { Text } from "@/components/ui/Text";
import { TextField } from "@/components/ui/TextField";
import { useAppForm } from "@/hooks/useAppForm";
import { useLeaveGuard } from "@/hooks/useLeaveGuard";
import { useRecords, useTeam } from "@/hooks/useTeam";
import { requiredText } from "@/lib/formFields";
import { newId } from "@/services/ids";
import { save } from "@/store/save";

const schema = z.object({ text: requiredText(1000) });

export function ScoutingNotes({ opponent }: { opponent: string }): ReactElement {
  const { t } = useTranslation();
  const team = useTeam();
  const records = useRecords();
  const { form, field, submit, values, saving } = useAppForm(schema, { text: "" });
  const notes = notesOn(records, opponent);

  const onAdd = submit(async ({ text }) => {
    if (await save([setRecord(team.id, "scoutingNote", newId(), { opponent, text })])) form.reset();
  });
  useLeaveGuard(values.text.trim() !== "");

  return (
    <Card>
      <Eyebrow icon="eye-outline" label={t("match.scouting.title")} />
      {notes.map((note) => (
        <Row key={note.id} gap={4}>
          <Text style={{ flex: 1 }}>{note.text}</Text>
          <IconButton
            icon={note.pinned ? "bookmark" : "bookmark-outline"}
            fill={note.pinned ? "accent" : "inset"}
            label={t(note.pinned ? "match.scouting.unpin" : "match.scouting.pin")}
            onPress={() => save(togglePin(records, note))}
          />
          <IconButton
            icon="trash-outline"
            label={t("match.scouting.delete")}
            onPress={() =>
              save([removeRecord(team.id, "scoutingNote", note.id)], { undoable: t("match.scouting.deleted") })
            }
          />
        </Row>
      ))}
      {notes.length === 0 && <Text color="secondary">{t("match.scouting.none")}</Text>}
      <TextField
        hideLabel
        label={t("match.scouting.note")}
        placeholder={t("match.scouting.note")}
        hint={t("match.scouting.hint", { opponent })}
        onSubmitEditing={onAdd}
        {...field("text")}
      />
      <Button variant="soft" icon="add" label={t("match.scouting.add")} disabled={saving} onPress={onAdd} />
    </Card>
  );
}
