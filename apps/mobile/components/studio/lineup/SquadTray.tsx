import type { Player } from "@coach/domain";
import { spotOf } from "@coach/domain/match";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { ScrollView } from "react-native-gesture-handler";
import { Card } from "@/components/ui/Card";
import { Eyebrow } from "@/components/ui/Eyebrow";
import { Row } from "@/components/ui/Row";
import { Stack } from "@/components/ui/Stack";
import type { Board } from "./board";
import { PlayerToken } from "./PlayerToken";

/** The same when it is empty, so that the pitch does not move under the thumb. */
const TRAY_HEIGHT = 97;

/** Those not yet on the team sheet: first who plays the place to be filled, and apart who cannot come. */
export function SquadTray({ editor, drag, isOut, squad }: Board & { squad: Player[] }): ReactElement {
  const { t } = useTranslation();
  const { lineup, target, pick } = editor;
  const position = typeof target === "number" ? lineup.formation.places[target]?.position : undefined;
  const suits = (player: Player): number => Number(position !== undefined && player.position === position);
  const waiting = squad.filter(({ id }) => spotOf(lineup, id) === "out").sort((a, b) => suits(b) - suits(a));
  const heading = position
    ? t("lineup.pickFor", { position: t(`common.position.${position}`) })
    : t("lineup.pickForBench");
  const groups = [
    { heading, players: waiting.filter((player) => !isOut(player)) },
    { heading: t("lineup.unavailable"), players: waiting.filter(isOut) },
  ].filter(({ players }) => players.length > 0);

  return (
    <View ref={drag.squad} collapsable={false}>
      <Card style={{ padding: 0, overflow: "hidden" }}>
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          contentContainerStyle={{ padding: 8, gap: 20, minHeight: TRAY_HEIGHT, alignItems: "center" }}
        >
          {groups.length === 0 && (
            <View style={{ paddingLeft: 10 }}>
              <Eyebrow icon="checkmark-circle" label={t("lineup.allPicked")} />
            </View>
          )}
          {groups.map((group) => (
            <Stack key={group.heading} gap={0}>
              <View style={{ paddingLeft: 10 }}>
                <Eyebrow label={group.heading} />
              </View>
              <Row gap={0}>
                {group.players.map((player) => (
                  <PlayerToken
                    key={player.id}
                    {...{ player, drag }}
                    inRow
                    unavailable={isOut(player)}
                    onPress={() => pick(player.id)}
                  />
                ))}
              </Row>
            </Stack>
          ))}
        </ScrollView>
      </Card>
    </View>
  );
}
