import { randomUUID } from "node:crypto";
import supertest from "supertest";

export const PASSWORD = "correct horse battery";

/** Calls a server as one device. Every call starts at once and resolves to the response, whatever its status. */
export function clientOf(url, accessToken?) {
  const open = (method, path) =>
    supertest(url)
      [method](path)
      .set(accessToken ? { Authorization: `Bearer ${accessToken}` } : {});
  const call = async (method, path, body?) => open(method, path).send(body);
  return {
    open,
    call,
    get: (path) => call("get", path),
    post: (path, body?) => call("post", path, body),
    push: (teamId, records, standing?) => call("post", "/sync/push", { teamId, records, ...standing }),
    changes: async (teamId, query?) => open("get", "/sync/changes").query({ teamId, ...query }),
    upload: async (fields, bytes) =>
      open("post", "/media").field(fields).attach("file", bytes, { filename: "photo.png", contentType: "image/png" }),
  };
}

function signedIn(url, { body, status }) {
  if (status >= 300) throw new Error(`Not signed in: ${status} ${body.error}`);
  return { ...clientOf(url, body.accessToken), ...body, ...body.user };
}

export async function signUp(url, name = "Coach") {
  const email = `${randomUUID()}@example.org`;
  return signedIn(url, await clientOf(url).post("/auth/register", { email, password: PASSWORD, name }));
}

export async function signIn(url, email, password = PASSWORD) {
  return signedIn(url, await clientOf(url).post("/auth/login", { email, password }));
}

export async function shareTeam(url) {
  const owner = await signUp(url, "Olga");
  const { body } = await owner.post("/sync/teams", { teamId: randomUUID() });
  return { ...body, owner, path: `/sync/teams/${body.teamId}` };
}

export async function join(url, syncId, name?) {
  const member = await signUp(url, name);
  await member.post("/sync/join", { syncId });
  return member;
}

export async function staffedTeam(url) {
  const team = await shareTeam(url);
  return { ...team, staff: await join(url, team.syncId, "Sam"), viewer: await join(url, team.viewId, "Vera") };
}

export function stamp(second) {
  return new Date(Date.UTC(2020, 0, 1, 0, 0, second)).toISOString();
}

export function record(id, fields?) {
  return { type: "player", id, updatedAt: stamp(1), device: "a", data: {}, ...fields };
}

export async function pullAll(client, teamId, query?) {
  const records = [];
  for (let since = query?.since; ; ) {
    const { body, status } = await client.changes(teamId, { ...query, since });
    if (status !== 200) throw new Error(`Pull refused: ${status} ${body.code}`);
    records.push(...body.records);
    since = body.cursor;
    if (!body.more) return { records, cursor: since };
  }
}

/** A response as `"404 removed"` or `"200"`. */
export function outcome({ status, body }) {
  return status < 400 ? `${status}` : `${status} ${body.code}`;
}

export const PNG = Buffer.from(
  "iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mNk+M9QDwADhgGAWjR9awAAAABJRU5ErkJggg==",
  "base64",
);
