import { useIsFocused } from "@react-navigation/native";
import type { ReactElement, ReactNode } from "react";
import { Platform, View } from "react-native";

/** In a browser a covered tab would stay within reach of the keyboard. A phone detaches it by itself. */
export function WhileFocused({ children }: { children: ReactNode }): ReactElement {
  const covered = !useIsFocused() && Platform.OS === "web";
  return <View style={{ flex: 1, display: covered ? "none" : "flex" }}>{children}</View>;
}
