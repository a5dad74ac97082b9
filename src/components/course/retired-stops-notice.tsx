import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/notice';
import { useSpotsById } from '@/hooks/use-catalog';

export function RetiredStopsNotice({ stopSpotIds }: { stopSpotIds: string[] }): ReactElement | null {
  const { t } = useTranslation();
  const spotsById = useSpotsById();
  const count = stopSpotIds.filter((spotId) => !spotsById.has(spotId)).length;
  return count > 0 ? <Notice icon={MapPinOff} message={t('course.retiredStops', { count })} /> : null;
}
