import type { Player, TeamRecords } from "@coach/domain";
import type { LineupEditor } from "@/hooks/studio/useLineup";
import type { LineupDrag } from "@/hooks/studio/useLineupDrag";

/** What the pitch, the bench and the squad all work on. */
export interface Board {
  editor: LineupEditor;
  drag: LineupDrag;
  players: TeamRecords["player"];
  isOut(player: Player): boolean;
}
