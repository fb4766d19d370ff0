import LocateOff from 'lucide-react-native/icons/locate-off';
import Satellite from 'lucide-react-native/icons/satellite';
import { type ReactNode, useEffect } from 'react';
import { useStore } from 'zustand';
import { formatDecimalDegrees } from '../../../core/geo/coordinateFormats';
import type { Coordinates } from '../../../core/geo/location';
import type { MessageLocation } from '../../../core/message/message';
import { describeConfirmation } from '../../../i18n/describeDistance';
import { joinDetails } from '../../../i18n/joinDetails';
import { Card } from '../../../ui/Card';
import { CardRow } from '../../../ui/CardRow';
import { Column } from '../../../ui/layout';
import { Text } from '../../../ui/Text';
import { useTranslation } from '../../../ui/useTranslation';
import { CoordinateLines } from '../location/CoordinateLines';
import { useFixSummary } from '../location/useFixSummary';
import { useLocationProblem } from '../location/useLocationProblem';
import { useAgeText } from '../time/useAgeText';
import { useFormatter } from '../useFormatter';
import { useServices } from '../useServices';

interface Props {
  title: string;
  coordinates: Coordinates;
  detail?: string;
}

function CoordinatesCard({ title, coordinates, detail }: Props): ReactNode {
  return (
    <Card>
      <Column gap="xs">
        <Text variant="label" tone="secondary">
          {title}
        </Text>
        <CoordinateLines coordinates={formatDecimalDegrees(coordinates)} />
        <Text variant="detail" tone="secondary">
          {detail}
        </Text>
      </Column>
    </Card>
  );
}

export function OwnCoordinates(): ReactNode {
  const { t } = useTranslation();
  const { location } = useServices();
  const fix = useStore(location.store, (state) => state.fix);
  const fixSummary = useFixSummary(fix);
  const problem = useLocationProblem();

  useEffect(() => location.startTracking(), [location]);

  return (
    <>
      {fix && <CoordinatesCard title={t('call.ownPosition')} coordinates={fix} detail={fixSummary} />}
      {problem && (
        <CardRow
          icon={problem.type === 'searching' ? Satellite : LocateOff}
          title={problem.title}
          detail={problem.action?.label}
          onPress={problem.action?.onPress}
        />
      )}
    </>
  );
}

export function CasualtyCoordinates({ location }: { location: MessageLocation }): ReactNode {
  const { t } = useTranslation();
  const { formatAccuracy } = useFormatter();
  const { accuracyMeters, locatedAtSteadyMs } = location;
  const age = useAgeText(locatedAtSteadyMs) ?? t('call.unknownAge');
  const accuracy =
    accuracyMeters === null ? t('common.position.unknownAccuracy') : formatAccuracy(accuracyMeters);
  return (
    <CoordinatesCard
      title={t('call.casualtyPosition')}
      coordinates={location}
      detail={joinDetails(accuracy, age, describeConfirmation(t, location))}
    />
  );
}
