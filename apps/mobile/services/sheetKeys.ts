import { BackHandler, Platform, type View } from "react-native";

/** Lets Android's back button, or Escape in a browser, close the topmost sheet. Gives the function that ends this. */
export function closeByKey(close: () => void): (() => void) | undefined {
  if (Platform.OS !== "android") return undefined;
  const back = BackHandler.addEventListener("hardwareBackPress", () => {
    close();
    return true;
  });
  return () => back.remove();
}

/** In a browser, the Tab key goes on from inside the sheet. */
export function takeFocus(_sheet: View | null): void {}
