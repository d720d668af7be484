import type { ReactElement } from "react";
import { Platform, Pressable, type PressableProps, type StyleProp, StyleSheet, type ViewStyle } from "react-native";
import { layout } from "@/constants/theme";
import { tick } from "@/services/haptics";

export interface TouchableProps extends Omit<PressableProps, "style"> {
  style?: StyleProp<ViewStyle>;
  "aria-pressed"?: boolean;
}

const styles = StyleSheet.create({
  target: { minHeight: layout.target, minWidth: layout.target },
  pressed: { opacity: 0.85, transform: [{ scale: 0.97 }] },
  disabled: { opacity: 0.45 },
});

/** The base of everything that is tapped: a thumb-sized target that gives way and ticks. */
export function Touchable({ style, onPress, role = "button", ...props }: TouchableProps): ReactElement {
  return (
    <Pressable
      role={role}
      // Phones know no `aria-pressed`.
      accessibilityState={Platform.OS === "web" ? undefined : { selected: props["aria-pressed"] }}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed, props.disabled && styles.disabled]}
      onPress={(event) => {
        tick();
        onPress?.(event);
      }}
      {...props}
    />
  );
}
