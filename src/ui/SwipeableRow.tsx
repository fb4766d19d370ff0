import Trash from 'lucide-react-native/icons/trash';
import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useIsRightToLeft } from './Direction';
import { Icon } from './Icon';
import { listRowStyles } from './ListRow';
import { Text } from './Text';
import { useTheme } from './theme';
import { colors, sizes, spacing } from './tokens';
import { Touchable } from './Touchable';
import { useSwipeToReveal } from './useSwipeToReveal';
import { useTranslation } from './useTranslation';

const ACTION_WIDTH = 96;
const LARGE_TEXT_ACTION_WIDTH = 144;

type RowProps = Pick<ComponentProps<typeof Touchable>, 'label' | 'onPress' | 'children'>;

/** Looks like a closed `SwipeableRow`, and mounts faster without its gesture and animation. */
export function StaticRow(props: RowProps): ReactNode {
  return <Touchable {...props} style={[listRowStyles.row, styles.row, styles.staticRow]} />;
}

interface Props extends RowProps {
  itemId: string;
  onDelete: () => void;
}

/** A full-width list row. A swipe towards the start of the line reveals Delete, which is also a screen-reader action. */
export function SwipeableRow({ itemId, label, onPress, onDelete, children }: Props): ReactNode {
  const { t } = useTranslation();
  const { accentColor, isTextLarge, playHaptic } = useTheme();
  const actionWidth = isTextLarge ? LARGE_TEXT_ACTION_WIDTH : ACTION_WIDTH;
  const revealOffsetX = useIsRightToLeft() ? actionWidth : -actionWidth;
  const { gesture, progress, isRevealed } = useSwipeToReveal(itemId, revealOffsetX);
  const animatedStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: progress.get() * revealOffsetX }],
  }));

  function deleteItem(): void {
    playHaptic('selection');
    onDelete();
  }

  return (
    <View style={styles.container}>
      {isRevealed && (
        <Touchable
          label={t('common.delete')}
          onPress={deleteItem}
          style={[styles.action, { width: actionWidth, backgroundColor: accentColor }]}
        >
          <Icon icon={Trash} tone="onFill" />
          <Text variant="caption" weight="bold" tone="onFill">
            {t('common.delete')}
          </Text>
        </Touchable>
      )}
      <GestureDetector gesture={gesture}>
        <Animated.View style={[styles.content, animatedStyle]}>
          <Touchable
            label={label}
            onPress={() => {
              if (!isRevealed) onPress();
            }}
            accessibilityActions={[{ name: 'delete', label: t('common.delete') }]}
            onAccessibilityAction={({ nativeEvent }) => {
              if (nativeEvent.actionName === 'delete') deleteItem();
            }}
            style={[listRowStyles.row, styles.row]}
          >
            {children}
          </Touchable>
        </Animated.View>
      </GestureDetector>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { overflow: 'hidden' },
  content: { paddingHorizontal: sizes.screenMargin, backgroundColor: colors.background },
  row: { paddingVertical: spacing.md + 2 },
  staticRow: { marginHorizontal: sizes.screenMargin },
  action: {
    position: 'absolute',
    top: 0,
    end: 0,
    bottom: 0,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
  },
});
