import * as Notifications from "expo-notifications";
import { Platform } from "react-native";
import { i18n } from "@/lib/i18n";
import type { Notifier, NotifierPermission } from "./notifierTypes";

const CHANNEL = "reminders";

Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    // Without a sound, Android shows no banner while the app is open.
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

function linkOf(response: Notifications.NotificationResponse | null): string | undefined {
  const link = response?.notification.request.content.data?.link;
  return typeof link === "string" ? link : undefined;
}

/** Android says "denied" before it has ever asked, and sets `granted` even while the app's notifications are off. */
function permissionOf({ status, canAskAgain }: Notifications.NotificationPermissionsStatus): NotifierPermission {
  if (status === "granted") return "granted";
  return canAskAgain ? "undetermined" : "denied";
}

async function ensureChannel(): Promise<void> {
  if (Platform.OS !== "android") return;
  await Notifications.setNotificationChannelAsync(CHANNEL, {
    name: i18n.t("common.reminders"),
    importance: Notifications.AndroidImportance.DEFAULT,
  });
}

export const notifier: Notifier = {
  firesWhenClosed: true,
  permission: async () => permissionOf(await Notifications.getPermissionsAsync()),
  async requestPermission() {
    // Android 13 shows its question only once a channel exists.
    await ensureChannel();
    const answer = await Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } });
    return permissionOf(answer) === "granted" ? "granted" : "denied";
  },
  async schedule(id, date, { title, body, link }) {
    await ensureChannel();
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      content: { title, body, sound: true, data: { link } },
      trigger: { type: Notifications.SchedulableTriggerInputTypes.DATE, date, channelId: CHANNEL },
    });
  },
  cancel: (id) => Notifications.cancelScheduledNotificationAsync(id),
  scheduledIds: async () =>
    (await Notifications.getAllScheduledNotificationsAsync()).map(({ identifier }) => identifier),
  takeLaunchLink() {
    const link = linkOf(Notifications.getLastNotificationResponse());
    Notifications.clearLastNotificationResponse();
    return link;
  },
  onOpen(listener) {
    const subscription = Notifications.addNotificationResponseReceivedListener((response) => {
      const link = linkOf(response);
      if (link) listener(link);
    });
    return () => subscription.remove();
  },
};
