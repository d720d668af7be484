import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { ScoreForm } from "@/components/calendar/actions/ScoreForm";
import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import type { IconName } from "@/components/ui/Icon";
import { Sheet } from "@/components/ui/Sheet";
import { Stack } from "@/components/ui/Stack";
import type { Draft } from "@/hooks/studio/useDraft";
import { useCanEdit } from "@/hooks/useTeam";
import { navigationRef } from "@/navigation/actions";
import type { Missing } from "@/services/studio/facts";

/** Asks for the one thing that the graphic still needs. */
export function MissingFact({ missing, draft }: { missing: Missing; draft: Draft }): ReactElement {
  const { t } = useTranslation();
  const canEdit = useCanEdit(draft.source.team.id);
  const [scoring, setScoring] = useState(false);
  const event = draft.subject?.event;
  const eventId = event?.id ?? "";
  const addMatch = (): void => navigationRef.navigate("EventForm", { type: "match" });
  const remedies: Record<Missing, [IconName, () => void]> = {
    match: ["calendar-outline", addMatch],
    fixtures: ["calendar-outline", addMatch],
    weekend: ["calendar-outline", addMatch],
    opponent: ["shield-outline", () => navigationRef.navigate("EventForm", { eventId })],
    lineup: ["shirt-outline", () => navigationRef.navigate("Lineup", { eventId })],
    player: ["people-outline", () => navigationRef.navigate("PlayerForm")],
    score: ["football-outline", () => setScoring(true)],
    youngTeam: ["shield-checkmark-outline", () => draft.change({ withScore: true })],
  };
  const [icon, remedy] = remedies[missing];
  return (
    <Stack style={{ paddingHorizontal: 10, paddingBottom: 6 }}>
      <EmptyState
        icon={icon}
        title={t(`studio.missing.${missing}.title`)}
        message={t(canEdit || missing === "weekend" ? `studio.missing.${missing}.message` : "studio.missing.viewer")}
      />
      {canEdit && (
        <Button
          variant={missing === "youngTeam" ? "neutral" : "primary"}
          label={t(`studio.missing.${missing}.action`)}
          onPress={remedy}
        />
      )}
      {missing === "score" && (
        <Button
          variant="neutral"
          label={t("studio.missing.score.without")}
          onPress={() => draft.change({ withScore: false })}
        />
      )}
      <Sheet title={t("studio.missing.score.action")} open={scoring} onClose={() => setScoring(false)}>
        {event && <ScoreForm event={event} onDone={() => setScoring(false)} />}
      </Sheet>
    </Stack>
  );
}
