import { Children, type ReactElement, type ReactNode } from "react";
import { Row } from "@/components/ui/Row";
import { Stack } from "@/components/ui/Stack";
import { useLargeText } from "@/hooks/useLargeText";

/** Buttons of equal width side by side, or one below the other where text is large. */
export function ButtonPair({ children }: { children: ReactNode }): ReactElement {
  if (useLargeText()) return <Stack gap={6}>{children}</Stack>;
  return (
    <Row>
      {Children.toArray(children).map((button, place) => (
        <Stack key={place} grow>
          {button}
        </Stack>
      ))}
    </Row>
  );
}
