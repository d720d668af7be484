import type { View } from "react-native";
import type Svg from "react-native-svg";
import { createSignal } from "@/lib/signal";

/** A drawing to lay out on a phone, so that it can be captured. */
export interface Staging {
  svg: string;
  /** In points. */
  size: { width: number; height: number };
  onLayout(views: { frame: View; svg: Svg }): void;
  onPictureLoad(href: string): void;
}

/** `undefined` clears the stage. */
export const stagings = createSignal<Staging | undefined>();
