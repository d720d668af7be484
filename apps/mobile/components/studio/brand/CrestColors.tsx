import { type ReactElement, useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "@/components/ui/Button";
import { Row } from "@/components/ui/Row";
import { useMediaSource } from "@/hooks/useMediaSource";
import { useTheme } from "@/hooks/useTheme";
import { loadEngine } from "@/services/studio/engine";
import { pixelsOf } from "@/services/studio/pixels";

type Colors = [string, string];

interface CrestColorsProps {
  crestUri: string;
  current: Colors;
  onUse(colors: Colors): void;
}

async function colorsOf(source: string): Promise<Colors | undefined> {
  const [{ suggestColors }, pixels] = await Promise.all([loadEngine(), pixelsOf(source)]);
  const colors = suggestColors(pixels);
  return colors && [colors[0].toUpperCase(), colors[1].toUpperCase()];
}

/** Offers a crest's two main colours, until they are the chosen ones. Give it the crest as its key. */
export function CrestColors({ crestUri, current, onUse }: CrestColorsProps): ReactElement | null {
  const { t } = useTranslation();
  const borderColor = useTheme().colors.secondary;
  const source = useMediaSource(crestUri);
  const [suggested, setSuggested] = useState<Colors>();
  useEffect(() => {
    // With no suggestion, the colours are still there to be picked by hand.
    if (source) colorsOf(source).then(setSuggested, () => {});
  }, [source]);

  if (!suggested || suggested.join() === current.join()) return null;
  return (
    <Row>
      <Row gap={0} style={{ borderRadius: 12, borderWidth: 1, borderColor, overflow: "hidden" }}>
        {suggested.map((backgroundColor) => (
          <View key={backgroundColor} style={{ width: 27, height: 42, backgroundColor }} />
        ))}
      </Row>
      <Button
        grow
        variant="neutral"
        icon="color-wand-outline"
        label={t("studio.brand.useColors")}
        onPress={() => onUse(suggested)}
      />
    </Row>
  );
}
