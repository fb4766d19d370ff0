import EyeOff from 'lucide-react-native/icons/eye-off';
import GripVertical from 'lucide-react-native/icons/grip-vertical';
import type { ReactNode } from 'react';
import { type AccessibilityActionEvent, type AccessibilityActionInfo, StyleSheet } from 'react-native';
import { isTileHideable, type TileId } from '../../core/tileLayout';
import { useCardStyle } from '../../ui/Card';
import { Icon } from '../../ui/Icon';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { useTheme } from '../../ui/theme';
import { colors, sizes, spacing } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';
import { useIsCompactLayout } from '../../ui/useIsCompactLayout';
import { useTranslation } from '../../ui/useTranslation';
import { TILE_REGISTRY } from '../shared/frame/tileRegistry';
import type { LayoutEditor } from './useLayoutEditor';

interface Props {
  id: TileId;
  editor: LayoutEditor;
  isSelected: boolean;
  onSelect: () => void;
}

export function EditableTile({ id, editor, isSelected, onSelect }: Props): ReactNode {
  const { t } = useTranslation();
  const { isTextLarge } = useTheme();
  const isCompact = useIsCompactLayout();
  const cardStyle = useCardStyle(isSelected);
  const index = editor.orderedIds.indexOf(id);
  const isHidden = editor.isHidden(id);
  const title = t(`home.tiles.${id}.title`);
  const position = t('settings.layout.position', { position: index + 1, total: editor.orderedIds.length });

  const actions: AccessibilityActionInfo[] = [
    { name: 'moveEarlier', label: t('settings.layout.earlier') },
    { name: 'moveLater', label: t('settings.layout.later') },
  ];
  if (isTileHideable(id)) {
    actions.push({
      name: 'toggleHidden',
      label: t(isHidden ? 'settings.layout.show' : 'settings.layout.hide'),
    });
  }

  function runAction({ nativeEvent: { actionName } }: AccessibilityActionEvent): void {
    if (actionName === 'moveEarlier') editor.moveTileTo(id, index - 1);
    if (actionName === 'moveLater') editor.moveTileTo(id, index + 1);
    if (actionName === 'toggleHidden') editor.toggleHidden(id);
  }

  const titleText = (
    <Text
      variant={isCompact && !isTextLarge ? 'caption' : 'compact'}
      weight="bold"
      tone={isHidden ? 'secondary' : 'primary'}
    >
      {title}
    </Text>
  );
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      label={[title, position, isHidden && t('settings.layout.hidden')]}
      onPress={onSelect}
      accessibilityActions={actions}
      onAccessibilityAction={runAction}
      style={[cardStyle, styles.tile, isCompact && styles.compactTile, isHidden && styles.hiddenTile]}
    >
      <Row gap="md">
        <Icon
          icon={TILE_REGISTRY[id].icon}
          size={isCompact ? 'medium' : 'large'}
          tone={isHidden ? 'secondary' : 'accent'}
        />
        <Column isFlexible>{isTextLarge && titleText}</Column>
        <Icon icon={isHidden ? EyeOff : GripVertical} size="small" tone="secondary" />
      </Row>
      {!isTextLarge && titleText}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: { minHeight: 104, justifyContent: 'space-between' },
  compactTile: {
    minHeight: sizes.rescueTarget + spacing.xs,
    justifyContent: 'center',
    gap: spacing.xs,
    padding: spacing.sm,
  },
  hiddenTile: { borderStyle: 'dashed', backgroundColor: colors.background },
});
