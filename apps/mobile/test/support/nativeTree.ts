// Reads the rendered native views for what a browser would accept and a phone would not.
import { act, screen } from "@testing-library/react-native";
import { StyleSheet } from "react-native";
import NATIVE_STYLES from "react-native/Libraries/Components/View/ReactNativeStyleAttributes";
import { INSETS } from "./insets";

const TAKES_TEXT = /Text|TSpan/;
const WEB_ONLY_VALUE = /^(-?[\d.]+(px|r?em|d?vh|vw)|calc\(.*|fixed|sticky|grid|block|inline.*)$/;
const WEB_ONLY_PROP = /^(className|dataSet|href|onKeyDown|onKeyUp|onMouse\w+|onWheel|onContextMenu)$/;

const styleOf = ({ props }, prop = "style") => StyleSheet.flatten(props[prop]) ?? {};

/** The native views of the screen in front, and of what floats over it. */
function shownViews(node = screen.UNSAFE_root) {
  if (typeof node === "string") return [];
  const isView = typeof node.type === "string";
  if (node.type === "RNSScreen" && (node.props["aria-hidden"] || node.props.activityState === 0)) return [];
  return [...(isView ? [node] : []), ...node.children.flatMap(shownViews)];
}

const laidOut = new WeakSet();

/** Jest lays nothing out, and much is drawn only once it knows its size. */
export function layOut() {
  const waiting = shownViews().filter(({ props }) => props.onLayout && !laidOut.has(props.onLayout));
  const layout = { x: 0, y: 0, width: 358, height: 480 };
  act(() => {
    for (const { props } of waiting) {
      laidOut.add(props.onLayout);
      props.onLayout({ nativeEvent: { layout }, persist() {} });
    }
  });
}

function ownTexts(node) {
  return node.children.flatMap((child) => {
    if (typeof child === "string") return [child];
    return typeof child.type === "string" ? [] : ownTexts(child);
  });
}

export function webOnlyParts() {
  return shownViews().flatMap((view) => [
    ...(/^[a-z]/.test(view.type) ? [`the element <${view.type}>`] : []),
    ...(TAKES_TEXT.test(view.type) ? [] : ownTexts(view).map((text) => `"${text}" outside a Text`)),
    ...Object.keys(view.props)
      .filter((name) => WEB_ONLY_PROP.test(name) && view.props[name] !== undefined)
      .map((name) => `the prop ${name}`),
    ...Object.entries(styleOf(view))
      .filter(([name, value]) => !(name in NATIVE_STYLES) || (typeof value === "string" && WEB_ONLY_VALUE.test(value)))
      .map(([name, value]) => `the style ${name}: ${value}`),
  ]);
}

/** The edges of the phone that nothing on the screen keeps its distance from. */
export function ignoredInsets(within) {
  const styles = shownViews(within).flatMap((view) => [styleOf(view), styleOf(view, "contentContainerStyle")]);
  const padded = (name, inset) => styles.some((style) => style[name] >= inset);
  return [
    ...(padded("paddingTop", INSETS.top) ? [] : ["under the status bar"]),
    ...(padded("paddingBottom", INSETS.bottom) ? [] : ["under the home bar"]),
  ];
}
