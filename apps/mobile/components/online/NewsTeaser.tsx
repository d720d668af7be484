import type { ReactElement } from "react";

export function NewsTeaser(): ReactElement | null {
  return null;
}
