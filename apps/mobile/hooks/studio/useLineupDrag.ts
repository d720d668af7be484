import type { Player } from "@coach/domain";
import type { Lineup, Spot } from "@coach/domain/match";
import { type RefObject, useRef, useState } from "react";
import type { View } from "react-native";
import { type SharedValue, useSharedValue } from "react-native-reanimated";
import { placeOnPitch } from "@/services/studio/pitchPlaces";

interface Point {
  x: number;
  y: number;
}

/** Points are within the window. */
export interface LineupDrag {
  pitch: RefObject<View | null>;
  bench: RefObject<View | null>;
  squad: RefObject<View | null>;
  dragged?: Player;
  finger: SharedValue<Point>;
  lift(player: Player): void;
  /** With no point, the system took the touch away. */
  drop(player: Player, point?: Point): void;
}

/** Where a point lies in a view, as shares of its width and height. Nothing if it is outside. */
function locate(view: RefObject<View | null>, { x, y }: Point): Promise<Point | undefined> {
  return new Promise((resolve) => {
    if (!view.current) resolve(undefined);
    view.current?.measureInWindow((left, top, width, height) => {
      const inside = x >= left && x <= left + width && y >= top && y <= top + height;
      resolve(inside ? { x: (x - left) / width, y: (y - top) / height } : undefined);
    });
  });
}

function nearestPlace({ formation }: Lineup, { x, y }: Point): number {
  const distances = formation.places.map(placeOnPitch).map((place) => Math.hypot(place.x - x, place.y - y));
  return distances.indexOf(Math.min(...distances));
}

export function useLineupDrag(lineup: Lineup, onDrop: (playerId: string, to: Spot) => void): LineupDrag {
  const [pitch, bench, squad] = [useRef<View>(null), useRef<View>(null), useRef<View>(null)];
  const [dragged, setDragged] = useState<Player>();
  const finger = useSharedValue({ x: 0, y: 0 });

  const spotAt = async (point: Point): Promise<Spot | undefined> => {
    // The squad lies over whatever has scrolled beneath it.
    if (await locate(squad, point)) return "out";
    if (await locate(bench, point)) return "bench";
    const onPitch = await locate(pitch, point);
    return onPitch && nearestPlace(lineup, onPitch);
  };

  return {
    pitch,
    bench,
    squad,
    dragged,
    finger,
    lift: setDragged,
    async drop(player, point) {
      setDragged(undefined);
      const spot = point && (await spotAt(point));
      if (spot !== undefined) onDrop(player.id, spot);
    },
  };
}
