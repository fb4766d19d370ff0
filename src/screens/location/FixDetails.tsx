import type { ReactNode } from 'react';
import { formatDecimalDegrees, formatDegreesAndMinutes, formatMgrs } from '../../core/geo/coordinateFormats';
import type { LocationFix } from '../../core/geo/location';
import { DetailRow } from '../../ui/DetailRow';
import { Column } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { useTranslation } from '../../ui/useTranslation';
import { useFixAgeText } from '../shared/location/useFixAgeText';
import { useFormatter } from '../shared/useFormatter';
import { CoordinateCard } from './CoordinateCard';

export function FixDetails({ fix }: { fix: LocationFix }): ReactNode {
  const { t } = useTranslation();
  const { formatAccuracy, formatShortLength } = useFormatter();
  const age = useFixAgeText(fix) ?? '';
  const { accuracyMeters, altitudeMeters } = fix;
  const mgrs = formatMgrs(fix);

  return (
    <>
      <Column>
        <CoordinateCard format="decimal" coordinates={formatDecimalDegrees(fix)} />
        <DetailRow
          label={t('location.accuracy')}
          value={accuracyMeters === null ? t('location.unknown') : formatAccuracy(accuracyMeters)}
        />
        {altitudeMeters !== null && (
          <DetailRow label={t('location.altitude')} value={formatShortLength(altitudeMeters)} />
        )}
        <DetailRow label={t('location.age')} value={age} />
      </Column>
      <CoordinateCard format="minutes" coordinates={formatDegreesAndMinutes(fix)} />
      {mgrs && <CoordinateCard format="mgrs" coordinates={mgrs} />}
      <Text variant="detail" tone="secondary">
        {t('location.advice')}
      </Text>
    </>
  );
}
