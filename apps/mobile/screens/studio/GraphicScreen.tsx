import { eventById } from "@coach/domain/calendar";
import type { ReactElement } from "react";
import { SingleGraphic } from "@/components/studio/editor/SingleGraphic";
import { Gone } from "@/components/ui/Gone";
import { useCanEdit, useRecords, useTeam } from "@/hooks/useTeam";
import type { ScreenProps } from "@/navigation/types";
import { GRAPHIC_TYPES, STAFF_TYPES } from "@/services/studio/subjects";

export function GraphicScreen({ route: { params } }: ScreenProps<"Graphic">): ReactElement {
  const active = useTeam();
  const { type, teamId = active.id, eventId, playerId } = params;
  const records = useRecords(teamId);
  const team = records.team[teamId];
  const lost = (playerId && !records.player[playerId]) || (eventId && !eventById(records, eventId));
  const withheld = !useCanEdit(teamId) && STAFF_TYPES.includes(type);
  if (!team || lost || withheld || !GRAPHIC_TYPES.includes(type)) return <Gone />;
  // A second reminder opens in the same screen.
  return <SingleGraphic key={JSON.stringify(params)} team={team} type={type} opened={params} />;
}
