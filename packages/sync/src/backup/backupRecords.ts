import type { Edit, RecordType } from "@coach/domain";
import { readLink } from "../engine/links";
import type { LocalStore } from "../store/localStore";
import { type Row, selectRows } from "../store/rows";
import { writeEdits } from "../store/writeEdits";
import { openBatch } from "../versions/batch";
import { toSyncRecord } from "../versions/wire";
import type { Backup } from "./backupFile";

/** Everything that this device shows. Teams put away for another account are not among it. */
export async function exportRecords({ database }: LocalStore): Promise<Backup["teams"]> {
  const teams: Backup["teams"] = {};
  for (const row of await database.read((sql) => selectRows(sql, "records", []))) {
    teams[row.teamId] ??= [];
    teams[row.teamId]?.push(toSyncRecord(row));
  }
  return teams;
}

/**
 * Merges a backup in one transaction, by the order that sync uses, so that an old file undoes no newer edit.
 * Gives the number of records that changed.
 */
export function importRecords({ database }: LocalStore, teams: Backup["teams"]): Promise<number> {
  return database.transact(async (transaction) => {
    let changed = 0;
    for (const [teamId, records] of Object.entries(teams)) {
      const link = await readLink(transaction.sql, teamId);
      if (link?.role === "viewer") continue;
      const batch = await openBatch(transaction, { teamId, device: database.device }, records);
      const revivals: Edit[] = [];
      for (const record of records) {
        if (batch.merge(record)) {
          batch.annotate({ ...(batch.get(record) as Row), unsent: "edit" });
          if (!record.deletedAt) changed++;
        } else if (!link && !record.deletedAt && batch.get(record)?.deletedAt) {
          // Getting back what was deleted by mistake is what a backup is for. In a shared team it would undo what a
          // colleague deleted on purpose.
          revivals.push({ teamId, type: record.type as RecordType, id: record.id, set: record.data, ifAbsent: true });
        }
      }
      await batch.save();
      await writeEdits(database, transaction, revivals);
      changed += revivals.length;
    }
    return changed;
  });
}
