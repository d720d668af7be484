import type { ReactElement } from "react";
import { StudioTab } from "@/components/studio/editor/StudioTab";
import { useTeam } from "@/hooks/useTeam";
import type { TabProps } from "@/navigation/types";

export function StudioScreen({ route }: TabProps<"Studio">): ReactElement {
  const team = useTeam();
  const eventId = route.params?.eventId;
  return <StudioTab key={`${team.id} ${eventId}`} team={team} eventId={eventId} />;
}
