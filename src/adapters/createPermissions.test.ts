import { requireNativeModule } from 'expo';
import * as Audio from 'expo-audio';
import { Camera } from 'expo-camera';
import * as Location from 'expo-location';
import { PermissionsAndroid, Platform } from 'react-native';
import { createPermissions } from './createPermissions';

jest.mock('expo', () => {
  const nativeModule = { getNearbyPermissionsAsync: jest.fn(), requestNearbyPermissionsAsync: jest.fn() };
  return { requireNativeModule: () => nativeModule };
});
jest.mock('expo-audio', () => ({
  getRecordingPermissionsAsync: jest.fn(),
  requestRecordingPermissionsAsync: jest.fn(),
}));
jest.mock('expo-camera', () => ({
  Camera: { getCameraPermissionsAsync: jest.fn(), requestCameraPermissionsAsync: jest.fn() },
}));
jest.mock('expo-location', () => ({
  getForegroundPermissionsAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
}));

const nearbyMesh = requireNativeModule('NearbyMesh');

/** iOS always reports `granted` for `nearby` and `notifications`. */
const getExpectedStatus = (androidStatus) => (Platform.OS === 'android' ? androidStatus : 'granted');

describe.each([
  ['camera', Camera.getCameraPermissionsAsync, Camera.requestCameraPermissionsAsync],
  ['location', Location.getForegroundPermissionsAsync, Location.requestForegroundPermissionsAsync],
  ['microphone', Audio.getRecordingPermissionsAsync, Audio.requestRecordingPermissionsAsync],
])('%s', (name, getResponse, requestResponse) => {
  it.each([
    ['granted', 'granted'],
    ['denied', 'refused'],
    ['undetermined', 'undetermined'],
  ])('maps the status %s to %s', async (status, expectedStatus) => {
    getResponse.mockResolvedValue({ status });

    expect(await createPermissions().getStatus(name)).toBe(expectedStatus);
  });

  it('returns the answer to the prompt', async () => {
    requestResponse.mockResolvedValue({ status: 'denied' });

    expect(await createPermissions().requestPermission(name)).toBe('refused');
  });
});

describe('nearby', () => {
  it("returns the native module's status on Android", async () => {
    nearbyMesh.getNearbyPermissionsAsync.mockResolvedValue({ status: 'undetermined' });

    expect(await createPermissions().getStatus('nearby')).toBe(getExpectedStatus('undetermined'));
  });

  it('returns the answer to the prompt on Android', async () => {
    nearbyMesh.requestNearbyPermissionsAsync.mockResolvedValue({ status: 'denied' });

    expect(await createPermissions().requestPermission('nearby')).toBe(getExpectedStatus('refused'));
  });
});

describe('notifications', () => {
  beforeEach(() => {
    jest.spyOn(Platform, 'Version', 'get').mockReturnValue(33);
    jest.spyOn(PermissionsAndroid, 'check').mockResolvedValue(false);
    jest.spyOn(PermissionsAndroid, 'request').mockResolvedValue('never_ask_again');
  });

  it('is granted before Android 13', async () => {
    jest.spyOn(Platform, 'Version', 'get').mockReturnValue(32);

    expect(await createPermissions().getStatus('notifications')).toBe('granted');
  });

  it('is undetermined before a request on Android', async () => {
    expect(await createPermissions().getStatus('notifications')).toBe(getExpectedStatus('undetermined'));
  });

  it('stays refused after a refusal on Android', async () => {
    const permissions = createPermissions();
    await permissions.requestPermission('notifications');

    expect(await permissions.getStatus('notifications')).toBe(getExpectedStatus('refused'));
  });

  it('is granted once allowed in the system settings', async () => {
    const permissions = createPermissions();
    await permissions.requestPermission('notifications');
    PermissionsAndroid.check.mockResolvedValue(true);

    expect(await permissions.getStatus('notifications')).toBe('granted');
  });
});
