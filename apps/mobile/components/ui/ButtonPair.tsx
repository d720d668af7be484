import { Children, type ReactElement, type ReactNode } from "react";
import { useLargeText } from "@/hooks/useLargeText";
import { Row } from "./Row";
import { Stack } from "./Stack";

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
