import type { ReactElement } from "react";
import { LiveBoard } from "@/components/studio/live/LiveBoard";
import { Gone } from "@/components/ui/Gone";
import { useEvent } from "@/hooks/useEvent";
import { useCanEdit } from "@/hooks/useTeam";
import type { ScreenProps } from "@/navigation/types";

export function LiveScoreScreen({ route }: ScreenProps<"LiveScore">): ReactElement {
  const event = useEvent(route.params.eventId);
  // A view-only member is sent neither line-ups nor goals.
  return useCanEdit() && event ? <LiveBoard key={event.id} event={event} /> : <Gone />;
}
