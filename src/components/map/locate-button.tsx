import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/icon-button';
import { useLocateUser } from '@/hooks/use-locate-user';
import type { Coordinates } from '@/lib/geo';

export function LocateButton({ onLocate }: { onLocate: (position: Coordinates) => void }): ReactElement {
  const { t } = useTranslation();
  const locateUser = useLocateUser();
  const [isLocating, setIsLocating] = useState(false);

  async function handlePress(): Promise<void> {
    setIsLocating(true);
    const position = await locateUser();
    setIsLocating(false);
    if (position) onLocate(position);
  }

  return (
    <IconButton
      icon={LocateFixed}
      label={t('map.locate')}
      variant="floating"
      iconColor={isLocating ? 'accent' : 'text'}
      aria-busy={isLocating}
      onPress={() => void handlePress()}
    />
  );
}
