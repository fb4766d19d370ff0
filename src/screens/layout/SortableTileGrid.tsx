import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedRef } from 'react-native-reanimated';
import Sortable, { type SortableGridDragEndParams } from 'react-native-sortables';
import type { TileId } from '../../core/tileLayout';
import { ScrollCue } from '../../ui/ScrollCue';
import { ScrollIntoView } from '../../ui/ScrollIntoView';
import { Text } from '../../ui/Text';
import { useTheme } from '../../ui/theme';
import { sizes, spacing } from '../../ui/tokens';
import { ScrollAreaContext, useScrollArea } from '../../ui/useScrollArea';
import { useTranslation } from '../../ui/useTranslation';
import { EditableTile } from './EditableTile';
import { GridLayoutGuard } from './GridLayoutGuard';
import type { LayoutEditor } from './useLayoutEditor';

/** The same value as on Home. */
const COLUMN_COUNT = 3;
const DRAGGED_TILE_SCALE = 1.05;

interface Props {
  editor: LayoutEditor;
  selectedId: TileId | null;
  onSelect: (id: TileId) => void;
}

export function SortableTileGrid({ editor, selectedId, onSelect }: Props): ReactNode {
  const { t } = useTranslation();
  const { isMotionReduced, isTextLarge, playHaptic } = useTheme();
  const columnCount = isTextLarge ? 1 : COLUMN_COUNT;
  const scrollViewRef = useAnimatedRef<Animated.ScrollView>();
  const { scrollArea, scrollProps, isCueVisible } = useScrollArea(scrollViewRef);

  function dropTile({ data, toIndex }: SortableGridDragEndParams<TileId>): void {
    const id = data[toIndex];
    if (id === undefined) return;
    editor.moveTileTo(id, toIndex);
    onSelect(id);
  }

  return (
    <>
      <Animated.ScrollView {...scrollProps} ref={scrollViewRef} contentContainerStyle={styles.content}>
        <Text variant="detail" tone="secondary">
          {t('settings.layout.hint')}
        </Text>
        <View role="radiogroup" aria-label={t('settings.layout.title')}>
          <Sortable.Grid
            key={columnCount}
            data={editor.orderedIds}
            columns={columnCount}
            rowGap={spacing.sm}
            columnGap={spacing.sm}
            scrollableRef={scrollViewRef}
            activeItemScale={isMotionReduced ? 1 : DRAGGED_TILE_SCALE}
            onDragStart={() => playHaptic('selection')}
            onDragEnd={dropTile}
            renderItem={({ item: id }) => (
              <ScrollAreaContext value={scrollArea}>
                <ScrollIntoView isActive={id === selectedId}>
                  <EditableTile
                    id={id}
                    editor={editor}
                    isSelected={id === selectedId}
                    onSelect={() => onSelect(id)}
                  />
                </ScrollIntoView>
                <GridLayoutGuard />
              </ScrollAreaContext>
            )}
          />
        </View>
      </Animated.ScrollView>
      {isCueVisible && <ScrollCue />}
    </>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingHorizontal: sizes.screenMargin, paddingBottom: spacing.xs },
});
