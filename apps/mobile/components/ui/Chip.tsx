import type { ReactElement } from "react";
import { layout } from "@/constants/theme";
import { makeStyles } from "@/hooks/useTheme";
import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

const useStyles = makeStyles(({ colors }) => ({
  chip: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 6,
    maxWidth: "100%",
    paddingHorizontal: 14,
    borderRadius: layout.pill,
    backgroundColor: colors.inset,
  },
  selected: { backgroundColor: colors.accent },
}));

interface ChipProps {
  label: string;
  onPress(): void;
  selected?: boolean;
  icon?: IconName;
  /** A chip with no `selected` is a plain button, such as a suggestion. */
  role?: "radio" | "checkbox";
}

export function Chip({ label, onPress, selected, icon, role = "checkbox" }: ChipProps): ReactElement {
  const styles = useStyles();
  const ink = selected ? "onAccent" : "text";
  return (
    <Touchable
      role={selected === undefined ? "button" : role}
      aria-label={label}
      aria-checked={selected}
      onPress={() => onPress()}
      style={[styles.chip, selected && styles.selected]}
    >
      {icon && <Icon name={icon} size={16} color={ink} />}
      <Text variant="label" color={ink}>
        {label}
      </Text>
    </Touchable>
  );
}
