import { labFigures } from "@coach/domain/lab";
import { squadOn } from "@coach/domain/squad";
import { type ReactElement, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { PlayerProfiles } from "@/components/club/lab/PlayerProfiles";
import { PositionCharts } from "@/components/club/lab/PositionCharts";
import { Recommendations } from "@/components/club/lab/Recommendations";
import { type TransferDraft, TransferForm } from "@/components/club/lab/TransferForm";
import { TransferList } from "@/components/club/lab/TransferList";
import { Banner } from "@/components/ui/Banner";
import { EmptyState } from "@/components/ui/EmptyState";
import { Screen } from "@/components/ui/Screen";
import { Sheet } from "@/components/ui/Sheet";
import { useSeason } from "@/hooks/club/useSeason";
import { useToday } from "@/hooks/useClock";
import { useCanEdit, useRecords } from "@/hooks/useTeam";
import { openTab } from "@/navigation/actions";

export function LabScreen(): ReactElement {
  const { t } = useTranslation();
  const records = useRecords();
  const today = useToday();
  const canEdit = useCanEdit();
  const { label } = useSeason();
  const figures = useMemo(() => labFigures(records, today), [records, today]);
  const squad = squadOn(records, today);
  const [draft, setDraft] = useState<TransferDraft>();
  const close = (): void => setDraft(undefined);
  const toSquad = canEdit ? { label: t("lab.toSquad"), onPress: () => openTab("Squad") } : undefined;

  return (
    <Screen title={t("lab.title")} subtitle={t("seasons.season", { label })}>
      {squad.length === 0 ? (
        <EmptyState icon="flask-outline" title={t("lab.empty")} message={t("lab.emptyHint")} action={toSquad} />
      ) : (
        <>
          {figures.unplaced > 0 && <Banner text={t("lab.unplaced", { count: figures.unplaced })} action={toSquad} />}
          <PositionCharts {...figures} />
          <PlayerProfiles players={squad} />
          <Recommendations positions={figures.positions} onScout={(position) => setDraft({ position })} />
        </>
      )}
      {/* The server sends a viewer no transfers. */}
      {canEdit && <TransferList onEdit={setDraft} />}
      <Sheet title={t("lab.transfers.target")} open={draft !== undefined} onClose={close}>
        <TransferForm {...draft} onDone={close} />
      </Sheet>
    </Screen>
  );
}
