import { createStore, type StoreApi } from 'zustand/vanilla';
import type { InboxDecision } from '../../core/message/inboxRule';
import type { InboxEntry } from '../../core/message/message';
import type { MessageAlert } from '../../core/message/MessageAlert';
import { describeAlert } from '../../i18n/describeAlert';
import type { HapticEffect } from '../../ports/Haptics';
import type { BaseServices } from '../createBaseServices';
import type { ReplyEvent, ReplyService } from '../replies/createReplyService';

/** Alerts within this time of the previous vibration and announcement cause no further one. */
const COALESCING_WINDOW_MS = 3000;

export interface AlertService {
  /** An alert stays until the user opens or dismisses it, because they may not be looking at the phone. */
  store: StoreApi<{ alert: MessageAlert | null }>;
  dismissAlert: () => void;
}

export function createAlertService(base: BaseServices, replies: ReplyService): AlertService {
  const { errorReporter, inbox, t } = base;
  const { appLifecycle, clock, haptics, notifier, screenReader } = base.ports;
  const store = createStore<{ alert: MessageAlert | null }>(() => ({ alert: null }));
  /** The calls for help that the current alert counts, oldest first. */
  let helpEntries: InboxEntry[] = [];
  let lastSignalAtMs = -Infinity;

  /** Notifies a user who is not looking at the screen. Returns false if the vibration was coalesced. */
  function notifyUser(title: string, body: string, effect: HapticEffect): boolean {
    if (appLifecycle.getStatus() === 'background') {
      const text = { title, body, channelName: t('alerts.channelName') };
      const request = {
        ...text,
        kind: effect === 'alert' ? 'distress' : 'update',
        repeatDelaysMs: [],
      } as const;
      errorReporter.logRejection('postNotification', notifier.postNotification(request));
    }

    const nowMs = clock.getMonotonicMs();
    if (nowMs - lastSignalAtMs < COALESCING_WINDOW_MS) return false;
    lastSignalAtMs = nowMs;
    errorReporter.logRejection('playHaptic', haptics.playEffect(effect));
    return true;
  }

  function raiseAlert(alert: MessageAlert): void {
    store.setState({ alert });
    const { title, detail } = describeAlert(t, alert);
    const hasVibrated = notifyUser(title, detail, alert.type === 'safe' ? 'success' : 'alert');
    if (hasVibrated) screenReader.announceText(`${title}. ${detail}`);
  }

  function handleDecision(decision: InboxDecision): void {
    const { entry, outcome } = decision;
    if (!entry || outcome === 'updated' || outcome === 'duplicate') return;
    const otherEntries =
      store.getState().alert?.type === 'help' ? helpEntries.filter(({ id }) => id !== entry.id) : [];
    helpEntries = entry.kind === 'safe' ? otherEntries : [...otherEntries, entry];

    const latestEntry = helpEntries.at(-1);
    if (!latestEntry) {
      raiseAlert({ type: 'safe', entryId: entry.id, senderTag: entry.senderTag });
      return;
    }
    const { id: entryId, text, senderTag } = latestEntry;
    const alert: MessageAlert = { type: 'help', entryId, text, senderTag, messageCount: helpEntries.length };
    // "Safe" only lowers the count of a pending alert: it must not replace somebody else's call for help.
    if (entry.kind === 'safe') store.setState({ alert });
    else raiseAlert(alert);
  }

  function dismissAlert(): void {
    helpEntries = [];
    store.setState({ alert: null });
  }

  function handleReply({ reply: { kind, senderTag }, isToOwnMessage, isToOpenIncident }: ReplyEvent): void {
    if (isToOwnMessage) raiseAlert({ type: 'reply', kind, senderTag, isToOpenIncident });
  }

  inbox.subscribeToDecisions(handleDecision);
  replies.subscribeToReplies(handleReply);
  appLifecycle.subscribe((appStatus) => {
    if (appStatus === 'active')
      errorReporter.logRejection('dismissNotification', notifier.dismissNotification());
  });

  return { store, dismissAlert };
}
