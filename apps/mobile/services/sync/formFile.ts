import { mediaFiles } from "@/services/mediaFiles";

/** A stored picture as a part of a multipart form. React Native streams it from its file. */
export async function formFile(mediaUri: string): Promise<Blob | undefined> {
  const uri = await mediaFiles.source(mediaUri);
  return uri ? ({ uri, name: "picture", type: "application/octet-stream" } as unknown as Blob) : undefined;
}
