import { emptyTeamRecords } from "@coach/domain";
import { createFormat } from "@/lib/format";
import { i18n } from "@/lib/i18n";
import { inviteLink, parseServerAddress, reachOf, readInvite } from "@/lib/sync/addresses";
import { describeReplaced, nameRecord } from "@/lib/sync/describeEdits";
import { summarize } from "@/lib/sync/summary";

const records = emptyTeamRecords();
records.player.p = { firstName: "Mia", lastName: "Sommer" };
records.event.e = { id: "e", type: "training", start: "2027-05-09T14:00" };
const wording = { t: i18n.t, format: createFormat("en", false, 1), records };

test.each([
  ["coach.example.org/app/", "https://coach.example.org"],
  [" http://192.168.1.20:4000 ", "http://192.168.1.20:4000"],
  ["https://club.example@other.example", undefined],
  ["ftp://coach.example.org", undefined],
  ["my club", undefined],
  ["", undefined],
])("the server address %p is %p", (typed, address) => {
  expect(parseServerAddress(typed)).toBe(address);
});

test("tells who can reach a server", () => {
  const servers = ["localhost:4000", "[::1]", "10.0.0.2", "clubhouse.local", "172.32.0.1", "coach.example.org"];
  const reaches = servers.map((host) => reachOf(`http://${host}`));
  expect(reaches).toEqual(["device", "device", "network", "network", "anywhere", "anywhere"]);
});

test("finds the invite in a pasted message", () => {
  const invite = { server: "https://coach.example.org", syncId: "K7QM4XP2" };
  expect(readInvite(`Join us: ${inviteLink(invite)}\nSync ID: K7QM 4XP2`)).toEqual(invite);
  expect(readInvite("K7QM 4XP2")).toBeUndefined();
});

test("names a record by its player and event, and one of a newer app plainly", () => {
  const mark = { type: "attendance", id: "e:p", data: { eventId: "e", playerId: "p" } };
  expect(nameRecord(wording, mark)).toBe("Mia Sommer · Training, Sun 9 May");
  expect(nameRecord(wording, { type: "note", id: "e", data: {} })).toBe("Staff notes · Training, Sun 9 May");
  expect(nameRecord(wording, { type: "kitOrder", id: "k", data: { name: { odd: true } } })).toBe("Entry");
});

test.each([
  [{ meetTime: "13:30" }, { meetTime: "13:45" }, "Meeting time: your 13:30 was replaced by 13:45."],
  [{ state: "absent" }, { state: "present" }, "Mark: your “Absent” was replaced by “Present”."],
  [{ lineup: ["p"] }, { lineup: [] }, "Your changes to Line-up were replaced."],
  [{ fromNewerApp: 1 }, {}, "Your changes were replaced by another edit."],
  [{ number: 9 }, undefined, "Someone deleted this without seeing your edit."],
])("says in plain words that %j became %j", (data, current, sentence) => {
  expect(describeReplaced(wording, { fields: Object.keys(data), data, current })).toBe(sentence);
});

test("pictures count as waiting, and a refused one needs attention", () => {
  const status = { waiting: 1, replaced: [], rejected: [], problem: "offline" };
  expect(summarize(status, [{}], i18n.t).text).toBe("Offline · 2 changes waiting");
  expect(summarize(status, [{ refused: "quota_exceeded" }], i18n.t).kind).toBe("attention");
});
