import { download, toBrowserFile } from "@/services/download.web";
import type { OutgoingFile } from "@/services/files";
import type { SaveOutcome } from "./photoLibrary";

/** A browser cannot reach the photo library, so it downloads the picture. */
export async function saveToPhotos(file: OutgoingFile): Promise<SaveOutcome> {
  download(toBrowserFile(file));
  return "downloaded";
}
