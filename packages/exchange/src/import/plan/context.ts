import type { Day, Edit, Team, TeamRecords } from "@coach/domain";
import type { Change, ChangedField, ImportedItem, PlanRow } from "../../model";

export interface PlanContext {
  team: Pick<Team, "id" | "seasonStart">;
  /** Every season that the file touches. */
  records: TeamRecords;
  deletedIds: ReadonlySet<string>;
  /** Deleted events whose facts the device still has. One typed by hand is known again only by these. */
  deletedEvents?: TeamRecords["event"];
  today: Day;
}

/** The year in which a day's season starts. */
export function seasonOf(day: Day, { team }: PlanContext): number {
  return Number(day.slice(0, 4)) - Number(day.slice(5) < team.seasonStart.slice(5));
}

function fnv1a(text: string, basis: number): string {
  let hash = basis;
  for (let at = 0; at < text.length; at += 1) hash = Math.imul(hash ^ text.charCodeAt(at), 16_777_619);
  return (hash >>> 0).toString(36).padStart(7, "0");
}

/**
 * Ids come from what a record is, not from the file's key, which some apps change with every export. Two coaches who
 * import apart thus write the same records, and a deleted one is known again although its data is gone.
 */
export function derivedId(identity: unknown[]): string {
  const text = JSON.stringify(identity);
  return `import-${fnv1a(text, 0x811c9dc5)}${fnv1a([...text].reverse().join(""), 0x811c9dc5)}`;
}

/** Gives each identity the first of its numbered ids that no record has. */
export function idMaker(live: object): (identity: unknown[]) => string {
  const next = new Map<string, number>();
  return (identity) => {
    const stem = derivedId(identity);
    let number = next.get(stem) ?? 1;
    while (Object.hasOwn(live, `${stem}-${number}`)) number += 1;
    next.set(stem, number + 1);
    return `${stem}-${number}`;
  };
}

/** A file that is silent on a field leaves it as it is. */
export function changesIn<Name extends ChangedField>(
  fields: readonly Name[],
  before: Partial<Record<Name, Change["before"]>>,
  after: Partial<Record<Name, Change["after"]>>,
): Change[] {
  return fields
    .filter((field) => after[field] !== undefined && String(after[field]) !== String(before[field]))
    .map((field) => ({ field, before: before[field], after: after[field] }));
}

export function newValues(changes: Change[]): Record<string, Change["after"]> {
  return Object.fromEntries(changes.map(({ field, after }) => [field, after]));
}

export function newRow(item: ImportedItem, id: string, edits: Edit[], { deletedIds }: PlanContext): PlanRow {
  return { item, state: "new", changes: [], note: deletedIds.has(id) ? "deleted" : undefined, edits };
}

export function knownRow(item: ImportedItem, changes: Change[], edits: Edit[]): PlanRow {
  return changes.length > 0
    ? { item, state: "changed", changes, edits }
    : { item, state: "unchanged", changes, edits: [] };
}

/** Loses to a hand edit made on another device, and never overwrites a record that has arrived since the preview. */
export const AS_NEW = { generated: true, ifAbsent: true };
