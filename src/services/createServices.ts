import type { Ports } from '../ports/Ports';
import { type BaseServices, createBaseServices } from './createBaseServices';

export type Services = BaseServices;

/** Creates the app's long-lived state and behaviour. It lives outside React, so it outlives the screens. */
export function createServices(ports: Ports): Services {
  return createBaseServices(ports);
}
