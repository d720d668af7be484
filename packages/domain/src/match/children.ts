// What may be published about children. Every graphic and caption takes its names and scores through these rules.
import { ageOf } from "../records/ageGroups";
import type { Day } from "../records/fields";
import type { Entity, Player, Team, TeamRecords } from "../records/registry";
import { fullName, hasConsent, isMinor, squadOn } from "../squad";

export interface Squad {
  team: Team;
  records: Pick<TeamRecords, "player" | "consent">;
  today: Day;
}

export interface PublicPlayer {
  name: string;
  shortName: string;
  number?: number;
  photoUri?: string;
}

const OLDEST_WITHOUT_SCORES = 11;

/** English clubs may not publish results up to U11. */
export function publishesScores({ ageGroup }: Pick<Team, "ageGroup">): boolean {
  return ageOf(ageGroup) > OLDEST_WITHOUT_SCORES;
}

export function lacksConsent({ team, records, today }: Squad, player: Player): boolean {
  return isMinor(player, team, today) && !hasConsent(records, player.id);
}

/** A youth team's photo may show any child, and an adult team's its under-age players. */
export function photoNeedsConsent(squad: Squad): boolean {
  const { team, records, today } = squad;
  return isMinor({}, team, today) || squadOn(records, today).some((player) => lacksConsent(squad, player));
}

/** Goes by words and not by fields, since a whole name may have been typed into one of them. */
function withInitial(firstName: string, lastName = ""): string {
  const [first = "", ...others] = `${firstName} ${lastName}`.normalize("NFC").trim().split(/\s+/);
  const initialOf = ([letter]: string): string => (letter ? `${letter.toUpperCase()}.` : "");
  if (!firstName.trim()) return initialOf(first);
  return `${first} ${initialOf(lastName.normalize("NFC").trim() || (others.at(-1) ?? ""))}`.trim();
}

export function publicPlayer(squad: Squad, player: Player): PublicPlayer {
  const { firstName, lastName, number, photoUri } = player;
  if (!lacksConsent(squad, player))
    return { name: fullName(player), shortName: lastName || firstName, number, photoUri };
  const name = withInitial(firstName, lastName);
  return { name, shortName: name, number };
}

/** Nobody is named for an own goal. A guest or an opponent has no consent on record, so the age group decides. */
export function publicScorer(squad: Squad, { scorerId, scorerName, ownGoal }: Entity<"goal">): string | undefined {
  if (ownGoal) return undefined;
  if (scorerId) {
    const player = squad.records.player[scorerId];
    return player && publicPlayer(squad, player).shortName;
  }
  return scorerName && isMinor({}, squad.team, squad.today) ? withInitial(scorerName) : scorerName;
}
