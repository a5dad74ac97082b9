import Heart from 'lucide-react-native/icons/heart';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton } from '@/components/ui/action-button';
import { IconButton } from '@/components/ui/icon-button';
import type { FocusProps } from '@/components/ui/pressable';
import { useIsFavorite, useToggleFavorite } from '@/hooks/use-favorites';
import { useLanguage } from '@/hooks/use-language';
import { getLocalizedText } from '@/lib/localized-text';
import type { Spot } from '@/services/api-types';

function useFavoriteControl(spot: Spot): { isFavorite: boolean; label: string; onPress: () => void } {
  const { t } = useTranslation();
  const name = getLocalizedText(spot.name, useLanguage());
  const isFavorite = useIsFavorite(spot.id);
  const toggleFavorite = useToggleFavorite();

  return {
    isFavorite,
    label: t(isFavorite ? 'spot.removeFavorite' : 'spot.addFavorite', { name }),
    onPress: () => toggleFavorite(spot.id),
  };
}

type FavoriteButtonProps = FocusProps & { spot: Spot; variant: 'plain' | 'card' };

/** The heart on a row or card. */
export function FavoriteButton({ spot, variant, tabIndex }: FavoriteButtonProps): ReactElement {
  const { isFavorite, label, onPress } = useFavoriteControl(spot);
  return (
    <IconButton
      icon={Heart}
      label={label}
      variant={variant}
      iconColor={isFavorite ? 'accent' : 'textSecondary'}
      isFilled={isFavorite}
      tabIndex={tabIndex}
      onPress={onPress}
    />
  );
}

/** The heart in spot detail's action row. */
export function FavoriteAction({ spot }: { spot: Spot }): ReactElement {
  const { t } = useTranslation();
  const { isFavorite, label, onPress } = useFavoriteControl(spot);
  return (
    <ActionButton icon={Heart} label={t('spot.favorite')} aria-label={label} isActive={isFavorite} onPress={onPress} />
  );
}
