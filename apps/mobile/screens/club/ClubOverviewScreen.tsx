import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { TeamCard } from "@/components/club/TeamCard";
import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { PremiumGate } from "@/components/ui/PremiumGate";
import { Screen } from "@/components/ui/Screen";
import { useAppSelector } from "@/store/hooks";
import { selectTeams } from "@/store/selectors";

export function ClubOverviewScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const teams = useAppSelector(selectTeams);
  return (
    <Screen title={t("club.title")}>
      <PremiumGate pitch={t("club.pitch")}>
        {teams.length === 0 && (
          <EmptyState icon="shield-outline" title={t("club.empty")} message={t("club.emptyHint")} />
        )}
        {teams.map((team) => (
          <TeamCard key={team.id} team={team} />
        ))}
        <Button icon="add" label={t("club.import")} onPress={() => navigation.navigate("Join", { role: "viewer" })} />
        {teams.length > 0 && (
          <Button
            variant="soft"
            icon="image-outline"
            label={t("club.schedule")}
            onPress={() => navigation.navigate("Graphic", { type: "schedule", scope: "club" })}
          />
        )}
      </PremiumGate>
    </Screen>
  );
}
