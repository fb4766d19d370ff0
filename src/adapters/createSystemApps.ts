import { sendSMSAsync } from 'expo-sms';
import { Linking, Platform } from 'react-native';
import type { MapMarker, SmsDraft, SystemApps } from '../ports/SystemApps';

const DIALABLE_NUMBER = /^\+?\d+$/;

const ANDROID_SETTINGS_ACTIONS = {
  bluetooth: 'android.settings.BLUETOOTH_SETTINGS',
  location: 'android.settings.LOCATION_SOURCE_SETTINGS',
};

const COORDINATE_DECIMAL_COUNT = 5;

async function openMap({ lat, lon, label }: MapMarker): Promise<void> {
  const coordinates = `${lat.toFixed(COORDINATE_DECIMAL_COUNT)},${lon.toFixed(COORDINATE_DECIMAL_COUNT)}`;
  const encodedLabel = encodeURIComponent(label);
  await Linking.openURL(
    Platform.OS === 'ios'
      ? `https://maps.apple.com/?ll=${coordinates}&q=${encodedLabel}`
      : `geo:${coordinates}?q=${coordinates}(${encodedLabel})`,
  );
}

export function createSystemApps(): SystemApps {
  let isComposerOpen = false;

  async function openSmsComposer({ recipient, body }: SmsDraft): Promise<void> {
    // iOS rejects the second request of a double tap, which must not be reported as a failure.
    if (isComposerOpen && Platform.OS === 'ios') return;
    isComposerOpen = true;
    try {
      await sendSMSAsync(recipient === null ? [] : [recipient], body);
    } finally {
      isComposerOpen = false;
    }
  }

  return {
    openMap,
    openSmsComposer,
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
