import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Text } from "@/components/ui/Text";
import { useTheme } from "@/hooks/useTheme";

const FAINTEST = 0.04;
/** Keeps the figure's contrast above 4.5 in either theme. */
const STRONGEST = { dark: 0.42, light: 0.6 };

const styles = StyleSheet.create({ cell: { flex: 1, paddingVertical: 9, borderRadius: 8, overflow: "hidden" } });

/** `heat` runs from 0 to 1, and a cell with no figure has none. */
export function HeatCell({ name, text, heat }: { name: string; text: string; heat?: number }): ReactElement {
  const { colors, dark } = useTheme();
  const strongest = STRONGEST[dark ? "dark" : "light"];
  const opacity = heat === undefined ? 0 : FAINTEST + (strongest - FAINTEST) * heat ** 2;
  return (
    <View accessible role="img" aria-label={`${name}: ${text}`} style={styles.cell}>
      <View style={[StyleSheet.absoluteFill, { backgroundColor: colors.accent, opacity }]} />
      <Text variant="label" maxFontSizeMultiplier={1.2} center>
        {text}
      </Text>
    </View>
  );
}
