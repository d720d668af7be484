import { getDocumentAsync } from "expo-document-picker";
import { Directory, File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { Share } from "react-native";
import { safeFileName } from "@/lib/safeFileName";

export interface PickedFile {
  name: string;
  /** In bytes. Check it before reading. */
  size: number;
  /** Works once. */
  read(): Promise<Uint8Array>;
}

export interface OutgoingFile {
  name: string;
  mimeType: string;
  content: string | Uint8Array;
}

export async function pickFile(): Promise<PickedFile | undefined> {
  const picked = (await getDocumentAsync({ copyToCacheDirectory: true })).assets?.[0];
  if (!picked) return undefined;
  const file = new File(picked.uri);
  // A federation's squad list holds addresses and pass numbers, which the app must not keep.
  return { name: picked.name, size: file.size, read: () => file.bytes().finally(() => discardCopy(picked.uri)) };
}

/** Erases a copy that a picker or an image tool left in the cache. */
export function discardCopy(uri: string): void {
  try {
    new File(uri).delete();
  } catch {
    // The system clears its cache in the end.
  }
}

const sharedCopies = (): Directory => new Directory(Paths.cache, "shared");
/** The receiving app may read its file long after the sheet has closed. */
const COPY_KEPT_MS = 86_400_000;

/** Opens the share sheet. A browser that has none downloads the file. */
export async function shareFile({ name, mimeType, content }: OutgoingFile): Promise<void> {
  const file = new File(sharedCopies(), safeFileName(name));
  file.create({ overwrite: true, intermediates: true });
  file.write(content);
  await shareAsync(file.uri, { mimeType });
}

/** A backup or a squad list would otherwise outlast its team on this phone. */
export function eraseSharedCopies(): void {
  try {
    for (const copy of sharedCopies().list()) {
      if (copy instanceof File && Date.now() - (copy.lastModified ?? 0) > COPY_KEPT_MS) copy.delete();
    }
  } catch {
    // Nothing has been shared yet, or the next start tries again.
  }
}

/** Opens the share sheet. A browser that has none copies the text, and says so. */
export async function shareText(message: string): Promise<void> {
  await Share.share({ message });
}
