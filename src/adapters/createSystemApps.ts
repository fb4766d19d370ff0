import { Linking, Platform } from 'react-native';
import type { SystemApps } from '../ports/SystemApps';

const DIALABLE_NUMBER = /^\+?\d+$/;

const ANDROID_SETTINGS_ACTIONS = {
  bluetooth: 'android.settings.BLUETOOTH_SETTINGS',
  location: 'android.settings.LOCATION_SOURCE_SETTINGS',
};

export function createSystemApps(): SystemApps {
  return {
    openDialer: async (phoneNumber) => {
      if (!DIALABLE_NUMBER.test(phoneNumber)) {
        throw new RangeError(
          `phoneNumber must be digits with an optional leading "+"; received "${phoneNumber}"`,
        );
      }
      await Linking.openURL(`tel:${phoneNumber}`);
    },
    openSettings: (page) =>
      Platform.OS === 'android' && page !== 'app'
        ? Linking.sendIntent(ANDROID_SETTINGS_ACTIONS[page])
        : Linking.openSettings(),
  };
}
