import type { ReactElement } from "react";
import { Stack } from "@/components/ui/Stack";
import { Text } from "@/components/ui/Text";
import { useLargeText } from "@/hooks/useLargeText";

/** A big numeral over its name, sharing a row with others. */
export function Figure({ value, label }: { value: string | number; label: string }): ReactElement {
  return (
    <Stack accessible gap={0} style={{ flexGrow: 1, flexBasis: useLargeText() ? "40%" : "28%" }}>
      <Text variant="stat">{value}</Text>
      <Text variant="small" color="secondary">
        {label}
      </Text>
    </Stack>
  );
}
