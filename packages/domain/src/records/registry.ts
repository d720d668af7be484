import type { z } from "zod";
import { calendarSchemas } from "./calendar";
import { matchSchemas } from "./match";
import { teamSchemas } from "./team";
import { trainingSchemas } from "./training";

/** A new record type is a schema and a name in one of these. Storage, sync and the server need no change. */
export const recordSchemas = { ...teamSchemas, ...calendarSchemas, ...matchSchemas, ...trainingSchemas };

export type RecordType = keyof typeof recordSchemas;
export type RecordData<Type extends RecordType> = z.output<(typeof recordSchemas)[Type]>;

/** A live record, as rules and screens read it. */
export type Entity<Type extends RecordType> = RecordData<Type> & { id: string; teamId: string; updatedAt: string };

/** One team's live records, by type and id. */
export type TeamRecords = { [Type in RecordType]: Record<string, Entity<Type>> };

export type Team = Entity<"team">;
export type Player = Entity<"player">;

/** The `teamId` of what belongs to the coach and to no team. It is never shared. */
export const PERSONAL = "personal";

export function emptyTeamRecords(): TeamRecords {
  return Object.fromEntries(Object.keys(recordSchemas).map((type) => [type, {}])) as TeamRecords;
}

/** A version of a record, as storage holds it. `data` may come from a newer app, so it is checked on reading. */
export interface StoredRecord {
  teamId: string;
  type: string;
  id: string;
  updatedAt: string;
  deletedAt?: string;
  data: unknown;
}

/** Gives nothing for a deleted record, or one that this version of the app cannot read. */
export function readEntity({
  teamId,
  type,
  id,
  updatedAt,
  deletedAt,
  data,
}: StoredRecord): Entity<RecordType> | undefined {
  if (deletedAt || !Object.hasOwn(recordSchemas, type)) return undefined;
  const parsed = recordSchemas[type as RecordType].safeParse(data);
  return parsed.success ? Object.assign(parsed.data, { id, teamId, updatedAt }) : undefined;
}
