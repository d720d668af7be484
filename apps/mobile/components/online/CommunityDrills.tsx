import type { Entity } from "@coach/domain";
import type { ReactElement } from "react";

export function CommunityDrills(_props: {
  filter: { focus?: Entity<"drill">["focus"]; age?: number; players?: number; search?: string };
}): ReactElement | null {
  return null;
}
