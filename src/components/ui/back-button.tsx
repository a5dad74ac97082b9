import { router } from 'expo-router';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton, type IconButtonVariant } from '@/components/ui/icon-button';

/** Goes to the previous screen, or to Home when a link opened the current one. */
export function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

export function BackButton({ variant }: { variant?: IconButtonVariant }): ReactElement {
  const { t } = useTranslation();
  return <IconButton icon={ChevronLeft} label={t('common.back')} variant={variant} onPress={navigateBack} />;
}
