import type { ReactElement } from "react";

export function TrainingHomeCards(): ReactElement | null {
  return null;
}
