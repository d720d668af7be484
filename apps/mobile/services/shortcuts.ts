import * as QuickActions from "expo-quick-actions";

export interface Shortcuts {
  /** `icon` is one of iOS's built-in names. Android shows its default. */
  offer(items: { title: string; link: string; icon: string }[]): void;
  /** The link of the shortcut that started the app, once. */
  takeLaunchLink(): string | undefined;
  onOpen(listener: (link: string) => void): () => void;
}

// The library's `initial` never changes, while Android may mount the app again in the same process.
let launchTaken = false;

/** A quick action's id is its link. */
export const shortcuts: Shortcuts = {
  offer(items) {
    // Android refuses while the app has no activity. The earlier shortcuts stay, and the next start tries again.
    QuickActions.setItems(items.map(({ link, ...item }) => ({ id: link, ...item }))).catch(() => {});
  },
  takeLaunchLink() {
    const link = launchTaken ? undefined : QuickActions.initial?.id;
    launchTaken = true;
    return link;
  },
  onOpen(listener) {
    const subscription = QuickActions.addListener(({ id }) => listener(id));
    return () => subscription.remove();
  },
};
