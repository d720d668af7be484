import type { ReactElement } from "react";

export function StudioHomeCards(): ReactElement | null {
  return null;
}
