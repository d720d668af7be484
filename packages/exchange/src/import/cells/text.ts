/** Longer text is cut, which also bounds the work of every pattern that reads it. */
const LONGEST_TEXT = 300;
const UNUSUAL = /[^ -~]| {2}/;
const INVISIBLE = /[\u00ad\u200b\u200c\u200e\u200f\u202a-\u202e\u2060\ufeff]|\p{Cs}/gu;
const SPELLED_OUT: Record<string, string> = { ä: "ae", ö: "oe", ü: "ue", ß: "ss" };

/** One line, with no invisible characters and single spaces. */
export function cleanText(raw: string): string {
  const text = raw.trim().slice(0, LONGEST_TEXT);
  if (!UNUSUAL.test(text)) return text.trimEnd();
  return text
    .replace(INVISIBLE, "")
    .normalize("NFC")
    .replace(/[\s\p{Cc}]+/gu, " ")
    .trim();
}

/** For comparing: lower case, umlauts spelled out, accents dropped. */
export function fold(text: string): string {
  const lower = text.toLowerCase();
  if (!UNUSUAL.test(lower)) return lower;
  return lower
    .replace(/[äöüß]/g, (letter) => SPELLED_OUT[letter] ?? letter)
    .normalize("NFD")
    .replace(/[\u0300-\u036f]/g, "");
}

/** What people type into a cell that has no value yet. */
export function isPlaceholder(text: string): boolean {
  return /^([-–—?./:_ ]*|t\.?b\.?[acd]\.?|n\/?a|#n\/a|#nv|null|none|unknown|unbekannt|offen|k\. ?a\.|n\. ?n\.)$/i.test(
    text,
  );
}

/** Remembers results, since a table repeats the same few names, dates and times. */
export function remembering<Result>(read: (text: string) => Result): (text: string) => Result {
  const known = new Map<string, Result>();
  return (text) => {
    if (!known.has(text)) known.set(text, read(text));
    return known.get(text) as Result;
  };
}
