import type { CalendarEvent } from "@coach/domain/calendar";
import { type Lineup, lineupOf, movePlayer, type Spot, spotOf, storeLineup } from "@coach/domain/match";
import { useState } from "react";
import { useRecords } from "@/hooks/useTeam";
import { changeMatch } from "@/services/studio/changeMatch";

/** What was tapped last: a player on the team sheet, an open place, or the bench's free seat. */
type Selection = { playerId: string; spot?: undefined } | { spot: Spot; playerId?: undefined };

export interface LineupEditor {
  lineup: Lineup;
  selectedId?: string;
  /** Where the next player from the squad goes. */
  target: Spot;
  /** `undoable` is the message of a toast that offers to undo. */
  change(how: (lineup: Lineup) => Lineup, undoable?: string): void;
  move(playerId: string, to: Spot): void;
  /** On a place or a seat of the bench, with whoever is there. */
  tap(spot: Spot, playerId?: string): void;
  /** On a player who is not on the team sheet. */
  pick(playerId: string): void;
}

function targetOf(lineup: Lineup, selection: Selection | undefined): Spot {
  if (selection) return selection.playerId === undefined ? selection.spot : spotOf(lineup, selection.playerId);
  const open = lineup.starters.indexOf(null);
  return open < 0 ? "bench" : open;
}

/** Every change is stored at once. Taps on the squad fill the open places in turn, and then the bench. */
export function useLineup(event: CalendarEvent): LineupEditor {
  const lineup = lineupOf(useRecords(), event);
  const [tapped, select] = useState<Selection>();
  // Another phone may have taken the chosen player off, or made the team smaller.
  const tappedSpot = tapped && targetOf(lineup, tapped);
  const selection = tappedSpot === "out" || Number(tappedSpot) >= lineup.starters.length ? undefined : tapped;
  const selectedId = selection?.playerId;

  const change: LineupEditor["change"] = (how, undoable) => {
    select(undefined);
    void changeMatch(event.teamId, (records) => storeLineup(records, event, how(lineupOf(records, event))), {
      undoable,
    });
  };
  const move: LineupEditor["move"] = (playerId, to) => change((current) => movePlayer(current, playerId, to));

  return {
    lineup,
    selectedId,
    target: targetOf(lineup, selection),
    change,
    move,
    tap(spot, playerId) {
      const chosen = selectedId ? spotOf(lineup, selectedId) : selection?.spot;
      if (playerId && playerId === selectedId) select(undefined);
      // A substitute takes the chosen place, and so sends its player to the bench.
      else if (playerId && spot === "bench" && typeof chosen === "number") move(playerId, chosen);
      else if (playerId && selection?.spot !== undefined && chosen !== spot) move(playerId, selection.spot);
      else if (selectedId && chosen !== spot) move(selectedId, spot);
      else select(playerId ? { playerId } : { spot });
    },
    pick: (playerId) =>
      change((current) =>
        // A second tap may come before the first has taken the player from the squad's row.
        spotOf(current, playerId) === "out" ? movePlayer(current, playerId, targetOf(current, selection)) : current,
      ),
  };
}
