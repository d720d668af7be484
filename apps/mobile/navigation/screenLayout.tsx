import type { ReactElement } from "react";
import { ScreenBoundary } from "@/components/shell/ScreenBoundary";
import { WhileFocused } from "@/components/shell/WhileFocused";

export function screenLayout({ children }: { children: ReactElement }): ReactElement {
  return (
    <WhileFocused>
      <ScreenBoundary>{children}</ScreenBoundary>
    </WhileFocused>
  );
}
