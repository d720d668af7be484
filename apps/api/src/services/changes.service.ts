import { setImmediate } from "node:timers/promises";
import { type Role, VIEWER_TYPES } from "@coach/domain/api";
import { sql } from "drizzle-orm";
import type { Context } from "../context";
import { type Db, selectRows } from "../db/database";
import { hasTypeIn } from "../db/recordKeys";
import { type Receipt, readCursor, writeCursor } from "../lib/cursors";
import type { FreshPush, Wait } from "../lib/TeamSignals";
import { requireAccess, type Seat, type Standing } from "./access.service";

/** A page of large records ends early, to bound the memory of server and phone. */
const PAGE_BYTES = 4 * 1024 * 1024;

interface PageQuery extends Standing {
  limit: number;
}

export interface Page {
  /** The records' JSON, joined by commas. */
  recordsJson: string;
  cursor: string;
  more: boolean;
}

async function readPage(db: Db, seat: Seat, query: PageQuery): Promise<Page> {
  const { role, head } = await requireAccess(db, seat, "viewer", query);
  const from = query.since ? readCursor(query.since).position : 0;
  const caughtUp = { recordsJson: "", cursor: writeCursor(role, head.seq, head), more: false };
  if (from === head.seq) return caughtUp;

  // Numbers are drawn under the team's lock, so every record up to the head has been committed.
  // The limit is hidden from the planner, which then walks the index in order even for a team that it thinks small.
  const [page] = await selectRows<{ json: string | null; last: number; full: boolean }>(
    db,
    sql`select string_agg(body, ',') as json, max(seq)::float8 as last,
               count(*) = ${query.limit} or max(bytes) >= ${PAGE_BYTES} as full
        from (
          select seq, body, sum(octet_length(body)) over (order by seq rows unbounded preceding) as bytes
          from records
          where team_id = ${seat.teamId} and seq > 0 and seq > ${from} and seq <= ${head.seq}
            and ${role === "viewer" ? hasTypeIn(VIEWER_TYPES) : sql`true`}
          order by seq limit (select ${query.limit}::int)
        ) as candidates
        where bytes - octet_length(body) < ${PAGE_BYTES}`,
  );
  if (!page?.json) return caughtUp;
  const position = page.full ? page.last : head.seq;
  return { recordsJson: page.json, cursor: writeCursor(role, position, head), more: position < head.seq };
}

/** The page that follows an empty one, made from the very next push without a query. */
function pageFromPush(empty: Page, { before, head, bodies }: FreshPush, limit: number): Page | undefined {
  const { role } = readCursor(empty.cursor);
  const follows = empty.cursor === writeCursor(role, before.seq, before);
  if (!follows || role === "viewer" || bodies.length > limit) return undefined;
  return { recordsJson: bodies.join(","), cursor: writeCursor(role, head.seq, head), more: false };
}

/** A change of members is a signal too, and has access checked again. So a removal is heard while waiting. */
export function readChanges({ db, signals }: Context, seat: Seat, query: PageQuery, wait: Wait): Promise<Page> {
  return signals.readUntilNews(
    [seat.teamId],
    wait,
    async (empty, push) => {
      // Colleagues are served first: the sender has the edit already.
      if (push?.userId === seat.userId) await setImmediate();
      return (empty && push && pageFromPush(empty, push, query.limit)) ?? readPage(db, seat, query);
    },
    ({ recordsJson }) => recordsJson !== "",
  );
}

/** Gives the teams whose cursor is not the one that a caught-up member holds. */
export function watchTeams(
  { db, signals }: Context,
  userId: string,
  watched: { teamId: string; since?: string | null }[],
  wait: Wait,
): Promise<string[]> {
  async function readChanged(): Promise<string[]> {
    const heads = await selectRows<Receipt & { id: string; role: Role }>(
      db,
      sql`select id, role, seq::float8, nonce from members join teams on teams.id = members.team_id
          where user_id = ${userId} and not held`,
    );
    const current = new Map(heads.map((head) => [head.id, writeCursor(head.role, head.seq, head)]));
    return watched.filter(({ teamId, since }) => !since || since !== current.get(teamId)).map(({ teamId }) => teamId);
  }
  const teamIds = watched.map(({ teamId }) => teamId);
  return signals.readUntilNews(teamIds, wait, readChanged, (changed) => changed.length > 0);
}
