import type { DistressAlert, MessageAlert, UpdateAlert } from '../../core/message/MessageAlert';
import { SECOND_MS } from '../../core/time';
import type { AlertText } from '../../i18n/describeAlert';
import type { Translate } from '../../i18n/Translate';
import type { CancelTimer, Clock } from '../../ports/Clock';
import type { NotificationKind, Notifier } from '../../ports/Notifier';
import type { ErrorReporter } from '../feedback/createErrorReporter';
import type { FeedbackService } from '../feedback/createFeedbackService';
import type { SteadyClock } from '../time/createSteadyClock';

/** Within this time of a signal, a further alert of the same type causes no signal of its own. */
const COALESCING_WINDOW_MS = 3 * SECOND_MS;
const DISTRESS_REPEAT_DELAYS_MS = [15, 30, 60, 120].map((seconds) => seconds * SECOND_MS);

/** The notification, vibration and announcement of an alert. */
export interface AlertSignals {
  /** Within a coalescing window it only replaces the notification, when the window ends. */
  signalDistress: (alert: DistressAlert) => void;
  signalUpdate: (alert: UpdateAlert) => void;
  /** Removes the notification of `kind` and cancels its repeats. */
  stopSignals: (kind: NotificationKind) => void;
}

export interface AlertSignalDependencies {
  clock: Clock;
  errorReporter: ErrorReporter;
  feedback: FeedbackService;
  notifier: Notifier;
  steadyClock: SteadyClock;
  t: Translate;
}

export function createAlertSignals(
  dependencies: AlertSignalDependencies,
  getAlertText: (alert: MessageAlert) => AlertText,
): AlertSignals {
  const { clock, errorReporter, feedback, notifier, steadyClock, t } = dependencies;
  const windowEndsAtSteadyMs: Record<MessageAlert['type'], number> = { distress: 0, reply: 0, safe: 0 };
  let cancelRepost: CancelTimer | undefined;

  function getRemainingWindowMs(type: MessageAlert['type']): number {
    return Math.max(0, windowEndsAtSteadyMs[type] - steadyClock.getSteadyMs());
  }

  function postNotification(alert: MessageAlert): void {
    const { title, detail: body } = getAlertText(alert);
    const isDistress = alert.type === 'distress';
    const promise = notifier.postNotification({
      title,
      body,
      kind: isDistress ? 'distress' : 'update',
      channelName: t(isDistress ? 'alerts.channelName' : 'alerts.updateChannelName'),
      repeatDelaysMs: isDistress ? DISTRESS_REPEAT_DELAYS_MS : [],
    });
    errorReporter.logRejection('postNotification', promise);
  }

  function startSignals(alert: MessageAlert): void {
    windowEndsAtSteadyMs[alert.type] = steadyClock.getSteadyMs() + COALESCING_WINDOW_MS;
    postNotification(alert);
    feedback.playHaptic(alert.type === 'safe' ? 'success' : 'alert');
    const { title, detail } = getAlertText(alert);
    feedback.announceText(`${title}. ${detail}`);
  }

  return {
    signalDistress: (alert) => {
      cancelRepost?.();
      const remainingMs = getRemainingWindowMs('distress');
      if (remainingMs === 0) startSignals(alert);
      else cancelRepost = clock.startTimeout(() => postNotification(alert), remainingMs);
    },
    signalUpdate: (alert) => {
      if (getRemainingWindowMs(alert.type) === 0) startSignals(alert);
    },
    stopSignals: (kind) => {
      if (kind === 'distress') {
        cancelRepost?.();
        windowEndsAtSteadyMs.distress = 0;
      }
      errorReporter.logRejection('dismissNotification', notifier.dismissNotification(kind));
    },
  };
}
