import { Stack } from 'expo-router';
import type { ReactElement } from 'react';

import { STACK_OPTIONS } from '@/components/shell/stack-options';

export const unstable_settings = { anchor: 'index' };

/** Search is pushed inside the Spots tab, so the tab bar stays visible. */
export default function SpotsLayout(): ReactElement {
  return <Stack screenOptions={{ ...STACK_OPTIONS, animation: 'fade', animationDuration: 150 }} />;
}
