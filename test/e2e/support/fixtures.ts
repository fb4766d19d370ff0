import { test as baseTest, type BrowserContext, expect, type Page } from '@playwright/test';
import { DEFAULT_DEVICE_INPUTS } from '../../../dev/fakes/fakeDevice';
import { getLaunchOptionsKey, type LaunchOptions } from '../../../dev/simulator/launchOptions';
import { getPhonePath, PHONE_IDS, type PhoneId } from '../../../dev/simulator/phoneIds';
import { createPhone, type DeviceChanges, mergeDeviceChanges, type Phone, waitForLaunch } from './Phone';

const EMPTY_PAGE_PATH = '/empty';

interface PhoneSetup extends Pick<LaunchOptions, 'billingAccount' | 'peripherals'> {
  device?: DeviceChanges;
  /** True by default. */
  isNoticeAcknowledged?: boolean;
  /** Stores the entitlement on the phone, and makes the billing account own it. */
  isPro?: boolean;
}

export interface SinglePhoneSetup extends PhoneSetup {
  /** A by default. */
  phoneId?: PhoneId;
  route?: string;
  /** The origin of another build. By default, the configured `baseURL`. */
  origin?: string;
}

interface Fixtures {
  /** Page errors, console errors and external requests. A test fails unless this is empty at its end. */
  browserErrors: string[];
  /** The first call uses the test's `page`. Each further call opens a window that links with the others. */
  openPhone: (setup?: SinglePhoneSetup) => Promise<Phone>;
  /** Opens `/`. `all` applies to each phone, under that phone's own setup. */
  openThreePhones: (setups?: Partial<Record<PhoneId | 'all', PhoneSetup>>) => Promise<Record<PhoneId, Phone>>;
}

function isExternal(url: URL) {
  return /^(http|ws)s?:$/.test(url.protocol) && url.hostname !== 'localhost';
}

function getLaunchOptions({
  device = {},
  isNoticeAcknowledged = true,
  isPro,
  ...setup
}: PhoneSetup): LaunchOptions {
  return {
    device: mergeDeviceChanges(DEFAULT_DEVICE_INPUTS, device),
    billingAccount: { ...(isPro && { purchaseState: 'owned' }), ...setup.billingAccount },
    peripherals: setup.peripherals,
    isNoticeAcknowledged,
    isProStored: isPro,
  };
}

/** Writes from an empty page of the simulator's origin, which shares its localStorage. */
async function storeLaunchOptions(page: Page, setups: (readonly [PhoneId, PhoneSetup])[], origin = '') {
  await page.route(origin + EMPTY_PAGE_PATH, (route) =>
    route.fulfill({ contentType: 'text/html', body: '<!doctype html>' }),
  );
  await page.goto(origin + EMPTY_PAGE_PATH);
  await page.evaluate(() => {
    if (!localStorage.getItem('environment')) localStorage.setItem('environment', '{"isRadioIdeal":true}');
  });
  await page.evaluate(
    (entries) => entries.forEach(({ key, value }) => localStorage.setItem(key, value)),
    setups.map(([phoneId, setup]) => ({
      key: getLaunchOptionsKey(phoneId),
      value: JSON.stringify(getLaunchOptions(setup)),
    })),
  );
}

async function watchForErrors(context: BrowserContext) {
  const errors: string[] = [];
  context.on('weberror', (webError) => errors.push(`page error: ${webError.error().stack}`));
  context.on('console', (message) => {
    if (message.type() === 'error') errors.push(`console error: ${message.text()}`);
  });
  await context.route(isExternal, (route) => {
    errors.push(`external request: ${route.request().url()}`);
    return route.abort();
  });
  await context.routeWebSocket(/./, (socket) => {
    if (isExternal(new URL(socket.url()))) errors.push(`external socket: ${socket.url()}`);
  });
  return errors;
}

async function findPhone(page: Page, phoneId: PhoneId) {
  const iframe = await page.waitForSelector(`iframe[title="Phone ${phoneId}"]`, { timeout: 0 });
  const frame = (await iframe.contentFrame())!;
  await waitForLaunch(frame);
  return createPhone(page, frame);
}

export const test = baseTest.extend<Fixtures>({
  browserErrors: [
    async ({ context }, provide) => {
      const errors = await watchForErrors(context);
      await provide(errors);
      expect(errors).toEqual([]);
    },
    { auto: true },
  ],

  openPhone: async ({ context, page: firstPage }, provide) => {
    let isFirstPageUsed = false;
    await provide(async ({ phoneId = 'A', route, origin = '', ...setup } = {}) => {
      const page = isFirstPageUsed ? await context.newPage() : firstPage;
      isFirstPageUsed = true;
      await page.setViewportSize({ width: 390, height: 844 });
      await storeLaunchOptions(page, [[phoneId, setup]], origin);
      await page.goto(origin + getPhonePath(phoneId, route));
      await waitForLaunch(page.mainFrame());
      return createPhone(page, page.mainFrame());
    });
  },

  openThreePhones: async ({ page }, provide) => {
    await provide(async (setups = {}) => {
      await storeLaunchOptions(
        page,
        PHONE_IDS.map((id) => [id, { ...setups.all, ...setups[id] }]),
      );
      await page.goto('/');
      return { A: await findPhone(page, 'A'), B: await findPhone(page, 'B'), C: await findPhone(page, 'C') };
    });
  },
});

export { expect };
