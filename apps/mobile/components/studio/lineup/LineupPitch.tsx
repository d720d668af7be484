import { PITCH_COLORS } from "@coach/graphics/pitch";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { layout } from "@/constants/theme";
import { placeOnPitch } from "@/services/studio/pitchPlaces";
import type { Board } from "./board";
import { PitchLines } from "./PitchLines";
import { PlayerToken } from "./PlayerToken";
import { RING_SIZE, TOKEN_WIDTH, Token } from "./Token";

const styles = StyleSheet.create({
  // Any lower, and the lines of a formation would stand on each other.
  pitch: { flexGrow: 1, minHeight: 340, borderRadius: layout.radius, backgroundColor: PITCH_COLORS.grass },
});

export function LineupPitch({ editor, drag, players, isOut }: Board): ReactElement {
  const { t } = useTranslation();
  const { lineup, target, selectedId, tap } = editor;
  return (
    <View ref={drag.pitch} collapsable={false} style={styles.pitch}>
      <PitchLines />
      {lineup.formation.places.map((place, index) => {
        const { x, y } = placeOnPitch(place);
        const player = players[lineup.starters[index] ?? ""];
        const position = t(`common.position.${place.position}`);
        const caption = t(`common.positionShort.${place.position}`);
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
                label={t("lineup.openPlace", { number: index + 1, position: caption })}
                caption={caption}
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
