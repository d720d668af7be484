import { AndroidHaptics, performAndroidHapticsAsync, selectionAsync } from "expo-haptics";
import { Platform } from "react-native";

/** The lightest feedback. On Android `selectionAsync` would run the motor even with touch feedback switched off. */
export function tick(): void {
  if (Platform.OS === "ios") void selectionAsync();
  if (Platform.OS === "android") void performAndroidHapticsAsync(AndroidHaptics.Clock_Tick);
}
