import { getIdPrefix, isIdPrefix } from '../../core/message/idPrefix';
import type { InboxEntry } from '../../core/message/message';
import type { CancelTimer, Clock } from '../../ports/Clock';
import type { Database } from '../../ports/Database';
import { readInboxPage } from '../../storage/inboxRepository';

/** Launch reads only this page, which fills a screen. */
const FIRST_PAGE_SIZE = 20;
/** Each further page takes its own turn of the event loop. */
const PAGE_SIZE = 100;

/** Every entry, in memory. Screens read only this, so an entry that could not be written is still shown. */
export interface EntryCache {
  /** Newest first. An unchanged entry keeps its identity, so its row does not render again. */
  getEntries: () => readonly InboxEntry[];
  /** Also matches an id with its prefix, in both directions. */
  findEntry: (id: string) => InboxEntry | undefined;
  isLoaded: () => boolean;
  finishLoading: () => void;
  /** Inserts `nextEntry` if `previousEntry` is undefined, and removes `previousEntry` if `nextEntry` is. */
  replaceEntry: (previousEntry: InboxEntry | undefined, nextEntry: InboxEntry | undefined) => void;
  /** Discards the entries and starts to read the table again. */
  reloadEntries: () => void;
}

interface Dependencies {
  clock: Clock;
  database: Database;
  onPageLoaded: () => void;
}

export function createEntryCache({ clock, database, onPageLoaded }: Dependencies): EntryCache {
  const entriesById = new Map<string, InboxEntry>();
  let entries: readonly InboxEntry[] = [];
  let nextIndex: number | null = null;
  let cancelNextPage: CancelTimer | undefined;

  function loadPage(beforeIndex?: number): void {
    cancelNextPage?.();
    const page = readInboxPage(
      database,
      beforeIndex === undefined ? FIRST_PAGE_SIZE : PAGE_SIZE,
      beforeIndex,
    );
    for (const entry of page.entries) entriesById.set(entry.id, entry);
    entries = entries.concat(page.entries);
    nextIndex = page.nextIndex;
    if (nextIndex !== null) cancelNextPage = clock.startTimeout(loadNextPage, 0);
  }

  function loadNextPage(): void {
    if (nextIndex !== null) loadPage(nextIndex);
    onPageLoaded();
  }

  function findEntry(id: string): InboxEntry | undefined {
    const entry = entriesById.get(id);
    if (entry) return entry;
    if (isIdPrefix(id)) return entries.find((candidate) => getIdPrefix(candidate.id) === id);
    return entriesById.get(getIdPrefix(id));
  }

  function replaceEntry(previousEntry: InboxEntry | undefined, nextEntry: InboxEntry | undefined): void {
    const nextEntries = entries.slice();
    const index = previousEntry ? entries.indexOf(previousEntry) : 0;
    nextEntries.splice(index, previousEntry ? 1 : 0, ...(nextEntry ? [nextEntry] : []));
    entries = nextEntries;
    if (previousEntry) entriesById.delete(previousEntry.id);
    if (nextEntry) entriesById.set(nextEntry.id, nextEntry);
  }

  function reloadEntries(): void {
    entriesById.clear();
    entries = [];
    loadPage();
  }

  reloadEntries();

  return {
    getEntries: () => entries,
    findEntry,
    isLoaded: () => nextIndex === null,
    finishLoading: () => {
      while (nextIndex !== null) loadPage(nextIndex);
    },
    replaceEntry,
    reloadEntries,
  };
}
