import { type Player, setRecord } from "@coach/domain";
import type { ImportedPlayer, Plan } from "../../model";
import { fold } from "../cells/text";
import { AS_NEW, changesIn, idMaker, knownRow, newRow, newValues, type PlanContext } from "./context";

type Named = Pick<Player, "firstName" | "lastName" | "birthdate" | "number">;

const FILLED_IN = ["firstName", "lastName", "number", "position", "birthdate"] as const;

const wordsOf = (name: string): string[] =>
  fold(name)
    .replace(/([aou])e/g, "$1")
    .split(/[^\p{L}]+/u)
    .filter(Boolean);
const fullName = ({ firstName, lastName }: Named): string => wordsOf(`${firstName} ${lastName}`).sort().join(" ");
const calledBy = ({ firstName }: Named): string => wordsOf(firstName)[0] ?? "";
const familyName = ({ lastName }: Named): string => wordsOf(lastName).join(" ");

/** From the surest way to know a player again to the least sure. */
const IDENTITIES: ((player: Named) => string | undefined)[] = [
  (player) => player.birthdate && `${fullName(player)}/${player.birthdate}`,
  (player) => `${fullName(player)}/${player.number}`,
  fullName,
  // A federation lists every given name, and a coach types the one that is used.
  (player) => `${calledBy(player)}/${familyName(player)}`,
  (player) => (player.birthdate && player.firstName ? `${calledBy(player)}/${player.birthdate}` : undefined),
];

/** For where one side has only half a name. Each holds only if no other player could be meant. */
const HALF_NAMES: ((a: Named, b: Named) => boolean)[] = [
  (a, b) => isSameFamily(a, b) && Boolean(a.birthdate) && a.birthdate === b.birthdate,
  (a, b) => isSameFamily(a, b) && a.number !== undefined && a.number === b.number,
  isSameFamily,
  (a, b) => !(a.lastName && b.lastName) && Boolean(a.firstName) && calledBy(a) === calledBy(b),
];

function isSameFamily(a: Named, b: Named): boolean {
  return !(a.firstName && b.firstName) && Boolean(a.lastName) && familyName(a) === familyName(b);
}

function matchPlayers(reads: ImportedPlayer[], players: Player[]): Map<ImportedPlayer, Player> {
  const matched = new Map<ImportedPlayer, Player>();
  const open = new Set(players);
  const take = (read: ImportedPlayer, player: Player | undefined): void => {
    if (player && !matched.has(read) && open.delete(player)) matched.set(read, player);
  };
  for (const identity of IDENTITIES) {
    const byIdentity = new Map([...open].map((player) => [identity(player), player]));
    byIdentity.delete(undefined);
    for (const read of reads) take(read, byIdentity.get(identity(read)));
  }
  for (const fits of HALF_NAMES) {
    for (const player of [...open]) {
      const [read, other] = reads.filter((one) => !matched.has(one) && fits(one, player));
      if (read && !other && [...open].filter((one) => fits(read, one)).length === 1) take(read, player);
    }
  }
  return matched;
}

export function planSquad(reads: ImportedPlayer[], context: PlanContext): Plan {
  const { records, team } = context;
  const matched = matchPlayers(reads, Object.values(records.player));
  const newId = idMaker(records.player);
  const rows = reads.map((read) => {
    const { kind: _kind, ref: _ref, unread: _unread, ...fields } = read;
    const known = matched.get(read);
    if (!known) {
      const id = newId([fullName(read)]);
      return newRow(read, id, [setRecord(team.id, "player", id, fields, AS_NEW)], context);
    }
    // The coach's spelling stays, and only a missing half of the name is filled in.
    const adds = wordsOf(fullName(read)).length > wordsOf(fullName(known)).length;
    const [firstName, lastName] = (["firstName", "lastName"] as const).map(
      (half) => (adds && !known[half] && read[half]) || undefined,
    );
    const changes = changesIn(FILLED_IN, known, { ...read, firstName, lastName });
    return knownRow(read, changes, [setRecord(team.id, "player", known.id, newValues(changes))]);
  });
  return { rows, missing: [] };
}
