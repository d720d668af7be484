import type { CalendarEvent } from "@coach/domain/calendar";
import { likelyScorers } from "@coach/domain/match";
import type { ReactElement } from "react";
import { Row } from "@/components/ui/Row";
import { useRecords } from "@/hooks/useTeam";
import { ShirtButton } from "../lineup/ShirtButton";

interface ScorerGridProps {
  event: CalendarEvent;
  scorerId?: string;
  onPick(playerId: string): void;
}

export function ScorerGrid({ event, scorerId, onPick }: ScorerGridProps): ReactElement {
  return (
    <Row wrap gap={0} style={{ justifyContent: "center", rowGap: 6 }}>
      {likelyScorers(useRecords(), event).map((player) => (
        <ShirtButton
          key={player.id}
          player={player}
          selected={player.id === scorerId}
          onPress={() => onPick(player.id)}
        />
      ))}
    </Row>
  );
}
