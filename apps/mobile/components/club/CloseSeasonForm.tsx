import { closeSeason, currentSeason, nextAgeGroup } from "@coach/domain/seasons";
import { fullName, squadOn } from "@coach/domain/squad";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { AgeGroupField } from "@/components/team/AgeGroupField";
import { Button } from "@/components/ui/Button";
import { SectionTitle } from "@/components/ui/SectionTitle";
import { Stack } from "@/components/ui/Stack";
import { SwitchRow } from "@/components/ui/SwitchRow";
import { Text } from "@/components/ui/Text";
import { useToday } from "@/hooks/useClock";
import { useRecords, useTeam } from "@/hooks/useTeam";
import { save } from "@/store/save";

export function CloseSeasonForm({ onDone }: { onDone(): void }): ReactElement {
  const { t } = useTranslation();
  const team = useTeam();
  const records = useRecords();
  const today = useToday();
  const { label } = currentSeason(records);
  const squad = squadOn(records, today);
  const [ageGroup, setAgeGroup] = useState(nextAgeGroup(team.ageGroup));
  const [leaverIds, setLeaverIds] = useState<string[]>([]);
  const [busy, setBusy] = useState(false);

  async function close(): Promise<void> {
    setBusy(true);
    const edits = closeSeason(records, team, { today, closedAt: new Date().toISOString(), ageGroup, leaverIds });
    if (await save(edits, { undoable: t("seasons.closed", { label }) })) onDone();
    else setBusy(false);
  }

  return (
    <Stack>
      <Text color="secondary">{t("seasons.explain")}</Text>
      <AgeGroupField value={ageGroup} onChange={setAgeGroup} />
      {squad.length > 0 && <SectionTitle title={t("seasons.leavers")} />}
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
      <Button label={t("seasons.confirm", { label })} busy={busy} onPress={close} />
    </Stack>
  );
}
