import { Directory, File, Paths } from "expo-file-system";

/** The pictures on this device, each under its `/media/<id>` address. */
export interface MediaFiles {
  write(mediaUri: string, bytes: Uint8Array): Promise<void>;
  read(mediaUri: string): Promise<Uint8Array | undefined>;
  /** An address that an image view or an upload can open. It never goes into a record. */
  source(mediaUri: string): Promise<string | undefined>;
  remove(mediaUri: string): Promise<void>;
  list(): Promise<string[]>;
}

const folder = (): Directory => new Directory(Paths.document, "media");
const fileOf = (mediaUri: string): File => new File(folder(), mediaUri.slice("/media/".length));

export const mediaFiles: MediaFiles = {
  async write(mediaUri, bytes) {
    folder().create({ idempotent: true });
    try {
      fileOf(mediaUri).write(bytes);
    } catch (error) {
      // What a full disk left of it would pass for the picture, and never be fetched again.
      await mediaFiles.remove(mediaUri);
      throw error;
    }
  },
  read: async (mediaUri) => (fileOf(mediaUri).exists ? fileOf(mediaUri).bytes() : undefined),
  source: async (mediaUri) => (fileOf(mediaUri).exists ? fileOf(mediaUri).uri : undefined),
  async remove(mediaUri) {
    if (fileOf(mediaUri).exists) fileOf(mediaUri).delete();
  },
  list: async () =>
    folder().exists
      ? folder()
          .list()
          .map(({ name }) => `/media/${name}`)
      : [],
};
