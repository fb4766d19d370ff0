import * as Audio from 'expo-audio';
import { Camera } from 'expo-camera';
import * as Location from 'expo-location';
import { Platform } from 'react-native';
import { BluetoothRadioModule } from '../../modules/bluetooth-radio';
import { NearbyMeshModule } from '../../modules/nearby-mesh';
import { NotifierModule } from '../../modules/notifier';
import { PermissionResetModule } from '../../modules/permission-reset';
import { createPermissions } from './createPermissions';

jest.mock('expo', () => ({
  PermissionStatus: { DENIED: 'denied' },
  requireNativeModule: () => ({
    getPermissionsAsync: jest.fn(),
    requestPermissionsAsync: jest.fn(),
    requestNearbyPermissionsAsync: jest.fn(),
  }),
  requireOptionalNativeModule: () => ({ isResetEnabled: jest.fn(), openResetSettings: jest.fn() }),
}));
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

const GRANTED = { status: 'granted', granted: true, canAskAgain: true };
const NEVER_REQUESTED = { status: 'undetermined', granted: false, canAskAgain: true };
const DENIED = { status: 'denied', granted: false, canAskAgain: true };
const BLOCKED = { status: 'denied', granted: false, canAskAgain: false };

beforeEach(() => jest.clearAllMocks());

describe.each([
  ['camera', Camera.getCameraPermissionsAsync],
  ['location', Location.getForegroundPermissionsAsync],
  ['microphone', Audio.getRecordingPermissionsAsync],
  ['nearby', BluetoothRadioModule.getPermissionsAsync],
  ['notifications', NotifierModule.getPermissionsAsync],
])('%s', (name, getResponse) => {
  it.each([
    ['granted', 'after a grant', GRANTED],
    ['undetermined', 'before the first request', NEVER_REQUESTED],
    ['undetermined', 'after an automatic reset', DENIED],
    [Platform.select({ ios: 'refused', android: 'undetermined' }), 'if blocked before this launch', BLOCKED],
  ])('is %s %s', async (expectedStatus, _condition, response) => {
    getResponse.mockResolvedValue(response);

    expect(await createPermissions().getStatus(name)).toBe(expectedStatus);
  });
});

describe('after a refusal in this process', () => {
  let permissions;

  beforeEach(async () => {
    permissions = createPermissions();
    Camera.requestCameraPermissionsAsync.mockResolvedValue(DENIED);
    await permissions.requestPermission('camera');
  });

  it('returns refused although the system could prompt again', async () => {
    Camera.getCameraPermissionsAsync.mockResolvedValue(DENIED);

    expect(await permissions.getStatus('camera')).toBe('refused');
  });

  it('returns granted after a grant in the system settings', async () => {
    Camera.getCameraPermissionsAsync.mockResolvedValue(GRANTED);

    expect(await permissions.getStatus('camera')).toBe('granted');
  });
});

it('returns refused from a request for a blocked permission', async () => {
  Location.requestForegroundPermissionsAsync.mockResolvedValue(BLOCKED);

  expect(await createPermissions().requestPermission('location')).toBe('refused');
});

it('does not count an unanswered request as a refusal', async () => {
  Camera.requestCameraPermissionsAsync.mockResolvedValue(NEVER_REQUESTED);

  expect(await createPermissions().requestPermission('camera')).toBe('undetermined');
});

it('grants nearby with the Bluetooth permissions alone', async () => {
  NearbyMeshModule.requestNearbyPermissionsAsync.mockResolvedValue(DENIED);
  const { getPermissionsAsync, requestPermissionsAsync } = BluetoothRadioModule;
  getPermissionsAsync.mockResolvedValue(Platform.select({ android: GRANTED, ios: NEVER_REQUESTED }));
  requestPermissionsAsync.mockResolvedValue(Platform.select({ android: undefined, ios: GRANTED }));

  expect(await createPermissions().requestPermission('nearby')).toBe('granted');
});

describe.each([
  [true, 'undetermined', 1],
  [false, 'granted', 0],
])('resetExemption when isResetEnabled is %s', (isResetEnabled, expectedStatus, expectedOpenCount) => {
  beforeEach(() => PermissionResetModule.isResetEnabled.mockResolvedValue(isResetEnabled));

  it(`is ${expectedStatus}`, async () => {
    expect(await createPermissions().getStatus('resetExemption')).toBe(expectedStatus);
  });

  it(`opens the settings page ${expectedOpenCount} times per request`, async () => {
    await createPermissions().requestPermission('resetExemption');

    expect(PermissionResetModule.openResetSettings).toHaveBeenCalledTimes(expectedOpenCount);
  });
});
