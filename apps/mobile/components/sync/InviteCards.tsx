import type { TeamStatus } from "@coach/sync";
import { setStringAsync } from "expo-clipboard";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { Banner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { ButtonPair } from "@/components/ui/ButtonPair";
import { Card } from "@/components/ui/Card";
import { Eyebrow } from "@/components/ui/Eyebrow";
import { IconButton } from "@/components/ui/IconButton";
import { Row } from "@/components/ui/Row";
import { Sheet } from "@/components/ui/Sheet";
import { Stack } from "@/components/ui/Stack";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { breakable } from "@/lib/breakable";
import { hostOf, inviteLink, reachOf, spaced } from "@/lib/sync/addresses";
import { shareText } from "@/services/files";
import { showToast } from "@/services/toast";
import { QrCode } from "./QrCode";

interface InviteCardsProps extends Pick<TeamStatus, "syncId" | "viewId"> {
  server: string;
  teamName: string;
}

export function InviteCards({ server, teamName, syncId, viewId }: InviteCardsProps): ReactElement {
  const { t } = useTranslation();
  const [enlarged, setEnlarged] = useState(false);
  const reach = reachOf(server);
  const copy = (id: string): void => void setStringAsync(id).then(() => showToast(t("common.copied")));
  const invite = (id: string): Promise<void> =>
    shareText(
      t("sync.invite.message", { team: teamName, link: inviteLink({ server, syncId: id }), syncId: spaced(id) }),
    );

  return (
    <>
      {syncId && (
        <Card>
          <Row spread align="flex-start">
            <Stack gap={8} grow>
              <Eyebrow label={t("sync.invite.staffId")} />
              <Text testID="sync-id" selectable variant="hero" allowFontScaling={false} style={{ letterSpacing: 4 }}>
                {spaced(syncId, "\n")}
              </Text>
            </Stack>
            <Touchable aria-label={t("sync.invite.enlarge")} onPress={() => setEnlarged(true)}>
              <QrCode text={inviteLink({ server, syncId })} size={116} />
            </Touchable>
          </Row>
          <ButtonPair>
            <Button label={t("sync.invite.send")} icon="share-outline" onPress={() => invite(syncId)} />
            <Button
              label={t("sync.invite.copy")}
              accessibilityLabel={t("sync.invite.copyStaff")}
              icon="copy-outline"
              variant="soft"
              onPress={() => copy(syncId)}
            />
          </ButtonPair>
          <Sheet title={t("sync.invite.send")} open={enlarged} onClose={() => setEnlarged(false)}>
            <Stack center>
              <QrCode text={inviteLink({ server, syncId })} size={270} />
              <Text variant="cardTitle" center>
                {breakable(teamName)}
              </Text>
              <Text color="secondary" center>
                {t("sync.invite.scan")}
              </Text>
            </Stack>
          </Sheet>
        </Card>
      )}
      {viewId && (
        <Card>
          <Row gap={8}>
            <Stack gap={2} grow>
              <Eyebrow label={t("sync.invite.viewId")} />
              <Text testID="view-id" selectable variant="heading" style={{ letterSpacing: 2 }}>
                {spaced(viewId)}
              </Text>
            </Stack>
            <IconButton icon="share-outline" label={t("sync.invite.sendView")} onPress={() => invite(viewId)} />
            <IconButton icon="copy-outline" label={t("sync.invite.copyView")} onPress={() => copy(viewId)} />
          </Row>
        </Card>
      )}
      {viewId && reach !== "anywhere" && (
        <Banner tone="warning" icon="wifi-outline" text={t(`sync.invite.reach.${reach}`, { server: hostOf(server) })} />
      )}
    </>
  );
}
