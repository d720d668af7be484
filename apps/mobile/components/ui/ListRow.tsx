import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { layout } from "@/constants/theme";
import { useLargeText } from "@/hooks/useLargeText";
import { makeStyles } from "@/hooks/useTheme";
import { Icon, type IconName } from "./Icon";
import { Stack } from "./Stack";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

const useStyles = makeStyles(({ colors }) => ({
  row: { flexDirection: "row", alignItems: "center", gap: 12, minHeight: 56, paddingVertical: 8 },
  badge: {
    width: 40,
    height: 40,
    borderRadius: layout.pill,
    alignItems: "center",
    justifyContent: "center",
    backgroundColor: colors.accentSoft,
  },
  badgeDanger: { backgroundColor: colors.dangerSoft },
}));

interface ListRowProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  leading?: ReactNode;
  /** Replaces the chevron. It may be a control only in a row that has no `onPress`. */
  trailing?: ReactNode;
  onPress?(): void;
  onLongPress?(): void;
  destructive?: boolean;
}

export function ListRow({
  title,
  subtitle,
  icon,
  leading,
  trailing,
  onPress,
  onLongPress,
  destructive,
}: ListRowProps): ReactElement {
  const styles = useStyles();
  const largeText = useLargeText();
  const content = (
    <>
      {icon && !largeText && (
        <View style={[styles.badge, destructive && styles.badgeDanger]}>
          <Icon name={icon} color={destructive ? "danger" : "accent"} />
        </View>
      )}
      {leading}
      <Stack gap={1} grow>
        <Text variant="cardTitle" color={destructive ? "danger" : "text"}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="small" color="secondary">
            {subtitle}
          </Text>
        ) : null}
      </Stack>
      {trailing ?? (onPress && <Icon name="chevron-forward" size={18} color="secondary" />)}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable onPress={() => onPress()} onLongPress={onLongPress} style={styles.row}>
      {content}
    </Touchable>
  );
}
