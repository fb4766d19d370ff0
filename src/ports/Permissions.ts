/** `resetExemption` exempts the app from Android's reset of unused apps' permissions. iOS reports `granted`. */
export type PermissionName =
  'camera' | 'location' | 'microphone' | 'nearby' | 'notifications' | 'resetExemption';

/** `undetermined` includes a permission that the system revoked, and any other for which it can prompt again. */
export type PermissionStatus = 'undetermined' | 'granted' | 'refused';

/** `nearby` is Bluetooth access. iOS has no API for Local Network access: `MeshTransport` reports that refusal. */
export interface Permissions {
  getStatus: (name: PermissionName) => Promise<PermissionStatus>;
  /** Shows the system prompt if the platform still allows it. For `resetExemption` it opens a settings page. */
  requestPermission: (name: PermissionName) => Promise<PermissionStatus>;
}
