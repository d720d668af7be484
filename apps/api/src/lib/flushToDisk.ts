import { open } from "node:fs/promises";

/** Flushes a file, or a folder's list of names. */
export async function flushToDisk(path: string): Promise<void> {
  const file = await open(path, "r");
  try {
    await file.sync();
  } catch (error) {
    // Windows refuses this for folders and for files opened to read.
    if (process.platform !== "win32") throw error;
  } finally {
    await file.close();
  }
}
