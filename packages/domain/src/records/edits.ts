import type { RecordData, RecordType } from "./registry";

interface EditTarget {
  teamId: string;
  type: RecordType;
  id: string;
}

interface SetEdit extends EditTarget {
  /** Merged onto the stored fields, and creates or revives the record. A field set to `undefined` is cleared. */
  set: Record<string, unknown>;
  /** Written by the app and not by hand, so it loses to a hand edit made elsewhere. */
  generated?: boolean;
  /** Skipped when a live record already has this id. */
  ifAbsent?: boolean;
}

interface RemoveEdit extends EditTarget {
  remove: true;
}

/** The one way to change data. Rules return edits; the local store writes a list of them as one transaction. */
export type Edit = SetEdit | RemoveEdit;

export function setRecord<Type extends RecordType>(
  teamId: string,
  type: Type,
  id: string,
  fields: Partial<RecordData<Type>>,
  options?: Pick<SetEdit, "generated" | "ifAbsent">,
): Edit {
  return { teamId, type, id, set: fields, ...options };
}

export function removeRecord(teamId: string, type: RecordType, id: string): Edit {
  return { teamId, type, id, remove: true };
}

/** What a form changed. Saving only this keeps what others changed while the form was open. */
export function changedFields<Fields extends object>(before: Partial<Fields>, after: Fields): Partial<Fields> {
  const changed = Object.entries(after).filter(
    ([key, value]) => JSON.stringify(value) !== JSON.stringify(before[key as keyof Fields]),
  );
  return Object.fromEntries(changed) as Partial<Fields>;
}
