import { render } from '@testing-library/react-native';
import { ExpoRoot } from 'expo-router';
import { Profiler } from 'react';
import { AppProviders } from '../src/screens/root/AppProviders';
import { loadRoutes } from './support/loadRoutes';
import { advanceTime, createPhones, renderApp } from './support/renderApp';

/** Returns a phone with a peer and a location, at the moment of its launch. */
async function launchPhone() {
  const [phone] = createPhones(2);
  await phone.services.location.requestPermission();
  phone.restartApp();
  return phone;
}

it('makes no audio, camera or billing call at launch', async () => {
  const phone = await launchPhone();
  const openedDevices: string[] = [];
  phone.device.subscribe(({ isCameraOpen, isMicrophoneOpen }) => {
    if (isCameraOpen) openedDevices.push('camera');
    if (isMicrophoneOpen) openedDevices.push('microphone');
  });

  await renderApp('/', phone);
  await advanceTime(10_000);

  expect(openedDevices).toEqual([]);
  expect(phone.hardware.playbackRequests).toEqual([]);
  expect(phone.hardware.billingAccount.getState().callCount).toBe(0);
});

it('does not run the GPS receiver on Home', async () => {
  const phone = await renderApp('/', await launchPhone());

  await advanceTime(10_000);

  expect(phone.device.getState().isGpsRunning).toBe(false);
});

it('renders nothing while Home is idle', async () => {
  const { services } = await launchPhone();
  const onRender = jest.fn();
  render(
    <Profiler id="app" onRender={onRender}>
      <AppProviders services={services}>
        <ExpoRoot context={loadRoutes()} location="/" />
      </AppProviders>
    </Profiler>,
  );
  await advanceTime(5000);
  onRender.mockClear();

  await advanceTime(50_000);

  expect(onRender).not.toHaveBeenCalled();
});

it('runs no timer faster than one a second while Home is idle', async () => {
  const startInterval = jest.spyOn(globalThis, 'setInterval');
  await renderApp('/', await launchPhone());
  await advanceTime(5000);
  const startTimeout = jest.spyOn(globalThis, 'setTimeout');

  await advanceTime(50_000);

  const delaysMs = [...startInterval.mock.calls, ...startTimeout.mock.calls].map(
    ([, delayMs]) => delayMs ?? 0,
  );
  jest.restoreAllMocks();
  expect(Math.min(...delaysMs)).toBe(1000);
});
