import { File, Paths } from "expo-file-system";
import { safeFileName } from "@/lib/safeFileName";
import type { OutgoingFile } from "@/services/files";

export type SaveOutcome = "saved" | "downloaded" | "refused";

/** Asks only to add pictures, and never to read the coach's. */
export async function saveToPhotos({ name, content }: OutgoingFile): Promise<SaveOutcome> {
  const { Asset, requestPermissionsAsync }: typeof import("expo-media-library") = require("expo-media-library");
  if (!(await requestPermissionsAsync(true, [])).granted) return "refused";
  const file = new File(Paths.cache, safeFileName(name));
  file.create({ overwrite: true });
  file.write(content);
  try {
    await Asset.create(file.uri);
    return "saved";
  } finally {
    file.delete();
  }
}
