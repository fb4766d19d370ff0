import { useWindowDimensions } from 'react-native';

const COMPACT_HEIGHT_LIMIT = 700;

/** Whether the phone is short enough that large graphics must shrink. */
export function useIsCompactHeight(): boolean {
  return useWindowDimensions().height < COMPACT_HEIGHT_LIMIT;
}
