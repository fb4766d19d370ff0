import type { ReactNode } from 'react';
import { View } from 'react-native';
import { formatBearing } from '../../core/geo/direction';
import type { DistanceDescription } from '../../i18n/describeDistance';
import { joinDetails } from '../../i18n/joinDetails';
import { Direction } from '../../ui/Direction';
import { Column } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { useTheme } from '../../ui/theme';
import { useIsCompactHeight } from '../../ui/useIsCompactHeight';
import { useTranslation } from '../../ui/useTranslation';
import { useFormatter } from '../shared/useFormatter';
import { CompassDial } from './CompassDial';
import { useCompassRotation } from './useCompassRotation';

const DIAL_SIZE = 288;
const COMPACT_DIAL_SIZE = 200;
/** A longer distance, such as "1,250 km", would touch the arrow. */
const MAX_LARGE_DISTANCE_LENGTH = 6;
/** Bidirectional isolates and combining marks. */
const ZERO_WIDTH_CHARACTERS = /[\p{Cf}\p{M}]/gu;

export function Compass({ relativeLocation, hasDirection, text, caveats }: DistanceDescription): ReactNode {
  const { t } = useTranslation();
  const { isTextLarge } = useTheme();
  const isCompact = useIsCompactHeight();
  const formatter = useFormatter();
  const { distanceMeters, bearingDegrees, compassPoint } = relativeLocation;
  const { dialDegrees, arrowDegrees, hasHeading } = useCompassRotation(bearingDegrees);

  const distance = `${caveats.length > 0 ? '~' : ''}${formatter.formatDistance(distanceMeters)}`;
  const [largeVariant, smallVariant] = isCompact
    ? (['largeHeadline', 'title'] as const)
    : (['value', 'largeHeadline'] as const);
  const isDistanceShort = distance.replace(ZERO_WIDTH_CHARACTERS, '').length <= MAX_LARGE_DISTANCE_LENGTH;
  const isRegularLayout = !isCompact && !isTextLarge;
  const direction = (
    <Text variant="label" tone="secondary" align="center">
      {hasDirection
        ? joinDetails(t(`location.compassPoints.${compassPoint}`), formatBearing(bearingDegrees))
        : text}
    </Text>
  );

  return (
    <Column gap="sm" align="center">
      {/* In a compact layout, `DistanceSummary` shows the caveats. */}
      {isRegularLayout &&
        caveats.map((caveat) => (
          <Text key={caveat} variant="detail" weight="bold" align="center">
            {caveat}
          </Text>
        ))}
      <View accessible role="img" aria-label={text}>
        <Direction direction="ltr">
          <CompassDial
            size={isCompact ? COMPACT_DIAL_SIZE : DIAL_SIZE}
            dialDegrees={dialDegrees}
            arrowDegrees={arrowDegrees}
            hasArrow={hasDirection}
          >
            <Text variant={isDistanceShort ? largeVariant : smallVariant}>{distance}</Text>
            {isRegularLayout && direction}
          </CompassDial>
        </Direction>
      </View>
      {!isRegularLayout && hasDirection && direction}
      {(!hasDirection || !hasHeading) && (
        <Text variant="detail" tone="secondary" align="center">
          {t(hasDirection ? 'message.noCompass' : 'message.veryCloseBody')}
        </Text>
      )}
    </Column>
  );
}
