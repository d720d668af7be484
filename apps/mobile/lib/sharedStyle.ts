import { StyleSheet, type TextStyle, type ViewStyle } from "react-native";

/** Gives one registered style for each set of arguments. In a browser that is a class, and far cheaper than inline. */
export function sharedStyle<
  Args extends (string | number | boolean | undefined)[],
  Style extends ViewStyle | TextStyle,
>(build: (...args: Args) => Style): (...args: Args) => Style {
  const built = new Map<string, Style>();
  return (...args) => {
    const key = args.join();
    let style = built.get(key);
    if (!style) {
      style = StyleSheet.create({ style: build(...args) }).style;
      built.set(key, style);
    }
    return style;
  };
}
