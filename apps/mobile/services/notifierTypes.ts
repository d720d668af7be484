export type NotifierPermission = "granted" | "denied" | "undetermined";

export interface NotificationPayload {
  title: string;
  body: string;
  /** Where a tap leads, as a path of the app such as `/app/studio?type=birthday`. */
  link: string;
}

export interface Notifier {
  /** A browser only reminds while the app is open. */
  firesWhenClosed: boolean;
  permission(): Promise<NotifierPermission>;
  requestPermission(): Promise<NotifierPermission>;
  /** Replaces what was scheduled under this id. */
  schedule(id: string, date: Date, payload: NotificationPayload): Promise<void>;
  cancel(id: string): Promise<void>;
  scheduledIds(): Promise<string[]>;
  /** The link of the notification that started the app. */
  takeLaunchLink(): string | undefined;
  onOpen(listener: (link: string) => void): () => void;
}
