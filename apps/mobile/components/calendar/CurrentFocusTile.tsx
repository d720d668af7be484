import type { ReactElement } from "react";

export function CurrentFocusTile(): ReactElement | null {
  return null;
}
