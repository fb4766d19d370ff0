import { loadAsync } from 'expo-font';
import type { ComponentType } from 'react';
import boldFont from '../../assets/fonts/JetBrainsMono-Bold.ttf';
import extraBoldFont from '../../assets/fonts/JetBrainsMono-ExtraBold.ttf';
import regularFont from '../../assets/fonts/JetBrainsMono-Regular.ttf';
import { PHONE_IDS, PHONE_PARAMETER } from './phoneIds';

async function loadPage(): Promise<ComponentType> {
  const parameter = new URLSearchParams(location.search).get(PHONE_PARAMETER);
  if (parameter === null) {
    const { createSimulatorPage } = await import('./panel/createSimulatorPage');
    return createSimulatorPage();
  }

  const phoneId = PHONE_IDS.find((id) => id === parameter.toUpperCase());
  if (!phoneId) {
    throw new RangeError(
      `${PHONE_PARAMETER} must be one of ${PHONE_IDS.join(', ')}; received "${parameter}"`,
    );
  }
  const { launchPhone } = await import('./phone/launchPhone');
  return launchPhone(phoneId);
}

/** Returns one phone if the URL has a `phone` parameter, and otherwise all three with the control panel. */
export async function loadSimulator(): Promise<ComponentType> {
  const [Page] = await Promise.all([
    loadPage(),
    loadAsync({
      'JetBrainsMono-Regular': regularFont,
      'JetBrainsMono-Bold': boldFont,
      'JetBrainsMono-ExtraBold': extraBoldFont,
    }),
  ]);
  return Page;
}
