import { useTranslation } from 'react-i18next';

import { useDevice } from '@/device/device-context';
import { useLanguage } from '@/hooks/use-language';
import { useStores } from '@/hooks/use-stores';
import { useShowToast } from '@/hooks/use-toast';
import { getLocalizedText } from '@/lib/localized-text';
import type { LocalizedText } from '@/services/api-types';

export type SharedItem = { collection: 'spots' | 'courses' | 'events'; id: string; title: LocalizedText };

/** Returns a function that opens the share sheet with the URL of the item's public page. */
export function useShareItem(): (item: SharedItem) => void {
  const { t } = useTranslation();
  const { sharing } = useDevice();
  const { apiBaseUrl } = useStores();
  const language = useLanguage();
  const showToast = useShowToast();

  return ({ collection, id, title }) => {
    const url = `${apiBaseUrl}/share/${collection}/${id}?lang=${language}`;
    sharing
      .shareLink({ title: getLocalizedText(title, language), url })
      .catch(() => showToast({ message: t('common.shareFailed') }));
  };
}
