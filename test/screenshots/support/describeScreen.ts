import path from 'node:path';
import { expect, type SinglePhoneSetup, test } from '../../e2e/support/fixtures';
import type { Phone } from '../../e2e/support/Phone';
import { waitForLayout } from '../../e2e/support/waitForLayout';
import { getAccessibilityViolations } from './getAccessibilityViolations';
import { DEFAULT_VARIANT, getSelectedVariants, type Variant } from './variants';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../../screenshots');
/** Covers the safe-area measurement, layout callbacks and the app's longest transition. */
const SETTLE_DURATION_MS = 350;
/** After a resize, the safe area, the viewport and the rows of Home are measured in successive frames. */
const RESIZE_FRAME_COUNT = 8;

interface ScreenContext {
  /** A state that logs an error on purpose must remove it from this list. */
  browserErrors: string[];
  /** Opens another phone in a window of its own, for example as a mesh peer. */
  openPhone: (setup: SinglePhoneSetup) => Promise<Phone>;
  /** Captures an intermediate state under its own name. */
  captureState: (name: string) => Promise<void>;
}

async function applyVariant(phone: Phone, { width, height, ...preferences }: Variant) {
  await phone.page.setViewportSize({ width, height });
  await phone.setDevice({ preferences });
}

async function captureState(phone: Phone, name: string) {
  const { page } = phone;
  await page.mouse.move(0, 0);
  await page.waitForTimeout(SETTLE_DURATION_MS);
  // A soft assertion, so that the pictures of a failing state are still written.
  expect.soft(await getAccessibilityViolations(page), `accessibility violations in "${name}"`).toEqual([]);

  if (test.info().project.name === 'accessibility') return;
  for (const [variantName, variant] of getSelectedVariants()) {
    await applyVariant(phone, variant);
    await page.waitForTimeout(SETTLE_DURATION_MS);
    await waitForLayout(phone, RESIZE_FRAME_COUNT);
    await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, variantName, `${name}.png`) });
  }
  await applyVariant(phone, DEFAULT_VARIANT);
}

/**
 * Declares a test that opens a phone in English, lets `reachState` drive it, checks the result with axe
 * and writes `screenshots/<variant>/<name>.png` for each variant.
 */
export function describeScreen(
  name: string,
  setup: SinglePhoneSetup = {},
  reachState?: (phone: Phone, context: ScreenContext) => Promise<unknown>,
) {
  test(name, async ({ browserErrors, openPhone }) => {
    const phone = await openPhone(setup);
    await reachState?.(phone, {
      browserErrors,
      openPhone,
      captureState: (stateName) => captureState(phone, stateName),
    });
    await captureState(phone, name);
  });
}
