import { createStore, del, get, keys, set } from "idb-keyval";
import type { MediaFiles } from "./mediaFiles";

const pictures = createStore("coaching-planner-media", "pictures");
const objectUrls = new Map<string, string>();

export const mediaFiles: MediaFiles = {
  write: (mediaUri, bytes) => set(mediaUri, bytes, pictures),
  read: (mediaUri) => get(mediaUri, pictures),
  async source(mediaUri) {
    const bytes = objectUrls.has(mediaUri) ? undefined : await get<Uint8Array<ArrayBuffer>>(mediaUri, pictures);
    if (bytes) objectUrls.set(mediaUri, URL.createObjectURL(new Blob([bytes])));
    return objectUrls.get(mediaUri);
  },
  async remove(mediaUri) {
    URL.revokeObjectURL(objectUrls.get(mediaUri) ?? "");
    objectUrls.delete(mediaUri);
    await del(mediaUri, pictures);
  },
  list: () => keys<string>(pictures),
};
