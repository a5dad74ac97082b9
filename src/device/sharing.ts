import * as Sharing from 'expo-sharing';
import { Share } from 'react-native';

/** Both methods open the system share sheet, and resolve whether the user shared or cancelled. */
export type SharingCapability = {
  shareLink: (link: { title: string; url: string }) => Promise<void>;
  /** `uri` is a local JPEG file. */
  shareImage: (uri: string) => Promise<void>;
};

export const nativeSharing: SharingCapability = {
  async shareLink({ title, url }) {
    // Android discards the `url` field, so the link travels in `message`.
    await Share.share({ title, message: `${title}\n${url}` });
  },
  shareImage: (uri) => Sharing.shareAsync(uri, { mimeType: 'image/jpeg', UTI: 'public.jpeg' }),
};
