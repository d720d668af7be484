import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Note } from "@/components/club/Note";
import { ScheduleButton } from "@/components/club/overview/ScheduleButton";
import { TeamCard } from "@/components/club/overview/TeamCard";
import { ViewedRemindersSwitch } from "@/components/settings/ViewedRemindersSwitch";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { EmptyState } from "@/components/ui/EmptyState";
import { PremiumGate } from "@/components/ui/PremiumGate";
import { Screen } from "@/components/ui/Screen";
import { SwitchRow } from "@/components/ui/SwitchRow";
import { useClubTeams } from "@/hooks/club/useClubTeams";
import { usePreference } from "@/hooks/usePreference";
import { usePremium } from "@/hooks/usePremium";
import type { ScreenProps } from "@/navigation/types";

export function ClubOverviewScreen({ navigation }: ScreenProps<"ClubOverview">): ReactElement {
  const { t } = useTranslation();
  const premium = usePremium();
  const imported = useClubTeams("imported");
  const own = useClubTeams("own");
  const [showsOwn, setShowsOwn] = usePreference("club.showsOwnTeams", false);
  const teams = showsOwn ? [...own, ...imported] : imported;
  const importing = {
    icon: "add",
    label: t("club.import"),
    onPress: () => navigation.navigate("Join", { role: "viewer" }),
  } as const;
  return (
    <Screen
      title={t("club.title")}
      footer={premium && (teams.length > 0 ? <ScheduleButton /> : <Button size="large" {...importing} />)}
    >
      <PremiumGate pitch={t("club.pitch")}>
        {teams.map((team) => (
          <TeamCard key={team.id} team={team} />
        ))}
        {teams.length > 0 ? (
          <Button variant="soft" {...importing} />
        ) : (
          <EmptyState icon="shield-outline" title={t("club.empty")} message={t("club.emptyHint")} />
        )}
        {own.length + imported.length > 0 && (
          <Card>
            {own.length > 0 && (
              <SwitchRow
                label={t("club.showOwn")}
                hint={own.map(({ name }) => name).join(", ")}
                value={showsOwn}
                onChange={setShowsOwn}
              />
            )}
            <ViewedRemindersSwitch />
          </Card>
        )}
      </PremiumGate>
      {!premium && imported.length > 0 && <Note text={t("club.kept")} />}
    </Screen>
  );
}
