import { canClose, closeSeason, nextAgeGroup, renamedFor, seasonStats } from "@coach/domain/seasons";
import { fullName, squadOn } from "@coach/domain/squad";
import { type ReactElement, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { SeasonCard } from "@/components/club/seasons/SeasonCard";
import { UnscoredMatches } from "@/components/club/seasons/UnscoredMatches";
import { AgeGroupField } from "@/components/team/AgeGroupField";
import { Banner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { EmptyState } from "@/components/ui/EmptyState";
import { Gone } from "@/components/ui/Gone";
import { Screen } from "@/components/ui/Screen";
import { SectionTitle } from "@/components/ui/SectionTitle";
import { Stack } from "@/components/ui/Stack";
import { SwitchRow } from "@/components/ui/SwitchRow";
import { Text } from "@/components/ui/Text";
import { useSeason } from "@/hooks/club/useSeason";
import { useToday } from "@/hooks/useClock";
import { useFormat } from "@/hooks/useFormat";
import { useLeaveGuard } from "@/hooks/useLeaveGuard";
import { useCanEdit, useRecords, useTeam } from "@/hooks/useTeam";
import { save } from "@/store/save";

export function CloseSeasonScreen(): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const team = useTeam();
  const records = useRecords();
  const today = useToday();
  const canEdit = useCanEdit();
  const season = useSeason();
  // Held, so that a tap never closes the next season after a colleague has closed this one.
  const [label] = useState(season.label);
  const [ageGroup, setAgeGroup] = useState(nextAgeGroup(team.ageGroup));
  const [leaverIds, setLeaverIds] = useState<string[]>([]);
  const [busy, setBusy] = useState(false);
  const stats = useMemo(() => seasonStats(records, today), [records, today]);
  const squad = squadOn(records, today);
  const { name } = renamedFor(team, ageGroup);
  const leave = useLeaveGuard(leaverIds.length > 0 && label === season.label);

  async function close(): Promise<void> {
    setBusy(true);
    const edits = closeSeason(records, team, { today, ageGroup, leaverIds });
    if (await save(edits, { undoable: t("seasons.closed", { label }) })) leave();
    else setBusy(false);
  }

  if (label !== season.label) {
    return (
      <Screen title={t("seasons.close")}>
        <EmptyState
          icon="trophy-outline"
          title={t("seasons.closed", { label })}
          message={busy ? undefined : t("seasons.closedElsewhere")}
        />
      </Screen>
    );
  }
  if (!canEdit || !canClose(season, today)) return <Gone />;
  return (
    <Screen
      title={t("seasons.close")}
      subtitle={team.name}
      footer={
        <Stack gap={6}>
          {/* What was chosen may be scrolled out of sight. */}
          <Text variant="label" color="secondary" center maxFontSizeMultiplier={1.2}>
            {t("seasons.choices", {
              ageGroup: ageGroup === "adult" ? t("common.adults") : ageGroup,
              count: leaverIds.length,
            })}
          </Text>
          <Button
            size="large"
            label={t("seasons.confirm", { label })}
            busy={busy}
            disabled={!season.loaded}
            onPress={close}
          />
        </Stack>
      }
    >
      {today < season.end && (
        <Banner tone="warning" text={t("seasons.early", { day: format.day(season.end, "date") })} />
      )}
      <UnscoredMatches />
      <Text>{t("seasons.explain")}</Text>
      <SeasonCard title={t("seasons.season", { label })} stats={stats} />
      <SectionTitle title={t("seasons.next")} />
      <Card>
        <AgeGroupField value={ageGroup} onChange={setAgeGroup} />
        {name && <Text color="secondary">{t("seasons.renamed", { name })}</Text>}
      </Card>
      {squad.length > 0 && (
        <>
          <SectionTitle title={t("seasons.leavers")} />
          <Card style={{ gap: 2 }}>
            <Text variant="small" color="secondary">
              {t("seasons.leaversHint")}
            </Text>
            {squad.map((player) => (
              <SwitchRow
                key={player.id}
                label={fullName(player)}
                value={leaverIds.includes(player.id)}
                onChange={(leaves) =>
                  setLeaverIds((ids) => (leaves ? [...ids, player.id] : ids.filter((id) => id !== player.id)))
                }
              />
            ))}
          </Card>
        </>
      )}
    </Screen>
  );
}
