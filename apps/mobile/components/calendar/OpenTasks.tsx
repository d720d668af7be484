import type { ReactElement } from "react";

export function OpenTasks(): ReactElement | null {
  return null;
}
