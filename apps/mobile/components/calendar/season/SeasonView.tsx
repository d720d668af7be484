import { eventsBetween, isFixture, rangesOverlap } from "@coach/domain/calendar";
import { type ReactElement, useDeferredValue, useMemo } from "react";
import { Swipeable } from "@/components/calendar/Swipeable";
import type { CalendarViewProps } from "@/components/calendar/viewProps";
import { useLateAttendance } from "@/hooks/calendar/useLateAttendance";
import { seasonAround } from "@/services/calendar/seasonAround";
import { SeasonChart } from "./SeasonChart";
import { SeasonDetails } from "./SeasonDetails";

export function SeasonView({ records, day, onChoose, onTurn }: CalendarViewProps): ReactElement {
  const { start, end } = seasonAround(records, day);
  useLateAttendance({ start, end });
  const shown = useMemo(() => {
    const season = { start, end };
    return {
      season,
      periods: Object.values(records.focusPeriod).filter((period) => rangesOverlap(period, season)),
      breaks: Object.values(records.break).filter((pause) => rangesOverlap(pause, season)),
      matches: eventsBetween(records, season).filter(isFixture),
      records,
    };
  }, [records, start, end]);
  // The chart fills the screen, so what lies beneath it can follow.
  const details = useDeferredValue(shown, null);
  const { records: _records, ...chart } = shown;
  return (
    <>
      <Swipeable onTurn={onTurn}>
        <SeasonChart {...chart} onOpen={onChoose} />
      </Swipeable>
      {details && <SeasonDetails {...details} />}
    </>
  );
}
