import { PITCH_COLORS, PITCH_TOOLS, type PitchTool, toolIconSvg } from "@coach/graphics/pitch";
import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { GraphicView } from "@/components/studio/GraphicView";
import { Icon } from "@/components/ui/Icon";
import { Row } from "@/components/ui/Row";
import { Touchable } from "@/components/ui/Touchable";
import { layout } from "@/constants/theme";
import { makeStyles } from "@/hooks/useTheme";

const useStyles = makeStyles(({ colors }) => ({
  // Two even rows, on a tablet too.
  tools: { justifyContent: "center", alignSelf: "center", maxWidth: 360 },
  tool: {
    width: layout.target,
    height: layout.target,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: 14,
    borderWidth: 3,
    borderColor: colors.page,
    backgroundColor: PITCH_COLORS.grass,
  },
  picture: { width: 36, height: 36 },
  selected: { borderColor: colors.text, backgroundColor: PITCH_COLORS.mownGrass },
}));

interface PitchToolsProps {
  tool: PitchTool;
  onChange(tool: PitchTool): void;
}

export const PitchTools = memo(function PitchTools({ tool: chosen, onChange }: PitchToolsProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Row role="radiogroup" aria-label={t("pitch.tool")} gap={2} wrap style={styles.tools}>
      {PITCH_TOOLS.map((tool) => (
        <Touchable
          key={tool}
          role="radio"
          aria-label={t(`pitch.tools.${tool}`)}
          aria-checked={tool === chosen}
          onPress={() => onChange(tool)}
          style={[styles.tool, tool === chosen && styles.selected]}
        >
          {tool === "move" || tool === "erase" ? (
            <Icon name={tool === "move" ? "move" : "backspace-outline"} size={22} tint={PITCH_COLORS.chalk} />
          ) : (
            <View aria-hidden style={styles.picture}>
              <GraphicView svg={toolIconSvg(tool)} />
            </View>
          )}
        </Touchable>
      ))}
    </Row>
  );
});
