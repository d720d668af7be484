import type { Drawing } from "@coach/graphics";
import type { ReactElement } from "react";
import { View } from "react-native";
import { GraphicView } from "./GraphicView";

interface FramedGraphicProps {
  drawing: Drawing;
  /** The picture's pixels to one point. */
  scale: number;
  /** Without one it is decoration. */
  label?: string;
}

/** The scale at which a drawing just fits into a room. */
export function scaleToFit(drawing: Drawing, width: number, height: number): number {
  return Math.max(drawing.width / width, drawing.height / height);
}

export function FramedGraphic({ drawing: { svg, width, height }, scale, label }: FramedGraphicProps): ReactElement {
  return (
    <View
      {...(label ? { role: "img", accessible: true, "aria-label": label } : { "aria-hidden": true })}
      style={{ width: width / scale, height: height / scale, alignSelf: "center", borderRadius: 8, overflow: "hidden" }}
    >
      <View style={{ flex: 1, pointerEvents: "none" }}>
        <GraphicView svg={svg} />
      </View>
    </View>
  );
}
