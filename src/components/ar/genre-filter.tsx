import { View } from '@tamagui/core';
import { XStack } from '@tamagui/stacks';
import ListFilter from 'lucide-react-native/icons/list-filter';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { OVERLAY_BACKGROUND } from '@/components/ar/overlay-style';
import { GenreChips } from '@/components/spot/filter-chips';
import { GENRE_ICONS } from '@/components/spot/genre-icon';
import { Icon } from '@/components/ui/icon';
import { Pressable } from '@/components/ui/pressable';
import { Text } from '@/components/ui/text';
import { useArSettings } from '@/hooks/use-ar-settings';
import { COMPACT_MAX_FONT_SCALE } from '@/lib/theme';
import type { Genre } from '@/services/api-types';

/** The same whether the filter is open or closed, so that opening it doesn't move the labels. */
export const GENRE_FILTER_HEIGHT = 84;

function FilterButton({ genre, onPress }: { genre: Genre | null; onPress: () => void }): ReactElement {
  const { t } = useTranslation();
  const label = genre ? t(`common.genreShort.${genre}`) : t('ar.allGenres');
  const color = genre ? 'onAccent' : 'text';

  return (
    <Pressable
      aria-label={t('ar.genreFilter', { genre: label })}
      flexDirection="row"
      alignItems="center"
      gap={7}
      height="$touch"
      paddingHorizontal={15}
      borderRadius="$pill"
      backgroundColor={genre ? '$accent' : OVERLAY_BACKGROUND}
      onPress={onPress}
    >
      <Icon icon={genre ? GENRE_ICONS[genre] : ListFilter} size={18} color={color} />
      <Text weight="semibold" color={`$${color}`} maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}>
        {label}
      </Text>
    </Pressable>
  );
}

/** A button that names the current genre. Pressed, it gives its row to the genre chips until one is chosen. */
export function GenreFilter({ trailing }: { trailing: ReactNode }): ReactElement {
  const { genre, setGenre } = useArSettings();
  const [isOpen, setIsOpen] = useState(false);

  function selectGenre(selectedGenre: Genre | null): void {
    setGenre(selectedGenre);
    setIsOpen(false);
  }

  return (
    <View height={GENRE_FILTER_HEIGHT} paddingTop={4}>
      {isOpen ? (
        <GenreChips value={genre} onChange={selectGenre} isFloating />
      ) : (
        <XStack justifyContent="space-between" paddingHorizontal="$pageInset">
          <FilterButton genre={genre} onPress={() => setIsOpen(true)} />
          {trailing}
        </XStack>
      )}
    </View>
  );
}
