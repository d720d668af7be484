import type { Player } from "@coach/domain";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Text } from "@/components/ui/Text";
import { useTeam } from "@/hooks/useTeam";
import { inkOn } from "@/lib/inkOn";

export const SHIRT_SIZE = 40;

const styles = StyleSheet.create({
  disc: {
    width: SHIRT_SIZE,
    height: SHIRT_SIZE,
    borderRadius: SHIRT_SIZE,
    borderWidth: 2,
    alignItems: "center",
    justifyContent: "center",
  },
});

/** The number, or else the initials. */
export function shirtMark({ number, firstName, lastName }: Player): string {
  return String(number ?? [firstName, lastName].map(([initial]) => initial).join(""));
}

/** A player's number in the team's colours. */
export function Shirt({ player }: { player: Player }): ReactElement {
  const { primaryColor, secondaryColor } = useTeam();
  return (
    <View style={[styles.disc, { backgroundColor: primaryColor, borderColor: secondaryColor }]}>
      <Text variant="cardTitle" allowFontScaling={false} style={{ color: inkOn(primaryColor) }}>
        {shirtMark(player)}
      </Text>
    </View>
  );
}
