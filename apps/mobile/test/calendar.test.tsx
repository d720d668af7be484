import { wallClockAt } from "@coach/domain";
import { act, fireEvent, render, screen, waitFor } from "@testing-library/react-native";
import { App } from "@/App";
import { navigationRef, openTab } from "@/navigation/actions";
import { store } from "@/store";
import { selectActiveTeam } from "@/store/selectors";
import { preferenceChanged } from "@/store/slices/settings";
import { scheduled, tapped } from "./support/recordingNotifier";

const PATIENT = { timeout: 60_000 };
const press = async (name) => fireEvent.press(await screen.findByRole("button", { name }, PATIENT));
const reminders = () => [...scheduled].filter(([id]) => id.startsWith("event:")).map(([, reminder]) => reminder);

test("a new event gets a reminder, which opens it and goes when it is cancelled, and all views draw", async () => {
  render(<App />);
  fireEvent.changeText(await screen.findByLabelText("Team name", {}, PATIENT), "SV Testhausen");
  await press("Start coaching");
  await press("Add your first player");
  const day = new Date(Date.now() + 5 * 86_400_000).toISOString().slice(0, 10);
  act(() => {
    store.dispatch(preferenceChanged({ key: "calendar.reminderLeads", value: { training: 0, match: 60 } }));
    navigationRef.navigate("EventForm", { type: "other", day });
  });
  fireEvent.changeText(await screen.findByLabelText("Title", {}, PATIENT), "Parents' evening");
  await press("Save");
  await waitFor(() => expect(reminders()).toMatchObject([{ title: "Parents' evening · SV Testhausen" }]), PATIENT);
  const { timeZone } = selectActiveTeam(store.getState());
  expect(wallClockAt(reminders()[0].date.getTime(), timeZone)).toBe(`${day}T18:00`);

  act(() => tapped.emit(reminders()[0].link));
  await press("More actions");
  await press(/Cancel event/);
  await press("Cancel event");
  await waitFor(() => expect(reminders()).toEqual([]), PATIENT);

  act(() => openTab("Calendar", { day }));
  await press(/Parents' evening \(Cancelled\)$/);
  fireEvent.press(screen.getByRole("radio", { name: "Week" }));
  expect(await screen.findByTestId("event", {}, PATIENT)).toHaveTextContent(/Parents' evening/);
  fireEvent.press(screen.getByRole("radio", { name: "Season" }));
  await screen.findByText("Minutes per focus", {}, PATIENT);
});
