export type PermissionStatus = 'undetermined' | 'granted' | 'denied';

export type PermissionCapability = {
  getPermission: () => Promise<PermissionStatus>;
  /** Shows the system prompt, if the system still allows one. */
  requestPermission: () => Promise<PermissionStatus>;
};
