import { createSignal } from "@/lib/signal";
import type { NotificationPayload, Notifier, NotifierPermission } from "./notifierTypes";

const LONGEST_TIMER_MS = 2 ** 31 - 1;
const timers = new Map<string, ReturnType<typeof setTimeout>>();
const opened = createSignal<string>();

navigator.serviceWorker?.addEventListener(
  "message",
  ({ data }) => data?.reminderLink && opened.emit(data.reminderLink),
);

async function permission(): Promise<NotifierPermission> {
  if (!("Notification" in window)) return "denied";
  return Notification.permission === "default" ? "undetermined" : Notification.permission;
}

function show(id: string, { title, body, link }: NotificationPayload): void {
  timers.delete(id);
  try {
    new Notification(title, { body, tag: id }).onclick = () => {
      window.focus();
      opened.emit(link);
    };
  } catch {
    // A phone's browser lets only the service worker notify. public/reminderTaps.js reports the tap.
    void navigator.serviceWorker.ready.then((worker) =>
      worker.showNotification(title, { body, tag: id, data: { link } }),
    );
  }
}

async function cancel(id: string): Promise<void> {
  clearTimeout(timers.get(id));
  timers.delete(id);
}

export const notifier: Notifier = {
  firesWhenClosed: false,
  permission,
  async requestPermission() {
    if ("Notification" in window) await Notification.requestPermission();
    return permission();
  },
  async schedule(id, date, payload) {
    await cancel(id);
    const delay = date.getTime() - Date.now();
    if (delay <= LONGEST_TIMER_MS) timers.set(id, setTimeout(show, delay, id, payload));
  },
  cancel,
  scheduledIds: async () => [...timers.keys()],
  takeLaunchLink: () => undefined,
  onOpen: opened.listen,
};
