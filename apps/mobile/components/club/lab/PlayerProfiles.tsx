import type { Player } from "@coach/domain";
import { fullName } from "@coach/domain/squad";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { SkillRadar } from "@/components/team/SkillRadar";
import { Card } from "@/components/ui/Card";
import { ChipGroup } from "@/components/ui/ChipGroup";
import { SectionTitle } from "@/components/ui/SectionTitle";

export function PlayerProfiles({ players }: { players: Player[] }): ReactElement | null {
  const { t } = useTranslation();
  const [chosenId, setChosenId] = useState<string>();
  const chosen = players.find(({ id }) => id === chosenId) ?? players[0];
  if (!chosen) return null;
  const options = players.map((player) => ({ value: player.id, label: fullName(player) }));
  return (
    <>
      <SectionTitle title={t("lab.radar")} />
      <ChipGroup scroll hideLabel label={t("lab.player")} options={options} value={chosen.id} onChange={setChosenId} />
      <Card>
        <SkillRadar skills={chosen.skills} />
      </Card>
    </>
  );
}
