import type { Diagram } from "@coach/domain";
import { pitchAspect } from "@coach/graphics/pitch";
import type { ReactElement } from "react";
import { useLargeText } from "@/hooks/useLargeText";
import { PitchDiagram } from "./PitchDiagram";

export function PitchThumbnail({ diagram }: { diagram: Diagram }): ReactElement {
  return <PitchDiagram diagram={diagram} width={useLargeText() ? 56 : 92} aspect={pitchAspect("grid")} />;
}
