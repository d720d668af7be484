import {
  changedFields,
  type Entity,
  POSITIONS,
  removeRecord,
  setRecord,
  TRANSFER_STATUSES,
  transferSchema,
} from "@coach/domain";
import { addToSquad, isInSquad, type Position } from "@coach/domain/lab";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui/Button";
import { ChipGroup } from "@/components/ui/ChipGroup";
import { Sheet } from "@/components/ui/Sheet";
import { SwitchRow } from "@/components/ui/SwitchRow";
import { TextField } from "@/components/ui/TextField";
import { useAppForm } from "@/hooks/useAppForm";
import { useRecords, useTeam } from "@/hooks/useTeam";
import { requiredText } from "@/lib/formFields";
import { newId } from "@/services/ids";
import { save } from "@/store/save";

const LONGEST_NAME = 80;
const schema = transferSchema.extend({ name: requiredText(LONGEST_NAME) });

export interface TransferDraft {
  target?: Entity<"transfer">;
  /** Of a new target. */
  position?: Position;
}

/** Closing it saves too, so that nothing typed is lost. */
export function TransferSheet({ target, position = "MID", onDone }: TransferDraft & { onDone(): void }): ReactElement {
  const { t } = useTranslation();
  const team = useTeam();
  const { field, submit, saving, values, dirty } = useAppForm(
    schema,
    target ?? { name: "", position, status: "watch" },
  );
  const records = useRecords();
  const [id] = useState(() => target?.id ?? newId());
  const [joins, setJoins] = useState(target?.status !== "signed");
  const canJoin = values.status === "signed" && !isInSquad(records, id, values.name);
  const store = submit(async (checked) => {
    const edit = setRecord(team.id, "transfer", id, changedFields(target ?? {}, checked));
    const saved =
      canJoin && joins
        ? save([edit, addToSquad(team.id, id, checked)], { undoable: t("squad.added", { name: checked.name }) })
        : save([edit]);
    if (await saved) onDone();
  });
  async function remove(): Promise<void> {
    if (await save([removeRecord(team.id, "transfer", id)], { undoable: t("lab.transfers.deleted") })) onDone();
  }
  const close = (): unknown => (dirty && values.name.trim() ? store().then(onDone) : onDone());
  return (
    <Sheet open title={t("lab.transfers.target")} onClose={close}>
      <TextField label={t("lab.transfers.name")} autoCapitalize="words" maxLength={LONGEST_NAME} {...field("name")} />
      <ChipGroup
        label={t("lab.transfers.position")}
        options={POSITIONS.map((value) => ({ value, label: t(`common.position.${value}`) }))}
        {...field("position")}
      />
      <ChipGroup
        label={t("lab.transfers.status")}
        options={TRANSFER_STATUSES.map((value) => ({ value, label: t(`lab.status.${value}`) }))}
        {...field("status")}
      />
      {canJoin && <SwitchRow label={t("lab.transfers.joins")} value={joins} onChange={setJoins} />}
      <Button label={t("common.save")} busy={saving} onPress={store} />
      {target && <Button variant="danger" label={t("common.delete")} onPress={remove} />}
    </Sheet>
  );
}
