import type { CalendarEvent } from "@coach/domain/calendar";
import { fittingGraphic, scoreMoment } from "@coach/domain/match";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui/Button";
import { IconButton } from "@/components/ui/IconButton";
import { Row } from "@/components/ui/Row";
import { useSource } from "@/hooks/studio/useSource";
import { useTeam } from "@/hooks/useTeam";
import { navigationRef } from "@/navigation/actions";
import { eventContent } from "@/services/studio/facts";
import { shareAtOnce } from "@/services/studio/publish";

interface MatchGraphicButtonProps {
  event: CalendarEvent;
  /** Adds the way to the editor. */
  editable?: boolean;
  variant?: "primary" | "soft";
}

/** One tap shares the graphic that fits the moment. Where a fact is missing, the editor opens and asks for it. */
export function MatchGraphicButton({ event, editable, variant }: MatchGraphicButtonProps): ReactElement | null {
  const { t } = useTranslation();
  const source = useSource(useTeam());
  const [busy, setBusy] = useState(false);
  const type = fittingGraphic(source.records, event, source.now);

  const edit = (): void => navigationRef.navigate("Graphic", { type, eventId: event.id });
  const share = async (): Promise<void> => {
    const content = eventContent({ ...source, instant: Date.now() }, event, type);
    if (typeof content === "string") return edit();
    setBusy(true);
    await shareAtOnce(content);
    setBusy(false);
  };

  // A tournament has no result, and its announcement is stale the day after.
  if (event.type === "tournament" && event.day < source.today) return null;
  const moment = type === "score" && scoreMoment(source.records, event, source.instant);
  const news = moment === "kickOff" || moment === "goal" || moment === "halfTime" ? moment : type;
  const label = t(`studio.post.${event.status === "cancelled" ? "cancellation" : news}`);
  return (
    <Row gap={8}>
      <Button grow icon="megaphone" variant={variant} label={label} busy={busy} onPress={share} />
      {editable && <IconButton icon="color-palette-outline" size={48} label={t("studio.editGraphic")} onPress={edit} />}
    </Row>
  );
}
