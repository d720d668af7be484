import { performAndroidHapticsAsync, selectionAsync } from "expo-haptics";
import { Platform } from "react-native";
import { tick } from "@/services/haptics";

test("a tick takes the way that follows the phone's own setting", () => {
  tick();
  const calls = [selectionAsync, performAndroidHapticsAsync].map(({ mock }) => mock.calls.length);
  expect(calls).toEqual(Platform.OS === "ios" ? [1, 0] : [0, 1]);
});
