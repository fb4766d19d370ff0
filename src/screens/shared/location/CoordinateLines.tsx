import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { useStore } from 'zustand';
import type { FormattedCoordinates } from '../../../core/geo/coordinateFormats';
import { Column } from '../../../ui/layout';
import { Text } from '../../../ui/Text';
import { getCharacterWidth, sizes, spacing } from '../../../ui/tokens';
import { useServices } from '../useServices';

/** The screen margin, and the padding and border of a card. */
const HORIZONTAL_INSET = 2 * (sizes.screenMargin + spacing.lg + 2);
const VARIANTS = ['value', 'largeHeadline', 'headline', 'title', 'action'] as const;

type Variant = (typeof VARIANTS)[number];

interface Props {
  coordinates: FormattedCoordinates;
  largestVariant?: Variant;
  align?: 'center';
}

/** Two lines in the largest type that fits the width of a card, so that no number wraps. */
export function CoordinateLines({ coordinates, largestVariant = 'headline', align }: Props): ReactNode {
  const fontScale = useStore(useServices().localization.store, (state) => state.fontScale);
  const availableWidth = useWindowDimensions().width - HORIZONTAL_INSET;
  const characterCount = Math.max(...coordinates.lines.map((line) => line.length));

  function fitsWidth(variant: Variant): boolean {
    return characterCount * getCharacterWidth(variant, fontScale) <= availableWidth;
  }

  const variant = VARIANTS.slice(VARIANTS.indexOf(largestVariant)).find(fitsWidth) ?? 'action';
  return (
    <Column>
      {coordinates.lines.map((line, index) => (
        <Text key={index} variant={variant} align={align}>
          {line}
        </Text>
      ))}
    </Column>
  );
}
