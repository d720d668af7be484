import type { Database, Transaction } from "../store/database";
import { selectAll, selectJson } from "../store/driver";
import { dropTeam } from "../store/dropTeam";
import { readMeta, saveMeta } from "../store/meta";
import { signOwnStamps } from "../store/renewDevice";
import { type Row, saveRows, selectRows, toStoredRecord } from "../store/rows";
import { dropLink, type Link, readLinks, saveLink } from "./links";
import { clearRemovals } from "./removals";

interface ShelvedTeam {
  link: Link;
  rows: Row[];
  replacedEdits: string[];
  /** The id that this device had then, if it has another by now. */
  device?: string;
}

async function shelveTeams(transaction: Transaction, email: string): Promise<void> {
  const { sql } = transaction;
  for (const link of await readLinks(sql)) {
    const params = [link.teamId];
    const team: ShelvedTeam = {
      link,
      rows: await selectRows(sql, "records WHERE team_id = ?", params),
      replacedEdits: await selectJson(sql, "json_quote(edit)", "replaced_edits WHERE team_id = ?", params),
    };
    await sql.run("INSERT INTO shelf (email, team) VALUES (?, ?)", [email, JSON.stringify(team)]);
    await dropTeam(transaction, link.teamId);
  }
}

async function unshelveTeams({ sql, announce }: Transaction, email: string): Promise<void> {
  for (const { team } of await selectAll<{ team: string }>(sql, "SELECT team FROM shelf WHERE email = ?", [email])) {
    const { link, rows, replacedEdits, device }: ShelvedTeam = JSON.parse(team);
    await saveLink(sql, link);
    await saveRows(sql, rows);
    if (device) await signOwnStamps(sql, device, link.teamId);
    for (const edit of replacedEdits) {
      await sql.run("INSERT INTO replaced_edits (team_id, edit) VALUES (?, ?)", [link.teamId, edit]);
    }
    announce({ records: rows.map(toStoredRecord) });
  }
  await sql.run("DELETE FROM shelf WHERE email = ?", [email]);
}

/**
 * Puts the shared teams of the last account away, with their unsent edits, and brings back those of this one.
 * The e-mail tells accounts apart here: a coach who registers anew after a server lost the account keeps their teams.
 */
export function switchAccount(database: Database, email: string): Promise<void> {
  return database.transact(async (transaction) => {
    const { sql } = transaction;
    const previous = await readMeta(sql, "accountEmail");
    if (previous === email) return;
    if (previous) await shelveTeams(transaction, previous);
    await unshelveTeams(transaction, email);
    await clearRemovals(sql);
    await saveMeta(sql, "accountEmail", email);
  });
}

/** After an account is deleted, the teams that it owned stay as local teams, and those it had joined go. */
export function releaseAccount(database: Database, userId: string): Promise<void> {
  return database.transact(async (transaction) => {
    for (const link of await readLinks(transaction.sql)) {
      if (link.userId !== userId) continue;
      await (link.role === "owner" ? dropLink(transaction.sql, link.teamId) : dropTeam(transaction, link.teamId));
    }
  });
}
