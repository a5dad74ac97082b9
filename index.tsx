import { registerRootComponent } from 'expo';
import type { ReactElement } from 'react';

import { AppRoot } from '@/app-root';
import { getApiBaseUrl } from '@/device/api-base-url';
import { nativeDevice } from '@/device/native-device';

function PhoneApp(): ReactElement {
  return <AppRoot device={nativeDevice} apiBaseUrl={getApiBaseUrl()} />;
}

registerRootComponent(PhoneApp);
