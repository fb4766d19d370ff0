import type { Frame, Page } from '@playwright/test';
import type { FakeBillingAccountState } from '../../../dev/fakes/createFakeBillingClient';
import type { FakeDeviceInputs } from '../../../dev/fakes/fakeDevice';
import type { SimulatedPhone } from '../../../dev/simulator/phone/SimulatedPhone';
import type { PhoneCommand } from '../../../dev/simulator/phoneCommands';
import type { Environment } from '../../../dev/simulator/sharedStores';
import type { IncomingMessage } from '../../../src/core/message/message';
import { createIncomingMessage } from '../../support/createIncomingMessage';

const LAUNCH_TIMEOUT_MS = 150_000;

/** `preferences` and `permissions` are merged key by key. */
export interface DeviceChanges extends Partial<Omit<FakeDeviceInputs, 'preferences' | 'permissions'>> {
  preferences?: Partial<FakeDeviceInputs['preferences']>;
  permissions?: Partial<FakeDeviceInputs['permissions']>;
}

export function mergeDeviceChanges(current: FakeDeviceInputs, changes: DeviceChanges) {
  return {
    ...changes,
    ...(changes.preferences && { preferences: { ...current.preferences, ...changes.preferences } }),
    ...(changes.permissions && { permissions: { ...current.permissions, ...changes.permissions } }),
  } as Partial<FakeDeviceInputs>;
}

export async function waitForLaunch(frame: Frame) {
  await frame.waitForFunction(() => window.simulatedPhone && document.querySelector('#root *'), null, {
    timeout: LAUNCH_TIMEOUT_MS,
  });
}

/** Drives one simulated phone, in an iframe or in a page of its own. */
export function createPhone(page: Page, frame: Frame) {
  /** Runs `callback` in the phone's window. It can use `argument`, but no variable of the test. */
  async function runScript<Result, Argument = undefined>(
    callback: (phone: SimulatedPhone, argument: Argument) => Result,
    argument?: Argument,
  ) {
    const handle = await frame.evaluateHandle(() => window.simulatedPhone);
    return handle.evaluate(callback as never, argument) as Promise<Awaited<Result>>;
  }

  async function relaunchApp(command: PhoneCommand) {
    const navigation = page.waitForEvent('framenavigated', (navigatedFrame) => navigatedFrame === frame);
    await runScript((phone, value) => phone.runCommand(value), command);
    await navigation;
    await waitForLaunch(frame);
  }

  const getDevice = () => runScript(({ device }) => device.getState());

  return {
    page,
    frame,
    getByRole: frame.getByRole.bind(frame),
    getByText: frame.getByText.bind(frame),
    getByLabel: frame.getByLabel.bind(frame),
    getByTestId: frame.getByTestId.bind(frame),
    runScript,
    getDevice,
    getSystemEvents: () => runScript(({ systemEvents }) => systemEvents),
    getBillingAccount: () => runScript(({ billingAccount }) => billingAccount.getState()),
    setDevice: async (changes: DeviceChanges) =>
      runScript(
        ({ device }, value) => device.setState(value),
        mergeDeviceChanges(await getDevice(), changes),
      ),
    setBillingAccount: (changes: Partial<FakeBillingAccountState>) =>
      runScript(({ billingAccount }, value) => billingAccount.setState(value), changes),
    setEnvironment: (changes: Partial<Environment>) =>
      runScript(({ environment }, value) => environment.setState(value), changes),
    /** Delivers a raw mesh frame: a string as UTF-8, any other object as JSON. */
    injectFrame: (content: string | object) =>
      runScript(
        (phone, text) => phone.runCommand({ type: 'injectFrame', bytes: new TextEncoder().encode(text) }),
        typeof content === 'string' ? content : JSON.stringify(content),
      ),
    /** Passes a decoded message straight to the inbox. */
    receiveMessage: (fields: Partial<IncomingMessage> = {}) =>
      runScript(
        ({ services }, message) => void services.inbox.receiveMessage(message),
        createIncomingMessage(fields),
      ),
    openRoute: (route: string) =>
      runScript((phone, value) => phone.runCommand({ type: 'openRoute', route: value }), route),
    goBack: () => runScript((phone) => phone.runCommand({ type: 'goBack' })),
    restartApp: () => relaunchApp({ type: 'restart' }),
    reinstallApp: () => relaunchApp({ type: 'reinstall' }),
  };
}

export type Phone = ReturnType<typeof createPhone>;
