import { PITCH_COLORS } from "@coach/graphics/pitch";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

const line = { position: "absolute", borderWidth: 1.5, borderColor: PITCH_COLORS.chalk } as const;

const styles = StyleSheet.create({
  field: { ...line, inset: 8, opacity: 0.3, alignItems: "center", justifyContent: "center", pointerEvents: "none" },
  halfway: { ...line, left: 0, right: 0, borderWidth: 0, borderTopWidth: 1.5 },
  circle: { ...line, width: 84, height: 84, borderRadius: 42 },
  box: { ...line, width: "56%", height: "16%" },
  top: { top: 0, borderTopWidth: 0 },
  bottom: { bottom: 0, borderBottomWidth: 0 },
});

/** Markings that stretch, since the line-up's pitch takes whatever room the screen has. */
export function PitchLines(): ReactElement {
  return (
    <View style={styles.field}>
      <View style={styles.halfway} />
      <View style={styles.circle} />
      <View style={[styles.box, styles.top]} />
      <View style={[styles.box, styles.bottom]} />
    </View>
  );
}
