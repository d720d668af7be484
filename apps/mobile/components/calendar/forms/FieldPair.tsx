import { Children, type ReactElement, type ReactNode } from "react";
import { Row } from "@/components/ui/Row";
import { Stack } from "@/components/ui/Stack";
import { useLargeText } from "@/hooks/useLargeText";

/** Fields side by side, or one below the other where large text would cut a date short. */
export function FieldPair({ children }: { children: ReactNode }): ReactElement {
  if (useLargeText()) return <Stack>{children}</Stack>;
  return (
    <Row align="flex-start">
      {Children.toArray(children).map((field, place) => (
        <Stack key={place} grow>
          {field}
        </Stack>
      ))}
    </Row>
  );
}
