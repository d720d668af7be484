import type { Team } from "@coach/domain";
import { birthdaysBetween } from "@coach/domain/calendar";
import { fullName } from "@coach/domain/squad";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Banner } from "@/components/ui/Banner";
import { useToday } from "@/hooks/useClock";
import { useRecords } from "@/hooks/useTeam";
import { navigationRef } from "@/navigation/actions";

export function BirthdayBanners({ team }: { team: Team }): ReactElement[] {
  const { t } = useTranslation();
  const today = useToday(team.id);
  return birthdaysBetween(useRecords(team.id), { start: today, end: today }).map(({ player, age }) => (
    <Banner
      key={player.id}
      tone="accent"
      icon="gift-outline"
      text={t("studio.birthday.today", { name: fullName(player), age })}
      action={{
        label: t("studio.birthday.action"),
        onPress: () => navigationRef.navigate("Graphic", { type: "birthday", teamId: team.id, playerId: player.id }),
      }}
    />
  ));
}
