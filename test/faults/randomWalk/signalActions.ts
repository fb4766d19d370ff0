import { LIGHT_MODES } from '../../../src/core/signal/light';
import { SOUND_IDS } from '../../../src/core/signal/sounds';
import type { WalkAction } from './WalkAction';

export const SIGNAL_ACTIONS: Record<string, WalkAction> = {
  startLight: [
    3,
    ({ services: { light }, pickItem, pickBoolean }) => {
      if (pickBoolean(0.8)) light.acknowledgeFlashWarning();
      const outputs = { isScreenEnabled: pickBoolean(), isTorchEnabled: pickBoolean(0.7) };
      light.startLight({ mode: pickItem(LIGHT_MODES), ...outputs });
    },
  ],
  stopLight: [3, ({ services }) => services.light.stopLight()],
  startMarquee: [1, ({ services }) => services.marquee.startMarquee({ text: 'HELP', speed: 3 })],
  stopMarquee: [1, ({ services }) => services.marquee.stopMarquee()],
  startSound: [
    2,
    ({ services, pickItem }) => services.sound.startSound({ kind: 'sound', id: pickItem(SOUND_IDS) }),
  ],
  startMetronome: [
    1,
    ({ services, pickItem }) =>
      services.sound.startSound({ kind: 'metronome', tempoBpm: pickItem([60, 200]) }),
  ],
  stopSound: [3, ({ services }) => services.sound.stopSound()],
  startBeacon: [3, ({ services }) => services.beacon.startBeacon()],
  stopBeacon: [2, ({ services }) => services.beacon.stopBeacon()],
  dismissInterruptedBeacon: [1, ({ services }) => services.beacon.dismissInterruptedBeacon()],
  switchBeaconOutput: [
    4,
    ({ services: { beacon }, pickItem, pickBoolean }) => {
      const name = pickItem([
        'isLightEnabled',
        'isWhistleEnabled',
        'isBroadcastEnabled',
        'isPowerSavingEnabled',
      ]);
      beacon.updateConfiguration({ [name]: pickBoolean() });
    },
  ],
  testHardware: [
    2,
    ({ phone, pickItem }) =>
      void phone.hardwareTester.startTest(pickItem(['torch', 'speaker', 'microphone'])),
  ],
};
