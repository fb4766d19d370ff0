import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { ExpoRoot } from 'expo-router';
import { Platform } from 'react-native';
import type { PhonePlatform } from '../../src/ports/Ports';
import { AppProviders } from '../../src/screens/root/AppProviders';
import { createPhoneChain, createTestPhone, type TestPhone, type TestPhoneOptions } from './createTestPhone';
import { loadRoutes } from './loadRoutes';

/** The platform of the running Jest preset. */
export const platform = Platform.OS as PhonePlatform;

export function createPhone(options: TestPhoneOptions = {}) {
  return createTestPhone({ platform, ...options });
}

export function createPhones(phoneCount: number, options: TestPhoneOptions = {}) {
  return createPhoneChain(phoneCount, { platform, ...options });
}

/** Advances the fake timers and lets promises and renders settle. */
export async function advanceTime(durationMs = 0) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Runs a change from outside the app, such as a device event, and lets the app react. */
export async function applyChange(change: () => unknown) {
  await act(async () => {
    await change();
  });
  await advanceTime();
}

/** Renders the real routes. The router is a singleton, so this replaces any app that is rendered. */
export async function renderApp(route = '/', phone: TestPhone = createPhone()) {
  if (!screen.isDetached) screen.unmount();
  render(
    <AppProviders services={phone.services}>
      <ExpoRoot context={loadRoutes()} location={route} />
    </AppProviders>,
  );
  await advanceTime();
  return phone;
}

/** Kills the rendered app, as a crash does, and launches it again. */
export async function relaunchApp(phone: TestPhone, route = '/') {
  if (!screen.isDetached) screen.unmount();
  phone.restartApp();
  return renderApp(route, phone);
}

type ControlRole = 'button' | 'radio' | 'switch' | 'tab';

/** Returns the control whose accessible name is `name`, or starts with it and a comma. */
export function getControl(name: string, role: ControlRole = 'button') {
  const isMatch = (label: string) => label === name || label.startsWith(`${name}, `);
  const controls = screen.queryAllByRole(role).filter(({ props }) => isMatch(props.accessibilityLabel ?? ''));
  if (controls.length === 0) {
    const labels = screen.queryAllByRole(role).map(({ props }) => props.accessibilityLabel);
    throw new Error(`no ${role} has the name "${name}"; found ${JSON.stringify(labels)}`);
  }
  // The last one is on top when a sheet repeats a control of its screen.
  return controls[controls.length - 1];
}

export async function pressControl(name: string, role: ControlRole = 'button') {
  await applyChange(() => fireEvent.press(getControl(name, role)));
}

export async function longPressControl(name: string, durationMs = 1000) {
  const control = getControl(name);
  fireEvent(control, 'pressIn');
  await advanceTime(durationMs);
  fireEvent(control, 'pressOut');
  await advanceTime();
}

export async function runAccessibilityAction(control: ReturnType<typeof getControl>, actionName: string) {
  await applyChange(() => fireEvent(control, 'accessibilityAction', { nativeEvent: { actionName } }));
}

export async function typeText(fieldLabel: string, text: string) {
  const fields = screen.getAllByLabelText(fieldLabel).filter(({ type }) => type === 'TextInput');
  await applyChange(() => fireEvent.changeText(fields[0], text));
}
