import { safeFileName } from "@/lib/safeFileName";
import type { OutgoingFile } from "@/services/files";
import type { SaveOutcome } from "./photoLibrary";

/** A browser cannot reach the photo library, so it downloads the picture. */
export async function saveToPhotos({ name, mimeType, content }: OutgoingFile): Promise<SaveOutcome> {
  const href = URL.createObjectURL(new Blob([content as BlobPart], { type: mimeType }));
  Object.assign(document.createElement("a"), { href, download: safeFileName(name) }).click();
  setTimeout(() => URL.revokeObjectURL(href), 10_000);
  return "downloaded";
}
