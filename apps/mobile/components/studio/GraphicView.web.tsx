import type { ReactElement } from "react";

/** A drawing that is scrolled out of sight is neither laid out nor painted. */
const FRAME = { height: "100%", contain: "strict", contentVisibility: "auto" } as const;

/** The browser's own parser is many times quicker than a React element for each shape. */
export function GraphicView({ svg }: { svg: string }): ReactElement {
  const markup = svg.replace("<svg ", '<svg style="display:block;width:100%;height:100%" ');
  // The templates draw users' text as outlines, or escape it
  return <div style={FRAME} dangerouslySetInnerHTML={{ __html: markup }} />;
}
