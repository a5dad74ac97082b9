import { Stack } from 'expo-router';
import type { ReactElement } from 'react';

export const unstable_settings = { anchor: 'index' };

/** Search is pushed inside the Spots tab, so the tab bar stays visible. */
export default function SpotsLayout(): ReactElement {
  return <Stack screenOptions={{ headerShown: false, animation: 'fade', animationDuration: 150 }} />;
}
