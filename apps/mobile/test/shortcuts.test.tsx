import { act, render, screen, waitFor } from "@testing-library/react-native";
import { getInitialURL } from "expo-linking";
import { Text } from "react-native";
import { App } from "@/App";
import { Startup } from "@/components/shell/Startup";
import { navigationRef } from "@/navigation/actions";
import { store } from "@/store";
import { settingsChanged } from "@/store/slices/settings";
import { addDemoTeam } from "@/store/teams";

// The library's own JavaScript runs, over a stand-in for its native module.
jest.mock("expo-quick-actions", () => {
  const listeners = new Set();
  globalThis.expo.modules.ExpoQuickActions = {
    initial: { id: "/app/ready-session", title: "Start a ready session" },
    setItems: jest.fn(async () => {}),
    addListener(event, listener) {
      if (event === "onQuickAction") listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    },
    choose(action) {
      for (const listener of listeners) listener(action);
    },
  };
  return jest.requireActual("expo-quick-actions");
});
// Jest cannot run the import() that loads the drills.
jest.mock("@/screens/training/sessions/ReadySessionScreen", () => ({ ReadySessionScreen: () => null }));

const PATIENT = { timeout: 60_000 };
const native = globalThis.expo.modules.ExpoQuickActions;
const offered = () => native.setItems.mock.lastCall[0];
const shows = (name) =>
  waitFor(() => expect(navigationRef.isReady() && navigationRef.getCurrentRoute().name).toBe(name), PATIENT);

test("quick actions follow the language, and open their screens from a cold start and a running app", async () => {
  render(
    <Startup>
      <Text>started</Text>
    </Startup>,
  );
  await screen.findByText("started", {}, PATIENT);
  await act(addDemoTeam);
  screen.unmount();

  render(<App />);
  await shows("ReadySession");
  expect(navigationRef.getRootState().routes.map(({ name }) => name)).toEqual(["Tabs", "ReadySession"]);
  expect(offered()).toEqual([
    { id: "/app/ready-session", title: "Start a ready session", icon: "play" },
    { id: "/app/assistant", title: "AI assistant", icon: "message" },
  ]);

  act(() => native.choose(offered()[1]));
  await shows("Assistant");
  act(() => native.choose({ id: "/app/from-an-older-version" }));
  await shows("Home");
  expect(await screen.findByText(/leads nowhere/, {}, PATIENT)).toBeTruthy();

  native.setItems.mockRejectedValueOnce(new Error("no activity"));
  act(() => void store.dispatch(settingsChanged({ language: "de" })));
  await waitFor(() => expect(offered()).toMatchObject([{ title: "Fertige Einheit starten" }, {}]), PATIENT);

  // Android mounts the app again in the same process, where the library still reports the first action.
  screen.unmount();
  getInitialURL.mockResolvedValueOnce("coachplanner://elsewhere");
  render(<App />);
  expect(await screen.findByText(/führt nirgends/, {}, PATIENT)).toBeTruthy();
  await shows("Home");
});
