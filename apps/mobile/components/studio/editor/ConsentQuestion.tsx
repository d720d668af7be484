import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { Stack } from "@/components/ui/Stack";
import type { Draft } from "@/hooks/studio/useDraft";
import { useCanEdit } from "@/hooks/useTeam";
import { recordConsent } from "@/services/studio/photos";

/** Comes before a child's birthday graphic or card. */
export function ConsentQuestion({ draft }: { draft: Draft }): ReactElement | null {
  const { t } = useTranslation();
  const canEdit = useCanEdit(draft.source.team.id);
  const player = draft.subject?.player;
  if (!player) return null;
  return (
    <Stack style={{ paddingHorizontal: 10, paddingBottom: 6 }}>
      <EmptyState
        icon="shield-checkmark-outline"
        title={t("squad.askConsent.title")}
        message={t(canEdit ? "studio.consent.message" : "studio.consent.viewer", { name: player.firstName })}
      />
      {canEdit && <Button label={t("squad.askConsent.confirm")} onPress={() => recordConsent(player)} />}
      <Button variant="neutral" label={t("studio.consent.without")} onPress={() => draft.change({ anonymous: true })} />
    </Stack>
  );
}
