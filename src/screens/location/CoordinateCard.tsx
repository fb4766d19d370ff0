import Copy from 'lucide-react-native/icons/copy';
import type { ReactNode } from 'react';
import type { FormattedCoordinates } from '../../core/geo/coordinateFormats';
import { useCardStyle } from '../../ui/Card';
import { Icon } from '../../ui/Icon';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';
import { useTranslation } from '../../ui/useTranslation';
import { CoordinateLines } from '../shared/location/CoordinateLines';
import { useServices } from '../shared/useServices';

interface Props {
  format: 'decimal' | 'minutes' | 'mgrs';
  coordinates: FormattedCoordinates;
}

/** One format in large type. A tap copies it. */
export function CoordinateCard({ format, coordinates }: Props): ReactNode {
  const { t } = useTranslation();
  const { text } = coordinates;
  const { copyText } = useServices().systemApps;
  const isPrimary = format === 'decimal';
  const cardStyle = useCardStyle(isPrimary);
  const title = t(`location.formats.${format}`);

  return (
    <Touchable label={[title, text, t('location.copy')]} onPress={() => copyText(text)} style={cardStyle}>
      <Column gap="xs">
        <Row gap="sm" justify="between">
          <Text variant="label" tone="secondary">
            {title}
          </Text>
          <Icon icon={Copy} size="small" tone="secondary" />
        </Row>
        <CoordinateLines coordinates={coordinates} largestVariant={isPrimary ? 'value' : 'headline'} />
      </Column>
    </Touchable>
  );
}
