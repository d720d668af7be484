import type { Player } from "@coach/domain";
import { Image } from "expo-image";
import type { ReactElement } from "react";
import { View } from "react-native";
import { disc } from "@/components/ui/disc";
import { Icon } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { useMediaSource } from "@/hooks/useMediaSource";
import { useTheme } from "@/hooks/useTheme";

/** A player's photo, else their number. Decoration beside their name. */
export function PlayerAvatar({
  player,
  size = 40,
}: {
  player: Pick<Player, "photoUri" | "number">;
  size?: number;
}): ReactElement {
  const { colors } = useTheme();
  const source = useMediaSource(player.photoUri);
  if (source)
    return (
      <Image
        source={source}
        accessibilityLabel=""
        contentFit="cover"
        style={{ width: size, height: size, borderRadius: size / 2 }}
      />
    );
  return (
    <View aria-hidden style={disc(size, colors.inset)}>
      {player.number === undefined ? (
        <Icon name="person" size={size * 0.45} color="secondary" />
      ) : (
        <Text variant="cardTitle" allowFontScaling={false} style={{ fontSize: size * 0.4, lineHeight: size * 0.55 }}>
          {player.number}
        </Text>
      )}
    </View>
  );
}
