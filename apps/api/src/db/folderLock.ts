import { closeSync, mkdirSync, openSync } from "node:fs";
import { join } from "node:path";
import { messageOf, OperatorError } from "../lib/errors";

function openLockFile(folder: string): number {
  try {
    mkdirSync(folder, { recursive: true, mode: 0o700 });
    return openSync(join(folder, "lock"), "a+");
  } catch (error) {
    throw new OperatorError(`DATA_DIR cannot be used: ${messageOf(error)}`);
  }
}

/** The kernel holds this lock, so it ends with the process, however that ends. Gives the function that frees it. */
export async function lockFolder(folder: string): Promise<() => void> {
  // A native module, loaded late so that a server on PostgreSQL runs where it has no build.
  const { tryLock } = await import("fs-native-extensions");
  const descriptor = openLockFile(folder);
  if (tryLock(descriptor)) return () => closeSync(descriptor);
  closeSync(descriptor);
  throw new OperatorError(`${folder} is in use by another process. Stop that server first.`);
}
