import { createStore, type StoreApi } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';
import { createDistressAlert } from '../../core/message/createDistressAlert';
import { isSameIncident } from '../../core/message/idPrefix';
import type { InboxDecision } from '../../core/message/inboxRule';
import type { InboxEntry } from '../../core/message/message';
import type { MessageAlert, ReplyAlert } from '../../core/message/MessageAlert';
import { HOUR_MS } from '../../core/time';
import { describeAlert } from '../../i18n/describeAlert';
import type { AppLifecycle } from '../../ports/AppLifecycle';
import type { CancelTimer } from '../../ports/Clock';
import type { LocationService } from '../location/createLocationService';
import type { ReplyEvent, ReplyService } from '../replies/createReplyService';
import type { LocalizationService } from '../settings/createLocalizationService';
import { type AlertSignalDependencies, createAlertSignals } from './createAlertSignals';
import type { InboxService } from './InboxService';

const MUTE_DURATION_MS = HOUR_MS;

export interface AlertState {
  /** The most urgent unseen alert: distress, then a reply, then "Safe". */
  alert: MessageAlert | null;
  /** May be in the past if the app was suspended. It is not stored, so a launch unmutes. */
  mutedUntilSteadyMs: number | null;
}

export interface AlertService {
  store: StoreApi<AlertState>;
  /** Dismisses `alert`. A reply that a distress alert hid is shown next. */
  dismissAlert: () => void;
  /** Removes one entry from the alert. */
  markEntrySeen: (id: string) => void;
  /** Suppresses the signals of inbox entries. `alert` is still set, and a reply still signals. */
  muteAlerts: () => void;
  unmuteAlerts: () => void;
  resetState: () => void;
}

interface Dependencies extends AlertSignalDependencies {
  appLifecycle: AppLifecycle;
  inbox: InboxService;
  localization: LocalizationService;
  location: LocationService;
  replies: ReplyService;
}

export function createAlertService(dependencies: Dependencies): AlertService {
  const { appLifecycle, clock, inbox, localization, location, replies, steadyClock, t } = dependencies;
  const store = createStore<AlertState>(() => ({ alert: null, mutedUntilSteadyMs: null }));
  const signals = createAlertSignals(dependencies, (alert) => {
    const { formatter } = localization.store.getState();
    return describeAlert({ t, formatter, clock: steadyClock, fix: location.store.getState().fix }, alert);
  });
  /** The unseen distress entries, oldest first. */
  let distressIds: string[] = [];
  let safeId: string | null = null;
  let replyAlert: ReplyAlert | null = null;
  let cancelMuteTimeout: CancelTimer | undefined;

  function getDistressEntries(): InboxEntry[] {
    const entries = new Set(distressIds.map(inbox.getEntry));
    return [...entries].filter((entry): entry is InboxEntry => entry?.kind === 'distress');
  }

  /** Reads the entries again, so the alert follows their revisions and omits deleted and closed ones. */
  function publishAlert(): void {
    const distressEntries = getDistressEntries();
    distressIds = distressEntries.map(({ id }) => id);
    const urgentAlert = createDistressAlert(distressEntries) ?? replyAlert;
    // "Safe" is not queued behind another alert: the inbox shows it.
    if (urgentAlert) safeId = null;
    const safeEntry = safeId === null ? undefined : inbox.getEntry(safeId);
    const alert = urgentAlert ?? (safeEntry?.kind === 'safe' ? { type: 'safe', entry: safeEntry } : null);

    const previousAlert = store.getState().alert;
    if (shallow(alert, previousAlert)) return;
    if (previousAlert?.type === 'distress' && alert?.type !== 'distress') signals.stopSignals('distress');
    if (previousAlert?.type === 'safe' && alert?.type !== 'safe') signals.stopSignals('update');
    store.setState({ alert });
  }

  function isMuted(): boolean {
    const { mutedUntilSteadyMs } = store.getState();
    return mutedUntilSteadyMs !== null && steadyClock.getSteadyMs() < mutedUntilSteadyMs;
  }

  function signalDistress(): void {
    const { alert } = store.getState();
    if (alert?.type === 'distress' && !isMuted()) signals.signalDistress(alert);
  }

  function handleDecision({ entry, outcome }: InboxDecision): void {
    if (!entry || outcome === 'updated' || outcome === 'duplicate') return;
    if (entry.kind === 'distress') {
      distressIds.push(entry.id);
      publishAlert();
      signalDistress();
      return;
    }
    safeId = entry.id;
    publishAlert();
    const { alert } = store.getState();
    if (alert?.type === 'safe' && !isMuted()) signals.signalUpdate(alert);
  }

  function handleReply({ reply: { kind, senderTag }, isToOwnMessage, isToOpenIncident }: ReplyEvent): void {
    if (!isToOwnMessage) return;
    replyAlert = { type: 'reply', kind, senderTag, isToOpenIncident };
    publishAlert();
    signals.signalUpdate(replyAlert);
  }

  function dismissAlert(): void {
    if (distressIds.length === 0) replyAlert = null;
    distressIds = [];
    safeId = null;
    publishAlert();
  }

  function markEntrySeen(seenId: string): void {
    distressIds = distressIds.filter((id) => !isSameIncident(id, seenId));
    if (safeId !== null && isSameIncident(safeId, seenId)) safeId = null;
    publishAlert();
  }

  function unmuteAlerts(): void {
    cancelMuteTimeout?.();
    store.setState({ mutedUntilSteadyMs: null });
  }

  function muteAlerts(): void {
    cancelMuteTimeout?.();
    cancelMuteTimeout = clock.startTimeout(() => {
      unmuteAlerts();
      signalDistress();
    }, MUTE_DURATION_MS);
    signals.stopSignals('distress');
    store.setState({ mutedUntilSteadyMs: steadyClock.getSteadyMs() + MUTE_DURATION_MS });
  }

  function stopAllSignals(): void {
    signals.stopSignals('distress');
    signals.stopSignals('update');
  }

  function resetState(): void {
    replyAlert = null;
    dismissAlert();
    unmuteAlerts();
    stopAllSignals();
  }

  inbox.store.subscribe(publishAlert);
  inbox.subscribeToDecisions(handleDecision);
  inbox.subscribeToIdChanges(({ previousId, id: nextId }) => {
    distressIds = distressIds.map((id) => (id === previousId ? nextId : id));
    if (safeId === previousId) safeId = nextId;
  });
  replies.subscribeToReplies(handleReply);
  // In the foreground the alert is visible on screen.
  appLifecycle.subscribe((appStatus) => {
    if (appStatus === 'active') stopAllSignals();
  });

  return { store, dismissAlert, markEntrySeen, muteAlerts, unmuteAlerts, resetState };
}
