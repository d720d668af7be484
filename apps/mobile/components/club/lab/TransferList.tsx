import { TRANSFER_STATUSES } from "@coach/domain";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Note } from "@/components/club/Note";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { ListRow } from "@/components/ui/ListRow";
import { Pill } from "@/components/ui/Pill";
import { SectionTitle } from "@/components/ui/SectionTitle";
import { useRecords } from "@/hooks/useTeam";
import type { TransferDraft } from "./TransferSheet";

const TONES = { watch: "neutral", contacted: "warning", signed: "accent", dropped: "danger" } as const;

export function TransferList({ onEdit }: { onEdit(draft: TransferDraft): void }): ReactElement {
  const { t } = useTranslation();
  const targets = Object.values(useRecords().transfer).sort(
    (a, b) => TRANSFER_STATUSES.indexOf(a.status) - TRANSFER_STATUSES.indexOf(b.status) || a.name.localeCompare(b.name),
  );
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
              subtitle={t(`common.position.${target.position}`)}
              trailing={<Pill tone={TONES[target.status]} label={t(`lab.status.${target.status}`)} />}
              onPress={() => onEdit({ target })}
            />
          ))}
        </Card>
      )}
      <Button variant="soft" icon="add" label={t("lab.transfers.add")} onPress={() => onEdit({})} />
    </>
  );
}
