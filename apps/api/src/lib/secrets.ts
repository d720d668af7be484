import { createHash, randomBytes, randomInt } from "node:crypto";
import { SYNC_ID_ALPHABET, SYNC_ID_LENGTH } from "@coach/domain/api";

export function randomToken(bytes: number): string {
  return randomBytes(bytes).toString("base64url");
}

export function randomSyncId(): string {
  return Array.from({ length: SYNC_ID_LENGTH }, () => SYNC_ID_ALPHABET[randomInt(SYNC_ID_ALPHABET.length)]).join("");
}

export function sha256(text: string): string {
  return createHash("sha256").update(text).digest("base64url");
}
