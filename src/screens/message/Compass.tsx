import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatBearing } from '../../core/geo/direction';
import type { RelativePosition } from '../../core/geo/relativePosition';
import { joinDetails } from '../../i18n/joinDetails';
import { Column } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { useTheme } from '../../ui/theme';
import { useIsCompactHeight } from '../../ui/useIsCompactHeight';
import { describeRelativePosition } from '../shared/describeEntry';
import { useFormatter } from '../shared/useFormatter';
import { CompassDial } from './CompassDial';
import { useCompassRotation } from './useCompassRotation';

const DIAL_SIZE = 288;
const COMPACT_DIAL_SIZE = 216;
/** A longer distance, such as "1,250 km", would touch the arrow. */
const MAX_LARGE_DISTANCE_LENGTH = 6;

export function Compass({ position }: { position: RelativePosition }): ReactNode {
  const { t } = useTranslation();
  const { isTextLarge } = useTheme();
  const isCompact = useIsCompactHeight();
  const formatter = useFormatter();
  const { distanceMeters, bearingDegrees, compassPoint, isVeryClose } = position;
  const { dialDegrees, arrowDegrees, hasHeading } = useCompassRotation(bearingDegrees);

  const distance = formatter.formatDistance(distanceMeters);
  const [largeVariant, smallVariant] = isCompact
    ? (['largeHeadline', 'title'] as const)
    : (['value', 'headline'] as const);
  const isDirectionInside = !isCompact && !isTextLarge;
  const direction = (
    <Text variant="label" tone="secondary" align="center">
      {isVeryClose
        ? t('location.veryClose')
        : joinDetails(t(`location.compassPoints.${compassPoint}`), formatBearing(bearingDegrees))}
    </Text>
  );

  return (
    <Column gap="sm" align="center">
      <View accessible role="img" aria-label={describeRelativePosition(t, formatter, position)}>
        <CompassDial
          size={isCompact ? COMPACT_DIAL_SIZE : DIAL_SIZE}
          dialDegrees={dialDegrees}
          arrowDegrees={arrowDegrees}
          hasArrow={!isVeryClose}
        >
          <Text variant={distance.length <= MAX_LARGE_DISTANCE_LENGTH ? largeVariant : smallVariant}>
            {distance}
          </Text>
          {isDirectionInside && direction}
        </CompassDial>
      </View>
      {!isDirectionInside && direction}
      {(isVeryClose || !hasHeading) && (
        <Text variant="detail" tone="secondary" align="center">
          {t(isVeryClose ? 'message.veryCloseBody' : 'message.noCompass')}
        </Text>
      )}
    </Column>
  );
}
