import { advance, type Game, newGame, winnerOf } from "@coach/domain/tableFootball";
import { type ReactElement, useEffect, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { type GestureResponderEvent, useWindowDimensions, View } from "react-native";
import { GameTable } from "@/components/game/GameTable";
import { Button } from "@/components/ui/Button";
import { Screen } from "@/components/ui/Screen";
import { Text } from "@/components/ui/Text";
import { usePreference } from "@/hooks/usePreference";

const THUMB_TRAVEL = 110;
const margin = ({ coach, computer }: Game["score"]): number => coach - computer;

export function GameScreen(): ReactElement {
  const { t } = useTranslation();
  const { width } = useWindowDimensions();
  const [game, setGame] = useState(() => newGame(Math.random));
  const [playing, setPlaying] = useState(false);
  const [best, setBest] = usePreference<Game["score"] | undefined>("game.best", undefined);
  const push = useRef(0);
  const winner = winnerOf(game);
  const running = playing && !winner;

  useEffect(() => {
    if (!running) return;
    let last = Date.now();
    let frame = requestAnimationFrame(function tick() {
      const seconds = (Date.now() - last) / 1000;
      last = Date.now();
      setGame((current) => advance(current, push.current, seconds, Math.random));
      frame = requestAnimationFrame(tick);
    });
    return () => cancelAnimationFrame(frame);
  }, [running]);

  useEffect(() => {
    if (winner && (!best || margin(game.score) > margin(best))) setBest(game.score);
  }, [winner, best, game.score, setBest]);

  const steer = ({ nativeEvent }: GestureResponderEvent): void => {
    push.current = (nativeEvent.pageX - width / 2) / THUMB_TRAVEL;
  };
  const toggle = (): void => {
    if (winner) setGame(newGame(Math.random));
    setPlaying(!running);
  };

  return (
    <Screen
      scroll={false}
      title={t("game.title")}
      subtitle={best ? t("game.best", best) : t("game.rules")}
      footer={
        <Button size="large" label={t(winner ? "game.again" : running ? "game.pause" : "game.play")} onPress={toggle} />
      }
    >
      <Text variant="heading" center aria-live="polite">
        {winner ? t(`game.${winner}`) : t("game.score", game.score)}
      </Text>
      <View
        role="img"
        aria-label={t("game.table")}
        style={{ flex: 1 }}
        onStartShouldSetResponder={() => true}
        onResponderGrant={steer}
        onResponderMove={steer}
      >
        <GameTable game={game} />
      </View>
    </Screen>
  );
}
