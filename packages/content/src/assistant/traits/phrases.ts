import { fold } from "../fold";

export interface Phrase {
  typed: string;
  folded: string;
  negated: boolean;
  /** It follows a "but", so it may belong in the other field. */
  contrasting: boolean;
}

const SEPARATOR =
  /([,;!?\n•/&+]|(?<!\b(?:no|nr))\.|\s[-–]\s|\b(?:and|und|sowie|but|aber|though|jedoch|sondern|or|oder|nor)\b)/i;
const NEGATION =
  /\b(not|no|never|neither|without|hardly|barely|rarely|lack\w*|cannot|(ca|do|does|is|are|wo|did|has|have)nt|nicht|kein\w*|nie(mals)?|weder|ohne|kaum|selten|wenig|fehl(t|en|ende[mnrs]?))\b/;
/** These hold a negating word and negate nothing. German "fast" means "almost". */
const IDIOMS =
  /\b(not only|not just|nicht nur|ein wenig|without the ball|ohne ball|no (?=time|space|room)|keinen? (?=zeit|platz|raum)|(kaum|nicht) zu (?=stoppen|halten|verteidigen|schlagen|knacken)|cant be|never stops?|fast (?=nie|kein|immer|nur|alle|jede))/g;
const NOTHING_TO_SAY = /^(none|nothing|unknown|keine|nichts|unbekannt|keine ahnung|no idea|they|sie)$/;

export function splitPhrases(text: string): Phrase[] {
  // "Noch" joins two phrases only after "weder".
  const parts = text.replace(/(\bweder\b[^,.;]*?)\bnoch\b/gi, "$1oder").split(SEPARATOR);
  const phrases: Phrase[] = [];
  for (let index = 0; index < parts.length; index += 2) {
    const typed = (parts[index] ?? "").replace(/^[\s*–-]+/, "").trim();
    const folded = fold(typed)
      .replace(/\bno (?=\d)/g, "number ")
      .replace(IDIOMS, "");
    if (!/\p{L}/u.test(typed) || NOTHING_TO_SAY.test(folded)) continue;
    const joint = parts[index - 1] ?? "";
    // "Not fast or strong" denies both.
    const stillNegated = /^(or|oder|nor)$/i.test(joint) && (phrases.at(-1)?.negated ?? false);
    const contrasting = /^(but|aber|though|jedoch)$/i.test(joint);
    phrases.push({ typed, folded, contrasting, negated: stillNegated || NEGATION.test(folded) });
  }
  return phrases;
}
