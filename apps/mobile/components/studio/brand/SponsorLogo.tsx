import { Image } from "expo-image";
import type { ReactElement } from "react";
import { View } from "react-native";
import { IconButton } from "@/components/ui/IconButton";
import { Row } from "@/components/ui/Row";
import { kitColors, layout } from "@/constants/theme";
import { useMediaSource } from "@/hooks/useMediaSource";
import { useTheme } from "@/hooks/useTheme";

interface SponsorLogoProps {
  mediaUri: string;
  removeLabel: string;
  onRemove(): void;
}

/** On white, as the graphics show it. */
export function SponsorLogo({ mediaUri, removeLabel, onRemove }: SponsorLogoProps): ReactElement {
  const source = useMediaSource(mediaUri);
  const { colors } = useTheme();
  return (
    <Row gap={0} style={{ padding: 4, borderRadius: layout.innerRadius, backgroundColor: colors.inset }}>
      <View style={{ padding: 6, borderRadius: 12, backgroundColor: kitColors.white }}>
        <Image source={source} accessibilityLabel="" contentFit="contain" style={{ width: 80, height: 36 }} />
      </View>
      <IconButton icon="close" fill="none" label={removeLabel} onPress={onRemove} />
    </Row>
  );
}
