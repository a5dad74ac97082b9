import { usePreventRemove } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useDevice } from '@/device/device-context';

/** Asks for confirmation before the close button, Android's back button or a back swipe discards an unsaved photo. */
export function useUnsavedPhotoGuard(isUnsaved: boolean): void {
  const { t } = useTranslation();
  const { dialogs } = useDevice();
  const [isDiscarded, setIsDiscarded] = useState(false);

  async function confirmDiscard(resumeNavigation: () => void): Promise<void> {
    const isConfirmed = await dialogs.confirmAction({
      title: t('frame.discard.title'),
      message: t('frame.discard.message'),
      confirmLabel: t('frame.discard.confirm'),
      cancelLabel: t('common.cancel'),
    });
    if (!isConfirmed) return;
    setIsDiscarded(true);
    resumeNavigation();
  }

  usePreventRemove(isUnsaved && !isDiscarded, ({ repeat }) => void confirmDiscard(repeat));
}
