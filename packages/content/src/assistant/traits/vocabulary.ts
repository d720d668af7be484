// Words that several traits share.

export const PACE =
  /\b(fast(er|est)?|quick|pac[ey]|speed|rapid|slow|sluggish)|schnell|tempo|flink|langsam|\blahm|behaebig|antritt/;
export const DEFENDERS =
  /\b(defen[cs]e|defenders?|defensive(ly)?|back ?(line|four|three|five)|cent(re|er) ?(backs?|halves)|at the back|hinten)\b|abwehr|verteidiger|defensive?|(vierer|dreier|fuenfer)kette/;
export const FORWARDS =
  /\b(strikers?|forwards|(cent(re|er) )forward|attackers?|up front|front ?(line|two|three)|number (9|nine)|target man|neuner|vorne|spitzen?)\b|stuermer|\bsturm|angreifer|torjaeger/;
export const WINGS = /\b(wing|flank|wide|width|overlap)|hinterlauf|fluegel|\baussen|aussenbahn/;
