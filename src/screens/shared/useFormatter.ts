import { useStore } from 'zustand';
import type { Formatter } from '../../i18n/createFormatter';
import { useServices } from './useServices';

export function useFormatter(): Formatter {
  return useStore(useServices().localization.store, (state) => state.formatter);
}
