import { createStore } from 'zustand/vanilla';
import { createEmitter } from '../../core/createEmitter';
import { createDirectContact } from '../../core/inbox/entryStatus';
import { getSequence, type Packet } from '../../core/mesh/packet';
import { isSameIncident } from '../../core/message/idPrefix';
import { decideInboxChange, type InboxDecision } from '../../core/message/inboxRule';
import { adoptProvisionalEntry } from '../../core/message/mergeMessage';
import type { InboxEntry, IncomingMessage } from '../../core/message/message';
import type { CancelTimer, Clock } from '../../ports/Clock';
import type { Database } from '../../ports/Database';
import { deleteInboxEntry, isMessageSent, writeInboxEntry } from '../../storage/inboxRepository';
import { markPacketSeen } from '../../storage/seenPacketRepository';
import type { ErrorReporter } from '../feedback/createErrorReporter';
import { TOAST_DURATION_MS } from '../feedback/createToastService';
import type { LocationState } from '../location/locationState';
import type { SteadyClock } from '../time/createSteadyClock';
import { createEventQueue } from '../utilities/createEventQueue';
import { createEntryCache } from './createEntryCache';
import { createEntryWriter } from './createEntryWriter';
import { createSeenIds } from './createSeenIds';
import type { IdChange, InboxService, InboxState, PreparedMessage } from './InboxService';

interface Dependencies {
  clock: Clock;
  database: Database;
  errorReporter: ErrorReporter;
  location: { store: { getState: () => Pick<LocationState, 'fix'> } };
  steadyClock: Pick<SteadyClock, 'getSteadyMs' | 'hasGapSince' | 'writeCheckpoint'>;
}

function summarizeEntries(entries: readonly InboxEntry[]): Omit<InboxState, 'sortOrder'> {
  let unreadCount = 0;
  let unreportedCount = 0;
  for (const { isRead, kind, progress } of entries) {
    if (!isRead) unreadCount += 1;
    if (kind === 'distress' && progress === 'open') unreportedCount += 1;
  }
  return { entries, unreadCount, unreportedCount };
}

export function createInboxService(dependencies: Dependencies): InboxService {
  const { clock, database, errorReporter, location, steadyClock } = dependencies;
  const decisions = createEventQueue<InboxDecision>(errorReporter, 'handleInboxDecision');
  const idChanges = createEmitter<IdChange>();
  const cache = createEntryCache({ clock, database, onPageLoaded: publishState });
  const writer = createEntryWriter({ ...dependencies, cache });
  const seenIds = createSeenIds(dependencies);
  const store = createStore<InboxState>(() => ({
    ...summarizeEntries(cache.getEntries()),
    sortOrder: 'urgency',
  }));
  const ownIds = new Set<string>();
  /** They keep receiving revisions until their deletion can no longer be undone. */
  let deletedEntries: InboxEntry[] = [];
  let cancelUndo: CancelTimer | undefined;

  function publishState(): void {
    store.setState(summarizeEntries(cache.getEntries()));
  }

  function replaceEntry(previousEntry: InboxEntry | undefined, nextEntry: InboxEntry | undefined): void {
    cache.replaceEntry(previousEntry, nextEntry);
    if (previousEntry) writer.markDirty(previousEntry.id);
    if (nextEntry) writer.markDirty(nextEntry.id);
  }

  function commitChanges(): void {
    writer.flushRows();
    publishState();
  }

  function updateEntries(ids: readonly string[], fields: Partial<InboxEntry>): void {
    for (const id of ids) {
      const entry = cache.findEntry(id);
      if (entry) replaceEntry(entry, { ...entry, ...fields });
    }
    commitChanges();
  }

  function decideChange(message: IncomingMessage, entry: InboxEntry | undefined): InboxDecision {
    const { id } = message;
    return decideInboxChange(message, {
      entry,
      isSeen: !entry && seenIds.hasId(id),
      isOwnMessage: [...ownIds].some((ownId) => isSameIncident(ownId, id)) || isMessageSent(database, id),
      nowSteadyMs: steadyClock.getSteadyMs(),
      nowUnixMs: clock.getUnixMs(),
      hasGapSince: steadyClock.hasGapSince,
    });
  }

  function prepareMessage(message: IncomingMessage): PreparedMessage {
    cache.finishLoading();
    const listedEntry = cache.findEntry(message.id);
    const deletedEntry = deletedEntries.find(({ id }) => isSameIncident(id, message.id));
    const change = decideChange(message, listedEntry ?? deletedEntry);
    const isStillDeleted = deletedEntry !== undefined && message.channel !== 'qr';
    const decision: InboxDecision = isStillDeleted ? { outcome: 'deleted' } : change;
    const changedEntry = decision.entry === listedEntry ? undefined : decision.entry;

    function writeRows(): void {
      if (listedEntry && changedEntry && listedEntry.id !== changedEntry.id) {
        deleteInboxEntry(database, listedEntry.id);
      }
      if (changedEntry) writeInboxEntry(database, changedEntry);
      markPacketSeen(database, message.id, steadyClock.getSteadyMs());
      steadyClock.writeCheckpoint();
    }

    function publishDecision(isSaved = true): void {
      deletedEntries = deletedEntries.filter((entry) => entry !== deletedEntry);
      if (isStillDeleted && change.entry) deletedEntries.push(change.entry);
      if (changedEntry && isSaved) cache.replaceEntry(listedEntry, changedEntry);
      if (changedEntry && !isSaved) {
        replaceEntry(listedEntry, changedEntry);
        writer.scheduleFlush();
      }
      publishState();
      decisions.emit(decision);
    }

    return { decision, writeRows, publish: publishDecision };
  }

  /** Gives the entry with `provisionalId` the id of `message`, or merges it into the entry that has that id. */
  function resolveProvisionalEntry(provisionalId: string, message: IncomingMessage): void {
    cache.finishLoading();
    const provisionalEntry = cache.findEntry(provisionalId);
    const entry = cache.findEntry(message.id);
    if (!provisionalEntry || provisionalEntry === entry || provisionalEntry.sequence > 0) return;
    const isListed = decideChange(message, entry).entry !== undefined;
    replaceEntry(provisionalEntry, undefined);
    if (isListed) replaceEntry(entry, adoptProvisionalEntry(provisionalEntry, entry, message.id));
    idChanges.emit({ previousId: provisionalEntry.id, id: message.id });
    writer.flushRows();
  }

  function receiveMessage(message: IncomingMessage, options: { replacedId?: string } = {}): InboxDecision {
    if (options.replacedId !== undefined) resolveProvisionalEntry(options.replacedId, message);
    const { decision, writeRows, publish } = prepareMessage(message);
    publish(writer.tryTransaction(writeRows));
    return decision;
  }

  function recordPacketCopy(packet: Packet): void {
    if (packet.replyTo !== undefined) return;
    seenIds.refreshId(packet.id);
    const entry = cache.findEntry(packet.id);
    if (!entry || packet.hops > 0 || getSequence(packet) === 0) return;

    const directContact = createDirectContact(
      entry,
      location.store.getState().fix,
      steadyClock.getSteadyMs(),
    );
    replaceEntry(entry, { ...entry, directContact });
    publishState();
    writer.scheduleFlush();
  }

  function discardDeletedEntries(): void {
    cancelUndo?.();
    deletedEntries = [];
  }

  function deleteEntry(id: string): number {
    const entry = cache.findEntry(id);
    if (!entry) return deletedEntries.length;
    replaceEntry(entry, undefined);
    deletedEntries.push(entry);
    cancelUndo?.();
    cancelUndo = clock.startTimeout(discardDeletedEntries, TOAST_DURATION_MS);
    commitChanges();
    return deletedEntries.length;
  }

  function undoDeletions(): void {
    for (const entry of deletedEntries) replaceEntry(undefined, entry);
    discardDeletedEntries();
    commitChanges();
  }

  function resetState(): void {
    discardDeletedEntries();
    writer.resetState();
    ownIds.clear();
    seenIds.resetState();
    cache.reloadEntries();
    publishState();
  }

  return {
    store,
    isLoaded: cache.isLoaded,
    getEntry: cache.findEntry,
    prepareMessage,
    prepareRetry: writer.prepareFlush,
    receiveMessage,
    recordPacketCopy,
    subscribeToDecisions: decisions.subscribe,
    subscribeToIdChanges: idChanges.subscribe,
    addOwnId: (id) => ownIds.add(id),
    setSortOrder: (sortOrder) => store.setState({ sortOrder }),
    markRead: (id) => updateEntries([id], { isRead: true }),
    setProgress: (ids, progress) => updateEntries(ids, { progress, isRead: true }),
    deleteEntry,
    undoDeletions,
    resetState,
  };
}
