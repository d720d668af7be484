import { faultSwitch } from "../src/middlewares/faultSwitch";
import { clientOf, outcome, shareTeam } from "./support/client";
import { spawnServer, startServer } from "./support/servers";

test("the stand-in is the real API without rate limits, behind its switch", async () => {
  const { url } = await spawnServer({}, "scripts/standIn");
  const { owner, teamId } = await shareTeam(url);
  const setFaults = (faults) => clientOf(url).post("/stand-in/faults", faults);
  for (let count = 0; count < 12; count++) expect((await owner.post("/sync/join", { syncId: "x" })).status).toBe(404);

  await setFaults({ status: 503 });
  expect(outcome(await owner.changes(teamId))).toBe("503 stand_in");
  await setFaults({ offline: true });
  await expect(owner.changes(teamId)).rejects.toThrow("socket hang up");
  await setFaults({ delayMs: 600_000 });
  await expect(owner.open("get", "/health").timeout(100)).rejects.toThrow("Timeout");
  expect(outcome(await setFaults({ ofline: true }))).toBe("400 invalid");
  await setFaults({});
  expect(outcome(await owner.changes(teamId))).toBe("200");
});

test("going offline cuts a poll that is held open", async () => {
  const api = await startServer({}, faultSwitch());
  const { owner, teamId } = await shareTeam(api.url);
  const cut = expect(owner.changes(teamId, { wait: 30 })).rejects.toThrow("socket hang up");
  await api.untilPolled(teamId);
  await clientOf(api.url).post("/stand-in/faults", { offline: true });
  await cut;
});
