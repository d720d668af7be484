import type { Column, Mend, SkippedRow } from "@coach/exchange/model";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Banner } from "@/components/ui/Banner";
import { Sheet } from "@/components/ui/Sheet";
import { Text } from "@/components/ui/Text";
import { CellsMend } from "./CellsMend";
import { StartMend } from "./StartMend";

interface MendSheetProps {
  row: SkippedRow;
  columns: Column[];
  onSave(mend: Mend): void;
  onClose(): void;
}

/** A row that could not be read. It stays open, with the new reason, until the row can be. */
export function MendSheet({ row, columns, onSave, onClose }: MendSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet open title={t("exchange.preview.line", { line: row.line })} onClose={onClose}>
      <Banner
        tone="warning"
        icon="alert-circle-outline"
        text={t(`exchange.skipped.${row.reason}`, { value: row.value })}
      />
      {row.cells ? (
        <CellsMend columns={columns} cells={row.cells} onSave={onSave} />
      ) : (
        <>
          {row.text ? <Text variant="cardTitle">{row.text}</Text> : null}
          <StartMend row={row} onSave={onSave} />
        </>
      )}
    </Sheet>
  );
}
