import type { Role } from "@coach/domain/api";
import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { Text } from "@/components/ui/Text";
import { useServerAction } from "@/hooks/sync/useServerAction";
import { syncEngine } from "@/services/sync/engine";
import { ShareButton } from "./ShareButton";

/** The ways on for a team that the server no longer has. */
export function GoneCard({ teamId, role }: { teamId: string; role: Role }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { run } = useServerAction();
  return (
    <Card>
      <Text color="secondary">{t("sync.problem.gone")}</Text>
      {role === "owner" ? (
        <ShareButton teamId={teamId} label={t("sync.problem.shareAgain")} />
      ) : (
        <Button label={t("sync.problem.joinAgain")} onPress={() => navigation.navigate("Join")} />
      )}
      <Button
        variant="neutral"
        label={t("sync.problem.keep")}
        onPress={() => run(() => syncEngine().keepLocally(teamId))}
      />
    </Card>
  );
}
