import { type Edit, recordSchemas } from "@coach/domain";
import type { z } from "zod";
import { i18n } from "@/lib/i18n";
import { localStore } from "@/services/localStore";
import { showToast } from "@/services/toast";
import { store } from "./index";
import { selectCanEdit } from "./selectors";

/** A field that fails its schema would hide its whole record from every screen. */
function isReadable(edit: Edit): boolean {
  if ("remove" in edit) return true;
  const shape: Record<string, z.ZodType> = recordSchemas[edit.type].shape;
  return Object.entries(edit.set).every(([field, value]) => shape[field]?.safeParse(value).success ?? true);
}

/**
 * Writes edits as one transaction, and the store shows them by the time it resolves. On failure it tells the coach and
 * gives false, so that the form stays open. `undoable` is the message of a toast that offers to undo.
 */
export async function save(edits: Edit[], { undoable }: { undoable?: string } = {}): Promise<boolean> {
  if (!edits.every(({ teamId }) => selectCanEdit(store.getState(), teamId))) {
    showToast(i18n.t("common.errors.viewOnly"), { tone: "danger" });
    return false;
  }
  if (!edits.every(isReadable)) {
    showToast(i18n.t("common.errors.invalidRecord"), { tone: "danger" });
    return false;
  }
  try {
    const undo = await localStore().write(edits);
    if (undoable) showToast(undoable, { action: { label: i18n.t("common.undo"), onPress: () => void save(undo) } });
    return true;
  } catch {
    showToast(i18n.t("common.errors.saveFailed"), { tone: "danger" });
    return false;
  }
}
