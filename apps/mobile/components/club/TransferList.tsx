import type { Entity } from "@coach/domain";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { ListRow } from "@/components/ui/ListRow";
import { SectionTitle } from "@/components/ui/SectionTitle";
import { Sheet } from "@/components/ui/Sheet";
import { useCanEdit, useRecords } from "@/hooks/useTeam";
import { Note } from "./Note";
import { TransferForm } from "./TransferForm";

export function TransferList(): ReactElement {
  const { t } = useTranslation();
  const canEdit = useCanEdit();
  const targets = Object.values(useRecords().transfer).sort((a, b) => a.name.localeCompare(b.name));
  const [editing, setEditing] = useState<{ target?: Entity<"transfer"> }>();
  const close = (): void => setEditing(undefined);
  return (
    <>
      <SectionTitle title={t("lab.transfers.title")} />
      {targets.length === 0 ? (
        <Note text={t("lab.transfers.empty")} />
      ) : (
        <Card list>
          {targets.map((target) => (
            <ListRow
              key={target.id}
              title={target.name}
              subtitle={`${t(`common.position.${target.position}`)} · ${t(`lab.status.${target.status}`)}`}
              onPress={canEdit ? () => setEditing({ target }) : undefined}
            />
          ))}
        </Card>
      )}
      {canEdit && <Button variant="soft" icon="add" label={t("lab.transfers.add")} onPress={() => setEditing({})} />}
      <Sheet title={t("lab.transfers.title")} open={editing !== undefined} onClose={close}>
        <TransferForm target={editing?.target} onDone={close} />
      </Sheet>
    </>
  );
}
