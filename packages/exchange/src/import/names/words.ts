import type { EventType, HomeAway } from "@coach/domain";
import { fold } from "../cells/text";

// Every pattern here is tried on folded text, and German ones allow for compounds such as "Hallentraining".
const BYE =
  /^\(?(spielfrei|freilos|frei|bye( week)?|no (game|match|fixture)s?|free( week(end)?)?|kein spiel)\)?$|^spielfrei\b/;
const OTHER =
  /\b(meeting|party|social|dinner|bbq|photos?|pictures?|presentation|awards?|fundraiser|agm|camp|trip|banquet|birthday)\b|feier\b|fest\b|abend\b|sitzung|versammlung|besprechung|ausflug|lager\b|camp\b|foto|geburtstag|grillen/;
const TRAINING =
  /training(?!s(spiel|lager|camp)| (match|game|camp))|\b(practi[cs]es?|workout|session|conditioning)\b|uebungseinheit/;
const TOURNAMENT = /turnier|\b(tournament|tourney|jamboree|gala|showcase)\b|festival|funino|spielfest/;
const CUP = /cup\b|masters\b/;
const BREAK =
  /ferien|feiertag|pause\b|urlaub|(trainings|schul)frei|kein training|ostern|weihnachten|pfingsten|\b(holidays?|half[- ]?term|break|vacation|recess|no (training|practice|school)|easter|christmas|thanksgiving)\b/;
const COMPETITION =
  /liga\b|klasse\b|pokal|staffel|meisterschaft|freundschaft|runde\b|spieltag|cup\b|\b(league|division|div|friendly|round|shield|trophy|play-?offs?|(semi-?|quarter-?)?final|(halb|viertel)?finale)\b/;
const CLUB =
  /\b([a-z]{0,2}(fc|sv|sc|sg)|fv|tv|tus|tsg|vf[blr]|djk|jfg|jfv|spvgg|united|utd|town|city|rovers|rangers|athletic|wanderers|albion|academy|colts|juniors|eintracht|borussia|fortuna|viktoria|germania|kickers|sportfreunde|union)\b/;
const CANCELLED =
  "cancell?ed|postponed|called off|rained out|abgesagt|absage|abgesetzt|absetzung|(?:spiel)?ausfall|ausgefallen|annulliert|entf(?:ä|ae)llt|f(?:ä|ae)llt aus";

/** As patterns, for building larger ones. These are tried on text as typed. */
export const MATCH_WORD =
  "(?:(?:league|cup|friendly|training|home|away) )?(?:game|match|fixture)|friendly|scrimmage|(?:heim|ausw(?:ä|ae)rts|test|punkt|liga|pokal|freundschafts|meisterschafts|trainings|nachhol|vorbereitungs)?spiel";
export const SIDE_WORD = "home|away|heim|zuhause|daheim|ausw(?:ä|ae)rts";
export const CANCELLED_MARK = new RegExp(`[[(*]*\\b(?:${CANCELLED})\\b[\\])*!]*(?::| [-–])?`, "i");

const MATCH = new RegExp(`\\b(${MATCH_WORD})\\b|spieltag|\\bmatchday\\b`, "i");
const STATES_CANCELLED = new RegExp(
  `^\\W*((game|match|spiel|training) )?(${CANCELLED}|void|nichtantritt|p ?[-–:] ?p$|pp$|off$)`,
  "i",
);

/** The type that a title or a type cell names, if it names one. */
export function typeNamedIn(text: string): EventType | undefined {
  const words = fold(text);
  if (TOURNAMENT.test(words)) return "tournament";
  if (TRAINING.test(words)) return "training";
  if (OTHER.test(words) || /^(other|sonstiges)$/.test(words)) return "other";
  if (MATCH.test(words)) return "match";
  return CUP.test(words) ? "tournament" : undefined;
}

export function readSide(text: string): HomeAway | undefined {
  const word = fold(text).replace(/[().[\]]/g, "");
  if (/^(h|home( (game|match|fixture))?|heim(spiel)?|zu ?hause|daheim|vs?)$/.test(word)) return "home";
  return /^(a|away( (game|match|fixture))?|auswae?rts(spiel)?|ausw|gast|@|at)$/.test(word) ? "away" : undefined;
}

export function readYesNo(text: string): boolean | undefined {
  if (/^(y|yes|j|ja|true|wahr|x|1)$/i.test(text)) return true;
  return /^(n|no|nein|false|falsch|0)$/i.test(text) ? false : undefined;
}

export const isBye = (text: string): boolean => BYE.test(fold(text));
export const namesBreak = (text: string): boolean => BREAK.test(fold(text)) && !OTHER.test(fold(text));
export const namesCompetition = (text: string): boolean => COMPETITION.test(fold(text));
export const looksLikeClub = (text: string): boolean => CLUB.test(fold(text));
export const statesCancelled = (text: string): boolean => STATES_CANCELLED.test(text);
