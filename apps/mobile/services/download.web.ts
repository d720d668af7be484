import { safeFileName } from "@/lib/safeFileName";
import type { OutgoingFile } from "./files";

export function toBrowserFile({ name, mimeType, content }: OutgoingFile): File {
  return new File([content as BlobPart], safeFileName(name), { type: mimeType });
}

export function download(file: File): void {
  const href = URL.createObjectURL(file);
  Object.assign(document.createElement("a"), { href, download: file.name }).click();
  setTimeout(() => URL.revokeObjectURL(href), 10_000);
}
