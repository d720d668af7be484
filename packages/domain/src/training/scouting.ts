import { type Edit, setRecord } from "../records/edits";
import { opponentId } from "../records/ids";
import type { Entity, TeamRecords } from "../records/registry";

type Notes = Pick<TeamRecords, "scoutingNote">;
type ScoutingNote = Entity<"scoutingNote">;

function newestFirst({ scoutingNote }: Notes): ScoutingNote[] {
  return Object.values(scoutingNote).sort((a, b) => b.updatedAt.localeCompare(a.updatedAt));
}

/** Notes belong to an opponent and not to a match, so they are there again for the return game. */
export function notesOn(records: Notes, opponent: string): ScoutingNote[] {
  return newestFirst(records).filter((note) => opponentId(note.opponent) === opponentId(opponent));
}

/** The pinned note, else the newest on the next opponent. */
export function topScoutingNote(records: Notes, nextOpponent?: string): ScoutingNote | undefined {
  return (
    newestFirst(records).find(({ pinned }) => pinned) ?? (nextOpponent ? notesOn(records, nextOpponent)[0] : undefined)
  );
}

/** Pins a note in place of any other, or unpins it. */
export function togglePin(records: Notes, note: ScoutingNote): Edit[] {
  const unpin = Object.values(records.scoutingNote)
    .filter(({ pinned }) => pinned)
    .map(({ teamId, id }) => setRecord(teamId, "scoutingNote", id, { pinned: false }));
  return note.pinned ? unpin : [...unpin, setRecord(note.teamId, "scoutingNote", note.id, { pinned: true })];
}
