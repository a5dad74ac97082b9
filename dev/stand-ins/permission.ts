import type { PermissionCapability } from '@/device/permission';

import { type PermissionName, previewControls } from '../preview-controls';

/** A permission from the control panel. The simulated user grants it when prompted. */
export function createPreviewPermission(name: PermissionName): PermissionCapability {
  return {
    getPermission: () => Promise.resolve(previewControls.getState().permissions[name]),

    requestPermission() {
      const { permissions } = previewControls.getState();
      const status = permissions[name] === 'denied' ? 'denied' : 'granted';
      previewControls.setState({ permissions: { ...permissions, [name]: status } });
      return Promise.resolve(status);
    },
  };
}
