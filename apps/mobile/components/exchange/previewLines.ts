import type { CalendarEvent } from "@coach/domain/calendar";
import type { Plan, PlanRow, SkippedRow } from "@coach/exchange/model";

export type SectionName = "changed" | "new" | "deleted" | "missing" | "played" | "unread" | "unchanged" | "skipped";

type Entry =
  { kind: "row"; row: PlanRow } | { kind: "missing"; event: CalendarEvent } | { kind: "skipped"; row: SkippedRow };

export type PreviewLine = { key: string } & (
  | Entry
  | { kind: "section"; name: SectionName; count: number; rows: PlanRow[] }
);

/** Leaving these out is what the coach wants. Any other skipped row is a fault that they should see. */
const EXPECTED_SKIPS = new Set<SkippedRow["reason"]>(["otherTeams", "otherAgeClass", "bye", "duplicate", "notAPlayer"]);

export function isUnread({ reason }: SkippedRow): boolean {
  return !EXPECTED_SKIPS.has(reason);
}

/** The preview as one flat list, with what needs the coach's eye first. */
export function previewLines(
  { rows, missing }: Plan,
  skipped: SkippedRow[],
  isOpen: (name: SectionName) => boolean,
): PreviewLine[] {
  const sectionOf = ({ item, state, note }: PlanRow): SectionName => {
    if (state === "unchanged" && item.kind === "player" && item.unread) return "unread";
    return state === "changed" ? state : (note ?? state);
  };
  const planned = (name: SectionName): Entry[] =>
    rows.filter((row) => sectionOf(row) === name).map((row) => ({ kind: "row", row }));
  const leftOut = (unread: boolean): Entry[] =>
    skipped.filter((row) => isUnread(row) === unread).map((row) => ({ kind: "skipped", row }));
  const sections: [SectionName, Entry[]][] = [
    ["changed", planned("changed")],
    ["missing", missing.map((event) => ({ kind: "missing", event }))],
    ["played", planned("played")],
    ["unread", [...leftOut(true), ...planned("unread")]],
    ["new", planned("new")],
    ["deleted", planned("deleted")],
    ["unchanged", planned("unchanged")],
    ["skipped", leftOut(false)],
  ];
  return sections.flatMap(([name, entries]): PreviewLine[] => {
    if (entries.length === 0) return [];
    const tickable = entries.flatMap((entry) =>
      entry.kind === "row" && entry.row.state !== "unchanged" ? entry.row : [],
    );
    const shown = isOpen(name) ? entries.map((entry, index) => ({ ...entry, key: `${name}.${index}` })) : [];
    return [{ kind: "section", key: name, name, count: entries.length, rows: tickable }, ...shown];
  });
}
