import { ADVICE_LIMITS } from "@coach/domain/api";
import { fold } from "../fold";
import { splitPhrases } from "../traits/phrases";
import { statedVerdict, type Verdict } from "../traits/verdict";

/** Three lines or more, since "2-1" in a note is a score. */
const FORMATION = /\b[1-5](-[1-5]){2,4}\b/;
/** Not the full stop in "Nr. 9" or "in der 2. Halbzeit". */
const SENTENCE_END = /[\n!?]|(?<!\b(?:no|nr|(?:der|die|den|beim?) \d+))\.(?!\d)/i;
const CLAUSE_END = /[,;•]|\s[-–]\s|\b(?:but|aber|jedoch)\b/i;
const LABEL = /^\W*(?:(strengths?|st(?:ä|ae)rken?)|weakness(?:es)?|schw(?:ä|ae)chen?)\s*:(.*)/i;
const ABOUT_US = /\b(we|our|us|wir|uns|unser\w*)\b/;

type Finding = [Verdict, string];

function findingsIn(sentence: string): Finding[] {
  const [, strong, listed] = LABEL.exec(sentence) ?? [];
  if (listed !== undefined) return [[strong ? "strong" : "weak", listed]];
  return sentence.split(CLAUSE_END).flatMap((clause) => {
    if (ABOUT_US.test(fold(clause))) return [];
    const judged = splitPhrases(clause).flatMap((phrase): Finding[] => {
      const verdict = statedVerdict(phrase);
      return verdict ? [[verdict, phrase.typed]] : [];
    });
    const [verdict, opposite] = new Set(judged.map(([each]) => each));
    // A clause of one mind stays whole, since "and is slow" alone no longer says who is.
    return verdict && !opposite ? [[verdict, clause]] : judged;
  });
}

/** What a coach's free notes on an opponent say in so many words. A remark that neither praises nor faults stays out. */
export function readNotes(notes: string): Record<"formation" | "strengths" | "weaknesses", string> {
  const findings = notes.normalize("NFC").split(SENTENCE_END).flatMap(findingsIn);
  function list(verdict: Verdict, limit: number): string {
    const remarks = [...new Set(findings.flatMap(([each, text]) => (each === verdict && text.trim()) || []))];
    return remarks.reduce((listed, remark) => {
      const longer = listed ? `${listed}, ${remark}` : remark;
      return longer.length <= limit ? longer : listed;
    }, "");
  }
  return {
    formation: FORMATION.exec(notes)?.[0] ?? "",
    strengths: list("strong", ADVICE_LIMITS.strengths),
    weaknesses: list("weak", ADVICE_LIMITS.weaknesses),
  };
}
