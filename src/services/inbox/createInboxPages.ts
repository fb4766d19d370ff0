import type { InboxEntry } from '../../core/message/message';
import type { Database } from '../../ports/Database';
import { readEntryIndex, readInboxEntries, readListedInboxEntry } from '../../storage/inboxRepository';

const PAGE_SIZE = 30;

/** The start of the inbox list. An unchanged entry keeps its identity, so its row does not render again. */
export interface InboxPages {
  getEntries: () => readonly InboxEntry[];
  hasPages: () => boolean;
  /** Does nothing at the end of the inbox. */
  loadNextPage: () => void;
  /** Applies a write to one entry without reading the other loaded rows. */
  reloadEntry: (id: string) => void;
  reloadPages: () => void;
  unloadPages: () => void;
}

export function createInboxPages(database: Database): InboxPages {
  let entries: readonly InboxEntry[] = [];
  let capacity = 0;

  /** `firstEntries` must be a prefix of the list. */
  function fillPages(firstEntries: readonly InboxEntry[]): void {
    const missingCount = capacity - firstEntries.length;
    entries =
      missingCount > 0
        ? firstEntries.concat(readInboxEntries(database, missingCount, firstEntries.length))
        : firstEntries.slice(0, capacity);
  }

  function reloadEntry(id: string): void {
    if (capacity === 0) return;
    const firstEntries = entries.filter((entry) => entry.id !== id);
    const entry = readListedInboxEntry(database, id);
    if (entry) {
      const index = readEntryIndex(database, entry, firstEntries.length);
      if (index < firstEntries.length) firstEntries.splice(index, 0, entry);
    }
    fillPages(firstEntries);
  }

  return {
    getEntries: () => entries,
    hasPages: () => capacity > 0,
    loadNextPage: () => {
      if (entries.length < capacity) return;
      capacity += PAGE_SIZE;
      fillPages(entries);
    },
    reloadEntry,
    reloadPages: () => fillPages([]),
    unloadPages: () => {
      capacity = 0;
      entries = [];
    },
  };
}
