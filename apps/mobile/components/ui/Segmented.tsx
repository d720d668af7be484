import type { ReactElement } from "react";
import { View } from "react-native";
import { layout } from "@/constants/theme";
import { makeStyles } from "@/hooks/useTheme";
import type { Choice } from "./ChipGroup";
import { Icon } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

const useStyles = makeStyles(({ colors }) => ({
  track: { flexDirection: "row", borderRadius: layout.pill, backgroundColor: colors.inset },
  segment: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 5,
    paddingHorizontal: 4,
    borderRadius: layout.pill,
    borderWidth: 3,
    borderColor: colors.inset,
  },
  selected: { backgroundColor: colors.raised },
}));

interface SegmentedProps<Value> {
  label: string;
  options: readonly Choice<Value>[];
  value: Value;
  onChange(value: Value): void;
}

export function Segmented<Value>({ label, options, value, onChange }: SegmentedProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const selected = option.value === value;
        const ink = selected ? "text" : "secondary";
        return (
          <Touchable
            key={String(option.value)}
            role="radio"
            aria-label={option.label}
            aria-checked={selected}
            onPress={() => onChange(option.value)}
            style={[styles.segment, selected && styles.selected]}
          >
            {option.icon && <Icon name={option.icon} size={15} color={ink} />}
            <Text variant="label" color={ink} center maxFontSizeMultiplier={options.length > 2 ? 1.25 : undefined}>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}
