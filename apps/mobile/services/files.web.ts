import { setStringAsync } from "expo-clipboard";
import { getDocumentAsync } from "expo-document-picker";
import { i18n } from "@/lib/i18n";
import { download, toBrowserFile } from "./download.web";
import type { OutgoingFile, PickedFile } from "./files";
import { showToast } from "./toast";

export async function pickFile(): Promise<PickedFile | undefined> {
  const file = (await getDocumentAsync({ base64: false })).assets?.[0]?.file;
  return file && { name: file.name, size: file.size, read: async () => new Uint8Array(await file.arrayBuffer()) };
}

export function discardCopy(uri: string): void {
  URL.revokeObjectURL(uri);
}

/** False where the browser has no share sheet for this. Closing the sheet counts as handled. */
async function offerToShare(data: ShareData): Promise<boolean> {
  if (!navigator.canShare?.(data)) return false;
  try {
    await navigator.share(data);
    return true;
  } catch (error) {
    return error instanceof DOMException && error.name === "AbortError";
  }
}

export async function shareFile(outgoing: OutgoingFile): Promise<void> {
  const file = toBrowserFile(outgoing);
  if (!(await offerToShare({ files: [file] }))) download(file);
}

/** A browser keeps no copy. */
export function eraseSharedCopies(): void {}

export async function shareText(text: string): Promise<void> {
  if (await offerToShare({ text })) return;
  await setStringAsync(text);
  showToast(i18n.t("common.copied"));
}
