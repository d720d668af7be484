import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { SyncNotice } from "@/components/sync/SyncNotice";
import { Icon } from "@/components/ui/Icon";
import { Row } from "@/components/ui/Row";
import { Text } from "@/components/ui/Text";
import { useSyncSummary } from "@/hooks/sync/useSyncSummary";
import { useOnline } from "@/hooks/useOnline";

/** A viewer has no changes to save, and wants to know whether the figures are current. */
export function Freshness({ teamId }: { teamId: string }): ReactElement {
  const { t } = useTranslation();
  const { kind } = useSyncSummary(teamId);
  // The device knows that it is offline before a waiting request fails.
  const live = useOnline() && kind === "saved";
  if (kind !== "saved" && kind !== "offline") return <SyncNotice teamId={teamId} />;
  return (
    <Row gap={6}>
      <Icon name={live ? "cloud-done" : "cloud-offline-outline"} size={15} color="secondary" />
      <Text variant="small" color="secondary">
        {t(live ? "club.live" : "club.offline")}
      </Text>
    </Row>
  );
}
