import { mentionedMediaIds } from "@coach/domain/api";
import {
  type Backup,
  BackupError,
  exportRecords,
  importRecords,
  MAX_BACKUP_BYTES,
  readBackupFile,
  writeBackupFile,
} from "@coach/sync";
import { toByteArray } from "base64-js";
import { type PickedFile, shareFile } from "@/services/files";
import { localStore } from "@/services/localStore";
import { readMediaDataUri, saveMedia } from "@/services/media";
import { mediaFiles } from "@/services/mediaFiles";
import { store } from "@/store";
import { selectTeams, selectToday } from "@/store/selectors";
import { settingsChanged, settingsSchema } from "@/store/slices/settings";

export async function exportBackup(): Promise<void> {
  const { settings } = store.getState();
  const teams = await exportRecords(localStore());
  const media: Backup["media"] = {};
  for (const mediaId of mentionedMediaIds(JSON.stringify([teams, settings]))) {
    const picture = await readMediaDataUri(`/media/${mediaId}`);
    if (picture) media[mediaId] = picture;
  }
  await shareFile({
    name: `coaching-planner-backup-${selectToday(store.getState())}.json`,
    mimeType: "application/json",
    content: writeBackupFile({ exportedAt: new Date().toISOString(), teams, media, settings }),
  });
}

export async function openBackup(file: PickedFile): Promise<Backup> {
  if (file.size > MAX_BACKUP_BYTES) throw new BackupError("tooLarge");
  return readBackupFile(new TextDecoder().decode(await file.read()));
}

/** Gives whether it brought anything new. Pictures go first: without their records they are erased at the next start. */
export async function importBackup({ teams, media, settings }: Backup): Promise<boolean> {
  const isNewDevice = selectTeams(store.getState()).length === 0;
  const stored = new Set(await mediaFiles.list());
  const pictures = Object.entries(media).filter(([mediaId]) => !stored.has(`/media/${mediaId}`));
  for (const [mediaId, dataUri] of pictures) {
    await saveMedia(`/media/${mediaId}`, toByteArray(dataUri.slice(dataUri.indexOf(",") + 1)));
  }
  const changed = await importRecords(localStore(), teams);
  // A device in use keeps its settings, and gains only what it has no choice for yet, such as bookmarks.
  const restored = settingsSchema.parse(settings);
  const preferences = { ...restored.preferences, ...store.getState().settings.preferences };
  store.dispatch(settingsChanged({ ...(isNewDevice && restored), preferences }));
  return changed + pictures.length > 0;
}
