import { useEffect, useState } from 'react';

import type { PermissionCapability, PermissionStatus } from '@/device/permission';
import { useIsScreenActive } from '@/hooks/use-is-screen-active';

type Permission = { status: PermissionStatus | 'checking'; requestPermission: () => Promise<PermissionStatus> };

/** Reads a permission without prompting, and again whenever the user returns, possibly from the system settings. */
export function usePermission(capability: PermissionCapability): Permission {
  const isScreenActive = useIsScreenActive();
  const [status, setStatus] = useState<Permission['status']>('checking');

  useEffect(() => {
    if (isScreenActive) void capability.getPermission().then(setStatus);
  }, [capability, isScreenActive]);

  async function requestPermission(): Promise<PermissionStatus> {
    const result = await capability.requestPermission();
    setStatus(result);
    return result;
  }

  return { status, requestPermission };
}
