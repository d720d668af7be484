import type { Diagram } from "@coach/domain";
import { changeFor, diagramToSvg, type PitchTool, type Point, pitchAspect, pointOnPitch } from "@coach/graphics/pitch";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import { GraphicView } from "@/components/studio/GraphicView";
import { layout } from "@/constants/theme";
import { usePitchGesture } from "@/hooks/training/usePitchGesture";

/** What the header, tools and main action around the pitch take of the window's height. */
const SURROUNDINGS = 370;
const LEAST_HEIGHT = 285;

interface PitchCanvasProps {
  diagram: Diagram;
  tool: PitchTool;
  /** The first of two taps. */
  anchor?: Point;
  onGesture(path: Point[]): void;
}

export function PitchCanvas({ diagram, tool, anchor, onGesture }: PitchCanvasProps): ReactElement {
  const { t } = useTranslation();
  const { height } = useWindowDimensions();
  const [width, setWidth] = useState(1);
  const { gesture, trail } = usePitchGesture((pixel) => pointOnPitch(diagram.pitch, width, pixel), onGesture);
  const aspect = pitchAspect(diagram.pitch);

  // During a drag the lower layer's SVG stays the same, so only the one moving item is parsed again.
  const change = trail && changeFor(diagram, tool, trail);
  const settled = diagramToSvg({ ...diagram, items: change?.kept ?? diagram.items });
  const marker = anchor && {
    kind: "zone" as const,
    x: anchor[0] - 5,
    y: anchor[1] - 5 * aspect,
    width: 10,
    height: 10 * aspect,
  };
  const live = change?.touched ?? marker;

  return (
    <GestureDetector gesture={gesture}>
      <View
        role="img"
        accessible
        aria-label={t("pitch.canvas", { count: diagram.items.length })}
        collapsable={false}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width || width)}
        style={{
          width: "100%",
          maxWidth: Math.max(LEAST_HEIGHT, height - SURROUNDINGS) * aspect,
          aspectRatio: aspect,
          alignSelf: "center",
          borderRadius: layout.innerRadius,
          overflow: "hidden",
        }}
      >
        <View style={[StyleSheet.absoluteFill, { pointerEvents: "none" }]}>
          <GraphicView svg={settled} />
        </View>
        {live && (
          <View style={[StyleSheet.absoluteFill, { pointerEvents: "none" }]}>
            <GraphicView svg={diagramToSvg({ ...diagram, items: [live] }, { grass: false })} />
          </View>
        )}
      </View>
    </GestureDetector>
  );
}
