import { fromByteArray } from "base64-js";
import { createSignal } from "@/lib/signal";
import { mediaFiles } from "./mediaFiles";

const saved = createSignal<string>();

export const onMediaSaved = saved.listen;

/** Stores a picked or downloaded picture, and tells the views that wait for it. */
export async function saveMedia(mediaUri: string, bytes: Uint8Array): Promise<void> {
  await mediaFiles.write(mediaUri, bytes);
  saved.emit(mediaUri);
}

/** For drawings and documents, which need their pictures inline. The app stores only PNG and JPEG. */
export async function readMediaDataUri(mediaUri: string): Promise<string | undefined> {
  const bytes = await mediaFiles.read(mediaUri);
  return bytes && `data:image/${bytes[0] === 0x89 ? "png" : "jpeg"};base64,${fromByteArray(bytes)}`;
}
