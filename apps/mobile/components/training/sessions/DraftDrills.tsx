import { moveDrill, type SessionRequest, type TimedDrill } from "@coach/domain/training";
import { type ReactElement, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { IconButton } from "@/components/ui/IconButton";
import { Stack } from "@/components/ui/Stack";
import { layout } from "@/constants/theme";
import type { DrillLibrary } from "@/hooks/training/useDrillLibrary";
import { DraggableCard } from "./DraggableCard";
import { SessionDrillRow } from "./SessionDrillRow";
import { SwapSheet } from "./SwapSheet";

interface DraftDrillsProps {
  library: DrillLibrary;
  request: SessionRequest;
  parts: TimedDrill[];
  onChange(parts: TimedDrill[]): void;
}

/** The place whose middle is nearest to where a card was dropped. */
function placeAfterDrag(heights: number[], from: number, distance: number): number {
  let bottom = 0;
  const middles = heights.map((height) => {
    bottom += height + layout.gap;
    return bottom - height / 2;
  });
  const gaps = middles.map((middle) => Math.abs(middle - (middles[from] ?? 0) - distance));
  return gaps.indexOf(Math.min(...gaps));
}

/** The drills of a session in the making, to swap and reorder. */
export function DraftDrills({ library, request, parts, onChange }: DraftDrillsProps): ReactElement {
  const { t } = useTranslation();
  const heights = useRef(new Map<string, number>());
  const [changing, setChanging] = useState<number>();

  const drop = (from: number, distance: number): void => {
    const to = placeAfterDrag(
      parts.map(({ drill }) => heights.current.get(drill.id) ?? 0),
      from,
      distance,
    );
    if (to !== from) onChange(moveDrill(parts, from, to));
  };

  return (
    <Stack>
      {parts.map(({ drill, minutes }, place) => (
        <DraggableCard
          key={drill.id}
          onMeasured={(height) => heights.current.set(drill.id, height)}
          onDrop={(distance) => drop(place, distance)}
          action={
            <IconButton
              icon="swap-horizontal"
              fill="none"
              color="accent"
              label={t("sessions.generator.change", { title: drill.title })}
              onPress={() => setChanging(place)}
            />
          }
        >
          <SessionDrillRow part={{ drill, minutes, role: drill.role, focus: drill.focus }} focus={request.focus} />
        </DraggableCard>
      ))}
      {changing !== undefined && (
        <SwapSheet
          {...{ library, request, parts }}
          place={changing}
          onClose={(changed) => {
            setChanging(undefined);
            if (changed) onChange(changed);
          }}
        />
      )}
    </Stack>
  );
}
