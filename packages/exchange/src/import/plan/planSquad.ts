import { type Player, setRecord } from "@coach/domain";
import type { ImportedPlayer, Plan } from "../../model";
import { fold } from "../cells/text";
import { AS_NEW, changesIn, idMaker, knownRow, newRow, newValues, type PlanContext } from "./context";

type Named = Pick<Player, "firstName" | "lastName" | "birthdate" | "number">;

const wordsOf = (name: string): string[] =>
  fold(name)
    .replace(/([aou])e/g, "$1")
    .split(/[^\p{L}]+/u)
    .filter(Boolean);
const fullName = ({ firstName, lastName }: Named): string => wordsOf(`${firstName} ${lastName}`).sort().join(" ");
const calledBy = ({ firstName }: Named): string => wordsOf(firstName)[0] ?? "";

/** From the surest way to know a player again to the least sure. */
const IDENTITIES: ((player: Named) => string | undefined)[] = [
  (player) => player.birthdate && `${fullName(player)}/${player.birthdate}`,
  (player) => `${fullName(player)}/${player.number}`,
  fullName,
  // A federation lists every given name, and a coach types the one that is used.
  (player) => `${calledBy(player)}/${wordsOf(player.lastName).join(" ")}`,
  (player) => player.birthdate && `${calledBy(player)}/${player.birthdate}`,
];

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
  // A player entered by first name alone is matched only where no other could be meant.
  for (const player of [...open].filter(({ lastName }) => !lastName)) {
    const [read, other] = reads.filter((one) => !matched.has(one) && calledBy(one) === calledBy(player));
    if (read && !other) take(read, player);
  }
  return matched;
}

export function planSquad(reads: ImportedPlayer[], context: PlanContext): Plan {
  const { records, team } = context;
  const matched = matchPlayers(reads, Object.values(records.player));
  const newId = idMaker(records.player);
  const rows = reads.map((read) => {
    const { kind: _kind, ref: _ref, ...fields } = read;
    const known = matched.get(read);
    if (!known) {
      const id = newId([fullName(read)]);
      return newRow(read, id, [setRecord(team.id, "player", id, fields, AS_NEW)], context);
    }
    const lastName = (!known.lastName && read.lastName) || undefined;
    const changes = changesIn(["lastName", "number", "position", "birthdate"], known, { ...read, lastName });
    return knownRow(read, changes, [setRecord(team.id, "player", known.id, newValues(changes))]);
  });
  return { rows, missing: [] };
}
