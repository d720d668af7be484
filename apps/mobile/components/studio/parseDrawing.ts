import { Platform } from "react-native";
import { type JsxAST, parse, type XmlAST } from "react-native-svg";
import { ShapedText } from "./ShapedText";

/** Hebrew, Arabic and the scripts of South Asia, whose letters join or run from the right. */
const NEEDS_SHAPING = /[\u0590-\u109f]/;

/** A template's SVG as react-native-svg's elements. */
export function parseDrawing(svg: string, onPictureLoad?: (href: string) => void): JsxAST | null {
  const adapt = (node: XmlAST): XmlAST => {
    if (node.tag === "image" && onPictureLoad)
      Object.assign(node.props, { onLoad: () => onPictureLoad(String(node.props.href)) });
    if (node.tag === "text" && Platform.OS === "android" && NEEDS_SHAPING.test(node.children.join("")))
      Object.assign(node, { Tag: ShapedText });
    for (const child of node.children) if (typeof child === "object") adapt(child);
    return node;
  };
  return parse(svg, adapt);
}
