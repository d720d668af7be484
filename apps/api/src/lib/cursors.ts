/** Names one push in a team's log. A restored server draws the same numbers again, but never with the same nonce. */
export interface Receipt {
  seq: number;
  nonce: string;
}

/** `head` is the team's last push when the page was read, and `position` how far the reader has come towards it. */
export interface Cursor {
  role: string;
  position: number;
  head: Receipt;
}

/** What an unreadable text is read as. No log holds it. */
const UNKNOWN: Receipt = { seq: -1, nonce: "" };

export function writeMark({ seq, nonce }: Receipt): string {
  return `${seq}.${nonce}`;
}

export function readMark(text: string): Receipt {
  const [, seq, nonce] = /^(\d{1,15})\.([\w-]+)$/.exec(text) ?? [];
  return nonce ? { seq: Number(seq), nonce } : UNKNOWN;
}

export function writeCursor(role: string, position: number, head: Receipt): string {
  return `${role}.${position}.${writeMark(head)}`;
}

export function readCursor(text: string): Cursor {
  const [, role = "", position = "0", mark = ""] = /^([a-z]+)\.(\d{1,15})\.(.+)$/.exec(text) ?? [];
  const head = readMark(mark);
  return { role, position: Number(position), head: Number(position) > head.seq ? UNKNOWN : head };
}
