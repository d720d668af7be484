import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import type { Day } from "date-fns";
import { format as formatDate } from "date-fns/format";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, Platform } from "react-native";
import { useFormat } from "@/hooks/useFormat";
import { useTheme } from "@/hooks/useTheme";
import { Button } from "./Button";
import { Field, type FieldFrame, useInputStyles } from "./Field";
import { IconButton } from "./IconButton";
import { Row } from "./Row";
import { Sheet } from "./Sheet";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

export interface MomentFieldProps extends FieldFrame {
  mode: "date" | "time";
  /** `2027-02-28` or `19:00`, and "" while empty. */
  value: string | undefined;
  onChange(value: string): void;
  optional?: boolean;
  /** Where the picker opens while the field is empty. */
  suggestion?: string;
}

/** A date or a time, in the system's own picker. */
export function MomentField({ mode, value, onChange, optional, suggestion, ...frame }: MomentFieldProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { dark } = useTheme();
  const styles = useInputStyles();
  const [draft, setDraft] = useState<Date>();
  const shown = value ? (mode === "date" ? format.day(value, "date") : format.time(value)) : t("common.choose");

  const close = (): void => setDraft(undefined);
  const accept = (date: Date): void => {
    close();
    onChange(formatDate(date, mode === "date" ? "yyyy-MM-dd" : "HH:mm"));
  };
  const open = (): void => {
    Keyboard.dismiss();
    const text = value || suggestion;
    const initial = text ? new Date(mode === "date" ? `${text}T12:00:00` : `2000-01-01T${text}:00`) : new Date();
    if (Platform.OS !== "android") setDraft(initial);
    else {
      // As a component, Android's dialog would jump back to its first value whenever the form renders.
      DateTimePickerAndroid.open({
        mode,
        value: initial,
        is24Hour: !format.hour12,
        firstDayOfWeek: (format.firstWeekday % 7) as Day,
        onValueChange: (_event, date) => accept(date),
      });
    }
  };

  return (
    <Field {...frame}>
      <Row gap={4}>
        <Touchable
          aria-label={`${frame.label}: ${shown}`}
          onPress={open}
          style={[styles.input, { flex: 1, justifyContent: "center" }]}
        >
          <Text color={value ? "text" : "secondary"}>{shown}</Text>
        </Touchable>
        {optional && value ? (
          <IconButton
            icon="close"
            fill="none"
            label={t("common.clear", { name: frame.label })}
            onPress={() => onChange("")}
          />
        ) : null}
      </Row>
      <Sheet title={frame.label} open={draft !== undefined} onClose={close}>
        {draft && (
          <>
            <DateTimePicker
              mode={mode}
              value={draft}
              display={mode === "date" ? "inline" : "spinner"}
              locale={format.language === "de" ? "de-DE" : format.hour12 ? "en-US" : "en-GB"}
              themeVariant={dark ? "dark" : "light"}
              onValueChange={(_event, date) => setDraft(date)}
              style={{ alignSelf: "center" }}
            />
            <Button label={t("common.done")} onPress={() => accept(draft)} />
          </>
        )}
      </Sheet>
    </Field>
  );
}
