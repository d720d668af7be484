import { memo, type ReactElement } from "react";
import { SvgAst } from "react-native-svg";
import { parseDrawing } from "./parseDrawing";

/** A drawing that fills the view around it. */
export const GraphicView = memo(function GraphicView({ svg }: { svg: string }): ReactElement {
  return <SvgAst ast={parseDrawing(svg)} override={{ width: "100%", height: "100%" }} />;
});
