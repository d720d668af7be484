import type { Edit } from "@coach/domain";
import { EXISTENCE, type Fields, fieldsOf, type Row, sameValue } from "./rows";
import { laterStamp, stampAfter } from "./stamps";

export interface Author {
  device: string;
  /** The time, corrected by the offset to the server's. */
  now: string;
}

interface EditedRow {
  row: Row;
  undo: Edit;
}

function nextVersion(edit: Edit, previous: Row | undefined, changed: string[], { device, now }: Author): Row {
  const earliest = stampAfter(previous?.updatedAt);
  // What the app generates takes the earliest stamp that it can, so that a hand edit made elsewhere beats it.
  const updatedAt = "set" in edit && edit.generated ? earliest : laterStamp(now, earliest);
  const own = { ...previous?.own };
  for (const field of changed) own[field] = updatedAt;
  return {
    teamId: edit.teamId,
    type: edit.type,
    id: edit.id,
    updatedAt,
    device,
    seen: previous ? { ...previous.seen, [previous.device]: previous.updatedAt } : {},
    data: previous?.data,
    unsent: "edit",
    ancestors: previous && [...(previous.ancestors ?? []), previous.updatedAt],
    own,
  };
}

/** The version that an edit makes of a row and the edit that undoes it, or nothing if it changes nothing. */
export function editRow(edit: Edit, previous: Row | undefined, author: Author): EditedRow | undefined {
  const target = { teamId: edit.teamId, type: edit.type, id: edit.id };
  const live = previous !== undefined && !previous.deletedAt;
  const before = fieldsOf(previous);

  if ("remove" in edit) {
    if (!live) return undefined;
    const row = nextVersion(edit, previous, [EXISTENCE], author);
    return { row: { ...row, deletedAt: row.updatedAt }, undo: { ...target, set: before } };
  }
  if (live && edit.ifAbsent) return undefined;

  // `ifAbsent` asks for a new record, and so takes nothing over from a deleted one.
  const data: Fields = JSON.parse(JSON.stringify(edit.ifAbsent ? edit.set : { ...before, ...edit.set }));
  const changed = Object.keys({ ...before, ...data }).filter((field) => !sameValue(before[field], data[field]));
  if (live && changed.length === 0) return undefined;
  return {
    row: { ...nextVersion(edit, previous, live ? changed : [EXISTENCE, ...changed], author), data },
    undo: live
      ? { ...target, set: Object.fromEntries(changed.map((field) => [field, before[field]])) }
      : { ...target, remove: true },
  };
}
