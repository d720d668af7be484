import { addDays } from "@coach/domain";
import { fullName } from "@coach/domain/squad";
import type { Change, ImportedItem } from "@coach/exchange/model";
import { useTranslation } from "react-i18next";
import { useFormat } from "@/hooks/useFormat";

export interface ImportTexts {
  titleOf(item: ImportedItem): string;
  /** When it is, or for a player what the file says of them. */
  summaryOf(item: ImportedItem): string;
  /** What the file has for it that is left out. */
  warningsOf(item: ImportedItem): string[];
  /** "Time: 10:30 → 12:00" */
  changeOf(change: Change): string;
}

const A_MONDAY = "2024-01-01";
const COLUMN_OF = { day: "date", start: "date", end: "endDate", durationMin: "duration", weekdays: "weekday" } as const;

const joined = (parts: unknown[]): string => parts.filter(Boolean).join(" · ");

export function useImportTexts(): ImportTexts {
  const { t } = useTranslation();
  const format = useFormat();
  const fullDay = (day: string): string => `${format.day(day)} ${day.slice(0, 4)}`;
  const weekdayNames = (weekdays: number[]): string =>
    weekdays.map((weekday) => format.day(addDays(A_MONDAY, weekday - 1), "weekdayShort")).join(", ");
  const span = (start: string, end: string): string =>
    start === end ? fullDay(start) : `${format.day(start, "date")} – ${format.day(end, "date")}`;

  function valueText(field: Change["field"], value: Change["before"]): string {
    if (value === undefined || value === "") return "–";
    if (Array.isArray(value)) return weekdayNames(value);
    const text = String(value);
    if (field === "day" || field === "start" || field === "end") return format.day(text);
    if (field === "birthdate") return format.day(text, "date");
    if (field === "time" || field === "meetTime") return format.time(text);
    if (field === "position") return t(`common.position.${text as "GK"}`);
    return field === "status" || field === "homeAway" ? t(`exchange.value.${text as "home"}`) : text;
  }

  return {
    titleOf(item) {
      if (item.kind === "player") return fullName(item);
      return item.kind === "break" ? item.name : (item.opponent ?? item.title ?? t(`common.eventType.${item.type}`));
    },
    summaryOf(item) {
      if (item.kind === "break") return span(item.start, item.end);
      if (item.kind === "player") {
        const { number, position, birthdate } = item;
        return joined([
          number !== undefined && `#${number}`,
          position && valueText("position", position),
          birthdate && valueText("birthdate", birthdate),
        ]);
      }
      const time = item.time ? format.time(item.time) : t("exchange.preview.noTime");
      if (item.kind === "event") {
        return joined([
          fullDay(item.day),
          time,
          item.scoreFor !== undefined && `${item.scoreFor}:${item.scoreAgainst}`,
        ]);
      }
      const fortnightly = item.everyWeeks === 2 && t("exchange.preview.fortnightly");
      return joined([weekdayNames(item.weekdays), fortnightly, time, span(item.day, item.end)]);
    },
    warningsOf: (item) =>
      ((item.kind === "player" && item.unread) || []).map(({ field, value }) =>
        t("exchange.preview.unread", { column: t(`exchange.column.${field}`), value }),
      ),
    changeOf({ field, before, after, on }) {
      const column = field in COLUMN_OF ? COLUMN_OF[field as keyof typeof COLUMN_OF] : (field as "time");
      const label = field === "everyWeeks" ? t("exchange.preview.weeksApart") : t(`exchange.column.${column}`);
      return `${joined([on && format.day(on), label])}: ${valueText(field, before)} → ${valueText(field, after)}`;
    },
  };
}
