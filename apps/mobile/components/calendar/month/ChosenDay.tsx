import { type Day, type EventType, isWithin, type TeamRecords } from "@coach/domain";
import { activeFocusPeriod, monthGridOf, pausedOn } from "@coach/domain/calendar";
import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { DayExtras } from "@/components/calendar/DayExtras";
import { EventRow } from "@/components/calendar/EventRow";
import { SpanBar } from "@/components/calendar/SpanBar";
import { SectionTitle } from "@/components/ui/SectionTitle";
import { agendaOf } from "@/hooks/calendar/useAgenda";
import { useFormat } from "@/hooks/useFormat";

interface ChosenDayProps {
  day: Day;
  type?: EventType;
  records: TeamRecords;
}

/** Everything on the chosen day, beneath the month. */
export const ChosenDay = memo(function ChosenDay({ day, type, records }: ChosenDayProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { start, end } = monthGridOf(day, format.firstWeekday);
  const { events, birthdays } = agendaOf(records, start, end, type)(day);
  const period = activeFocusPeriod(records, day);
  const breaks = Object.values(records.break).filter((pause) => isWithin(day, pause));
  const paused = pausedOn(records, day);
  return (
    <>
      <SectionTitle
        title={format.day(day, "long")}
        aside={events.length > 0 ? t("calendar.events", { count: events.length }) : t("calendar.emptyDay")}
      />
      {events.map((event) => (
        <EventRow key={event.id} event={event} records={records} neighbours={events} />
      ))}
      {birthdays.length + paused.length > 0 && <DayExtras birthdays={birthdays} paused={paused} records={records} />}
      {period && <SpanBar span={period} day={day} />}
      {breaks.map((pause) => (
        <SpanBar key={pause.id} span={pause} day={day} />
      ))}
    </>
  );
});
