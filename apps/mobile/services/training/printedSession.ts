import type { Team, TeamRecords } from "@coach/domain";
import { markOf, rosterOf } from "@coach/domain/attendance";
import type { CalendarEvent } from "@coach/domain/calendar";
import { fullName } from "@coach/domain/squad";
import { totalMinutes } from "@coach/domain/training";
import { planToHtml } from "@coach/graphics/pitch";
import type { TFunction } from "i18next";
import type { Format } from "@/lib/format";
import { intervalText, type SessionPart } from "./drillWords";

interface SessionToPrint {
  team: Team;
  records: TeamRecords;
  event: CalendarEvent;
  parts: SessionPart[];
  rules: string;
}

export function sessionHtml(
  { team, records, event, parts, rules }: SessionToPrint,
  t: TFunction,
  format: Format,
): string {
  const focus = records.session[event.id]?.focus;
  const marks = rosterOf(records, event).map((player) => ({ player, state: markOf(records, event.id, player.id) }));
  const present = marks.filter(({ state }) => state === "present").length;
  return planToHtml({
    language: format.language,
    title: `${t("sessions.pdf.title")} · ${format.day(event.day, "date")}`,
    teamName: team.name,
    facts: [
      event.title,
      format.day(event.day, "weekday"),
      event.time && format.time(event.time),
      event.place,
      t("common.minutes", { count: totalMinutes(parts) }),
      focus && t(`common.focus.${focus}`),
    ].flatMap((fact) => fact || []),
    drills: parts.map((part) => ({
      eyebrow: `${t(`drills.role.${part.role}`)} · ${t(`common.focus.${part.focus}`)}`,
      title: part.drill?.title ?? t("sessions.unknownDrill"),
      minutes: t("common.minutes", { count: part.minutes }),
      note: intervalText(t, team, part),
      description: part.drill?.description ?? "",
      diagram: part.drill?.diagram,
    })),
    legend: t("sessions.pdf.legend"),
    rules: { heading: t("sessions.rules"), text: rules },
    attendance: {
      heading: t("sessions.pdf.attendance"),
      // A plan printed before the training would otherwise say that nobody came.
      summary: marks.some(({ state }) => state) ? t("sessions.pdf.present", { present, total: marks.length }) : "",
      rows: marks.map(({ player, state }) => ({
        name: fullName(player),
        present: state === "present",
        state: state && state !== "present" ? t(`common.attendance.${state}`) : undefined,
      })),
    },
  });
}
