import { NotifierModule } from '../../modules/notifier';
import type { NotificationKind, NotificationRequest, Notifier } from '../ports/Notifier';

/** Android stores the user's channel settings under these ids, so they must not change. */
const NOTIFICATION_IDS: Record<NotificationKind, string> = {
  distress: 'mesh-messages',
  update: 'mesh-updates',
};

/** Equals `maxRepeatCount` in the notifier module's Swift. */
const MAX_REPEAT_COUNT = 5;
const MIN_REPEAT_DELAY_MS = 1000;
/** Android holds a wake lock until the last repeat. */
const MAX_REPEAT_DELAY_MS = 120_000;

function validateRepeatDelays(delaysMs: readonly number[]): void {
  const isInRange = (delayMs: number): boolean =>
    delayMs >= MIN_REPEAT_DELAY_MS && delayMs <= MAX_REPEAT_DELAY_MS;
  if (delaysMs.length <= MAX_REPEAT_COUNT && delaysMs.every(isInRange)) return;
  throw new RangeError(
    `repeatDelaysMs must have at most ${MAX_REPEAT_COUNT} values from ${MIN_REPEAT_DELAY_MS} to ${MAX_REPEAT_DELAY_MS}; received [${delaysMs.join(', ')}]`,
  );
}

async function postNotification({ kind, ...request }: NotificationRequest): Promise<void> {
  validateRepeatDelays(request.repeatDelaysMs);
  await NotifierModule.postNotification({
    ...request,
    id: NOTIFICATION_IDS[kind],
    isTimeSensitive: kind === 'distress',
  });
}

async function dismissNotification(kind?: NotificationKind): Promise<void> {
  const ids = kind ? [NOTIFICATION_IDS[kind]] : Object.values(NOTIFICATION_IDS);
  await Promise.all(ids.map((id) => NotifierModule.dismissNotification(id)));
}

export function createNotifier(): Notifier {
  return { postNotification, dismissNotification };
}
