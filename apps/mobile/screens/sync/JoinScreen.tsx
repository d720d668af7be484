import { openURL } from "expo-linking";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ServerRow } from "@/components/sync/ServerRow";
import { TeamsDownload } from "@/components/sync/TeamsDownload";
import { Banner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { ListRow } from "@/components/ui/ListRow";
import { Screen } from "@/components/ui/Screen";
import { Text } from "@/components/ui/Text";
import { TextField } from "@/components/ui/TextField";
import { fonts } from "@/constants/theme";
import { useJoin } from "@/hooks/sync/useJoin";
import { useLargeText } from "@/hooks/useLargeText";
import { appInviteLink, hostOf } from "@/lib/sync/addresses";
import { goBack, goHome } from "@/navigation/actions";
import type { ScreenProps } from "@/navigation/types";
import { PAGE_SERVER } from "@/services/sync/session";
import { showToast } from "@/services/toast";
import { switchTeam } from "@/store/teams";

export function JoinScreen({ route: { params = {} } }: ScreenProps<"Join">): ReactElement {
  const { t } = useTranslation();
  const { typed, type, otherServer, error, busy, join, joined } = useJoin(params);
  // Large text is enlarged further, and the widest ID must still fit a small phone.
  const letters = useLargeText() ? { fontSize: 19, letterSpacing: 1 } : { fontSize: 28, letterSpacing: 4 };
  const asViewer = params.role === "viewer";
  const title = t(asViewer ? "sync.join.viewerTitle" : "sync.join.title");

  if (joined) {
    const finish = (): void => {
      showToast(t("sync.join.joined", { team: joined.team.name || t("sync.types.team") }));
      if (!asViewer) switchTeam(joined.team.id);
      (asViewer ? goBack : goHome)();
    };
    return (
      <Screen title={title} subtitle={joined.team.name}>
        <TeamsDownload title={t("sync.join.fetching")} teamId={joined.team.id} onDone={finish} />
      </Screen>
    );
  }

  const appLink =
    PAGE_SERVER && params.syncId && appInviteLink({ server: otherServer ?? PAGE_SERVER, syncId: params.syncId });
  return (
    <Screen title={title} footer={<Button size="large" label={t("sync.join.action")} busy={busy} onPress={join} />}>
      <Card>
        <Text color="secondary">{t(asViewer ? "sync.join.viewerLead" : "sync.join.lead")}</Text>
        <TextField
          label={t("sync.join.syncId")}
          value={typed}
          onChange={type}
          error={error}
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
          enterKeyHint="go"
          onSubmitEditing={join}
          style={{ minHeight: 68, fontFamily: fonts.bold, textAlign: "center", ...letters }}
        />
      </Card>
      {otherServer && (
        <Banner
          tone="warning"
          icon="server-outline"
          text={t("sync.join.otherServer", { server: hostOf(otherServer) })}
        />
      )}
      <Card list>
        <ServerRow />
        {appLink ? (
          <ListRow icon="phone-portrait-outline" title={t("sync.join.openApp")} onPress={() => openURL(appLink)} />
        ) : null}
      </Card>
    </Screen>
  );
}
