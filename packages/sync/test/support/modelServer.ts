import { compareVersions, LIMITS, syncRecordSchema, VIEWER_TYPES } from "@coach/domain/api";
import { ServerError } from "../../src";

const copy = (value) => JSON.parse(JSON.stringify(value));

/** The server's side of the protocol in memory, on virtual time. The browser tests meet the real one. */
export function createModelServer(time, { pageSize = 1000 } = {}) {
  let teams = {};
  let waiting = [];
  let pushes = 0;

  const serverTime = () => new Date(time.now).toISOString();
  const head = (team) => `${team.nonces.length - 1}.${team.nonces.at(-1)}`;

  function refuse(code) {
    throw new ServerError(code);
  }

  function admit(userId, { teamId, since, mark }) {
    const team = teams[teamId];
    const role = team?.roles[userId];
    if (!role) refuse(team?.removed.includes(userId) ? "removed" : "not_found");
    if (team.held.includes(userId)) refuse("held");
    for (const position of [since, mark].filter(Boolean)) {
      const [sequence, nonce, issuedTo = role] = position.split(".");
      if (team.nonces[sequence] !== nonce || issuedTo !== role) refuse("reset");
    }
    return { team, role };
  }

  function judge(team, record, nonce) {
    if (!syncRecordSchema.safeParse(record).success) return { status: "rejected", code: "invalid" };
    if (Date.parse(record.updatedAt) > time.now + LIMITS.clockAheadMs) return { status: "rejected", code: "clock" };
    const key = `${record.type}/${record.id}`;
    const winner = team.records[key]?.record;
    const order = winner ? compareVersions(record, winner) : 1;
    if (order === 0) return { status: "duplicate" };
    if (order < 0) return { status: "stale", winner };
    team.records[key] = { record, sequence: team.nonces.push(nonce) - 1 };
    return { status: "applied" };
  }

  function push(userId, body) {
    const { team, role } = admit(userId, body);
    if (role === "viewer") refuse("forbidden");
    const nonce = `push${++pushes}`;
    const results = body.records.map((record) => judge(team, record, nonce));
    const missingMedia = JSON.stringify(body.records).match(/(?<=\/media\/)[\w-]+/g) ?? undefined;
    server.wake();
    return { results, mark: head(team), serverTime: serverTime(), missingMedia };
  }

  function changes(userId, query) {
    const { team, role } = admit(userId, query);
    const since = Number.parseInt(query.since ?? "0", 10);
    const news = Object.values(team.records)
      .filter(({ record, sequence }) => sequence > since && (role !== "viewer" || VIEWER_TYPES.includes(record.type)))
      .sort((a, b) => a.sequence - b.sequence);
    const page = news.slice(0, pageSize);
    const more = news.length > page.length;
    const last = page.at(-1)?.sequence;
    const cursor = `${more ? `${last}.${team.nonces[last]}` : head(team)}.${role}`;
    return { records: page.map(({ record }) => record), cursor, more, serverTime: serverTime() };
  }

  function hasNews(userId, query) {
    try {
      return changes(userId, query).records.length > 0;
    } catch {
      return true;
    }
  }

  function hold(seconds, isReady) {
    if (!seconds || isReady()) return undefined;
    return new Promise((release) => {
      const poll = { isReady, release };
      waiting.push(poll);
      time.after(seconds * 1000, () => {
        waiting = waiting.filter((other) => other !== poll);
        release();
      });
    });
  }

  async function route(userId, { method, path, query, body }) {
    if (path === "/sync/push") return push(userId, body);
    if (path === "/sync/changes") {
      await hold(query.wait, () => hasNews(userId, query));
      return changes(userId, query);
    }
    if (path === "/sync/records") {
      const { team, role } = admit(userId, body);
      const visible = body.keys.filter(({ type }) => role !== "viewer" || VIEWER_TYPES.includes(type));
      return { records: visible.flatMap(({ type, id }) => team.records[`${type}/${id}`]?.record ?? []) };
    }
    if (path === "/sync/watch") {
      const changed = () => body.teams.filter((team) => hasNews(userId, team)).map(({ teamId }) => teamId);
      await hold(body.wait, () => changed().length > 0);
      return { changed: changed() };
    }
    if (path === "/sync/join") {
      const team = teams[body.syncId] ?? refuse("not_found");
      team.roles[userId] ??= body.role ?? "staff";
      return { team: { id: body.syncId, name: "" }, role: team.roles[userId] };
    }
    if (method === "GET") {
      const joined = Object.entries(teams).filter(([, team]) => team.roles[userId]);
      return { teams: joined.map(([id, team]) => ({ id, name: "", role: team.roles[userId] })) };
    }
    if (method === "POST") {
      const { teamId } = body;
      teams[teamId] ??= { roles: { [userId]: "owner" }, held: [], removed: [], nonces: ["start"], records: {} };
      if (teams[teamId].roles[userId] !== "owner") refuse("team_taken");
      return { teamId, role: "owner", syncId: teamId, viewId: "view" };
    }
    const [, , , teamId, members] = path.split("/");
    admit(userId, { teamId });
    if (members) server.remove(teamId, userId);
    else delete teams[teamId];
    server.wake();
    return {};
  }

  const server = {
    handle: async (userId, request) => copy(await route(userId, copy(request))),
    team: (teamId) => teams[teamId],
    records: (teamId) => Object.values(teams[teamId].records).map(({ record }) => record),
    wake() {
      for (const poll of waiting) if (poll.isReady()) poll.release();
    },
    setRole(teamId, userId, role) {
      teams[teamId].roles[userId] = role;
      teams[teamId].held = teams[teamId].held.filter((held) => held !== userId);
      server.wake();
    },
    remove(teamId, userId) {
      delete teams[teamId].roles[userId];
      teams[teamId].removed.push(userId);
      server.wake();
    },
    backup: () => copy(teams),
    restore(backup, { holdMembers = false } = {}) {
      teams = copy(backup);
      for (const team of Object.values(teams)) {
        if (holdMembers) team.held = Object.keys(team.roles).filter((userId) => team.roles[userId] !== "owner");
      }
      server.wake();
    },
  };
  return server;
}
