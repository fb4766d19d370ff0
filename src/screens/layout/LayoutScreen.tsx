import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { type ReactNode, useState } from 'react';
import type { TileId } from '../../core/tileLayout';
import { IconButton } from '../../ui/IconButton';
import { useTranslation } from '../../ui/useTranslation';
import { LockedScreen } from '../shared/billing/LockedScreen';
import { useProGate } from '../shared/billing/useProGate';
import { AppScreen } from '../shared/frame/AppScreen';
import { SortableTileGrid } from './SortableTileGrid';
import { TileActions } from './TileActions';
import { useLayoutEditor } from './useLayoutEditor';

function UnlockedLayoutScreen(): ReactNode {
  const { t } = useTranslation();
  const editor = useLayoutEditor();
  const [selectedId, setSelectedId] = useState<TileId | null>(null);
  return (
    <AppScreen
      title={t('settings.layout.title')}
      hasOwnScroll
      headerAccessory={
        <IconButton
          icon={RotateCcw}
          label={t('settings.layout.reset')}
          isDisabled={editor.isDefaultLayout}
          onPress={editor.resetLayout}
        />
      }
      actions={selectedId && <TileActions id={selectedId} editor={editor} />}
    >
      <SortableTileGrid editor={editor} selectedId={selectedId} onSelect={setSelectedId} />
    </AppScreen>
  );
}

export function LayoutScreen(): ReactNode {
  const { t } = useTranslation();
  if (useProGate().isPro) return <UnlockedLayoutScreen />;
  return (
    <LockedScreen
      screenTitle={t('settings.layout.title')}
      icon={LayoutGrid}
      title={t('settings.layout.lockedTitle')}
      body={t('settings.layout.lockedBody')}
    />
  );
}
