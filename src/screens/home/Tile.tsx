import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { TileId } from '../../core/tileLayout';
import { useCardStyle } from '../../ui/Card';
import { CountBadge } from '../../ui/CountBadge';
import { Deferred } from '../../ui/Deferred';
import { Icon } from '../../ui/Icon';
import { SignalPattern } from '../../ui/SignalPattern';
import { Text } from '../../ui/Text';
import { useTheme } from '../../ui/theme';
import { sizes, spacing, textVariants } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';
import { useTranslation } from '../../ui/useTranslation';
import { TILE_REGISTRY } from '../shared/frame/tileRegistry';
import { TILE_GROUPS } from './tileRows';

const ICON_TONES = { signal: 'accent', message: 'primary', other: 'secondary' } as const;

/** `segment` is a borderless part of its row's card. `wide` has the icon beside the text. */
export type TileShape = 'card' | 'segment' | 'wide';

export interface TileProps {
  id: TileId;
  shape: TileShape;
  /** Omits the detail line. */
  isCompact: boolean;
  /** Replaces the tile's fixed detail. */
  detail?: string;
  badge?: { text: string; label: string };
}

export function Tile({ id, shape, isCompact, detail: liveDetail, badge }: TileProps): ReactNode {
  const { t } = useTranslation();
  const { isTextLarge } = useTheme();
  const cardStyle = useCardStyle();
  const { icon, route, preview } = TILE_REGISTRY[id];
  const title = t(`home.tiles.${id}.title`);
  const detail = liveDetail ?? t(`home.tiles.${id}.detail`);
  const align = shape === 'segment' ? 'center' : undefined;
  const isWide = shape === 'wide';

  return (
    <Touchable
      label={[title, detail, badge?.label]}
      onPress={() => router.navigate(route)}
      style={[shape !== 'segment' && cardStyle, styles.tile, isCompact && styles.compactTile, styles[shape]]}
    >
      <Icon icon={icon} size={isCompact || isWide ? 'medium' : 'large'} tone={ICON_TONES[TILE_GROUPS[id]]} />
      <View style={isWide ? styles.wideTexts : styles.texts}>
        <Text variant={isCompact && !isWide ? 'caption' : 'compact'} weight="bold" align={align}>
          {title}
        </Text>
        {!isCompact && preview && (
          <View style={styles.preview}>
            <Deferred>
              <SignalPattern {...preview} size="small" isMuted />
            </Deferred>
          </View>
        )}
        {!isCompact && !preview && (
          <Text variant="caption" tone="secondary" align={align}>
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
  tile: { flex: 1, minHeight: sizes.rescueTarget, gap: spacing.sm },
  compactTile: { gap: spacing.xs, padding: spacing.sm, paddingVertical: spacing.sm - 1 },
  card: { justifyContent: 'space-between' },
  segment: { alignItems: 'center', justifyContent: 'center', paddingHorizontal: 2 },
  wide: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  texts: { alignSelf: 'stretch' },
  wideTexts: { flex: 1 },
  preview: { height: textVariants.caption.lineHeight, justifyContent: 'center' },
  badge: { position: 'absolute', top: spacing.xs, end: spacing.xs },
});
