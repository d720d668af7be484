import { type ReactElement, useEffect, useRef } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui/Button";
import { Sheet } from "@/components/ui/Sheet";
import { Text } from "@/components/ui/Text";
import { navigationRef } from "@/navigation/actions";
import { syncEngine } from "@/services/sync/engine";
import { showToast } from "@/services/toast";
import { useAppSelector } from "@/store/hooks";

/** Tells the coach, on whatever screen, of an edit that was replaced and of a team that was cleared. */
export function SyncAlerts(): ReactElement {
  const { t } = useTranslation();
  const { teams, removals } = useAppSelector(({ sync }) => sync.status);
  const [newest] = Object.values(teams)
    .flatMap(({ replaced }) => replaced.slice(0, 1))
    .sort((a, b) => b.serial - a.serial);
  const announced = useRef(newest?.serial ?? 0);

  useEffect(() => {
    if (!newest || newest.serial <= announced.current) return;
    announced.current = newest.serial;
    if (navigationRef.getCurrentRoute()?.name === "TeamSync") return;
    const onPress = (): void => navigationRef.navigate("TeamSync", { teamId: newest.teamId });
    showToast(t("sync.replaced.toast"), { action: { label: t("sync.view"), onPress } });
  }, [newest, t]);

  const dismiss = (): void => void syncEngine().dismissRemovals();
  const notices = removals.flatMap(({ teamName, unsentEdits }) => [
    t("sync.removed.message", { team: teamName || t("sync.types.team") }),
    ...(unsentEdits > 0 ? [t("sync.removed.unsent", { count: unsentEdits })] : []),
  ]);
  return (
    <Sheet title={t("sync.removed.title")} open={removals.length > 0} onClose={dismiss}>
      <Text color="secondary">{notices.join("\n\n")}</Text>
      <Button label={t("common.done")} onPress={dismiss} />
    </Sheet>
  );
}
