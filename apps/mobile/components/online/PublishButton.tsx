import type { Entity } from "@coach/domain";
import type { ReactElement } from "react";

export function PublishButton(_props: { drill: Entity<"drill"> }): ReactElement | null {
  return null;
}
