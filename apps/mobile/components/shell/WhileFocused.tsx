import { useIsFocused } from "@react-navigation/native";
import type { ReactElement, ReactNode } from "react";
import { Platform, View, type ViewStyle } from "react-native";

/** Unlike `display: none`, the first keeps a tab's layout, so that it shows again sooner. */
const HIDDEN = (
  Platform.OS === "web" && CSS.supports("content-visibility", "hidden")
    ? { contentVisibility: "hidden" }
    : { display: "none" }
) as ViewStyle;

/** In a browser a covered tab would stay within reach of the keyboard. A phone detaches it by itself. */
export function WhileFocused({ children }: { children: ReactNode }): ReactElement {
  const covered = !useIsFocused() && Platform.OS === "web";
  return <View style={[{ flex: 1 }, covered && HIDDEN]}>{children}</View>;
}
