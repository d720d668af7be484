import { type Edit, setRecord } from "../records/edits";
import type { RecordData, TeamRecords } from "../records/registry";
import { fullName } from "../squad";

/** Whether the target has been added, or a player of that name entered by hand. */
export function isInSquad(records: Pick<TeamRecords, "player">, id: string, name: string): boolean {
  const wanted = name.trim().toLowerCase();
  return Object.values(records.player).some(
    (player) => player.id === id || (!player.leftOn && fullName(player).toLowerCase() === wanted),
  );
}

/** The player takes the target's id, so two phones that both add them make one player. */
export function addToSquad(teamId: string, id: string, { name, position }: RecordData<"transfer">): Edit {
  const [firstName = "", ...others] = name.trim().split(/\s+/);
  const fields = { firstName, lastName: others.join(" "), position };
  return setRecord(teamId, "player", id, fields, { generated: true, ifAbsent: true });
}
