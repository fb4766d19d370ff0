import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { isTileHideable, type TileId } from '../../core/tileLayout';
import { Button } from '../../ui/Button';
import { Pair } from '../../ui/layout';
import { useTranslation } from '../../ui/useTranslation';
import type { LayoutEditor } from './useLayoutEditor';

/** The alternative to dragging. */
export function TileActions({ id, editor }: { id: TileId; editor: LayoutEditor }): ReactNode {
  const { t } = useTranslation();
  const index = editor.orderedIds.indexOf(id);
  const hideAction = editor.isHidden(id)
    ? { icon: Eye, label: t('settings.layout.show') }
    : { icon: EyeOff, label: t('settings.layout.hide') };

  return (
    <>
      <Button
        {...(isTileHideable(id)
          ? hideAction
          : { icon: Lock, label: t('settings.layout.alwaysShown'), isDisabled: true })}
        variant="plain"
        onPress={() => editor.toggleHidden(id)}
      />
      <Pair>
        <Button
          icon={ArrowLeft}
          label={t('settings.layout.earlier')}
          isDisabled={index === 0}
          onPress={() => editor.moveTileTo(id, index - 1)}
        />
        <Button
          icon={ArrowRight}
          label={t('settings.layout.later')}
          isDisabled={index === editor.orderedIds.length - 1}
          onPress={() => editor.moveTileTo(id, index + 1)}
        />
      </Pair>
    </>
  );
}
