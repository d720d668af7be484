const SPELT_OUT: Record<string, string> = { ä: "ae", ö: "oe", ü: "ue", ß: "ss" };

/** Lower case, with umlauts spelt out, no apostrophes, and one space for all other signs. */
export function fold(text: string): string {
  return text
    .normalize("NFKC")
    .toLowerCase()
    .replace(/[äöüß]/g, (letter) => SPELT_OUT[letter] ?? letter)
    .replace(/['’´`]/g, "")
    .replace(/[^a-z\d]+/g, " ")
    .trim();
}
