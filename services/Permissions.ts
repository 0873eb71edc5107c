export type PermissionName =
  'camera' | 'localNetwork' | 'microphone' | 'speechRecognition';

export type PermissionStatus = 'granted' | 'denied';

export interface Permissions {
  /** Never prompts. A permission that has not been requested yet is denied. */
  check(name: PermissionName): Promise<PermissionStatus>;
  /** Prompts if the system still allows it. */
  request(name: PermissionName): Promise<PermissionStatus>;
}
