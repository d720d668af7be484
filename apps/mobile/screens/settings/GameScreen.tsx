import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { type GestureResponderEvent, Platform, useWindowDimensions, View } from "react-native";
import { GameTable } from "@/components/game/GameTable";
import { Button } from "@/components/ui/Button";
import { Screen } from "@/components/ui/Screen";
import { Stack } from "@/components/ui/Stack";
import { Text } from "@/components/ui/Text";
import { useTableFootball } from "@/hooks/settings/useTableFootball";

/** How far from the middle of the screen a thumb pushes the rods all the way. */
const THUMB_TRAVEL = 90;
const ACTIONS = { ready: "play", playing: "pause", paused: "resume", over: "again" } as const;
/** A browser would take a slide for scrolling, or for going back. */
const KEEPS_TOUCHES: object = Platform.OS === "web" ? { touchAction: "none", userSelect: "none" } : {};

export function GameScreen(): ReactElement {
  const { t } = useTranslation();
  const { width } = useWindowDimensions();
  const { game, phase, winner, best, steer, toggle } = useTableFootball();
  const follow = ({ nativeEvent }: GestureResponderEvent): void =>
    steer((nativeEvent.pageX - width / 2) / THUMB_TRAVEL);
  return (
    <Screen
      scroll={false}
      title={t("game.title")}
      subtitle={best ? t("game.best", best) : t("game.rules")}
      footer={<Button size="large" label={t(`game.${ACTIONS[phase]}`)} onPress={toggle} />}
    >
      <Stack gap={0} center aria-live="polite">
        <Text variant="heading">{t("game.score", game.score)}</Text>
        <Text variant={winner ? "label" : "small"} color={winner ? "accent" : "secondary"} center>
          {t(`game.${winner ?? "hint"}`)}
        </Text>
      </Stack>
      <View
        role="img"
        aria-label={t("game.table")}
        style={[{ flex: 1 }, KEEPS_TOUCHES]}
        onStartShouldSetResponder={() => true}
        onResponderTerminationRequest={() => false}
        onResponderGrant={follow}
        onResponderMove={follow}
      >
        <GameTable game={game} />
      </View>
    </Screen>
  );
}
