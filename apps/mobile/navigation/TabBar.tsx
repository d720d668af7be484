import type { BottomTabBarProps } from "@react-navigation/bottom-tabs";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Icon } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { fonts, layout } from "@/constants/theme";
import { makeStyles } from "@/hooks/useTheme";
import type { TabParams } from "./types";

const ICONS = { Home: "home", Calendar: "calendar", Squad: "people", Studio: "color-palette", More: "grid" } as const;

const useStyles = makeStyles(({ colors, dark }) => ({
  anchor: {
    position: "absolute",
    left: 0,
    right: 0,
    alignItems: "center",
    paddingHorizontal: 16,
    pointerEvents: "box-none",
  },
  dock: {
    flexDirection: "row",
    width: "100%",
    maxWidth: layout.column - 32,
    height: layout.tabBarHeight,
    paddingHorizontal: 6,
    borderRadius: layout.pill,
    borderWidth: 1,
    borderColor: dark ? colors.raised : colors.border,
    backgroundColor: colors.card,
    boxShadow: `0 4px 16px ${colors.shadow}`,
  },
  tab: { flex: 1, alignItems: "center", justifyContent: "center", gap: 2 },
  lifted: { transform: [{ translateY: -1 }] },
  label: { fontFamily: fonts.medium, fontSize: 11 },
}));

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={[styles.anchor, { bottom: insets.bottom + 8 }]}>
      <View role="tablist" style={styles.dock}>
        {state.routes.map((route, index) => {
          const name = route.name as keyof TabParams;
          const active = index === state.index;
          const color = active ? "accent" : "secondary";
          const label = t(`common.tabs.${name}`);
          return (
            <Touchable
              key={route.key}
              role="tab"
              aria-label={label}
              aria-selected={active}
              onPress={() => navigation.navigate(name)}
              style={[styles.tab, active && styles.lifted]}
            >
              <Icon name={active ? ICONS[name] : `${ICONS[name]}-outline`} size={24} color={color} />
              <Text variant="badge" color={color} maxFontSizeMultiplier={1.15} style={styles.label}>
                {label}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}
