import type { Template } from "@coach/graphics";
import { memo, type ReactElement, useMemo } from "react";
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

export const THUMBNAIL_WIDTH = 72;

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
  /** Without one, the picture stays empty. */
  scene?: Scene;
  template: Template;
  selected: boolean;
  /** The first of each style is labelled with the style's name. */
  leadsStyle: boolean;
  chooseTemplate(template: Template): void;
}

export const Thumbnail = memo(function Thumbnail({
  engine,
  scene,
  template,
  selected,
  leadsStyle,
  chooseTemplate,
}: ThumbnailProps): ReactElement {
  const { t, i18n } = useTranslation();
  const styles = useStyles();
  const locked = isLocked(template, usePremium());
  // The engine words its drawings in the app's language
  const picture = useMemo(
    () => scene && <GraphicView svg={draw(engine, { ...scene, template, format: "post" }).svg} />,
    [engine, scene, template, i18n.language],
  );

  const style = t(`graphics.styles.${template.style}`);
  const name = engine.t(`graphics.templates.${template.name}`);
  return (
    <Touchable
      role="radio"
      aria-label={[style, name, locked && t("common.premium.title")].filter(Boolean).join(", ")}
      aria-checked={selected}
      onPress={() => chooseTemplate(template)}
      style={{ width: THUMBNAIL_WIDTH, gap: 2 }}
    >
      <View aria-hidden style={[styles.ring, selected && styles.chosen]}>
        <View testID="thumbnail" style={styles.picture}>
          {picture}
        </View>
        {locked && (
          <View style={styles.lock}>
            <Icon name="lock-closed" size={12} color="warning" />
          </View>
        )}
      </View>
      <Text
        variant="badge"
        color={selected ? "accent" : "secondary"}
        center
        numberOfLines={1}
        maxFontSizeMultiplier={1}
      >
        {leadsStyle ? style : name}
      </Text>
    </Touchable>
  );
});
