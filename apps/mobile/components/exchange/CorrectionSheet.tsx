import type { ImportedItem } from "@coach/exchange/model";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Sheet } from "@/components/ui/Sheet";
import { BreakCorrection } from "./BreakCorrection";
import { EventCorrection } from "./EventCorrection";
import { PlayerCorrection } from "./PlayerCorrection";
import { SeriesCorrection } from "./SeriesCorrection";

interface CorrectionSheetProps {
  item: ImportedItem;
  onSave(item: ImportedItem): void;
  onClose(): void;
}

export function CorrectionSheet({ item, onSave, onClose }: CorrectionSheetProps): ReactElement {
  const { t } = useTranslation();
  async function apply(corrected: ImportedItem): Promise<void> {
    onSave(corrected);
    onClose();
  }
  return (
    <Sheet open title={t("exchange.preview.correction")} onClose={onClose}>
      {item.kind === "event" && <EventCorrection item={item} onSave={apply} />}
      {item.kind === "series" && <SeriesCorrection item={item} onSave={apply} />}
      {item.kind === "break" && <BreakCorrection item={item} onSave={apply} />}
      {item.kind === "player" && <PlayerCorrection item={item} onSave={apply} />}
    </Sheet>
  );
}
