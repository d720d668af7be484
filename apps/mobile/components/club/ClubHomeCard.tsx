import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Card } from "@/components/ui/Card";
import { ListRow } from "@/components/ui/ListRow";
import { useClubTeams } from "@/hooks/club/useClubTeams";
import { usePremium } from "@/hooks/usePremium";

/** A representative's way from Home to all the teams. */
export function ClubHomeCard(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const count = useClubTeams("imported").length;
  if (!usePremium() || count === 0) return null;
  return (
    <Card list>
      <ListRow
        icon="shield-outline"
        title={t("club.title")}
        subtitle={t("club.imported", { count })}
        onPress={() => navigation.navigate("ClubOverview")}
      />
    </Card>
  );
}
