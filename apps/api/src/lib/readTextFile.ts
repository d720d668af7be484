import { readFile, stat } from "node:fs/promises";
import { legacyHookDecode } from "@exodus/bytes/encoding-lite.js";
import chardet from "chardet";

/** Reads a file of the operator's, in whatever encoding their editor saved it. */
export async function readTextFile(file: string, maxKilobytes: number): Promise<string> {
  if ((await stat(file)).size > maxKilobytes * 1024) throw new Error(`it is larger than ${maxKilobytes} kB`);
  const bytes = await readFile(file);
  return legacyHookDecode(bytes, chardet.detect(bytes) ?? undefined).normalize();
}
