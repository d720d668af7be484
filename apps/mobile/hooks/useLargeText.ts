import { useWindowDimensions } from "react-native";
import { textScale } from "@/services/textScale";

/** Whether text is set so large that what usually shares a line needs one each. */
export function useLargeText(): boolean {
  return useWindowDimensions().fontScale * textScale > 1.3;
}
