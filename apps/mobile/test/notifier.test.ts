import * as Notifications from "expo-notifications";
import { Platform } from "react-native";

jest.mock("expo-notifications", () => ({
  AndroidImportance: { DEFAULT: 5 },
  SchedulableTriggerInputTypes: { DATE: "date" },
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
}));
const { notifier } = jest.requireActual("@/services/notifier");

test.each([
  ["never asked", { status: "denied", granted: false, canAskAgain: true }, "undetermined"],
  ["refused for good", { status: "denied", granted: false, canAskAgain: false }, "denied"],
  ["allowed, but switched off", { status: "denied", granted: true, canAskAgain: true }, "undetermined"],
  ["allowed", { status: "granted", granted: true, canAskAgain: true }, "granted"],
])("the system's answer when %s", async (_case, answer, permission) => {
  Notifications.getPermissionsAsync.mockResolvedValue(answer);
  expect(await notifier.permission()).toBe(permission);
});

test("a reminder sounds, carries its link, and on Android has a channel", async () => {
  const date = new Date("2027-05-09T07:00:00Z");
  await notifier.schedule("birthday:mia", date, { title: "Mia is 9", body: "Today", link: "/app/studio" });
  expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
    identifier: "birthday:mia",
    content: { title: "Mia is 9", body: "Today", sound: true, data: { link: "/app/studio" } },
    trigger: { type: "date", date, channelId: "reminders" },
  });
  const channels = Notifications.setNotificationChannelAsync.mock.calls.map(([id]) => id);
  expect(channels).toEqual(Platform.OS === "android" ? ["reminders"] : []);
});
