import { setRecord } from "@coach/domain";
import { act, fireEvent, render, screen } from "@testing-library/react-native";
import axios from "axios";
import { setItemAsync } from "expo-secure-store";
import { App } from "@/App";
import { syncEngine } from "@/services/sync/engine";
import { storeServer } from "@/services/sync/session";
import { save } from "@/store/save";

jest.mock("expo-secure-store", () => ({ getItemAsync: async () => null, setItemAsync: jest.fn() }));

const TEAM = {
  name: "SV Testhausen",
  primaryColor: "#12305F",
  secondaryColor: "#F7B800",
  ageGroup: "adult",
  playersASide: 11,
  timeZone: "UTC",
  seasonStart: "2026-07-01",
  seasonEnd: "2027-06-30",
};
const PATIENT = { timeout: 60_000 };
const press = async (name) => fireEvent.press(await screen.findByRole("button", { name }, PATIENT));
const type = async (label, text) => fireEvent.changeText(await screen.findByLabelText(label, {}, PATIENT), text);

/** Just enough of a server to get the phone's own code, from keychain to QR code, to run. */
function answer({ url, method, data }, pushed) {
  const serverTime = new Date().toISOString();
  const body = data && JSON.parse(data);
  const ids = { role: "owner", syncId: "K7QM4XP2", viewId: "R3HD8WN5" };
  if (url.endsWith("/auth/register")) {
    return { accessToken: "access", refreshToken: "refresh", user: { id: "u", email: body.email, name: "Maren" } };
  }
  if (url.endsWith("/sync/teams")) return method === "post" ? { ...ids, teamId: body.teamId } : { teams: [] };
  if (url.endsWith("/sync/changes")) return { records: [], cursor: "0", more: false, serverTime };
  if (!url.endsWith("/sync/push")) return { members: [], url: null };
  pushed.push(...body.records);
  return { results: body.records.map(() => ({ status: "applied" })), mark: "1", serverTime };
}

test("a phone signs in on the way to sharing, keeps its tokens in the keychain and shows the invite", async () => {
  const pushed = [];
  axios.defaults.adapter = async (config) => ({ status: 200, headers: {}, config, data: answer(config, pushed) });
  render(<App />);
  await screen.findByLabelText("Team name", {}, PATIENT);
  await act(() => storeServer("https://coach.example.org"));
  await act(() => save([setRecord("t", "team", "t", TEAM)]));
  await press("Team sync: Only on this device");
  await press("Share this team");
  await type("E-mail", "maren@example.org");
  await type("Password", "offside trap 442");
  await press("Create account");

  expect(await screen.findByText("All changes saved", {}, PATIENT)).toBeTruthy();
  expect(screen.getByTestId("sync-id")).toHaveTextContent("K7QM 4XP2");
  expect(screen.getByLabelText("QR code of the invite")).toBeTruthy();
  expect(pushed).toMatchObject([{ type: "team", data: { name: "SV Testhausen" } }]);
  const kept = Object.fromEntries(setItemAsync.mock.calls);
  expect(kept.session).toContain('"refreshToken":"refresh"');
  expect(kept.device).toBe(pushed[0].device);
  syncEngine().close();
});
