import MapPin from 'lucide-react-native/icons/map-pin';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { canUpdateLocation, type CarouselSelection } from '../../services/sending/createQrCarousel';
import { CardRow } from '../../ui/CardRow';
import { Icon } from '../../ui/Icon';
import { Row } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { useLocationProblem } from '../shared/useLocationProblem';

function StatusLine({ isIncluded, text }: { isIncluded: boolean; text: string }): ReactNode {
  return (
    <Row gap="sm" justify="center">
      <Icon icon={isIncluded ? MapPin : MapPinOff} size="small" tone={isIncluded ? 'accent' : 'secondary'} />
      <Text
        variant="detail"
        weight={isIncluded ? 'bold' : 'regular'}
        tone={isIncluded ? 'primary' : 'secondary'}
      >
        {text}
      </Text>
    </Row>
  );
}

function PendingLocation(): ReactNode {
  const { t } = useTranslation();
  const action = useLocationProblem()?.action;
  if (!action) return <StatusLine isIncluded={false} text={t('qr.position.searching')} />;
  return (
    <CardRow icon={MapPinOff} title={t('qr.position.none')} detail={action.label} onPress={action.onPress} />
  );
}

export function LocationStatus({ selection }: { selection: CarouselSelection }): ReactNode {
  const { t } = useTranslation();
  if (selection.message.location) {
    return (
      <StatusLine isIncluded text={t(selection.isForwarded ? 'qr.position.forwarded' : 'qr.position.own')} />
    );
  }
  if (canUpdateLocation(selection)) return <PendingLocation />;
  return <StatusLine isIncluded={false} text={t('qr.position.none')} />;
}
