/** Letters and digits without the look-alikes 0/O and 1/I/L. */
export const SYNC_ID_ALPHABET = "23456789ABCDEFGHJKMNPQRSTUVWXYZ";
export const SYNC_ID_LENGTH = 8;

/** Typing ignores case, spaces and dashes of any kind. */
export function normalizeSyncId(typed: string): string {
  return typed.replace(/[\s\u2010-\u2015\u2212-]/g, "").toUpperCase();
}

export function isSyncId(normalized: string): boolean {
  return normalized.length === SYNC_ID_LENGTH && [...normalized].every((sign) => SYNC_ID_ALPHABET.includes(sign));
}
