import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { useDevice } from '@/device/device-context';
import { useShowToast } from '@/hooks/use-toast';
import type { Coordinates } from '@/lib/geo';
import { getMapsUrl } from '@/lib/maps-url';

/** Returns a function that opens a URL in another app, or shows a toast when none handles it. */
export function useOpenUrl(): (url: string) => void {
  const { t } = useTranslation();
  const { links } = useDevice();
  const showToast = useShowToast();

  return (url) => void links.openUrl(url).catch(() => showToast({ message: t('common.openLinkFailed') }));
}

export function useOpenInMaps(): (coordinates: Coordinates, label: string) => void {
  const openUrl = useOpenUrl();
  return (coordinates, label) => openUrl(getMapsUrl(coordinates, label, Platform.OS));
}
