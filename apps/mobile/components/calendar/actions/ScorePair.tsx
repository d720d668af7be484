import type { ReactElement } from "react";
import { Row } from "@/components/ui/Row";
import { Stepper } from "@/components/ui/Stepper";
import { joinFacts } from "@/services/calendar/eventTexts";

export type Goals = [us: number, them: number];

interface ScorePairProps {
  names: [us: string, them: string];
  /** Says which score this is, where it is not the final one. */
  stage?: string;
  value: Goals;
  /** The most that each side can have. */
  most?: Goals;
  onChange(value: Goals): void;
}

export function ScorePair({
  names,
  stage,
  value: [us, them],
  most = [99, 99],
  onChange,
}: ScorePairProps): ReactElement {
  const shared = { grow: true, min: 0, hideLabel: stage !== undefined };
  return (
    <Row align="flex-end" gap={20}>
      <Stepper
        {...shared}
        label={joinFacts([stage, names[0]])}
        max={most[0]}
        value={us}
        onChange={(goals) => onChange([goals, them])}
      />
      <Stepper
        {...shared}
        label={joinFacts([stage, names[1]])}
        max={most[1]}
        value={them}
        onChange={(goals) => onChange([us, goals])}
      />
    </Row>
  );
}
