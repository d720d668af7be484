import type { Phrase } from "./phrases";

export type Verdict = "strong" | "weak";

const BAD =
  /\b(weak|poor|bad|shaky|sloppy|slow|sluggish|small|soft|unfit|tir(e|ing)|fade|struggl|problem|trouble|vulnerab|conced|mistake|error|lose|nervous|panic|wasteful|gaps?\b|giv(e|es|ing) up|(dis|un)organi|(in|un)disciplin|inexperienc|schlecht|langsam|lahm|behaebig|klein|muede|unsicher|nervoes|hektisch|fehler|luecke|verlier|kassier|gegentor|ungeordnet|unorganis|undiszipl|unerfahren|(geben|gibt) (\w+ )?auf\b)|schwach|schwaeche|anfaellig|lauffaul/;
/** In a strength, "slow build-up" and "concede few" are no complaint. */
const BAD_ONLY_IN_LOOKS =
  /\b(slow build|langsame[mnr]? \w*aufbau|few|wenige|small|klein|exploit|punish|force|bestraf|erzwing|nutzen)/;
const GOOD =
  /\b(good|great|strong|excellent|dangerous|fast|quick|tall|fit|solid|gut|schnell|gross|sicher|robust)|stark|gefaehrlich/;
/** In a weakness, these introduce what troubles them: "against fast wingers". */
const WHAT_THEY_FACE = /\b(against|with|like|handle|cope|defend|gegen|mit|moegen|verteidigen)\b/;

/**
 * Whether a phrase names a strength or a weakness. The field that it was typed in decides, unless its words say
 * otherwise. It gives nothing where a negation leaves both readings open.
 */
export function verdictOn({ folded, negated, contrasting }: Phrase, field: Verdict): Verdict | undefined {
  const bad = BAD.test(folded);
  if (negated) {
    if (!bad) return "weak";
    // As a weakness, "not slow" is none, and "no cover for slow defenders" is one.
    return field === "strong" || contrasting ? "strong" : undefined;
  }
  if (field === "strong") return bad && !BAD_ONLY_IN_LOOKS.test(folded) && !GOOD.test(folded) ? "weak" : "strong";
  return contrasting && !bad && GOOD.test(folded) && !WHAT_THEY_FACE.test(folded) ? "strong" : "weak";
}

/** What a phrase's own words say, where no field decides. Nothing if they say neither, or both. */
export function statedVerdict({ folded, negated }: Phrase): Verdict | undefined {
  const bad = BAD.test(folded) && !BAD_ONLY_IN_LOOKS.test(folded);
  const good = GOOD.test(folded) && !(bad && WHAT_THEY_FACE.test(folded));
  if (bad === good) return undefined;
  return good === negated ? "weak" : "strong";
}
