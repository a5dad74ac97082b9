import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton } from '@/components/ui/action-button';
import { type SharedItem, useShareItem } from '@/hooks/use-share-item';

export function ShareAction(item: SharedItem): ReactElement {
  const { t } = useTranslation();
  const shareItem = useShareItem();
  return <ActionButton icon={Share} label={t('common.share')} onPress={() => shareItem(item)} />;
}
