import { addDays, weekdayOf } from "@coach/domain";
import { occurrenceId } from "@coach/domain/calendar";
import { clientOf, outcome, record, shareTeam, stamp } from "./support/client";
import { startServer } from "./support/servers";

const api = await startServer();
const parent = clientOf(api.url);
// The feed is a window around the server's today.
const day = (offset) => addDays(new Date().toISOString().slice(0, 10), 30 + offset);
const [first, second, third, fourth, matchDay] = [0, 7, 14, 21, 23].map(day);
const valuesOf = (text, name) => [...text.matchAll(new RegExp(`^${name}:(.*)$`, "gm"))].map(([, value]) => value);
const compact = (plainDay) => plainDay.replaceAll("-", "");

async function teamWithSchedule() {
  const team = await shareTeam(api.url);
  const of = (type, id, data) => record(id, { type, data });
  const attended = occurrenceId("weekly", third, 0);
  await team.owner.push(team.teamId, [
    of("team", team.teamId, {
      name: "SV Linde",
      slogan: "PRIVATE",
      primaryColor: "#112233",
      secondaryColor: "#ffffff",
      ageGroup: "U13",
      playersASide: 9,
      timeZone: "Asia/Tokyo",
      seasonStart: first,
      seasonEnd: matchDay,
    }),
    of("series", "weekly", {
      rootId: "weekly",
      type: "training",
      slots: [{ slot: 0, weekday: weekdayOf(first) }],
      everyWeeks: 1,
      start: first,
      end: fourth,
      time: "18:00",
      durationMin: 90,
      title: "PRIVATE",
    }),
    of("break", "holidays", { name: "PRIVATE", start: second, end: third }),
    of("attendance", `${attended}:p`, { eventId: attended, playerId: "p", state: "present" }),
    of("event", "derby", {
      type: "match",
      start: `${matchDay}T11:30`,
      opponent: "FC Eiche",
      homeAway: "away",
      place: "Am Wald\r\nATTENDEE:x",
      status: "cancelled",
      title: "PRIVATE",
      cancelReason: "PRIVATE",
      competition: "PRIVATE",
    }),
    of("event", "unreadable", { type: "match", start: 7 }),
    of("note", "derby", { text: "PRIVATE" }),
    of("player", "p", { firstName: "PRIVATE" }),
  ]);
  return team;
}

test("the feed gives events, with series and breaks worked out, and nothing private", async () => {
  const { owner, path } = await teamWithSchedule();
  const { text, headers } = await parent.get((await owner.post(`${path}/calendar`, { language: "de" })).body.url);
  expect(headers["content-type"]).toBe("text/calendar; charset=utf-8");
  expect(valuesOf(text, "DTSTART")).toEqual([
    ...[first, third, fourth].map((each) => `${compact(each)}T090000Z`),
    `${compact(matchDay)}T023000Z`,
  ]);
  expect(valuesOf(text, "SUMMARY").at(-1)).toBe("Abgesagt: FC Eiche – SV Linde");
  expect(valuesOf(text, "ATTENDEE")).toEqual([]);
  expect(text).not.toContain("PRIVATE");
});

test("it is off by default, and its address can be replaced and revoked", async () => {
  const { owner, path } = await teamWithSchedule();
  expect((await owner.get(`${path}/calendar`)).body).toEqual({ url: null });
  const old = (await owner.post(`${path}/calendar`)).body.url;
  const { url } = (await owner.post(`${path}/calendar`)).body;
  expect((await owner.get(`${path}/calendar`)).body).toEqual({ url });
  expect([(await parent.get(old)).status, (await parent.get(url)).status]).toEqual([404, 200]);
  await owner.call("delete", `${path}/calendar`);
  for (const gone of [url, "/calendar/null.ics", "/calendar/%00.ics"])
    expect((await parent.get(gone)).status).toBe(404);
});

test("a calendar app is sent the feed again only after a change", async () => {
  const { owner, teamId, path } = await teamWithSchedule();
  const { url } = (await owner.post(`${path}/calendar`)).body;
  const { etag } = (await parent.get(url)).headers;
  const revisit = () => parent.open("get", url).set("If-None-Match", etag);
  const unchanged = await revisit();
  // The version also changes at midnight.
  expect(unchanged.status).toBe(unchanged.headers.etag === etag ? 304 : 200);
  await owner.push(teamId, [record("derby", { type: "event", updatedAt: stamp(2), deletedAt: stamp(2) })]);
  expect(valuesOf((await revisit()).text, "DTSTART")).toHaveLength(3);
});

test("a team that has pushed nothing yet is an error and not an empty calendar", async () => {
  const { owner, path } = await shareTeam(api.url);
  expect(outcome(await parent.get((await owner.post(`${path}/calendar`)).body.url))).toBe("503 unavailable");
});
