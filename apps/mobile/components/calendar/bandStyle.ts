import type { Band } from "@coach/domain/calendar";
import type { ViewStyle } from "react-native";

/** Places a band in a row of `days` days. It is rounded only where its period or break begins or ends. */
export function bandStyle({ offset, length, opens, closes }: Band<unknown>, days: number, radius: number): ViewStyle {
  return {
    position: "absolute",
    left: `${(offset / days) * 100}%`,
    right: `${((days - offset - length) / days) * 100}%`,
    marginLeft: opens ? 1 : 0,
    marginRight: closes ? 1 : 0,
    borderTopLeftRadius: opens ? radius : 0,
    borderBottomLeftRadius: opens ? radius : 0,
    borderTopRightRadius: closes ? radius : 0,
    borderBottomRightRadius: closes ? radius : 0,
    overflow: "hidden",
  };
}
