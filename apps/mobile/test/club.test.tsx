import { demoSeason } from "@coach/content/demo";
import { act, fireEvent, render, renderHook, screen, waitFor } from "@testing-library/react-native";
import { Provider } from "react-redux";
import { EventReminders } from "@/components/calendar/EventReminders";
import { ViewedRemindersSwitch } from "@/components/settings/ViewedRemindersSwitch";
import { Themed } from "@/components/shell/Themed";
import { BirthdayReminders } from "@/components/studio/BirthdayReminders";
import { useBilling } from "@/hooks/settings/useBilling";
import { billing } from "@/services/billing";
import "@/lib/i18n";
import { showToast } from "@/services/toast";
import { store } from "@/store";
import { deviceChanged } from "@/store/slices/device";
import { recordsChanged } from "@/store/slices/records";
import { preferenceChanged } from "@/store/slices/settings";
import { syncChanged } from "@/store/slices/sync";
import { scheduled } from "./support/recordingNotifier";

jest.mock("@/services/toast");

const PATIENT = { timeout: 30_000 };
const wrapper = ({ children }) => (
  <Provider store={store}>
    <Themed>{children}</Themed>
  </Provider>
);

function addTeam(teamId) {
  const updatedAt = new Date().toISOString();
  const edits = demoSeason({ teamId, today: updatedAt.slice(0, 10), timeZone: "UTC", language: "en" });
  const records = edits.map(({ type, id, set }) => ({ teamId, type, id, updatedAt, data: { ...set, demo: false } }));
  store.dispatch(recordsChanged({ records }));
}

/** Such as "birthday:own". */
const reminded = () => [...new Set([...scheduled.keys()].map((id) => id.split(":", 2).join(":")))].sort();

test("an imported team brings no reminders until they are asked for", async () => {
  addTeam("own");
  addTeam("imported");
  store.dispatch(syncChanged({ status: { teams: { imported: { role: "viewer" } }, listing: false, removals: [] } }));
  store.dispatch(deviceChanged({ notifications: "granted" }));
  store.dispatch(preferenceChanged({ key: "calendar.reminderLeads", value: { training: 60, match: 60 } }));
  render(
    <>
      <BirthdayReminders />
      <EventReminders />
      <ViewedRemindersSwitch />
    </>,
    { wrapper },
  );
  const own = ["birthday:own", "event:own"];
  await waitFor(() => expect(reminded()).toEqual(own), PATIENT);
  fireEvent.press(screen.getByRole("switch"));
  await waitFor(() => expect(reminded()).toEqual([...own, "birthday:imported", "event:imported"].sort()), PATIENT);
  fireEvent.press(screen.getByRole("switch"));
  await waitFor(() => expect(reminded()).toEqual(own), PATIENT);
});

test("a purchase that fails says so and unlocks nothing, and the next one works", async () => {
  const { result } = renderHook(useBilling, { wrapper });
  jest.spyOn(billing, "purchase").mockRejectedValueOnce(new Error("store unreachable"));
  await act(() => result.current.ask("purchase"));
  expect(showToast).toHaveBeenLastCalledWith("That did not go through. Try again.", { tone: "danger" });
  expect(store.getState().device.premium).toBe(false);

  await act(() => result.current.ask("purchase"));
  expect(store.getState().device.premium).toBe(true);
  expect(await billing.restore()).toEqual({ premium: true });
});
