import { sendSMSAsync } from 'expo-sms';
import { Linking, Platform } from 'react-native';
import { createSystemApps } from './createSystemApps';

jest.mock('expo-sms', () => ({ sendSMSAsync: jest.fn() }));

const systemApps = createSystemApps();

beforeEach(() => {
  for (const method of ['openURL', 'openSettings', 'sendIntent']) {
    jest.spyOn(Linking, method).mockReset().mockResolvedValue(undefined);
  }
});

describe('openDialer', () => {
  it('opens a tel URL', async () => {
    await systemApps.openDialer('+15555550100');

    expect(Linking.openURL).toHaveBeenCalledWith('tel:+15555550100');
  });

  it.each(['', '*#06#', '555;1', '555 0100'])('rejects %p', async (phoneNumber) => {
    await expect(systemApps.openDialer(phoneNumber)).rejects.toThrow(RangeError);
    expect(Linking.openURL).not.toHaveBeenCalled();
  });

  it('rejects on a device that cannot make calls', async () => {
    Linking.openURL.mockRejectedValue(new Error('no dialer'));

    await expect(systemApps.openDialer('5550100')).rejects.toThrow('no dialer');
  });
});

describe('openSmsComposer', () => {
  beforeEach(() => sendSMSAsync.mockReset().mockResolvedValue({ result: 'unknown' }));

  it('passes no address without a recipient', async () => {
    await systemApps.openSmsComposer({ recipient: null, body: 'Lost' });

    expect(sendSMSAsync).toHaveBeenCalledWith([], 'Lost');
  });

  it('opens one composer on iOS for two requests at once', async () => {
    const draft = { recipient: '+15555550100', body: 'Lost' };

    await Promise.all([systemApps.openSmsComposer(draft), systemApps.openSmsComposer(draft)]);

    expect(sendSMSAsync).toHaveBeenCalledTimes({ ios: 1, android: 2 }[Platform.OS]);
  });

  it('opens again after a rejection', async () => {
    const draft = { recipient: '+15555550100', body: 'Lost' };
    sendSMSAsync.mockRejectedValueOnce(new Error('SMS service is not available'));
    await expect(systemApps.openSmsComposer(draft)).rejects.toThrow('not available');

    await systemApps.openSmsComposer(draft);

    expect(sendSMSAsync).toHaveBeenNthCalledWith(2, ['+15555550100'], 'Lost');
  });
});

describe('openMap', () => {
  it("opens the platform's map URL with a labelled marker", async () => {
    await systemApps.openMap({ lat: 1e-7, lon: -7.83851, label: 'SOS 482-913' });

    expect(Linking.openURL).toHaveBeenCalledWith(
      {
        ios: 'https://maps.apple.com/?ll=0.00000,-7.83851&q=SOS%20482-913',
        android: 'geo:0.00000,-7.83851?q=0.00000,-7.83851(SOS%20482-913)',
      }[Platform.OS],
    );
  });
});

describe('openSettings', () => {
  it("opens the app's page", async () => {
    await systemApps.openSettings('app');

    expect(Linking.openSettings).toHaveBeenCalledTimes(1);
  });

  it.each([
    ['bluetooth', 'android.settings.BLUETOOTH_SETTINGS'],
    ['location', 'android.settings.LOCATION_SOURCE_SETTINGS'],
  ])("opens the %s page on Android and the app's page on iOS", async (page, action) => {
    await systemApps.openSettings(page);

    expect([Linking.sendIntent.mock.calls, Linking.openSettings.mock.calls]).toEqual(
      { android: [[[action]], []], ios: [[], [[]]] }[Platform.OS],
    );
  });
});
