/** Initials that no club wants on a shield. */
const UNFORTUNATE = /^(?:SS|SA|NS|HJ|KZ|HH|AH|NO|WC|KKK|NSU|NPD|ASS|SEX|FAG|FUC|FUK|CUM|TIT|NIG|NEG|POO|WTF|DIE)$/i;
/** Letters and digits of any script, by ranges: Unicode classes are slow to compile. */
const WORD = /[0-9A-Za-z\u00c0-\u1fff\u3040-\ud7ff]+/g;

function isCapital(character = ""): boolean {
  return character !== character.toLowerCase();
}

/** "FC", "SpVgg", "von", years and squad marks say nothing about which club it is. */
function isTelling(word: string): boolean {
  const [first = "", ...rest] = word;
  const abbreviation = word.length <= 5 && rest.some(isCapital);
  return rest.length > 0 && first === first.toUpperCase() && !abbreviation && !/\d/.test(word);
}

/** What stands on the shield of a club without a crest: the initials of the words that name its place. */
export function monogramOf({ name, shortName }: { name: string; shortName?: string }): string {
  if (shortName && /^\S{2,4}$/.test(shortName)) return shortName.toUpperCase();
  const words = name.normalize("NFC").replaceAll("\u00ad", "").match(WORD) ?? [];
  const telling = words.filter(isTelling);
  const chosen = telling.length ? telling : words;
  const letters = chosen.length === 1 ? [...(chosen[0] ?? "")] : chosen.map((word) => [...word][0]);
  const monogram = letters.slice(0, 3).join("");
  return (UNFORTUNATE.test(monogram) ? (letters[0] ?? "") : monogram).toUpperCase();
}
