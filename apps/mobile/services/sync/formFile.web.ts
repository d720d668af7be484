import { mediaFiles } from "@/services/mediaFiles";

export async function formFile(mediaUri: string): Promise<Blob | undefined> {
  const bytes = await mediaFiles.read(mediaUri);
  return bytes && new Blob([bytes as BlobPart]);
}
