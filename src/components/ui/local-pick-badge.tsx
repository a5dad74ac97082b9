import Award from 'lucide-react-native/icons/award';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui/badge';

export function LocalPickBadge(): ReactElement {
  const { t } = useTranslation();
  return <Badge icon={Award} label={t('common.localPick')} />;
}
