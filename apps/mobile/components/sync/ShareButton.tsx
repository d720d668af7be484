import type { ReactElement } from "react";
import { Button } from "@/components/ui/Button";
import { useServerAction } from "@/hooks/sync/useServerAction";
import { requireAccount } from "@/services/sync/requireAccount";
import { shareTeam } from "@/services/sync/teamAdmin";

/** Signs in on the way, if need be. */
export function ShareButton({ teamId, label }: { teamId: string; label: string }): ReactElement {
  const { busy, run } = useServerAction();
  const share = async (): Promise<boolean> => (await requireAccount()) && run(() => shareTeam(teamId));
  return <Button size="large" icon="cloud-upload-outline" label={label} busy={busy} onPress={share} />;
}
