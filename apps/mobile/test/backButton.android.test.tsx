import { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { act, fireEvent, screen } from "@testing-library/react-native";
import { BackHandler, DeviceEventEmitter } from "react-native";
import { navigationRef } from "@/navigation/actions";
import { confirm } from "@/services/dialog";
import { store } from "@/store";
import { deviceChanged } from "@/store/slices/device";
import { openLink, PATIENT, press, settle, startDemo } from "./support/coach";
import { ignoredInsets } from "./support/nativeTree";

const shownScreen = () => navigationRef.getCurrentRoute().name;

async function pressBack() {
  act(() => DeviceEventEmitter.emit("hardwareBackPress"));
  await settle();
}

test("Android's back button closes what is on top, asks before a form is lost, and leaves the app last", async () => {
  const exitApp = jest.spyOn(BackHandler, "exitApp").mockImplementation(() => {});
  await startDemo();
  await openLink("squad");
  await openLink("player-form");
  fireEvent.changeText(await screen.findByLabelText("First name", {}, PATIENT), "Mia");

  await pressBack();
  await screen.findByText("Keep editing", {}, PATIENT);
  expect(ignoredInsets(screen.getByLabelText("Discard your changes?"))).not.toContain("under the home bar");
  await pressBack();
  expect(screen.queryByText("Keep editing")).toBeNull();
  expect(screen.getByLabelText("First name").props.value).toBe("Mia");

  // The system's date dialog is opened once, and a render behind it leaves it as the coach has turned it.
  await press(/^Birthdate/);
  act(() => store.dispatch(deviceChanged({ now: Date.now() + 86_400_000 })));
  fireEvent.changeText(screen.getByLabelText("Last name"), "Berg");
  expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
  act(() => DateTimePickerAndroid.open.mock.calls[0][0].onValueChange({}, new Date(2016, 1, 29, 12)));
  expect(screen.getByText("29 Feb 2016")).toBeTruthy();

  await pressBack();
  await act(async () => fireEvent.press(screen.getByText("Discard")));
  await settle();
  expect(shownScreen()).toBe("Squad");

  const answers = [];
  act(() => {
    for (const _ of [1, 2]) void confirm({ title: "Delete?", confirmLabel: "Yes" }).then((yes) => answers.push(yes));
  });
  await pressBack();
  await press("Yes");
  await settle();
  expect([answers, shownScreen()]).toEqual([[false, true], "Squad"]);

  await pressBack();
  expect(shownScreen()).toBe("Home");
  expect(exitApp).not.toHaveBeenCalled();
  await pressBack();
  expect(exitApp).toHaveBeenCalledTimes(1);
});
