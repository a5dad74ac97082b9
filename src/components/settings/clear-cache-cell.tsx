import Database from 'lucide-react-native/icons/database';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Cell } from '@/components/ui/cell';
import { useConfirmedAction } from '@/hooks/use-confirmed-action';
import { useStores } from '@/hooks/use-stores';
import { useShowToast } from '@/hooks/use-toast';

export function ClearCacheCell(): ReactElement {
  const { t } = useTranslation();
  const { clearCache } = useStores().sync.getState();
  const showToast = useShowToast();
  const { isPending, startAction } = useConfirmedAction('settings.cache', async () => {
    await clearCache();
    showToast({ message: t('settings.cache.cleared') });
  });

  return <Cell icon={Database} title={t('settings.cache.title')} isLoading={isPending} onPress={startAction} />;
}
