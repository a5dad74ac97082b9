import { useEffect, useState } from 'react';

import { useDevice } from '@/device/device-context';

export function useIsScreenReaderEnabled(): boolean {
  const { screenReader } = useDevice();
  const [isEnabled, setIsEnabled] = useState(false);

  useEffect(() => screenReader.watchStatus(setIsEnabled), [screenReader]);

  return isEnabled;
}
