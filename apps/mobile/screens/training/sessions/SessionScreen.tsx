import type { ReactElement } from "react";
import { SessionView } from "@/components/training/sessions/SessionView";
import { Gone } from "@/components/ui/Gone";
import { useEvent } from "@/hooks/useEvent";
import type { ScreenProps } from "@/navigation/types";

export function SessionScreen({ route }: ScreenProps<"Session">): ReactElement {
  const event = useEvent(route.params.eventId);
  return event ? <SessionView key={event.id} event={event} /> : <Gone />;
}
