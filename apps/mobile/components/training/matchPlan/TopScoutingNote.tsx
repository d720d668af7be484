import { addYears, opponentId } from "@coach/domain";
import { eventsBetween } from "@coach/domain/calendar";
import { topScoutingNote } from "@coach/domain/training";
import { type ReactElement, useMemo } from "react";
import { useTranslation } from "react-i18next";
import { Card } from "@/components/ui/Card";
import { Eyebrow } from "@/components/ui/Eyebrow";
import { Text } from "@/components/ui/Text";
import { useToday } from "@/hooks/useClock";
import { useCanEdit, useRecords } from "@/hooks/useTeam";
import { openEvent } from "@/navigation/actions";

/** Home's card: the top note, or an invitation to write one on the next opponent. Notes are for staff. */
export function TopScoutingNote(): ReactElement | null {
  const { t } = useTranslation();
  const records = useRecords();
  const canEdit = useCanEdit();
  const today = useToday();
  const matches = useMemo(
    () =>
      eventsBetween(records, { start: today, end: addYears(today, 1) }).filter(
        ({ type, status }) => type === "match" && status !== "cancelled",
      ),
    [records, today],
  );
  const note = topScoutingNote(records, matches[0]?.opponent);
  const opponent = note?.opponent ?? matches[0]?.opponent;
  if (!opponent || !canEdit) return null;
  const match = matches.find((event) => opponentId(event.opponent ?? "") === opponentId(opponent));
  return (
    <Card onPress={match && (() => openEvent(match))}>
      <Eyebrow icon={note?.pinned ? "bookmark" : "eye-outline"} label={t("match.scouting.on", { opponent })} />
      <Text color={note ? "text" : "secondary"}>{note?.text ?? t("match.scouting.none")}</Text>
    </Card>
  );
}
