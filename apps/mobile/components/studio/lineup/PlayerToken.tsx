import type { Player } from "@coach/domain";
import { fullName } from "@coach/domain/squad";
import { type ReactElement, useMemo, useRef } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import type { LineupDrag } from "@/hooks/studio/useLineupDrag";
import { shieldDrag } from "@/services/calendar/dragShield";
import { Shirt } from "./Shirt";
import { Token, type TokenProps } from "./Token";

const DRAG_FROM = 8;

interface PlayerTokenProps extends Pick<TokenProps, "selected" | "onGrass" | "onPress"> {
  player: Player;
  /** Where they stand, for screen readers. */
  place?: string;
  captain?: boolean;
  unavailable: boolean;
  drag: LineupDrag;
  /** In a row that scrolls sideways, only a pull up or down lifts the player. */
  inRow?: boolean;
}

export function PlayerToken({
  player,
  place,
  captain,
  unavailable,
  drag,
  inRow,
  ...token
}: PlayerTokenProps): ReactElement {
  const { t } = useTranslation();
  const latest = useRef({ drag, player });
  latest.current = { drag, player };
  const gesture = useMemo(() => {
    const pan = inRow ? Gesture.Pan().activeOffsetY([-DRAG_FROM, DRAG_FROM]) : Gesture.Pan().minDistance(DRAG_FROM);
    return pan
      .runOnJS(true)
      .onStart(({ absoluteX: x, absoluteY: y }) => {
        shieldDrag(true);
        latest.current.drag.finger.set({ x, y });
        latest.current.drag.lift(latest.current.player);
      })
      .onUpdate(({ absoluteX: x, absoluteY: y }) => latest.current.drag.finger.set({ x, y }))
      .onEnd(({ absoluteX: x, absoluteY: y }, finished) => {
        shieldDrag(false);
        latest.current.drag.drop(latest.current.player, finished ? { x, y } : undefined);
      });
  }, [inRow]);

  const label = [fullName(player), place, captain && t("lineup.captain"), unavailable && t("lineup.unavailable")];
  return (
    <GestureDetector gesture={gesture} touchAction={inRow ? "pan-x" : "none"}>
      <View collapsable={false} style={drag.dragged?.id === player.id && { opacity: 0.35 }}>
        <Token {...token} label={label.filter(Boolean).join(", ")} caption={player.lastName || player.firstName}>
          <Shirt {...{ player, captain, unavailable }} />
        </Token>
      </View>
    </GestureDetector>
  );
}
