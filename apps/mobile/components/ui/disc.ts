import type { ViewStyle } from "react-native";
import { sharedStyle } from "@/lib/sharedStyle";

/** A circle with its content in the middle. */
export const disc = sharedStyle(
  (size: number, backgroundColor?: string): ViewStyle => ({
    width: size,
    height: size,
    borderRadius: size / 2,
    alignItems: "center",
    justifyContent: "center",
    backgroundColor,
  }),
);
