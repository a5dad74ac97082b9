import { useTranslation } from 'react-i18next';

import { useShowToast } from '@/hooks/use-toast';

/** Returns a function that runs `save` and shows a toast if it throws, as MMKV does on a full disk. */
export function useSaveGuard(): (save: () => void) => void {
  const { t } = useTranslation();
  const showToast = useShowToast();

  return (save) => {
    try {
      save();
    } catch {
      showToast({ message: t('favorite.saveFailed') });
    }
  };
}
