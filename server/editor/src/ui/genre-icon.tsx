import { BedDouble, createLucideIcon, Landmark, ShoppingBag, Soup, Trees, type LucideIcon } from 'lucide-react';
import type { ReactNode } from 'react';

import type { Genre } from '../api/api-types';
import { getColor } from '../theme';

const Torii = createLucideIcon('torii', [
  ['path', { key: 'beams', d: 'M2 4c6 1.7 14 1.7 20 0M4 10.5h16' }],
  ['path', { key: 'pillars', d: 'M7.5 5.2 6.5 21M16.5 5.2l1 15.8M12 5.5v5' }],
]);

const Onsen = createLucideIcon('onsen', [
  ['path', { key: 'bath', d: 'M4 13c-1.3.8-2 1.9-2 3 0 2.8 4.5 5 10 5s10-2.2 10-5c0-1.1-.7-2.2-2-3' }],
  ['path', { key: 'steam', d: 'M8 5.5c-2.4 3 1.8 5.5-.3 9M12.3 3c-3 4 2.2 8-.5 12.5M16.5 5.5c-2.4 3 1.8 5.5-.3 9' }],
]);

const GENRE_ICONS: Record<Genre, LucideIcon> = {
  sight: Landmark,
  shrine_temple: Torii,
  food: Soup,
  shop: ShoppingBag,
  onsen: Onsen,
  lodging: BedDouble,
  nature: Trees,
};

export function GenreIcon({ genre, size = 16 }: { genre: Genre; size?: number }): ReactNode {
  const Icon = GENRE_ICONS[genre];
  return <Icon size={size} color={getColor(genre)} />;
}
