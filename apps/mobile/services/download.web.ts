import { safeFileName } from "@/lib/safeFileName";
import type { OutgoingFile } from "./files";

export function download({ name, mimeType, content }: OutgoingFile): void {
  const href = URL.createObjectURL(new Blob([content as BlobPart], { type: mimeType }));
  Object.assign(document.createElement("a"), { href, download: safeFileName(name) }).click();
  setTimeout(() => URL.revokeObjectURL(href), 10_000);
}
