import type { ReactElement } from "react";
import { Icon } from "@/components/ui/Icon";
import { Row } from "@/components/ui/Row";
import { Text } from "@/components/ui/Text";
import { useSyncSummary } from "@/hooks/sync/useSyncSummary";

/** A quiet line for screens that staff work in together. A team that is not shared has none. */
export function SyncNotice({ teamId }: { teamId?: string }): ReactElement | null {
  const { kind, icon, tone, text } = useSyncSummary(teamId);
  if (kind === "local") return null;
  const color = tone === "warning" ? "warning" : "secondary";
  return (
    <Row gap={6}>
      <Icon name={icon} size={15} color={color} />
      <Text variant="small" color={color}>
        {text}
      </Text>
    </Row>
  );
}
