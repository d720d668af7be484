import type { Player } from "@coach/domain";
import { PITCH_COLORS } from "@coach/graphics/pitch";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Icon } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { useTeam } from "@/hooks/useTeam";
import { makeStyles } from "@/hooks/useTheme";
import { inkOn } from "@/lib/inkOn";

export const SHIRT_SIZE = 40;

const useStyles = makeStyles(({ colors }) => ({
  disc: {
    width: SHIRT_SIZE,
    height: SHIRT_SIZE,
    borderRadius: SHIRT_SIZE,
    borderWidth: 2,
    alignItems: "center",
    justifyContent: "center",
  },
  badge: {
    position: "absolute",
    top: -5,
    width: 18,
    height: 18,
    borderRadius: 9,
    alignItems: "center",
    justifyContent: "center",
  },
  armband: { right: -7, backgroundColor: PITCH_COLORS.keeper },
  warning: { left: -7, backgroundColor: colors.dangerSoft },
}));

interface ShirtProps {
  player: Player;
  captain?: boolean;
  unavailable?: boolean;
}

/** A player's number in the team's colours. */
export function Shirt({ player, captain, unavailable }: ShirtProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { primaryColor, secondaryColor } = useTeam();
  return (
    <View style={[styles.disc, { backgroundColor: primaryColor, borderColor: secondaryColor }]}>
      <Text variant="cardTitle" allowFontScaling={false} style={{ color: inkOn(primaryColor) }}>
        {player.number ?? [...player.firstName][0]}
      </Text>
      {captain && (
        <View style={[styles.badge, styles.armband]}>
          <Text variant="badge" allowFontScaling={false} style={{ color: PITCH_COLORS.ink }}>
            {t("graphics.labels.captain")}
          </Text>
        </View>
      )}
      {unavailable && (
        <View style={[styles.badge, styles.warning]}>
          <Icon name="close" size={14} color="danger" />
        </View>
      )}
    </View>
  );
}
