import type { TeamRecords } from "@coach/domain";
import { attendanceRate, isDone } from "@coach/domain/attendance";
import { type CalendarEvent, type FocusPeriod, focusMinutes } from "@coach/domain/calendar";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { MinutesBar } from "@/components/calendar/season/MinutesBar";
import { Card } from "@/components/ui/Card";
import { Row } from "@/components/ui/Row";
import { Text } from "@/components/ui/Text";
import { useToday } from "@/hooks/useClock";
import { useFormat } from "@/hooks/useFormat";
import { WholeTrainingsNote } from "./season/WholeTrainingsNote";

interface PeriodFiguresProps {
  period: FocusPeriod;
  trainings: CalendarEvent[];
  records: TeamRecords;
}

/** How a focus period is going: trainings done, attendance, and minutes on its focus. */
export function PeriodFigures({ period: { focus }, trainings, records }: PeriodFiguresProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const held = trainings.filter(({ status }) => status !== "cancelled");
  const done = held.filter((training) => isDone(training, records, today));
  const minutes = focusMinutes(records, held, (training) => done.includes(training))[focus];
  const tiles = [
    [t("calendar.focus.trainingsDone"), t("calendar.focus.doneOf", { done: done.length, total: held.length })],
    [t("calendar.focus.attendance"), format.percent(attendanceRate(records, done))],
  ];
  return (
    <>
      <Row align="stretch">
        {tiles.map(([label, figure]) => (
          <Card key={label} grow style={{ gap: 2 }}>
            <Text variant="stat">{figure}</Text>
            <Text variant="small" color="secondary">
              {label}
            </Text>
          </Card>
        ))}
      </Row>
      <Card>
        <MinutesBar
          focus={focus}
          label={t("calendar.focus.minutes")}
          minutes={minutes}
          scale={Math.max(minutes.planned, minutes.trained)}
        />
        <WholeTrainingsNote />
      </Card>
    </>
  );
}
