import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Card } from "@/components/ui/Card";
import { ListRow } from "@/components/ui/ListRow";
import { SectionTitle } from "@/components/ui/SectionTitle";
import { useSyncSummary } from "@/hooks/sync/useSyncSummary";
import { useAppSelector } from "@/store/hooks";
import { selectUser } from "@/store/slices/sync";
import { ServerRow } from "./ServerRow";

export function SyncSettings(): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const user = useAppSelector(selectUser);
  const { text } = useSyncSummary();
  return (
    <>
      <SectionTitle title={t("sync.section")} />
      <Card list>
        <ListRow
          icon="person-outline"
          title={t("account.title")}
          subtitle={user?.email ?? t("account.signedOut")}
          onPress={() => navigate("Account")}
        />
        <ListRow icon="cloud-outline" title={t("sync.title")} subtitle={text} onPress={() => navigate("TeamSync")} />
        <ListRow icon="enter-outline" title={t("sync.join.title")} onPress={() => navigate("Join")} />
        <ServerRow />
        <ListRow
          icon="archive-outline"
          title={t("sync.backup.title")}
          subtitle={t("sync.backup.hint")}
          onPress={() => navigate("Backup")}
        />
      </Card>
    </>
  );
}
