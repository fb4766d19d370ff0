import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { formatDecimalDegrees } from '../../core/geo/coordinateFormats';
import type { MessageLocation } from '../../core/message/message';
import { joinDetails } from '../../i18n/joinDetails';
import type { CarouselMessage } from '../../services/sending/createQrCarousel';
import { CardRow } from '../../ui/CardRow';
import { Icon } from '../../ui/Icon';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { useTranslation } from '../../ui/useTranslation';
import { CoordinateLines } from '../shared/location/CoordinateLines';
import { LocationWarning } from '../shared/location/LocationWarning';
import { useLocationProblem } from '../shared/location/useLocationProblem';
import { useSentLocationText } from '../shared/location/useSentLocationText';
import { useServices } from '../shared/useServices';

function MissingLocation({ text }: { text: string }): ReactNode {
  return (
    <Row gap="sm" justify="center">
      <Icon icon={MapPinOff} size="small" tone="secondary" />
      <Text variant="detail" tone="secondary">
        {text}
      </Text>
    </Row>
  );
}

function PendingLocation(): ReactNode {
  const { t } = useTranslation();
  const problem = useLocationProblem();
  if (!problem?.action) return <MissingLocation text={t('qr.position.searching')} />;
  const { title, action } = problem;
  return (
    <CardRow
      icon={MapPinOff}
      title={t('qr.position.none')}
      detail={joinDetails(title, action.label)}
      onPress={action.onPress}
    />
  );
}

/** For a helper without the app, who reads or photographs them. */
function ReadableCoordinates({ location, label }: { location: MessageLocation; label: string }): ReactNode {
  const qualityText = useSentLocationText(location);
  return (
    <Column align="center">
      <CoordinateLines coordinates={formatDecimalDegrees(location)} align="center" />
      <Text variant="detail" tone="secondary" align="center">
        {joinDetails(label, qualityText)}
      </Text>
    </Column>
  );
}

export function LocationStatus({
  message: { kind, location, isForwarded },
}: {
  message: CarouselMessage;
}): ReactNode {
  const { t } = useTranslation();
  const isIncluded = useStore(useServices().settings.store, (state) => state.locationIncluded);
  if (kind === 'safe') return null;
  if (!location) {
    return isIncluded && !isForwarded ? (
      <PendingLocation />
    ) : (
      <MissingLocation text={t('qr.position.none')} />
    );
  }
  return (
    <>
      <ReadableCoordinates
        location={location}
        label={t(isForwarded ? 'qr.position.forwarded' : 'qr.position.own')}
      />
      {!isForwarded && <LocationWarning />}
    </>
  );
}
