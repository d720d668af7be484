import type { Team } from "@coach/domain";
import type { CalendarEvent } from "@coach/domain/calendar";
import type { CsvLabels } from "@coach/exchange/csv";
import { writeCalendar } from "@coach/exchange/icalendar";
import { i18n } from "@/lib/i18n";
import { type OutgoingFile, shareFile } from "@/services/files";
import { showToast } from "@/services/toast";
import { store } from "@/store";
import { selectFormat } from "@/store/slices/settings";

/** Files take the plain tone, whatever the app speaks. */
export function fileLabels(): CsvLabels & { values: { meet: string } } {
  const { language } = selectFormat(store.getState());
  const t = i18n.getFixedT(language);
  return {
    language,
    headings: t("exchange.column", { returnObjects: true }),
    values: t("exchange.value", { returnObjects: true }),
  };
}

async function share(file: OutgoingFile): Promise<void> {
  try {
    await shareFile(file);
  } catch {
    showToast(i18n.t("exchange.export.failed"), { tone: "danger" });
  }
}

export function shareCalendar(name: string, team: Team, events: CalendarEvent[]): Promise<void> {
  const content = writeCalendar({ team, events, labels: fileLabels().values, now: Date.now() });
  return share({ name: `${name}.ics`, mimeType: "text/calendar", content });
}

export function shareCsv(name: string, content: string): Promise<void> {
  return share({ name: `${name}.csv`, mimeType: "text/csv", content });
}
