import type { Diagram } from "@coach/domain";
import { diagramToSvg, PITCH_COLORS, pitchAspect } from "@coach/graphics/pitch";
import { memo, type ReactElement, useMemo } from "react";
import { StyleSheet, View } from "react-native";
import { GraphicView } from "@/components/studio/GraphicView";
import { layout } from "@/constants/theme";

interface PitchDiagramProps {
  diagram: Diagram;
  /** Without one it is decoration beside a title. */
  label?: string;
  /** Width ÷ height of the frame, where that is not the pitch's own. Grass fills the rest. */
  aspect?: number;
  /** The full width unless given. */
  width?: number;
}

export const PitchDiagram = memo(function PitchDiagram({
  diagram,
  label,
  aspect,
  width,
}: PitchDiagramProps): ReactElement {
  const svg = useMemo(() => diagramToSvg(diagram), [diagram]);
  return (
    <View
      {...(label ? { role: "img", accessible: true, "aria-label": label } : { "aria-hidden": true })}
      style={{
        width: width ?? "100%",
        aspectRatio: aspect ?? pitchAspect(diagram.pitch),
        borderRadius: width ? 12 : layout.innerRadius,
        overflow: "hidden",
        backgroundColor: PITCH_COLORS.grass,
      }}
    >
      <View style={StyleSheet.absoluteFill}>
        <GraphicView svg={svg} />
      </View>
    </View>
  );
});
