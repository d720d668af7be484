import { removeRecord, setRecord } from "@coach/domain";
import { act, fireEvent, render, screen, waitFor } from "@testing-library/react-native";
import { App } from "@/App";
import { navigationRef } from "@/navigation/actions";
import { store } from "@/store";
import { save } from "@/store/save";
import { selectActiveTeam, selectRecords } from "@/store/selectors";
import { deviceChanged } from "@/store/slices/device";
import { settingsChanged } from "@/store/slices/settings";
import { device, scheduled, tapped } from "./support/recordingNotifier";

const PATIENT = { timeout: 60_000 };
async function press(name) {
  const control = await screen.findByRole("button", { name }, PATIENT);
  await act(async () => fireEvent.press(control));
}
const reminders = () => [...scheduled].filter(([id]) => id.startsWith("birthday:")).map(([, reminder]) => reminder);
const expectReminders = (expected) => waitFor(() => expect(reminders()).toMatchObject(expected), PATIENT);
const expectGraphicOf = (playerId) =>
  waitFor(() => {
    expect(navigationRef.isReady() && navigationRef.getCurrentRoute()).toMatchObject({
      name: "Graphic",
      params: { type: "birthday", playerId },
    });
  }, PATIENT);

beforeAll(() => {
  const timers = ["setTimeout", "clearTimeout", "setInterval", "clearInterval", "setImmediate", "clearImmediate"];
  const frames = [
    "requestAnimationFrame",
    "cancelAnimationFrame",
    "nextTick",
    "queueMicrotask",
    "performance",
    "hrtime",
  ];
  jest.useFakeTimers({ now: new Date(2027, 0, 13, 8), advanceTimers: true, doNotFake: [...timers, ...frames] });
});

test("check 9: a phone reminds at the set hour, and a tap opens the graphic, from a cold start too", async () => {
  device.permission = "undetermined";
  render(<App />);
  fireEvent.changeText(await screen.findByLabelText("Team name", {}, PATIENT), "SV Testhausen");
  await press("Start coaching");
  await screen.findByText("Add your first player", {}, PATIENT);
  const teamId = selectActiveTeam(store.getState()).id;
  const setPlayer = (id, fields) => act(() => save([setRecord(teamId, "player", id, fields)]));
  await setPlayer("mia", { firstName: "Mia", lastName: "Sommer", birthdate: "2000-01-13" });
  await setPlayer("leap", { firstName: "Lea", birthdate: "2000-02-29" });

  expect(screen.getByText("Mia Sommer turns 27 today")).toBeTruthy();
  expect(reminders()).toEqual([]);
  device.permission = "granted";
  await press("Remind me");
  await expectReminders([
    { title: "Mia Sommer turns 27 today", date: new Date(2027, 0, 13, 9) },
    { title: "Lea turns 27 today", date: new Date(2027, 1, 28, 9) },
    { title: "Mia Sommer turns 28 today" },
  ]);
  expect(screen.queryByText("Mia Sommer turns 27 today")).toBeNull();

  const [{ link: miasLink }, { link: leasLink }] = reminders();
  act(() => tapped.emit(miasLink));
  await expectGraphicOf("mia");
  expect(await screen.findByText("Mia Sommer", {}, PATIENT)).toBeTruthy();

  screen.unmount();
  device.launchLink = leasLink;
  render(<App />);
  await expectGraphicOf("leap");
  await press("Back");

  await setPlayer("mia", { birthdate: "2000-03-01" });
  await act(() => save([removeRecord(teamId, "player", "leap")]));
  act(() => void store.dispatch(settingsChanged({ reminderHour: 18 })));
  await expectReminders([{ date: new Date(2027, 2, 1, 18) }]);
  await setPlayer("mia", { leftOn: "2027-02-01" });
  await expectReminders([]);

  device.permission = "denied";
  act(() => void store.dispatch(deviceChanged({ notifications: "denied" })));
  await setPlayer("ben", { firstName: "Ben", birthdate: "2001-01-13" });
  await press("Make the graphic");
  await expectGraphicOf("ben");
  expect(reminders()).toEqual([]);
});

test("a phone picks a line-up, and scores a match through to its result", async () => {
  device.launchLink = undefined;
  render(<App />);
  await waitFor(() => expect(navigationRef.isReady()).toBe(true), PATIENT);
  const teamId = selectActiveTeam(store.getState()).id;
  const match = { type: "match", start: "2027-01-14T15:00", durationMin: 90, opponent: "FC Rivalen" };
  const tim = { firstName: "Tim", lastName: "Pohl", number: 7 };
  await act(() => save([setRecord(teamId, "event", "match", match), setRecord(teamId, "player", "tim", tim)]));

  act(() => navigationRef.navigate("Lineup", { eventId: "match" }));
  await press("7 Tim, Pohl");
  await screen.findByRole("button", { name: "7 Tim, Pohl, Goalkeeper" }, PATIENT);
  await press("Back");
  act(() => navigationRef.navigate("LiveScore", { eventId: "match" }));
  await press("Kick-off");
  await press("Goal SV Testhausen");
  await press("7 Tim, Pohl");
  await press("Full time");
  await screen.findByRole("button", { name: "Undo: Full time" }, PATIENT);
  const { result, goal } = selectRecords(store.getState());
  expect(result.match).toMatchObject({ scoreFor: 1, scoreAgainst: 0 });
  expect(Object.values(goal)).toMatchObject([{ scorerId: "tim", minute: 1 }]);
});
