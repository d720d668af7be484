import { PITCH_COLORS } from "@coach/graphics/pitch";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Icon } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { makeStyles } from "@/hooks/useTheme";

const useStyles = makeStyles(({ colors }) => ({
  badge: {
    position: "absolute",
    top: 0,
    width: 20,
    height: 20,
    borderRadius: 10,
    alignItems: "center",
    justifyContent: "center",
    pointerEvents: "none",
  },
  armband: { right: 4, backgroundColor: PITCH_COLORS.keeper },
  warning: { left: 4, backgroundColor: colors.danger },
}));

/** Over a token's corners. Its label says the same in words. */
export function ShirtBadges({ captain, unavailable }: { captain?: boolean; unavailable?: boolean }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <>
      {captain && (
        <View aria-hidden style={[styles.badge, styles.armband]}>
          <Text variant="badge" allowFontScaling={false} style={{ color: PITCH_COLORS.ink }}>
            {t("graphics.labels.captain")}
          </Text>
        </View>
      )}
      {unavailable && (
        <View aria-hidden style={[styles.badge, styles.warning]}>
          <Icon name="close" size={15} color="page" />
        </View>
      )}
    </>
  );
}
