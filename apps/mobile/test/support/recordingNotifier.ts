import { createSignal } from "@/lib/signal";

export const scheduled = new Map();
export const tapped = createSignal();
export const device = { permission: "granted", launchLink: undefined };

export const notifier = {
  firesWhenClosed: true,
  permission: async () => device.permission,
  requestPermission: async () => device.permission,
  schedule: async (id, date, payload) => void scheduled.set(id, { date, ...payload }),
  cancel: async (id) => void scheduled.delete(id),
  scheduledIds: async () => [...scheduled.keys()],
  takeLaunchLink: () => device.launchLink,
  onOpen: tapped.listen,
};
