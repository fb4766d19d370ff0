import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { isTileHideable, type TileId } from '../../core/tileLayout';
import { Button } from '../../ui/Button';
import { Pair } from '../../ui/layout';
import type { LayoutEditor } from './useLayoutEditor';

/** The alternative to dragging. */
export function TileActions({ id, editor }: { id: TileId; editor: LayoutEditor }): ReactNode {
  const { t } = useTranslation(undefined, { keyPrefix: 'settings.layout' });
  const index = editor.orderedIds.indexOf(id);
  const hideAction = editor.isHidden(id)
    ? { icon: Eye, label: t('show') }
    : { icon: EyeOff, label: t('hide') };

  return (
    <>
      <Button
        {...(isTileHideable(id) ? hideAction : { icon: Lock, label: t('alwaysShown'), isDisabled: true })}
        variant="plain"
        onPress={() => editor.toggleHidden(id)}
      />
      <Pair>
        <Button
          icon={ArrowLeft}
          label={t('earlier')}
          isDisabled={index === 0}
          onPress={() => editor.moveTileTo(id, index - 1)}
        />
        <Button
          icon={ArrowRight}
          label={t('later')}
          isDisabled={index === editor.orderedIds.length - 1}
          onPress={() => editor.moveTileTo(id, index + 1)}
        />
      </Pair>
    </>
  );
}
