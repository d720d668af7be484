import { suggest } from "@coach/domain/calendar";
import type { ReactElement } from "react";
import { ScrollView } from "react-native";
import { Chip } from "@/components/ui/Chip";
import type { FieldFrame } from "@/components/ui/Field";
import { Row } from "@/components/ui/Row";
import { Stack } from "@/components/ui/Stack";
import { TextField } from "@/components/ui/TextField";
import type { FieldProps } from "@/hooks/useAppForm";

const MOST_SUGGESTIONS = 8;

interface SuggestFieldProps extends FieldFrame, FieldProps<string> {
  /** Names used before; the more often one appears, the earlier it is offered. */
  known: (string | undefined)[];
  autoFocus?: boolean;
}

/** A text field with names to tap in place of typing. */
export function SuggestField({ known, ...input }: SuggestFieldProps): ReactElement {
  // A field that holds a known name offers the others, since the coach may want to swap it.
  const offered = suggest(known, known.includes(input.value) ? "" : input.value, MOST_SUGGESTIONS).filter(
    (name) => name !== input.value,
  );
  return (
    <Stack gap={6}>
      <TextField autoCorrect={false} {...input} />
      {offered.length > 0 && (
        <ScrollView horizontal showsHorizontalScrollIndicator={false} keyboardShouldPersistTaps="handled">
          <Row gap={6}>
            {offered.map((name) => (
              <Chip key={name} label={name} onPress={() => input.onChange(name)} />
            ))}
          </Row>
        </ScrollView>
      )}
    </Stack>
  );
}
