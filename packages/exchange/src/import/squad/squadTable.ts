import type { Position } from "@coach/domain";
import type { Field } from "../../model";
import { readTypedDate } from "../cells/dates";
import { fold } from "../cells/text";
import { type FieldRule, headings, mostly, type TableKind } from "../tables/findTable";

// Midfield comes before defence and attack, for "defensive midfielder" and "offensives Mittelfeld".
const POSITION_WORDS: [Position, RegExp][] = [
  ["GK", /^(gk|g|tw|th|tor)$|goal ?(keeper|ie)|keeper|torwart|torhueter|torfrau|tormann/],
  ["MID", /^(m|mf|mid|[clrda]m|c[da]m|z[do]?m|om)$|midfield|mittelfeld|sechser|achter|zehner|spielmacher/],
  ["DEF", /^(d|df|def|[clrf]b|[lr]wb|sw|[ilra]v|abw?)$|defen[cds]|back|sweeper|centre.half|abwehr|verteidig|libero/],
  [
    "FWD",
    /^(f|fw|fwd|st|cf|[lr][wfa]|att|ms|ang)$|forward|striker|attack|wing|sturm|stuermer|angriff|angreifer|aussen|fluegel/,
  ],
];

export const FOOTER =
  /^(total|summe|gesamt|anzahl|stand|seite|page|printed|exported|generated|erstellt)\b(?! \p{Lu}\p{Ll}+$)/iu;

/** Of several, as in "CB / RB", the first counts. */
export function readPosition(text: string): Position | undefined {
  const first = fold(text).split(/[/,;]/)[0]?.replace(/\./g, "").trim() ?? "";
  return POSITION_WORDS.find(([, words]) => words.test(first))?.[0];
}

export function readShirtNumber(text: string): number | undefined {
  const digits = /^(?:#|n[or]\.? ?)?(\d{1,3})(?:[.,]0*)?$/i.exec(text.normalize("NFKC"))?.[1];
  return digits === undefined ? undefined : Number(digits);
}

export function namesStaff(text: string): boolean {
  return (
    /coach|trainer|manager|betreuer|physio|staff|parent|guardian|eltern/i.test(text) && !/player|spieler/i.test(text)
  );
}

const isBirthdate = (cell: string): boolean => readTypedDate(cell)?.year !== undefined;
const isNumber = (cell: string): boolean => readShirtNumber(cell) !== undefined;
export const isName = (cell: string): boolean =>
  /\p{L}/u.test(cell) && !/[@=:{]|\d{3}/.test(cell) && cell.split(" ").length < 9;

const WHOSE = "(players?|spieler(in)?|child|childs|member|athlete|participant)?";

const rules: FieldRule[] = [
  {
    field: "firstName",
    headings: headings(`${WHOSE}(first(name)?|givennames?|forenames?|vorname(rufname)?n?)`, "rufname"),
  },
  { field: "lastName", headings: headings(`${WHOSE}(last(name)?|surname|familyname|nachname|familienname|zuname)`) },
  {
    field: "fullName",
    headings: headings(
      `${WHOSE}(full)?namen?(kue?nstlername)?|(nach|vor)?name(und)?(vor|nach)name|vorundnachname|(lastname|surname)firstname`,
      "players?|spieler(in(nen)?)?|child|kind|member|mitglied",
    ),
    fits: isName,
  },
  {
    field: "birthdate",
    headings: headings(`${WHOSE}(birth(date|day)|dateofbirth|dob)|born|geb(urts)?(datum|dat|tag)?|geb(oren)?(am)?`),
  },
  {
    field: "number",
    headings: headings(
      `${WHOSE}(shirt|jersey|squad|kit|uniform|trikot|rue?cken)(no|nr|num|number|nummer)?|rn`,
      "no|nr|num|number|nummer",
    ),
    fits: isNumber,
  },
  {
    field: "position",
    headings: headings("(primary|main|preferred|playing|haupt|spiel)?pos(ition)?s?(name|code)?", "role|rolle"),
    fits: (cell) => Boolean(readPosition(cell)),
  },
  { field: "role", headings: headings("role|rolle|funktion|(member)?type") },
];

function guess(fields: (Field | undefined)[], samples: string[][], hasHeadings: boolean): void {
  const take = (field: Field, fits: (cell: string) => boolean): void => {
    const index = samples.findIndex((cells, at) => !fields[at] && mostly(cells, fits));
    if (index >= 0) fields[index] = field;
  };
  // Rows with a time of day are fixtures.
  if (!hasHeadings && !samples.some((cells) => mostly(cells, (cell) => /\d:\d\d/.test(cell)))) {
    take("birthdate", isBirthdate);
    take("number", isNumber);
    take(
      "position",
      (cell) => cell.split(" ").length < 3 && !/^\p{Lu}\p{Ll}+ \p{Lu}/u.test(cell) && Boolean(readPosition(cell)),
    );
    take("fullName", isName);
    const next = fields.indexOf("fullName") + 1;
    if (next > 0 && !fields[next] && mostly(samples[next] ?? [], isName)) fields[next] = "lastName";
  }
  // Beside "Vorname", a column headed "Name" holds the family name, and beside "Surname" the first name.
  const full = fields.indexOf("fullName");
  if (full >= 0 && fields.includes("firstName") !== fields.includes("lastName")) {
    fields[full] = fields.includes("firstName") ? "lastName" : "firstName";
  }
}

export const squadTable: TableKind = {
  rules,
  guess,
  otherKind: /^(opponent|opposition|gegner|(home|away)team|(heim|gast)mannschaft|gast|kickoff|anstoss)(name)?$/,
  isData: (cells) => cells.some((cell) => isBirthdate(cell) || isNumber(cell)),
  isUsable: (fields) => fields.some((field) => field?.endsWith("Name")),
};
