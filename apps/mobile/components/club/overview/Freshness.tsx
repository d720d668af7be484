import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { SyncNotice } from "@/components/sync/SyncNotice";
import { Icon } from "@/components/ui/Icon";
import { Row } from "@/components/ui/Row";
import { Text } from "@/components/ui/Text";
import { useSyncSummary } from "@/hooks/sync/useSyncSummary";

/** A viewer has no changes to save, and wants to know whether the figures are current. */
export function Freshness({ teamId }: { teamId: string }): ReactElement {
  const { t } = useTranslation();
  const { kind, icon } = useSyncSummary(teamId);
  if (kind !== "saved" && kind !== "offline") return <SyncNotice teamId={teamId} />;
  return (
    <Row gap={6}>
      <Icon name={icon} size={15} color="secondary" />
      <Text variant="small" color="secondary">
        {t(kind === "saved" ? "club.live" : "club.offline")}
      </Text>
    </Row>
  );
}
