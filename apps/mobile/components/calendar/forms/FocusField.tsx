import { FOCUS_AREAS, type Focus } from "@coach/domain";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Field, type FieldFrame } from "@/components/ui/Field";
import { Icon } from "@/components/ui/Icon";
import { Row } from "@/components/ui/Row";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { layout } from "@/constants/theme";
import type { FieldProps } from "@/hooks/useAppForm";
import { useLargeText } from "@/hooks/useLargeText";
import { makeStyles, useTheme } from "@/hooks/useTheme";

const useStyles = makeStyles(({ colors }) => ({
  option: {
    flexGrow: 1,
    flexBasis: "45%",
    flexDirection: "row",
    alignItems: "center",
    gap: 8,
    minHeight: 48,
    paddingHorizontal: 12,
    borderRadius: layout.innerRadius,
    backgroundColor: colors.inset,
  },
  wide: { flexBasis: "100%" },
}));

/** The four focus areas, each in its colour. */
export function FocusField({ value, onChange, ...frame }: FieldFrame & FieldProps<Focus>): ReactElement {
  const { t } = useTranslation();
  const theme = useTheme();
  const styles = useStyles();
  const isLarge = useLargeText();
  return (
    <Field {...frame}>
      <Row role="radiogroup" aria-label={frame.label} wrap gap={6} align="stretch">
        {FOCUS_AREAS.map((focus) => {
          const chosen = focus === value;
          return (
            <Touchable
              key={focus}
              role="radio"
              aria-label={t(`common.focus.${focus}`)}
              aria-checked={chosen}
              onPress={() => onChange(focus)}
              style={[styles.option, isLarge && styles.wide, chosen && { backgroundColor: theme.focus[focus] }]}
            >
              <Icon
                name={chosen ? "checkmark-circle" : "ellipse"}
                size={18}
                tint={chosen ? theme.colors.onFocus : theme.focus[focus]}
              />
              <Text variant="label" color={chosen ? "onFocus" : "text"}>
                {t(`common.focus.${focus}`)}
              </Text>
            </Touchable>
          );
        })}
      </Row>
    </Field>
  );
}
