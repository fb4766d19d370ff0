import { DEFAULT_DEVICE_INPUTS } from '../../dev/fakes/fakeDevice';
import { HOUR_MS } from '../../src/core/time';
import { getLastPlayedClip, playIntoMicrophone } from './acousticChannel';
import { advanceSeconds } from './advanceSeconds';
import type { TestPhone } from './createTestPhone';

export function getRevision({ services }: TestPhone) {
  return services.incident.store.getState().revision;
}

export function getAgeHours({ services }: TestPhone, steadyMs: number) {
  return Math.round((services.steadyClock.getSteadyMs() - steadyMs) / HOUR_MS);
}

/** Broadcasts `text`, waits for the acknowledgements and returns the id of the incident. */
export async function sendByMesh(phone: TestPhone, text: string) {
  phone.services.sender.sendMessage('mesh', text);
  await advanceSeconds(3);
  return getRevision(phone).id;
}

export async function sendBySound(sender: TestPhone, listener: TestPhone, text: string) {
  void listener.services.acousticListener.startListening();
  sender.services.sender.sendMessage('acoustic', text);
  await advanceSeconds(2);
  playIntoMicrophone(listener, getLastPlayedClip(sender));
  await advanceSeconds(1);
}

/** Kills every app, lets the time pass without running a timer, and launches the apps again. */
export async function relaunchAfterHours(phones: TestPhone[], hours: number) {
  jest.setSystemTime(Date.now() + hours * HOUR_MS);
  for (const phone of phones) phone.restartApp();
  await advanceSeconds(3);
}

export function setInRange(first: TestPhone, second: TestPhone, isInRange: boolean) {
  first.hardware.bus.setInRange(first.hardware.phoneId, second.hardware.phoneId, isInRange);
}

/** Sets the fix to the default location, moved north. */
export function setFix({ device }: TestPhone, { northMeters = 0, accuracyMeters = 8 }) {
  const { location } = DEFAULT_DEVICE_INPUTS;
  device.setState({ location: { ...location, lat: location.lat + northMeters / 111_320, accuracyMeters } });
}

/** Sends `text` by QR, and returns the function that closes the screen. */
export function showByQr({ services }: TestPhone, text: string) {
  services.sender.sendMessage('qr', text);
  return services.qrCarousel.showIncident(text === 'Safe' ? 'safe' : 'distress');
}

export function getCodeContents({ services }: TestPhone) {
  return services.qrCarousel.store.getState().codes.map(({ content }) => content);
}

export function scanContents({ services }: TestPhone, contents: string[]) {
  services.qrScanner.resetState();
  for (const content of contents) services.qrScanner.handleScan(content);
}
