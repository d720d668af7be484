import { mentionedMediaIds } from "@coach/domain/api";
import { neededMediaIds } from "@coach/sync";
import { localStore } from "@/services/localStore";
import { onMediaSaved } from "@/services/media";
import { mediaFiles } from "@/services/mediaFiles";
import { store } from "@/store";
import { dropUploads } from "./uploads";

/** Picked since the app started, and so perhaps in a form that has not been saved yet. */
const picked = new Set<string>();

export function releasePicture(mediaUri: string): void {
  picked.delete(mediaUri);
}

async function eraseUnusedPictures(options: { undoable: boolean }): Promise<void> {
  const stored = await mediaFiles.list();
  if (stored.length === 0) return;
  const needed = await neededMediaIds(localStore(), options);
  for (const mediaId of mentionedMediaIds(JSON.stringify(store.getState().settings))) needed.add(mediaId);
  const unused = mentionedMediaIds(stored.filter((uri) => !picked.has(uri)).join(" ")).filter((id) => !needed.has(id));
  for (const mediaId of unused) await mediaFiles.remove(`/media/${mediaId}`);
  if (unused.length > 0) await dropUploads(unused);
}

/** Erases pictures that nothing mentions: now, when no undo is on offer, and whenever a team leaves this device. */
export function startErasingPictures(): void {
  // What a failed run leaves behind, the next one finds.
  const erase = (undoable: boolean): void => void eraseUnusedPictures({ undoable }).catch(() => undefined);
  onMediaSaved((mediaUri) => picked.add(mediaUri));
  localStore().subscribe(({ forgottenTeamId }) => forgottenTeamId && erase(true));
  erase(false);
}
