import type { AppearanceCapability } from '@/device/appearance';

export const previewAppearance: AppearanceCapability = {
  setAppearance(appearance) {
    document.documentElement.style.colorScheme = appearance === 'system' ? 'light dark' : appearance;
  },
};
