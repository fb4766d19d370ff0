import { type PermissionResponse, PermissionStatus as ExpoPermissionStatus } from 'expo';
import { getRecordingPermissionsAsync, requestRecordingPermissionsAsync } from 'expo-audio';
import { Camera } from 'expo-camera';
import { getForegroundPermissionsAsync, requestForegroundPermissionsAsync } from 'expo-location';
import { Platform } from 'react-native';
import { BluetoothRadioModule } from '../../modules/bluetooth-radio';
import { NearbyMeshModule } from '../../modules/nearby-mesh';
import { NotifierModule } from '../../modules/notifier';
import { PermissionResetModule } from '../../modules/permission-reset';
import type { PermissionName, Permissions, PermissionStatus } from '../ports/Permissions';

interface PermissionHandler {
  getStatus: () => Promise<PermissionStatus>;
  requestPermission: () => Promise<PermissionStatus>;
}

/**
 * Android reports an automatic reset, an expired "Only this time" and a refusal alike. Its `canAskAgain` is a
 * flag that Expo stored at the last request, which outlasts a grant in the system settings and a later reset.
 * Only a refusal in this process therefore counts as one, which also prevents a loop of prompts. A request for
 * a blocked permission returns that refusal without a prompt.
 */
function createExpoHandler(
  getResponse: () => Promise<PermissionResponse>,
  requestResponse: () => Promise<PermissionResponse>,
): PermissionHandler {
  let wasRefused = false;

  function toStatus({ granted, canAskAgain }: PermissionResponse): PermissionStatus {
    if (granted) return 'granted';
    const mayPrompt = Platform.OS === 'android' || canAskAgain;
    return mayPrompt && !wasRefused ? 'undetermined' : 'refused';
  }

  return {
    getStatus: async () => toStatus(await getResponse()),
    requestPermission: async () => {
      const response = await requestResponse();
      // iOS can return `undetermined` without a prompt while Bluetooth is off.
      wasRefused = response.status === ExpoPermissionStatus.DENIED;
      return toStatus(response);
    },
  };
}

async function requestNearbyPermissions(): Promise<PermissionResponse> {
  if (Platform.OS === 'ios') return BluetoothRadioModule.requestPermissionsAsync();
  // Nearby Connections needs a superset of the radio's permissions. The mesh works with the radio's alone.
  await NearbyMeshModule.requestNearbyPermissionsAsync();
  return BluetoothRadioModule.getPermissionsAsync();
}

async function getResetExemptionStatus(): Promise<PermissionStatus> {
  return (await PermissionResetModule?.isResetEnabled()) ? 'undetermined' : 'granted';
}

async function requestResetExemption(): Promise<PermissionStatus> {
  const status = await getResetExemptionStatus();
  if (status !== 'granted') await PermissionResetModule?.openResetSettings();
  return status;
}

export function createPermissions(): Permissions {
  const handlers: Record<PermissionName, PermissionHandler> = {
    camera: createExpoHandler(Camera.getCameraPermissionsAsync, Camera.requestCameraPermissionsAsync),
    location: createExpoHandler(getForegroundPermissionsAsync, requestForegroundPermissionsAsync),
    microphone: createExpoHandler(getRecordingPermissionsAsync, requestRecordingPermissionsAsync),
    nearby: createExpoHandler(() => BluetoothRadioModule.getPermissionsAsync(), requestNearbyPermissions),
    notifications: createExpoHandler(
      () => NotifierModule.getPermissionsAsync(),
      () => NotifierModule.requestPermissionsAsync(),
    ),
    resetExemption: { getStatus: getResetExemptionStatus, requestPermission: requestResetExemption },
  };

  return {
    getStatus: (name) => handlers[name].getStatus(),
    requestPermission: (name) => handlers[name].requestPermission(),
  };
}
