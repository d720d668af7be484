import type { Position } from "@coach/domain";
import { labFigures } from "@coach/domain/lab";
import { squadOn } from "@coach/domain/squad";
import { type ReactElement, useMemo } from "react";
import { useTranslation } from "react-i18next";
import { Banner } from "@/components/ui/Banner";
import { EmptyState } from "@/components/ui/EmptyState";
import { useToday } from "@/hooks/useClock";
import { useCanEdit, useRecords } from "@/hooks/useTeam";
import { openTab } from "@/navigation/actions";
import { PlayerProfiles } from "./PlayerProfiles";
import { PositionCharts } from "./PositionCharts";
import { Recommendations } from "./Recommendations";

export function SquadAnalysis({ onScout }: { onScout(position: Position): void }): ReactElement {
  const { t } = useTranslation();
  const records = useRecords();
  const today = useToday();
  const canEdit = useCanEdit();
  const figures = useMemo(() => labFigures(records, today), [records, today]);
  const squad = squadOn(records, today);
  const toSquad = canEdit ? { label: t("lab.toSquad"), onPress: () => openTab("Squad") } : undefined;

  if (squad.length === 0) {
    return <EmptyState icon="flask-outline" title={t("lab.empty")} message={t("lab.emptyHint")} action={toSquad} />;
  }
  return (
    <>
      {figures.unplaced > 0 && <Banner text={t("lab.unplaced", { count: figures.unplaced })} action={toSquad} />}
      <PositionCharts {...figures} />
      <PlayerProfiles players={squad} />
      <Recommendations positions={figures.positions} onScout={onScout} />
    </>
  );
}
