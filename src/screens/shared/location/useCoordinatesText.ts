import { formatDecimalDegrees } from '../../../core/geo/coordinateFormats';
import type { Coordinates } from '../../../core/geo/location';
import { useTheme } from '../../../ui/theme';

/** At a large text size the line breaks between the two coordinates, rather than before a hemisphere. */
export function useCoordinatesText(coordinates: Coordinates | null): string {
  const { isTextLarge } = useTheme();
  if (!coordinates) return '';
  return formatDecimalDegrees(coordinates).lines.join(isTextLarge ? '\n' : ' ');
}
