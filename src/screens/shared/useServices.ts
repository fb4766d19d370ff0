import { createContext, useContext } from 'react';
import type { ScreenServices } from '../../services/createScreenServices';

export const ServicesContext = createContext<ScreenServices | null>(null);

export function useServices(): ScreenServices {
  const services = useContext(ServicesContext);
  if (!services) throw new Error('useServices must be called inside ServicesContext');
  return services;
}
