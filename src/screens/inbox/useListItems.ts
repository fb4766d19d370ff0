import { useMemo } from 'react';
import { useStore } from 'zustand';
import { isEntryOpen } from '../../core/inbox/entryStatus';
import { sortEntries } from '../../core/inbox/sortEntries';
import type { InboxEntry } from '../../core/message/message';
import { useOrigin } from '../shared/location/useOrigin';
import { useServices } from '../shared/useServices';

export interface SectionItem {
  sectionId: 'help' | 'earlier';
  entryCount: number;
}

export type ListItem = SectionItem | InboxEntry;

interface ListItems {
  /** Not in `items`: FlashList would estimate a row's height for it, and need another pass to fill the screen. */
  firstSection: SectionItem;
  items: readonly ListItem[];
}

/** Returns the open entries in the chosen order, then the closed ones. */
export function useListItems(entries: readonly InboxEntry[], openEntries: readonly InboxEntry[]): ListItems {
  const sortOrder = useStore(useServices().inbox.store, (state) => state.sortOrder);
  const ownOrigin = useOrigin();
  const origin = sortOrder === 'distance' ? ownOrigin : null;

  return useMemo(() => {
    const closedSection: SectionItem = {
      sectionId: 'earlier',
      entryCount: entries.length - openEntries.length,
    };
    if (openEntries.length === 0) return { firstSection: closedSection, items: entries };

    const firstSection: SectionItem = { sectionId: 'help', entryCount: openEntries.length };
    const openItems: ListItem[] = sortEntries(openEntries, sortOrder, origin);
    if (closedSection.entryCount === 0) return { firstSection, items: openItems };
    const closedEntries = entries.filter((entry) => !isEntryOpen(entry));
    return { firstSection, items: openItems.concat(closedSection, closedEntries) };
  }, [entries, openEntries, origin, sortOrder]);
}
