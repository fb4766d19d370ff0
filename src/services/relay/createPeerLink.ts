import type { OutgoingEntry, SummaryEntry } from '../../core/mesh/frameTypes';
import { getVersion, type PacketVersion } from '../../core/mesh/packet';
import { createCopy, getRepeatRoute } from '../../core/mesh/relayRules';
import { SECOND_MS } from '../../core/time';
import type { CancelTimer, Clock } from '../../ports/Clock';
import type { SteadyClock } from '../time/createSteadyClock';
import { createBacklogSender, WINDOW_SIZE } from './createBacklogSender';
import { createFrameSender, type OutgoingFrame } from './createFrameSender';
import type { LinkProfile } from './linkProfiles';
import type { PacketStore, PacketStoreEvent } from './PacketStore';

const SUMMARY_TIMEOUT_MS = 10 * SECOND_MS;
const ACKNOWLEDGEMENT_DELAY_MS = SECOND_MS;
/** This many acknowledgements leave without delay, so that the peer's window does not close. */
const ACKNOWLEDGEMENT_BATCH_SIZE = WINDOW_SIZE / 2;

/** The exchange with one connected peer. */
export interface PeerLink {
  /** Sends the first frame. */
  openLink: (repeatedIds: readonly string[]) => void;
  /** Queues a repeat, unless one of `id` is already waiting. */
  repeatPacket: (id: string) => void;
  /** Returns a packet that was repeated to the backlog. */
  endRepeat: (id: string) => void;
  handleSummaryFrame: (isLast: boolean) => void;
  /** Returns the version merged with the peer's earlier reports. */
  recordPeerVersion: (entry: SummaryEntry) => PacketVersion;
  acknowledgePacket: (entry: OutgoingEntry) => void;
  isIdle: () => boolean;
  closeLink: () => void;
}

interface Dependencies {
  clock: Clock;
  packetStore: PacketStore;
  profile: LinkProfile;
  sendFrame: (bytes: Uint8Array) => Promise<void>;
  steadyClock: SteadyClock;
}

export function createPeerLink(dependencies: Dependencies): PeerLink {
  const { clock, packetStore, profile, sendFrame, steadyClock } = dependencies;
  const { encoder } = profile;
  const dueRepeatIds = new Set<string>();
  const acknowledgements = new Map<string, OutgoingEntry>();
  const backlog = createBacklogSender({
    ...dependencies,
    scheduleSend: (delayMs) => sender.scheduleSend(delayMs),
  });
  const sender = createFrameSender({
    clock,
    sendFrame,
    urgentQueues: [() => takeRepeat({ isOwn: true }), takeAcknowledgements],
    sharedQueues: [() => takeRepeat({ isOwn: false }), takeSummary, backlog.takeFrame],
  });
  const unsubscribe = packetStore.subscribe(handleStoreEvent);
  /** The ids that this phone's summary has yet to list. Undefined before and after the summary. */
  let unlistedIds: string[] | undefined;
  let hasPeerSummary = false;
  let areAcknowledgementsDue = false;
  let cancelAcknowledgementDelay: CancelTimer | undefined;
  let cancelSummaryTimeout = clock.startTimeout(completePeerSummary, SUMMARY_TIMEOUT_MS);

  function takeRepeat({ isOwn }: { isOwn: boolean }): OutgoingFrame | undefined {
    for (const id of dueRepeatIds) {
      const stored = packetStore.getPacket(id);
      if (stored?.isOwn !== isOwn) continue;
      dueRepeatIds.delete(id);
      if (stored.packet.v > profile.maxPacketVersion) continue;
      const copy = createCopy(stored, getRepeatRoute(stored), steadyClock);
      return { bytes: encoder.encodePacket(copy) };
    }
    return undefined;
  }

  function takeAcknowledgements(): OutgoingFrame | undefined {
    if (!areAcknowledgementsDue) return undefined;
    // A full JSON frame would announce a further one.
    const entries = [...acknowledgements.values()].slice(0, encoder.entriesPerFrame - 1);
    for (const { id } of entries) acknowledgements.delete(id);
    areAcknowledgementsDue = acknowledgements.size > 0;
    return { bytes: encoder.encodeAcknowledgements(entries) };
  }

  function flushAcknowledgements(): void {
    cancelAcknowledgementDelay?.();
    cancelAcknowledgementDelay = undefined;
    areAcknowledgementsDue = true;
    sender.scheduleSend();
  }

  function acknowledgePacket(entry: OutgoingEntry): void {
    acknowledgements.set(entry.id, entry);
    if (areAcknowledgementsDue) return;
    if (acknowledgements.size >= ACKNOWLEDGEMENT_BATCH_SIZE) flushAcknowledgements();
    else cancelAcknowledgementDelay ??= clock.startTimeout(flushAcknowledgements, ACKNOWLEDGEMENT_DELAY_MS);
  }

  /** Rule 3. A scanned packet is not listed, since it has not entered the mesh. */
  function takeSummary(): OutgoingFrame | undefined {
    if (!unlistedIds) return undefined;
    const entries: OutgoingEntry[] = [];
    while (entries.length < encoder.entriesPerFrame) {
      const id = unlistedIds.pop();
      if (id === undefined) break;
      const stored = packetStore.getPacket(id);
      if (!stored || !(stored.isOwn || stored.isOffered)) continue;
      entries.push({ id, shortId: packetStore.getShortId(id), ...getVersion(stored) });
    }
    if (entries.length < encoder.entriesPerFrame) unlistedIds = undefined;
    return { bytes: encoder.encodeSummary(entries) };
  }

  function startExchange(): void {
    unlistedIds = packetStore.getIds();
    for (const id of packetStore.getOwnIds()) backlog.updatePacket(id);
    if (hasPeerSummary) backlog.startBacklog();
    sender.sendNow();
  }

  function completePeerSummary(): void {
    hasPeerSummary = true;
    if (packetStore.isLoaded()) backlog.startBacklog();
  }

  function handleSummaryFrame(isLast: boolean): void {
    if (hasPeerSummary) return;
    cancelSummaryTimeout();
    if (isLast) completePeerSummary();
    else cancelSummaryTimeout = clock.startTimeout(completePeerSummary, SUMMARY_TIMEOUT_MS);
  }

  function handleStoreEvent(event: PacketStoreEvent): void {
    if (event.type === 'loaded') startExchange();
    else backlog.handleStoreEvent(event);
  }

  return {
    openLink: (repeatedIds) => {
      for (const id of repeatedIds) dueRepeatIds.add(id);
      if (packetStore.isLoaded()) startExchange();
      else sender.sendNow();
    },
    repeatPacket: (id) => {
      dueRepeatIds.add(id);
      backlog.updatePacket(id);
      sender.sendNow();
    },
    endRepeat: (id) => {
      dueRepeatIds.delete(id);
      backlog.updatePacket(id);
    },
    handleSummaryFrame,
    recordPeerVersion: backlog.recordPeerVersion,
    acknowledgePacket,
    isIdle: () =>
      !sender.isSending() &&
      !unlistedIds &&
      dueRepeatIds.size + acknowledgements.size === 0 &&
      backlog.isIdle(),
    closeLink: () => {
      unsubscribe();
      sender.stopSending();
      backlog.stopRetries();
      cancelSummaryTimeout();
      cancelAcknowledgementDelay?.();
    },
  };
}
