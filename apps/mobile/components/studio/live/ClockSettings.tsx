import type { CalendarEvent } from "@coach/domain/calendar";
import { changeLiveMatch, halfOf, matchState, minuteAt, setClock } from "@coach/domain/match";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Stepper } from "@/components/ui/Stepper";
import { useSource } from "@/hooks/studio/useSource";
import { useTeam } from "@/hooks/useTeam";
import { changeMatch } from "@/services/studio/changeMatch";
import { clockText } from "./phase";

const MOST_ADDED_MINUTES = 30;

/** The length of a half, and while one is played its minute. */
export function ClockSettings({ event }: { event: CalendarEvent }): ReactElement {
  const { t } = useTranslation();
  const { team, records, instant } = useSource(useTeam());
  const half = halfOf(records, event);
  return (
    <>
      {half && (
        <Stepper
          label={t("lineup.live.minute")}
          hint={t("lineup.live.clockHint")}
          min={half.first}
          max={half.last + MOST_ADDED_MINUTES}
          value={minuteAt(records, event, instant) ?? half.first}
          describe={(minute) => clockText(half, minute)}
          onChange={(minute) => changeMatch(team.id, (current) => setClock(current, event, minute, Date.now()))}
        />
      )}
      <Stepper
        label={t("lineup.live.halfLength")}
        min={5}
        max={60}
        step={5}
        value={matchState(records, event).halfMinutes}
        describe={(count) => t("common.minutes", { count })}
        onChange={(halfMinutes) => changeMatch(team.id, (current) => changeLiveMatch(current, event, { halfMinutes }))}
      />
    </>
  );
}
