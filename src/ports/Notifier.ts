export interface NotificationText {
  title: string;
  body: string;
  /** The name of the notification's category in Android's settings. */
  channelName: string;
}

/** Each kind has its own notification and Android channel. `distress` is time-sensitive on iOS. */
export type NotificationKind = 'distress' | 'update';

export interface NotificationRequest extends NotificationText {
  kind: NotificationKind;
  /**
   * The delays from the call to each repeat: at most 5 values from 1,000 to 120,000. The repeats need no
   * JS timer, and end when the user opens or clears the notification.
   */
  repeatDelaysMs: readonly number[];
}

/** Local notifications with the system's sound, which obeys the silent switch and Do Not Disturb. */
export interface Notifier {
  /**
   * Replaces the notification of the same kind and its repeats. In the foreground it plays only the sound.
   * Without the `notifications` permission it shows nothing, and on iOS makes no sound.
   */
  postNotification: (request: NotificationRequest) => Promise<void>;
  /** Removes the notification of `kind` and cancels its repeats. Without `kind`, it applies to every kind. */
  dismissNotification: (kind?: NotificationKind) => Promise<void>;
}
