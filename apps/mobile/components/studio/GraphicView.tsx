import type { ReactElement } from "react";
import { SvgXml } from "react-native-svg";

/** A drawing that fills the view around it. */
export function GraphicView({ svg }: { svg: string }): ReactElement {
  return <SvgXml xml={svg} width="100%" height="100%" />;
}
