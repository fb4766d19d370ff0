export interface NotificationText {
  title: string;
  body: string;
  /** The name of the notification's category in the system settings. */
  channelName: string;
}

/** Android only: the iOS mesh does not run in the background, so nothing arrives there. */
export interface Notifier {
  /** Replaces the previous notification. */
  postNotification: (text: NotificationText) => Promise<void>;
  dismissNotification: () => Promise<void>;
}
