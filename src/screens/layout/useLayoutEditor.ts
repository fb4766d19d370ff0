import { useMemo } from 'react';
import { useStore } from 'zustand';
import { moveTile, resolveTileLayout, type TileId } from '../../core/tileLayout';
import { useTheme } from '../../ui/theme';
import { useTranslation } from '../../ui/useTranslation';
import { useServices } from '../shared/useServices';

export interface LayoutEditor {
  orderedIds: TileId[];
  isHidden: (id: TileId) => boolean;
  isDefaultLayout: boolean;
  moveTileTo: (id: TileId, targetIndex: number) => void;
  toggleHidden: (id: TileId) => void;
  /** Shows a toast with an undo action. */
  resetLayout: () => void;
}

/** Each change is saved immediately. */
export function useLayoutEditor(): LayoutEditor {
  const { t } = useTranslation();
  const { feedback, settings, toasts } = useServices();
  const { playHaptic } = useTheme();
  const homeLayout = useStore(settings.store, (state) => state.homeLayout);
  const hiddenTileIds = useStore(settings.store, (state) => state.hiddenTileIds);
  const tiles = useMemo(() => resolveTileLayout({ homeLayout, hiddenTileIds }), [homeLayout, hiddenTileIds]);
  const orderedIds = useMemo(() => tiles.map(({ id }) => id), [tiles]);

  function moveTileTo(id: TileId, targetIndex: number): void {
    const nextIds = moveTile(orderedIds, id, targetIndex);
    const index = nextIds.indexOf(id);
    if (index === orderedIds.indexOf(id)) return;
    settings.updateSettings({ homeLayout: nextIds });
    playHaptic('selection');
    feedback.announceText(
      t('settings.layout.moved', {
        name: t(`home.tiles.${id}.title`),
        position: index + 1,
        total: nextIds.length,
      }),
    );
  }

  function toggleHidden(id: TileId): void {
    const otherIds = hiddenTileIds.filter((hiddenId) => hiddenId !== id);
    settings.updateSettings({ hiddenTileIds: hiddenTileIds.includes(id) ? otherIds : [...otherIds, id] });
  }

  function resetLayout(): void {
    toasts.showToast({
      tone: 'success',
      title: t('settings.layout.wasReset'),
      action: {
        label: t('common.undo'),
        onPress: () => settings.updateSettings({ homeLayout, hiddenTileIds }),
      },
    });
    // After the toast, so that the report of a failed write replaces it.
    settings.updateSettings({ homeLayout: [], hiddenTileIds: [] });
  }

  return {
    orderedIds,
    isHidden: (id) => tiles.some((tile) => tile.id === id && tile.isHidden),
    isDefaultLayout: homeLayout.length === 0 && hiddenTileIds.length === 0,
    moveTileTo,
    toggleHidden,
    resetLayout,
  };
}
