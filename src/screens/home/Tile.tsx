import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { TileId } from '../../core/tileLayout';
import { useCardStyle } from '../../ui/Card';
import { CountBadge } from '../../ui/CountBadge';
import { Icon } from '../../ui/Icon';
import { SignalPattern } from '../../ui/SignalPattern';
import { Text } from '../../ui/Text';
import { useTheme } from '../../ui/theme';
import { sizes, spacing, textVariants } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';
import { TILE_REGISTRY } from '../shared/tileRegistry';

interface Props {
  id: TileId;
  /** Replaces the tile's fixed detail. */
  detail?: string;
  badge?: { text: string; label: string };
  /** Omits the detail line. */
  isCompact: boolean;
}

export function Tile({ id, detail: liveDetail, badge, isCompact }: Props): ReactNode {
  const { t } = useTranslation();
  const { isTextLarge } = useTheme();
  const cardStyle = useCardStyle();
  const { icon, route, preview } = TILE_REGISTRY[id];
  const title = t(`home.tiles.${id}.title`);
  const detail = liveDetail ?? t(`home.tiles.${id}.detail`);

  return (
    <Touchable
      label={[title, detail, badge?.label]}
      onPress={() => router.navigate(route)}
      style={[cardStyle, styles.tile, isCompact && styles.compactTile, isTextLarge && styles.rowTile]}
    >
      <Icon icon={icon} size={isCompact ? 'medium' : 'large'} tone="accent" />
      <View style={isTextLarge && styles.rowTexts}>
        <Text variant={isCompact && !isTextLarge ? 'caption' : 'compact'} weight="bold">
          {title}
        </Text>
        {!isCompact && preview && (
          <View style={styles.preview}>
            <SignalPattern {...preview} size="small" isMuted />
          </View>
        )}
        {!isCompact && !preview && (
          <Text variant="caption" tone="secondary">
            {detail}
          </Text>
        )}
      </View>
      {badge && (
        <View style={!isTextLarge && styles.badge}>
          <CountBadge text={badge.text} />
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: { flex: 1, justifyContent: 'space-between', gap: spacing.sm },
  compactTile: {
    minHeight: sizes.rescueTarget,
    gap: spacing.xs,
    padding: spacing.sm,
    paddingVertical: spacing.sm - 1,
  },
  rowTile: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingHorizontal: spacing.md },
  rowTexts: { flex: 1 },
  preview: { height: textVariants.caption.lineHeight, justifyContent: 'center' },
  badge: { position: 'absolute', top: spacing.sm, right: spacing.sm },
});
