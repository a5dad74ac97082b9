import { maybeCompleteAuthSession } from 'expo-web-browser';

import { nativeSocialAuth, type SocialAuthCapability } from '@/device/social-auth';

// The provider redirects a popup window to the preview. This call hands that URL to the opener, which closes the popup.
maybeCompleteAuthSession();

export const previewSocialAuth: SocialAuthCapability = nativeSocialAuth;
