import type { PermissionResponse } from 'expo';
import { getRecordingPermissionsAsync, requestRecordingPermissionsAsync } from 'expo-audio';
import { Camera } from 'expo-camera';
import { getForegroundPermissionsAsync, requestForegroundPermissionsAsync } from 'expo-location';
import { PermissionsAndroid, Platform } from 'react-native';
import { NearbyMeshModule } from '../../modules/nearby-mesh';
import type { PermissionName, Permissions, PermissionStatus } from '../ports/Permissions';

/** Android 13. Earlier versions show notifications without a permission. */
const NOTIFICATION_PERMISSION_API_LEVEL = 33;

interface PermissionHandler {
  getStatus: () => Promise<PermissionStatus>;
  requestPermission: () => Promise<PermissionStatus>;
}

const ALWAYS_GRANTED: PermissionHandler = {
  getStatus: () => Promise.resolve('granted'),
  requestPermission: () => Promise.resolve('granted'),
};

const STATUS_BY_EXPO_STATUS = {
  granted: 'granted',
  denied: 'refused',
  undetermined: 'undetermined',
} as const;

function createExpoHandler(
  getResponse: () => Promise<PermissionResponse>,
  requestResponse: () => Promise<PermissionResponse>,
): PermissionHandler {
  return {
    getStatus: async () => STATUS_BY_EXPO_STATUS[(await getResponse()).status],
    requestPermission: async () => STATUS_BY_EXPO_STATUS[(await requestResponse()).status],
  };
}

function createNearbyHandler(): PermissionHandler {
  if (Platform.OS !== 'android') return ALWAYS_GRANTED;
  return createExpoHandler(
    () => NearbyMeshModule.getNearbyPermissionsAsync(),
    () => NearbyMeshModule.requestNearbyPermissionsAsync(),
  );
}

function createNotificationHandler(): PermissionHandler {
  if (Platform.OS !== 'android' || Platform.Version < NOTIFICATION_PERMISSION_API_LEVEL)
    return ALWAYS_GRANTED;
  const permission = PermissionsAndroid.PERMISSIONS.POST_NOTIFICATIONS;
  // `check` does not distinguish refused from undetermined, so a refusal is known only after a request.
  let wasRequested = false;

  return {
    getStatus: async () => {
      if (await PermissionsAndroid.check(permission)) return 'granted';
      return wasRequested ? 'refused' : 'undetermined';
    },
    requestPermission: async () => {
      const result = await PermissionsAndroid.request(permission);
      wasRequested = true;
      return result === 'granted' ? 'granted' : 'refused';
    },
  };
}

export function createPermissions(): Permissions {
  const handlers: Record<PermissionName, PermissionHandler> = {
    camera: createExpoHandler(Camera.getCameraPermissionsAsync, Camera.requestCameraPermissionsAsync),
    location: createExpoHandler(getForegroundPermissionsAsync, requestForegroundPermissionsAsync),
    microphone: createExpoHandler(getRecordingPermissionsAsync, requestRecordingPermissionsAsync),
    nearby: createNearbyHandler(),
    notifications: createNotificationHandler(),
  };

  return {
    getStatus: (name) => handlers[name].getStatus(),
    requestPermission: (name) => handlers[name].requestPermission(),
  };
}
