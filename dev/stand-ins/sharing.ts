import type { SharingCapability } from '@/device/sharing';

import { recordOutgoingUri } from './outgoing-uris';

export const previewSharing: SharingCapability = {
  shareLink: ({ url }) => recordOutgoingUri(url),
  shareImage: recordOutgoingUri,
};
