import type { ReactElement } from "react";
import { LineupBoard } from "@/components/studio/lineup/LineupBoard";
import { Gone } from "@/components/ui/Gone";
import { useEvent } from "@/hooks/useEvent";
import { useCanEdit } from "@/hooks/useTeam";
import type { ScreenProps } from "@/navigation/types";

export function LineupScreen({ route }: ScreenProps<"Lineup">): ReactElement {
  const event = useEvent(route.params.eventId);
  // A view-only member is sent neither line-ups nor goals.
  return useCanEdit() && event ? <LineupBoard key={event.id} event={event} /> : <Gone />;
}
