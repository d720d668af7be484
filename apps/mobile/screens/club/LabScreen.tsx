import { labFigures } from "@coach/domain/lab";
import { squadOn } from "@coach/domain/squad";
import { type ReactElement, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { PlayerProfiles } from "@/components/club/lab/PlayerProfiles";
import { PositionCharts } from "@/components/club/lab/PositionCharts";
import { Recommendations } from "@/components/club/lab/Recommendations";
import { TransferList } from "@/components/club/lab/TransferList";
import { type TransferDraft, TransferSheet } from "@/components/club/lab/TransferSheet";
import { Banner } from "@/components/ui/Banner";
import { EmptyState } from "@/components/ui/EmptyState";
import { Screen } from "@/components/ui/Screen";
import { useSeason } from "@/hooks/club/useSeason";
import { useToday } from "@/hooks/useClock";
import { useCanEdit, useRecords, useTeam } from "@/hooks/useTeam";
import { openTab } from "@/navigation/actions";
import { joinFacts } from "@/services/calendar/eventTexts";

export function LabScreen(): ReactElement {
  const { t } = useTranslation();
  const team = useTeam();
  const records = useRecords();
  const today = useToday();
  const canEdit = useCanEdit();
  const { label } = useSeason();
  const figures = useMemo(() => labFigures(records, today), [records, today]);
  const squad = squadOn(records, today);
  const [draft, setDraft] = useState<TransferDraft>();
  const toSquad = canEdit ? { label: t("lab.toSquad"), onPress: () => openTab("Squad") } : undefined;

  return (
    <Screen title={t("lab.title")} subtitle={joinFacts([team.name, label])}>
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
      {draft && <TransferSheet {...draft} onDone={() => setDraft(undefined)} />}
    </Screen>
  );
}
