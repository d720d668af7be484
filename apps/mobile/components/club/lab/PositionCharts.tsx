import { SKILLS } from "@coach/domain";
import type { LabFigures, PositionFigures } from "@coach/domain/lab";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Note } from "@/components/club/Note";
import { SectionTitle } from "@/components/ui/SectionTitle";
import { useFormat } from "@/hooks/useFormat";
import { Heatmap } from "./Heatmap";

export function PositionCharts({ days, positions }: LabFigures): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const placed = positions.some(({ players }) => players > 0);
  const trainings = days.map((day, index) => ({
    label: format.day(day, "dayMonth"),
    read: ({ latest }: PositionFigures) => latest[index],
  }));
  const skills = SKILLS.map((skill, index) => ({
    label: t(`squad.skills.${skill}`),
    read: (figures: PositionFigures) => figures.skills[index],
  }));
  return (
    <>
      <SectionTitle title={t("lab.attendance")} />
      {placed && days.length > 0 ? (
        <Heatmap
          testID="attendance-heatmap"
          rows={[{ label: t("lab.season"), read: ({ attendance }) => attendance }, ...trainings.reverse()]}
          positions={positions}
          scale={[0, 1]}
          describe={format.percent}
          legend={t("lab.attendanceLegend")}
        />
      ) : (
        <Note text={t(days.length > 0 ? "lab.noPositions" : "lab.noAttendance")} />
      )}
      <SectionTitle title={t("lab.ratings")} />
      {placed ? (
        <Heatmap
          testID="ratings-heatmap"
          rows={[{ label: t("lab.overall"), read: ({ rating }) => rating }, ...skills]}
          positions={positions}
          scale={[1, 5]}
          describe={(value) => format.number(Math.round(value * 10) / 10)}
          legend={t("lab.ratingsLegend")}
        />
      ) : (
        <Note text={t("lab.noPositions")} />
      )}
    </>
  );
}
