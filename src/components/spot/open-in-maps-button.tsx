import Navigation from 'lucide-react-native/icons/navigation';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { useOpenInMaps } from '@/hooks/use-open-url';
import type { Spot } from '@/services/api-types';

/** Takes an equal share of a row of buttons. */
export function OpenInMapsButton({ spot }: { spot: Spot }): ReactElement {
  const { t } = useTranslation();
  const openInMaps = useOpenInMaps();

  return (
    <Button
      flex={1}
      variant="secondary"
      icon={Navigation}
      label={t('common.maps')}
      aria-label={t('common.openInMaps')}
      onPress={() => openInMaps(spot, spot.name.ja)}
    />
  );
}
