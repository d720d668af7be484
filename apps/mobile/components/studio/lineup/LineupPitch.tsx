import type { Diagram } from "@coach/domain";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { PitchDiagram } from "@/components/training/pitch/PitchDiagram";
import { placeOnPitch } from "@/services/studio/pitchPlaces";
import type { Board } from "./board";
import { PlayerToken } from "./PlayerToken";
import { RING_SIZE, TOKEN_WIDTH, Token } from "./Token";

const EMPTY_PITCH: Diagram = { pitch: "full", items: [] };
const WIDEST = 400;

export function LineupPitch({ editor, drag, players, isOut }: Board): ReactElement {
  const { t } = useTranslation();
  const { lineup, target, selectedId, tap } = editor;
  return (
    <View ref={drag.pitch} collapsable={false} style={{ width: "100%", maxWidth: WIDEST, alignSelf: "center" }}>
      <PitchDiagram diagram={EMPTY_PITCH} />
      {lineup.formation.places.map((place, index) => {
        const { x, y } = placeOnPitch(place);
        const player = players[lineup.starters[index] ?? ""];
        const position = t(`common.position.${place.position}`);
        const centred = { marginLeft: -TOKEN_WIDTH / 2, marginTop: -RING_SIZE / 2 };
        return (
          <View key={`${x} ${y}`} style={{ position: "absolute", left: `${x * 100}%`, top: `${y * 100}%`, ...centred }}>
            {player ? (
              <PlayerToken
                {...{ player, drag }}
                onGrass
                place={position}
                captain={player.id === lineup.captainId}
                unavailable={isOut(player)}
                selected={player.id === selectedId}
                onPress={() => tap(index, player.id)}
              />
            ) : (
              <Token
                onGrass
                label={t("lineup.openPlace", { number: index + 1, position })}
                caption={t(`common.positionShort.${place.position}`)}
                selected={target === index}
                onPress={() => tap(index)}
              />
            )}
          </View>
        );
      })}
    </View>
  );
}
