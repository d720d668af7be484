import type { ReactElement } from "react";
import { Arrival } from "@/components/shell/Arrival";
import { ScreenBoundary } from "@/components/shell/ScreenBoundary";
import { WhileFocused } from "@/components/shell/WhileFocused";

export function screenLayout({ children }: { children: ReactElement }): ReactElement {
  return (
    <WhileFocused>
      <ScreenBoundary>
        <Arrival>{children}</Arrival>
      </ScreenBoundary>
    </WhileFocused>
  );
}
