import type { LinksCapability } from '@/device/links';

import { recordOutgoingUri } from './outgoing-uris';

export const previewLinks: LinksCapability = {
  openUrl: recordOutgoingUri,
  openSettings: () => recordOutgoingUri('app-settings:'),
};
