import { ALL_TIME, type ScheduleRecords } from "../calendar";
import { opponentId } from "../records/ids";
import type { RecordData, Team, TeamRecords } from "../records/registry";
import { fixturesBetween } from "./fixtures";

export type BrandKit = RecordData<"clubKit">;
export type Opponent = RecordData<"opponent">;

export const CLUB_KIT_ID = "club";

function tellingWords(name: string): string[] {
  return name
    .toLowerCase()
    .split(/[\s/-]+/)
    .filter((word) => word.length > 3);
}

/** How a team is named to the public: "U13" becomes "SV Grünwald 09 U13", and "Grünwald U13" stays. */
export function publicTeamName({ name, clubName }: Pick<Team, "name" | "clubName">): string {
  if (!clubName || name.toLowerCase().includes(clubName.toLowerCase())) return name;
  const namesClub = tellingWords(name).some((word) => tellingWords(clubName).includes(word));
  return namesClub ? name : `${clubName} ${name}`;
}

/** How a team is named among its club's others, where the club's name would only repeat. */
export function nameWithinClub({ name, ageGroup }: Pick<Team, "name" | "ageGroup">, clubName: string): string {
  const rest = `${name} `.startsWith(`${clubName} `) ? name.slice(clubName.length).trim() : name;
  if (rest.length > 2 || /^U\d/.test(rest)) return rest;
  return ageGroup === "adult" ? name : `${ageGroup} ${rest}`.trim();
}

/** "SV Eichtal U9" and "SV Eichtal Women" belong to "SV Eichtal". "SV" alone names no club. */
function sharedName([first = "", ...others]: string[]): string | undefined {
  const words = first.split(" ");
  const parting = words.findIndex((word, index) => others.some((other) => other.split(" ")[index] !== word));
  const shared = (parting < 0 ? words : words.slice(0, parting)).join(" ");
  return tellingWords(shared).length > 0 ? shared : undefined;
}

/** Until the representative has made the club a kit, it borrows from its teams: from one with a crest, if any has. */
export function clubKitOf(personal: Pick<TeamRecords, "clubKit">, teams: [Team, ...Team[]]): BrandKit {
  const lender = teams.find((team) => team.crestUri) ?? teams[0];
  const { crestUri, primaryColor, secondaryColor, hashtags } = lender;
  const named = teams.find((team) => team.clubName)?.clubName;
  const name = lender.clubName || named || sharedName(teams.map((team) => team.name)) || lender.name;
  return personal.clubKit[CLUB_KIT_ID] ?? { name, crestUri, primaryColor, secondaryColor, hashtags, sponsorUris: [] };
}

/** Spelled as the event spells it. */
export function opponentNamed(records: Pick<TeamRecords, "opponent">, name: string): Opponent {
  const { shortName, crestUri } = records.opponent[opponentId(name)] ?? {};
  return { name, shortName, crestUri };
}

/** Everyone in the calendar, once each and by name. */
export function opponentsOf(records: ScheduleRecords & Pick<TeamRecords, "opponent">): Opponent[] {
  const names = fixturesBetween(records, ALL_TIME).flatMap(({ opponent }) => opponent || []);
  return [...new Map(names.map((name) => [opponentId(name), name])).values()]
    .sort((a, b) => a.localeCompare(b))
    .map((name) => opponentNamed(records, name));
}
