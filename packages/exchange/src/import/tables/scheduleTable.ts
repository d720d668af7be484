import type { Field } from "../../model";
import { readTypedDate, readWeekday } from "../cells/dates";
import { readOutcome, readScore } from "../cells/scores";
import { MEETING, readTypedTime, startsWithTime } from "../cells/times";
import { readTitle } from "../names/titles";
import { looksLikeClub, namesCompetition, readSide, readYesNo, statesCancelled, typeNamedIn } from "../names/words";
import { type FieldRule, headings, mostly, type TableKind } from "./findTable";

const isDate = (cell: string): boolean => readTypedDate(cell) !== undefined;
const isTime = (cell: string): boolean =>
  readTypedTime(readTypedDate(cell)?.year ? (readTypedDate(cell)?.rest ?? "") : cell) !== undefined;
const isScore = (cell: string): boolean => readScore(cell, true) !== undefined;
const isGoals = (cell: string): boolean => /^(\d{1,3}|P)$/.test(cell);
const isText = (cell: string): boolean => /\p{L}{2}/u.test(cell);
const isSide = (cell: string): boolean => readSide(cell) !== undefined;
const isVersus = (cell: string): boolean => /^vs?\.?$/i.test(cell);
/** "10.30" and "2-1" could be dates, but with no heading they are a time and a score. */
const isPlainlyDate = (cell: string): boolean =>
  isDate(cell) && !/^\d\d?( ?- ?\d\d?|\.\d\d?( \D.*)?)$|^\d+$/.test(cell);

const HOME = "home|heim|host";
const AWAY = "away|gast|auswae?rts|visitors?|visiting|guest";
const TEAM = "(team|mannschaft|verein|club|side)?(name)?";
const GOALS = "score|goals|tore";
const KICK_OFF = "(kickoff|ko|anstoss|anpfiff|(spiel)?beginn|anfang|starts?)";

const rules: FieldRule[] = [
  {
    field: "weekday",
    headings: headings("day|weekday|dayofweek|(wochen)?tag|wt"),
    fits: (cell) => Boolean(readWeekday(cell)),
  },
  { field: "endDate", headings: headings("end(date|datum)?|ende|endetam|bis|to|until"), fits: isPlainlyDate },
  {
    field: "date",
    headings: headings(
      "(match|game|fixture|event|spiel|start)?(date|datum)((and|und)?(time|uhrzeit|zeit))?|beginntam",
      `${KICK_OFF}(time|zeit)?|(spiel)?termin|(spiel)?tag|day|matchday|when|wann|von|from|am|(date|datum)(?!ofbirth).*`,
    ),
    fits: (cell) => isDate(cell) && !startsWithTime(cell.replace(/^\d\d?\.\d\d\./, "")),
  },
  { field: "date", headings: headings("(match|game|fixture|spiel)?(date|datum)") },
  {
    field: "meetTime",
    headings: headings("(meet(ing|up)?|arriv(e|al)|treff(en|punkt)?)(time|zeit|at|um)?"),
    fits: (cell) => isTime(cell) || /^\d+ ?(min|$)/.test(cell),
  },
  { field: "endTime", headings: headings("end(s|e)?(time|zeit)?|endetum|finish(time)?|bis|to|until"), fits: isTime },
  { field: "time", headings: headings(`${KICK_OFF}(time|zeit)|(match|game|spiel)?time|(uhr)?zeit|uhr|beginntum`) },
  { field: "time", headings: headings(`${KICK_OFF}|von|from|um|time.*`), fits: isTime },
  { field: "duration", headings: headings("duration.*|length|(spiel)?dauer.*|minutes|minuten") },
  {
    field: "homeAway",
    headings: headings(`(${HOME})(or|oder)?(${AWAY})|h(or)?[ag]|side`, "venue|where|wo|(spiel)?ort|location|loc|site"),
    fits: isSide,
  },
  {
    field: "homeAway",
    headings: headings("(is|at|team1is)?home(game|match)?|heim(spiel|recht)?"),
    fits: (cell) => isSide(cell) || readYesNo(cell) !== undefined,
  },
  {
    field: "homeScore",
    headings: headings(`(${HOME})(team)?(${GOALS})|(${GOALS})(${HOME})|f?t?hg|score1`),
    fits: isGoals,
  },
  {
    field: "awayScore",
    headings: headings(`(${AWAY})(team)?(${GOALS})|(${GOALS})(${AWAY})|f?t?ag|score2`),
    fits: isGoals,
  },
  {
    field: "scoreFor",
    headings: headings(`(${GOALS})?for|g?f|us|(our|eigene|team)(${GOALS})|tore|scored`),
    fits: isGoals,
  },
  {
    field: "scoreAgainst",
    headings: headings(`(${GOALS})?against|g?a|them|(their|opp|opponent)(${GOALS})|gegentore|conceded`),
    fits: isGoals,
  },
  { field: "home", headings: headings(`(${HOME})${TEAM}|gastgeber`, "(team|mannschaft)[1a](name)?") },
  { field: "away", headings: headings(`(${AWAY})${TEAM}`, "(team|mannschaft)[2b](name)?") },
  { field: "opponent", headings: headings(`(opponents?|opposition|opposing|oppo?|gegner)${TEAM}`) },
  { field: "opponent", headings: headings("vs?|versus|against|gegen"), fits: (cell) => isText(cell) && !isSide(cell) },
  {
    field: "score",
    headings: headings("(final|ft|full ?time)?(score|results?)|ft|(end)?ergebnis|erg|endstand|resultat"),
    fits: (cell) => isScore(cell) || statesCancelled(cell),
  },
  { field: "score", headings: headings("vs?|"), fits: (cell) => isScore(cell) && !startsWithTime(cell) },
  { field: "homeAway", headings: headings(""), fits: (cell) => isSide(cell) && !isVersus(cell) },
  {
    field: "outcome",
    headings: headings("results?|outcome|w[ld][ldt]?|ausgang"),
    fits: (cell) => Boolean(readOutcome(cell)),
  },
  {
    field: "type",
    headings: headings("(event|match|game|fixture|spiel|termin)?(type?|art)|kind|category|kategorie"),
    fits: (cell) => Boolean(typeNamedIn(cell)) || namesCompetition(cell) || /^(event|termin)$/i.test(cell),
  },
  {
    field: "title",
    headings: headings(
      "(event)?title|titel|subject|betreff|summary|fixtures?|(spiel)?paarung|begegnung|partie|matchup",
      "match|game|spiel|teams|event(name)?|name|termin|activity|what|was|veranstaltung|bezeichnung|ereignis",
    ),
    fits: isText,
  },
  {
    field: "place",
    headings: headings(
      "(venue|location|ground|facility|stadium)(name)?|(spiel|sport)(stae?tte|ort|platz|anlage)|stadion|austragungsort",
      "place|ort|where|wo|site",
      "(location|venue)?add?resse?|anschrift",
      "(field|pitch)(name)?|platz|gelaende.*|halle",
    ),
  },
  {
    field: "competition",
    headings: headings("competition(name)?|comp|wettbewerb|staffel(name)?|league|liga|division|div|spielklasse"),
    fits: (cell) => /\p{L}/u.test(cell),
  },
  {
    field: "ageClass",
    headings: headings(
      "mannschaftsart|msart|altersklasse|ak|age(group|class)?",
      `(our)?team(name)?|mannschaft|squad|jugend`,
    ),
  },
  {
    field: "status",
    headings: headings(
      "(match|game|spiel)?status(notes)?|cancell?ed|abgesagt",
      "notes?|comments?|bemerkung(en)?|hinweis|info",
    ),
  },
  {
    field: "key",
    headings: headings(
      "spielkennung|(match|game|fixture|event|spiel)id|uid|id",
      "(match|game|spiel|sp)(no|nr|number|nummer)",
    ),
  },
];

/** For rows pasted without their headings, and for a date under a heading that we do not know. */
function guess(fields: (Field | undefined)[], samples: string[][], hasHeadings: boolean): void {
  const open = (fits: (cell: string) => boolean): number[] =>
    samples.flatMap((cells, index) => (!fields[index] && mostly(cells, fits) ? index : []));
  const take = (field: Field, fits: (cell: string) => boolean): void => {
    const [index] = open(fits);
    if (index !== undefined && !fields.includes(field)) fields[index] = field;
  };
  const namesEvents = ["opponent", "home", "title", "type"].some((field) => fields.includes(field as Field));

  take("date", isPlainlyDate);
  if (hasHeadings && fields.includes("away") && !fields.includes("home") && !fields.includes("opponent")) {
    fields[fields.indexOf("away")] = "opponent";
  }
  if (hasHeadings && namesEvents) return;
  take("weekday", (cell) => Boolean(readWeekday(cell)));
  take("time", (cell) => startsWithTime(cell) && !readTypedTime(cell)?.rest);
  // A typed line falls apart at its commas: "Sa., 24.10., 10:30 Uhr: TSV Au (A), Treffen 9:45".
  take("time", (cell) => startsWithTime(cell) && isText(readTypedTime(cell)?.rest ?? ""));
  take("meetTime", (cell) => MEETING.exec(cell)?.index === 0);
  take("homeAway", (cell) => isSide(cell) && !isVersus(cell));
  take("score", isScore);
  take("title", (cell) => readTitle(cell).type === "match" && /\s/.test(cell) && !typeNamedIn(cell.replace(/.* /, "")));
  take(hasHeadings ? "title" : "type", (cell) => Boolean(typeNamedIn(cell)));
  if (hasHeadings) return;
  const isName = (cell: string): boolean => isText(cell) && !isSide(cell);
  const [first = -1, second = -1] = open(isName);
  const shareNames = samples[first]?.some((name) => samples[second]?.includes(name));
  const bothClubs = [first, second].every((index) => mostly(samples[index] ?? [], looksLikeClub));
  const twoTeams = !fields.includes("homeAway") && (shareNames || bothClubs);
  const teams: Field[] = fields.includes("title") ? [] : twoTeams ? ["home", "away"] : ["opponent"];
  for (const field of [...teams, "place"] as const) take(field, isName);
}

export const scheduleTable: TableKind = {
  rules,
  guess,
  otherKind: /^(dateofbirth|birth(date|day)|dob|born|geb(urts)?(datum|tag)?|geboren)$/,
  isData: (cells) => cells.some(isPlainlyDate),
  isUsable: (fields) => fields.includes("date"),
};
