import type { Catalog } from '@/i18n/en';
import type { tamaguiConfig } from '@/tamagui.config';

type TamaguiConfig = typeof tamaguiConfig;

declare module '@tamagui/core' {
  interface TamaguiCustomConfig extends TamaguiConfig {}
}

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: Catalog };
  }
}
