import type { Template } from "@coach/graphics";
import { type ReactElement, useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Icon } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { layout } from "@/constants/theme";
import { usePremium } from "@/hooks/usePremium";
import { makeStyles } from "@/hooks/useTheme";
import type { Engine } from "@/services/studio/engine";
import { draw } from "@/services/studio/publish";
import type { Scene } from "@/services/studio/scene";
import { isLocked } from "@/services/studio/templates";
import { GraphicView } from "../GraphicView";

/** Those in sight are drawn at once, and the others one by one, so that taps get through. */
const IN_SIGHT = 5;
const TURN_MS = 60;

const useStyles = makeStyles(({ colors }) => ({
  ring: { padding: 2, borderRadius: 13, borderWidth: 2, borderColor: colors.page },
  chosen: { borderColor: colors.accent },
  picture: { width: 64, height: 80, borderRadius: 9, overflow: "hidden", backgroundColor: colors.inset },
  lock: {
    position: "absolute",
    right: 7,
    bottom: 7,
    padding: 4,
    borderRadius: layout.pill,
    backgroundColor: colors.card,
  },
}));

interface ThumbnailProps {
  engine: Engine;
  scene: Scene;
  template: Template;
  index: number;
  selected: boolean;
  /** The first of each style is labelled with the style's name. */
  leadsStyle: boolean;
  onPress(): void;
}

export function Thumbnail({
  engine,
  scene,
  template,
  index,
  selected,
  leadsStyle,
  onPress,
}: ThumbnailProps): ReactElement {
  const { t, i18n } = useTranslation();
  const styles = useStyles();
  const locked = isLocked(template, usePremium());
  const [svg, setSvg] = useState<string>();
  // The engine words its drawings in the app's language
  useEffect(() => {
    const paint = (): void => setSvg(draw(engine, { ...scene, template, format: "post" }).svg);
    const timer = setTimeout(paint, index < IN_SIGHT ? 0 : index * TURN_MS);
    return () => clearTimeout(timer);
  }, [engine, scene, template, index, i18n.language]);

  const style = t(`graphics.styles.${template.style}`);
  const name = engine.t(`graphics.templates.${template.name}`);
  return (
    <Touchable
      role="radio"
      aria-label={[style, name, locked && t("common.premium.title")].filter(Boolean).join(", ")}
      aria-checked={selected}
      onPress={onPress}
      style={{ width: 72, gap: 2 }}
    >
      <View aria-hidden style={[styles.ring, selected && styles.chosen]}>
        <View testID="thumbnail" style={styles.picture}>
          {svg && <GraphicView svg={svg} />}
        </View>
        {locked && (
          <View style={styles.lock}>
            <Icon name="lock-closed" size={12} color="warning" />
          </View>
        )}
      </View>
      <Text variant="badge" color={selected ? "accent" : "secondary"} center numberOfLines={1}>
        {leadsStyle ? style : name}
      </Text>
    </Touchable>
  );
}
