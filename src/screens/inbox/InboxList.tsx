import { FlashList, type ListRenderItemInfo } from '@shopify/flash-list';
import { type ReactElement, type ReactNode, useCallback, useEffect, useMemo, useState } from 'react';
import type { InboxEntry } from '../../core/message/message';
import { DoubleTapGuard } from '../../ui/DoubleTapGuard';
import { ListCell } from '../../ui/ListCell';
import { ScrollCue } from '../../ui/ScrollCue';
import { doubleTapGuardsMs, sizes } from '../../ui/tokens';
import { useListScrollCue } from '../../ui/useListScrollCue';
import { useDeleteEntry } from '../shared/message/useDeleteEntry';
import { useServices } from '../shared/useServices';
import { InboxRow } from './InboxRow';
import { ListControls } from './ListControls';
import { SectionTitle } from './SectionTitle';
import { type ListItem, useListItems } from './useListItems';
import { useRowContext } from './useRowContext';

/** More than one screenful. FlashList estimates a layout for every item, so the first render gets only these. */
const FIRST_ITEM_COUNT = 12;
/** The height that is rendered beyond each edge of the viewport. */
const DRAW_DISTANCE = 250;
/** FlashList's default of 2 fills the screen in several render and layout passes. */
const FIRST_RENDER = { initialDrawBatchSize: FIRST_ITEM_COUNT };

function getItemKey(item: ListItem): string {
  return 'sectionId' in item ? `section:${item.sectionId}` : item.id;
}

function getItemType(item: ListItem): string {
  return 'sectionId' in item ? 'section' : 'entry';
}

/** Not `useDeferredValue`: FlashList mutates its layouts while rendering, so a discarded render would crash it. */
function useIsAfterFirstRender(): boolean {
  const { clock } = useServices();
  const [isAfterFirstRender, setIsAfterFirstRender] = useState(false);
  useEffect(() => clock.startTimeout(() => setIsAfterFirstRender(true), 0), [clock]);
  return isAfterFirstRender;
}

interface Props {
  entries: readonly InboxEntry[];
  openEntries: readonly InboxEntry[];
}

export function InboxList({ entries, openEntries }: Props): ReactNode {
  const { firstSection, items } = useListItems(entries, openEntries);
  const context = useRowContext();
  const deleteEntry = useDeleteEntry();
  const [isScrolled, setIsScrolled] = useState(false);
  const [deletionCount, setDeletionCount] = useState(0);
  const { isCueVisible, updateMetrics } = useListScrollCue(entries.length);

  const firstItems = useMemo(() => items.slice(0, FIRST_ITEM_COUNT), [items]);
  const isAfterFirstRender = useIsAfterFirstRender();

  const deleteRow = useCallback(
    (id: string) => {
      setDeletionCount((count) => count + 1);
      deleteEntry(id);
    },
    [deleteEntry],
  );

  function renderItem({ item }: ListRenderItemInfo<ListItem>): ReactElement {
    if ('sectionId' in item) return <SectionTitle section={item} />;
    return <InboxRow entry={item} context={context} isTextOnly={!isAfterFirstRender} onDelete={deleteRow} />;
  }

  return (
    <>
      <FlashList
        testID="inbox-list"
        data={isAfterFirstRender ? items : firstItems}
        renderItem={renderItem}
        keyExtractor={getItemKey}
        getItemType={getItemType}
        CellRendererComponent={ListCell}
        ListHeaderComponent={
          <>
            <ListControls openEntries={openEntries} />
            <SectionTitle section={firstSection} isFirst />
          </>
        }
        // A scrolled list keeps its visible rows when a message arrives. At offset 0, it shows the most urgent row.
        maintainVisibleContentPosition={{ disabled: !isScrolled }}
        onScroll={({ nativeEvent: { contentOffset } }) => {
          setIsScrolled(contentOffset.y > sizes.rescueTarget);
          updateMetrics({ offsetY: contentOffset.y });
        }}
        onLayout={({ nativeEvent }) => updateMetrics({ viewportHeight: nativeEvent.layout.height })}
        onContentSizeChange={(_width, contentHeight) => updateMetrics({ contentHeight })}
        drawDistance={isAfterFirstRender ? DRAW_DISTANCE : 0}
        overrideProps={FIRST_RENDER}
        indicatorStyle="white"
      />
      {isCueVisible && isAfterFirstRender && <ScrollCue />}
      {/* The next row moves under the finger that pressed Delete. */}
      {deletionCount > 0 && <DoubleTapGuard key={deletionCount} durationMs={doubleTapGuardsMs.sheet} />}
    </>
  );
}
