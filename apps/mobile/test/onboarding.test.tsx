import { fireEvent, render, screen } from "@testing-library/react-native";
import { App } from "@/App";
import { localStore } from "@/services/localStore";

const PATIENT = { timeout: 30_000 };
const press = async (name) => fireEvent.press(await screen.findByRole("button", { name }, PATIENT));

test("a coach onboards and adds a player, and a failed write keeps the form", async () => {
  render(<App />);
  fireEvent.changeText(await screen.findByLabelText("Team name", {}, PATIENT), "SV Testhausen");
  await press("Start coaching");
  await press("Add your first player");
  await press("Add player");
  fireEvent.changeText(await screen.findByLabelText("First name", {}, PATIENT), "Mia");

  jest.spyOn(localStore(), "write").mockRejectedValueOnce(new Error("disk full"));
  await press("Save");
  expect(await screen.findByText(/Could not save/, {}, PATIENT)).toBeTruthy();
  expect(screen.getByLabelText("First name").props.value).toBe("Mia");

  await press("Save");
  expect(await screen.findByText("1 player", {}, PATIENT)).toBeTruthy();
  expect(await localStore().load({ types: ["player"] })).toMatchObject([{ data: { firstName: "Mia" } }]);
});
