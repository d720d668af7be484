import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { App } from "@/App";
import { tapped } from "./recordingNotifier";

export const PATIENT = { timeout: 60_000 };

export async function press(name) {
  fireEvent.press(await screen.findByRole("button", { name }, PATIENT));
}

export async function startDemo() {
  render(<App />);
  await press(/Look around with a demo team/);
  await screen.findByRole("tab", { name: "Home" }, PATIENT);
}

/** Lets promises, due timers and the renders that they cause run. */
export async function settle() {
  for (let turn = 0; turn < 3; turn++) await act(() => new Promise((resolve) => setTimeout(resolve)));
}

/** Opens a path under `/app/`, as a tap on a notification does. */
export async function openLink(path) {
  act(() => tapped.emit(`/app/${path}`));
  await settle();
}
