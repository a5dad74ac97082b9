import BedDouble from 'lucide-react-native/icons/bed-double';
import Landmark from 'lucide-react-native/icons/landmark';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import Soup from 'lucide-react-native/icons/soup';
import Trees from 'lucide-react-native/icons/trees';
import type { ReactElement } from 'react';

import { OnsenIcon, ToriiIcon } from '@/components/ui/custom-icons';
import { Icon, type IconComponent } from '@/components/ui/icon';
import type { Genre } from '@/services/api-types';

export const GENRE_ICONS: Record<Genre, IconComponent> = {
  sight: Landmark,
  shrine_temple: ToriiIcon,
  food: Soup,
  shop: ShoppingBag,
  onsen: OnsenIcon,
  lodging: BedDouble,
  nature: Trees,
};

/** The genre's icon in the genre's color. */
export function GenreIcon({ genre, size }: { genre: Genre; size: number }): ReactElement {
  return <Icon icon={GENRE_ICONS[genre]} size={size} color={genre} />;
}
