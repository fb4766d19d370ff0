import Copy from 'lucide-react-native/icons/copy';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import type { FormattedCoordinates } from '../../core/geo/coordinateFormats';
import { useCardStyle } from '../../ui/Card';
import { Icon } from '../../ui/Icon';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { GLYPH_WIDTH_RATIO, sizes, spacing, textVariants } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';
import { useCopyText } from '../shared/useCopyText';

const HORIZONTAL_INSET = 2 * (sizes.screenMargin + spacing.lg);

interface Props {
  format: 'decimal' | 'minutes' | 'mgrs';
  coordinates: FormattedCoordinates;
}

/** One format in large type. A tap copies it. */
export function CoordinateCard({ format, coordinates: { lines, text } }: Props): ReactNode {
  const { t } = useTranslation();
  const copyText = useCopyText();
  const isPrimary = format === 'decimal';
  const cardStyle = useCardStyle(isPrimary);
  const availableWidth = useWindowDimensions().width - HORIZONTAL_INSET;
  const lineLength = Math.max(...lines.map((line) => line.length));
  const fitsValueSize = lineLength * textVariants.value.fontSize * GLYPH_WIDTH_RATIO <= availableWidth;
  const primaryVariant = fitsValueSize ? 'value' : 'largeHeadline';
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
        <Column>
          {lines.map((line, index) => (
            <Text key={index} variant={isPrimary ? primaryVariant : 'headline'}>
              {line}
            </Text>
          ))}
        </Column>
      </Column>
    </Touchable>
  );
}
