import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { View, type ViewStyle } from "react-native";
import { Field, useInputStyles } from "@/components/ui/Field";
import { Icon } from "@/components/ui/Icon";
import { Row } from "@/components/ui/Row";
import { Sheet } from "@/components/ui/Sheet";
import { Text } from "@/components/ui/Text";
import { TextField } from "@/components/ui/TextField";
import { Touchable } from "@/components/ui/Touchable";
import { kitColors } from "@/constants/theme";
import type { FieldProps } from "@/hooks/useAppForm";
import { useTheme } from "@/hooks/useTheme";
import { inkOn } from "@/lib/inkOn";

const NAMES = Object.keys(kitColors) as (keyof typeof kitColors)[];

export function ColorField({ label, value, onChange, error }: FieldProps<string> & { label: string }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { input } = useInputStyles();
  const [typed, setTyped] = useState<string>();
  const swatch = (color: string, size: number): ViewStyle => ({
    width: size,
    height: size,
    borderRadius: size,
    borderWidth: 1,
    borderColor: colors.secondary,
    backgroundColor: color,
  });
  const known = NAMES.find((name) => kitColors[name] === value.toUpperCase());
  const shown = known ? t(`squad.team.color.${known}`) : value.toUpperCase();

  const type = (code: string): void => {
    setTyped(code);
    const digits = /^#?([0-9a-f]{6})$/i.exec(code.trim())?.[1];
    if (digits) onChange(`#${digits.toUpperCase()}`);
  };

  return (
    <Field label={label} error={error}>
      <Touchable
        aria-label={`${label}: ${shown}`}
        onPress={() => setTyped(value)}
        style={[input, { flexDirection: "row", alignItems: "center", gap: 8 }]}
      >
        <View style={swatch(value, 24)} />
        <Text>{shown}</Text>
      </Touchable>
      <Sheet title={label} open={typed !== undefined} onClose={() => setTyped(undefined)}>
        <Row wrap gap={8} role="radiogroup" aria-label={label}>
          {NAMES.map((name) => (
            <Touchable
              key={name}
              role="radio"
              aria-label={t(`squad.team.color.${name}`)}
              aria-checked={name === known}
              onPress={() => {
                onChange(kitColors[name]);
                setTyped(undefined);
              }}
              style={[swatch(kitColors[name], 46), { alignItems: "center", justifyContent: "center" }]}
            >
              {name === known && <Icon name="checkmark" tint={inkOn(kitColors[name])} />}
            </Touchable>
          ))}
        </Row>
        <TextField
          label={t("squad.team.customColor")}
          hint={t("squad.team.errors.color")}
          value={typed}
          onChange={type}
          autoCapitalize="characters"
          autoCorrect={false}
          maxLength={7}
        />
      </Sheet>
    </Field>
  );
}
