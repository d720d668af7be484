/** What ends a team's name and must stay with it: "II", "U13", "2", "09". */
const SQUAD_MARK = /^(?:[IVX]{1,4}|U-?\d{1,2}|\d{1,2}|[A-G]\d)$/;
/** "SV", "1. FC", "vs" and "D-" would look lost at the end of a line. */
const LEADS_ON = /^(?:\d\. )?(?:[a-z]{1,2}|T[SU][SVG]|VF[BLR]|\d\.) $|^[a-z]-$/i;
/** A word and what follows it. One of more than 28 characters may break anywhere. */
const WORD = /[^ /\u200b-]{1,28}[ /\u200b-]*|[ /\u200b-]+/gu;

/** The pieces between which a line may break. Joined, they are the text again. */
export function breakablePieces(text: string, keepMarks: boolean): string[] {
  const words = text.match(WORD) ?? [];
  const pieces: string[] = [];
  for (const word of words) {
    const bound = SQUAD_MARK.test(word.trim()) || LEADS_ON.test(pieces.at(-1) ?? "");
    const clings = (keepMarks && bound) || /^(?:[·–×]|\d+’)/.test(word);
    pieces.push(clings && pieces.length ? `${pieces.pop()}${word}` : word);
  }
  return pieces;
}

/** Splits into `count` lines so that the widest is as narrow as it can be. */
export function balanceLines(pieces: string[], widths: number[], count: number): string[] {
  const fill = (limit: number): string[] => {
    const lines: string[] = [];
    let used = Number.POSITIVE_INFINITY;
    pieces.forEach((piece, index) => {
      const width = widths[index] ?? 0;
      const fits = used + width <= limit;
      lines.push(fits ? `${lines.pop()}${piece}` : piece);
      used = fits ? used + width : width;
    });
    return lines;
  };
  let [low, high] = [0, widths.reduce((sum, width) => sum + width, 1)];
  while (high - low > 40) {
    const limit = (low + high) / 2;
    if (fill(limit).length > count) low = limit;
    else high = limit;
  }
  return fill(high).map((line) => line.replace(/ · $/, "").trim());
}
