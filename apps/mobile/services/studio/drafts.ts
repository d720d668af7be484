// What the coach has changed on graphics. It outlives the editor, so that leaving or changing team loses nothing.
import type { TextEdits } from "@coach/graphics";
import { createSignal } from "@/lib/signal";
import { localStore } from "@/services/localStore";
import { holdUnload } from "@/services/page";
import { type Crop, WHOLE_PHOTO } from "./photos";

export interface Changes {
  edits?: TextEdits;
  caption?: string;
  /** The state of affairs that `edits` and `caption` were typed for. */
  typedFor?: string;
  /** Null takes away a player's own portrait. */
  photoUri?: string | null;
  crop: Crop;
  page: number;
  withScore?: boolean;
  /** The coach goes on without the parents' consent, and so without photo and surname. */
  anonymous?: boolean;
  published?: boolean;
}

const UNCHANGED: Changes = { crop: WHOLE_PHOTO, page: 0 };

const drafts = new Map<string, Changes>();
const changed = createSignal<void>();
let releasePage: (() => void) | undefined;

export const onDraftChanged = changed.listen;

function announce(): void {
  const unposted = [...drafts.values()].some(
    ({ edits, caption, photoUri, published }) => (edits || caption || photoUri) && !published,
  );
  if (unposted) releasePage ??= holdUnload();
  else {
    releasePage?.();
    releasePage = undefined;
  }
  changed.emit();
}

/** A key begins with the id of the team, or `PERSONAL` for the club. */
export function draftChanges(key: string): Changes {
  return drafts.get(key) ?? UNCHANGED;
}

export function changeDraft(key: string, changes: Partial<Changes>): void {
  drafts.set(key, { ...draftChanges(key), ...changes });
  announce();
}

/** A team that leaves this device takes its drafts along. */
export function forgetDraftsWithTeams(): () => void {
  return localStore().subscribe(({ forgottenTeamId }) => {
    if (!forgottenTeamId) return;
    for (const key of drafts.keys()) if (key.startsWith(forgottenTeamId)) drafts.delete(key);
    announce();
  });
}
