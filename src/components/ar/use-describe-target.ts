import MapPin from 'lucide-react-native/icons/map-pin';
import { useTranslation } from 'react-i18next';

import { GENRE_ICONS } from '@/components/spot/genre-icon';
import type { IconComponent } from '@/components/ui/icon';
import { useJapanDate } from '@/hooks/use-japan-date';
import { useLanguage } from '@/hooks/use-language';
import { type ArTarget, isSpot } from '@/lib/ar-layout';
import { findActiveClosure } from '@/lib/closures';
import { formatDistance } from '@/lib/format';
import { getLocalizedText, resolveTextLanguage } from '@/lib/localized-text';
import type { ColorName } from '@/lib/theme';
import type { Language } from '@/services/api-types';

export type TargetDescription = {
  name: string;
  nameLanguage: Language;
  /** The genre's name, or "Saved location". */
  category: string;
  icon: IconComponent;
  color: ColorName;
  distanceLabel: string;
  /** The reason for a closure that applies today. */
  closureLabel: string | null;
};

/** Returns a function that gives spots and saved locations one shape for labels, hints and rows. */
export function useDescribeTarget(): (target: ArTarget) => TargetDescription {
  const { t } = useTranslation();
  const language = useLanguage();
  const today = useJapanDate();

  return ({ item, distanceMeters }) => {
    const distanceLabel = formatDistance(distanceMeters);
    if (!isSpot(item)) {
      return {
        name: item.label,
        nameLanguage: language,
        category: t('ar.savedLocation'),
        icon: MapPin,
        color: 'accent',
        distanceLabel,
        closureLabel: null,
      };
    }

    const closure = findActiveClosure(item, today);
    return {
      name: getLocalizedText(item.name, language),
      nameLanguage: resolveTextLanguage(item.name, language),
      category: t(`common.genre.${item.genre}`),
      icon: GENRE_ICONS[item.genre],
      color: item.genre,
      distanceLabel,
      closureLabel: closure && t(`spot.closure.${closure.reason}`),
    };
  };
}
