import type { ReactElement } from "react";

export function SyncStatusButton(): ReactElement | null {
  return null;
}
