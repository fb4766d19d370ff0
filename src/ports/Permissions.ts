export type PermissionName = 'camera' | 'location' | 'microphone' | 'nearby' | 'notifications';

export type PermissionStatus = 'undetermined' | 'granted' | 'refused';

/**
 * iOS has no API for `nearby` and does not use `notifications`, so both report `granted` there.
 * `MeshTransport` reports a Local Network refusal as its status.
 */
export interface Permissions {
  getStatus: (name: PermissionName) => Promise<PermissionStatus>;
  /** Shows the system prompt if the platform still allows it. */
  requestPermission: (name: PermissionName) => Promise<PermissionStatus>;
}
