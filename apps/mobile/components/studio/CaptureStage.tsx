import { type ReactElement, useEffect, useMemo, useRef, useState } from "react";
import { View } from "react-native";
import type Svg from "react-native-svg";
import { SvgAst } from "react-native-svg";
import { type Staging, stagings } from "@/services/studio/stage";
import { parseDrawing } from "./parseDrawing";

/** Where a phone lays a drawing out to capture it: behind the screens, since Android draws nothing that is off them. */
export function CaptureStage(): ReactElement | null {
  const [staged, setStaged] = useState<Staging & { turn: number }>();
  const frame = useRef<View>(null);
  const svg = useRef<Svg>(null);
  useEffect(() => {
    let turn = 0;
    return stagings.listen((staging) => setStaged(staging && { ...staging, turn: turn++ }));
  }, []);
  const ast = useMemo(() => staged && parseDrawing(staged.svg, staged.onPictureLoad), [staged]);

  if (!staged || !ast) return null;
  return (
    <View
      // A new view for each drawing, or one of the same size would report no layout.
      key={staged.turn}
      ref={frame}
      testID="capture-stage"
      aria-hidden
      collapsable={false}
      onLayout={() => frame.current && svg.current && staged.onLayout({ frame: frame.current, svg: svg.current })}
      style={{ position: "absolute", left: 0, top: 0, zIndex: -1, pointerEvents: "none", ...staged.size }}
    >
      {/* A size in points would be cut to a whole number, and leave a clear edge on Android. */}
      <SvgAst ast={ast} override={{ width: "100%", height: "100%", ref: svg }} />
    </View>
  );
}
