import { store } from "@/store";
import { deviceChanged } from "@/store/slices/device";
import { notifier } from "./notifier";
import type { NotificationPayload } from "./notifierTypes";

export interface Reminder extends NotificationPayload {
  id: string;
  date: Date;
}

/** iOS keeps 64 pending notifications, which the two groups share. Each start of the app refills them. */
const MOST_IN_A_GROUP = 30;

let lastChange: Promise<void> = Promise.resolve();

/** Makes the soonest of these the only pending reminders of their group. */
export function replaceReminders(group: "birthday" | "event", reminders: Reminder[]): Promise<void> {
  const change = async (): Promise<void> => {
    const soonest = reminders
      .filter(({ date }) => date.getTime() > Date.now())
      .sort((a, b) => a.date.getTime() - b.date.getTime())
      .slice(0, MOST_IN_A_GROUP);
    for (const id of await notifier.scheduledIds()) if (id.startsWith(`${group}:`)) await notifier.cancel(id);
    if ((await notifier.permission()) !== "granted") return;
    for (const { id, date, ...payload } of soonest) await notifier.schedule(`${group}:${id}`, date, payload);
  };
  lastChange = lastChange.then(change, change);
  return lastChange;
}

/** Asks the system, and puts the answer in `device.notifications`. */
export async function askForReminders(): Promise<boolean> {
  const notifications = await notifier.requestPermission();
  store.dispatch(deviceChanged({ notifications }));
  return notifications === "granted";
}
