import * as QuickActions from "expo-quick-actions";

export interface Shortcuts {
  offer(items: { title: string; link: string }[]): void;
  /** The link of the shortcut that started the app. */
  launchLink: string | undefined;
  onOpen(listener: (link: string) => void): () => void;
}

/** A quick action's id is its link. */
export const shortcuts: Shortcuts = {
  offer: (items) => void QuickActions.setItems(items.map(({ title, link }) => ({ id: link, title }))),
  launchLink: QuickActions.initial?.id,
  onOpen(listener) {
    const subscription = QuickActions.addListener(({ id }) => listener(id));
    return () => subscription.remove();
  },
};
