import { decideInboxChange } from '../../src/core/message/inboxRule';
import { createIncomingMessage } from './createIncomingMessage';

export const TS = 1718000000;
export const NOW_STEADY_MS = (TS + 3600) * 1000;
export const LOCATION = {
  lat: 46.560372,
  lon: 7.838506,
  accuracyMeters: 8,
  locatedAtSteadyMs: NOW_STEADY_MS - 60_000,
};
export const TRAPPED = { personCount: 2, conditions: ['trapped'], floor: null };

export const createBareLocation = (lat) => ({
  lat,
  lon: 7.83851,
  accuracyMeters: null,
  locatedAtSteadyMs: null,
});

export function decideChange(messageFields, context = {}) {
  const defaults = {
    isSeen: false,
    isOwnMessage: false,
    nowSteadyMs: NOW_STEADY_MS,
    nowUnixMs: NOW_STEADY_MS,
    hasGapSince: () => false,
  };
  return decideInboxChange(createIncomingMessage(messageFields), { ...defaults, ...context });
}

/** Returns the decision for the last of `messages`, which arrive in order. */
export function receiveAll(...messages) {
  return messages.reduce((previous, fields) => decideChange(fields, { entry: previous?.entry }), undefined);
}
