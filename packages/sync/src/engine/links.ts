import type { Role } from "@coach/domain/api";
import type { Database, Transaction } from "../store/database";
import { type SqlDriver, selectJson } from "../store/driver";

/** What ties a team on this device to its copy on a server. */
export interface Link {
  teamId: string;
  userId: string;
  role: Role;
  syncId?: string;
  viewId?: string;
  heldMembers?: number;
  /** New at each link and each reset. A reply to a request of another generation is dropped. */
  generation: string;
  cursor?: string;
  /** The receipt of the last push. */
  mark?: string;
  /** The pull from the start has reached its end. */
  caughtUp?: boolean;
}

export function readLinks(sql: SqlDriver): Promise<Link[]> {
  return selectJson(sql, "link", "links", []);
}

export async function readLink(sql: SqlDriver, teamId: string): Promise<Link | undefined> {
  return (await selectJson<Link>(sql, "link", "links WHERE team_id = ?", [teamId]))[0];
}

export async function saveLink(sql: SqlDriver, link: Link): Promise<void> {
  await sql.run("INSERT OR REPLACE INTO links (team_id, link) VALUES (?, ?)", [link.teamId, JSON.stringify(link)]);
}

export async function dropLink(sql: SqlDriver, teamId: string): Promise<void> {
  await sql.run("DELETE FROM links WHERE team_id = ?", [teamId]);
}

/** Forgets what the server was thought to hold: everything is pulled, and what it lacks is offered. Wipes nothing. */
export async function startOver(
  database: Database,
  { sql }: Transaction,
  link: Omit<Link, "generation">,
): Promise<void> {
  await saveLink(sql, { ...link, generation: database.newId(), cursor: undefined, mark: undefined, caughtUp: false });
  await sql.run("UPDATE records SET unsent = 'offer' WHERE team_id = ? AND unsent IS NULL", [link.teamId]);
}
