import { eraseAllData } from '../../../src/services/settings/eraseAllData';
import type { WalkAction, WalkStep } from './WalkAction';

async function eraseData({ phone, services }: WalkStep) {
  if (eraseAllData(services) === 'unchanged') return;
  phone.inboxRecord.expectedIds.clear();
  phone.groundTruth.recordErasure(phone.hardware.phoneId);
  await jest.advanceTimersByTimeAsync(1000);
  services.settings.acknowledgeNotice();
}

export const SETTINGS_ACTIONS: Record<string, WalkAction> = {
  switchMesh: [
    2,
    ({ services, pickBoolean }) => services.settings.updateSettings({ meshEnabled: pickBoolean(0.7) }),
  ],
  retryMesh: [1, ({ services }) => services.mesh.retryStart()],
  switchLocation: [
    2,
    ({ services, pickBoolean }) => services.settings.updateSettings({ locationIncluded: pickBoolean(0.7) }),
  ],
  requestLocation: [1, ({ services }) => void services.location.requestPermission()],
  setSenderTag: [
    1,
    ({ services, pickItem }) =>
      services.settings.updateSettings({ senderTag: pickItem(['', 'Trail2', '山田']) }),
  ],
  saveItems: [
    1,
    ({ services: { presets, savedQrCodes }, stepIndex }) => {
      presets.saveLightPreset({ name: `Red ${stepIndex}`, colorHex: '#FF0000', rateHz: 2, mode: 'strobe' });
      presets.saveMarqueePreset({ text: `Camp ${stepIndex}`, speed: 3 });
      savedQrCodes.saveCode(`Note ${stepIndex}`);
    },
  ],
  purchasePro: [1, ({ services }) => void services.billing.purchasePro()],
  restorePurchases: [0.5, ({ services }) => void services.billing.restorePurchases()],
  eraseData: [0.3, eraseData],
};
