import { View } from '@tamagui/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { GenreIcon } from '@/components/spot/genre-icon';
import { openSpotSearch } from '@/components/spot/spot-navigation';
import { HorizontalScroll } from '@/components/ui/horizontal-scroll';
import { Pressable } from '@/components/ui/pressable';
import { Text } from '@/components/ui/text';
import { useColors } from '@/hooks/use-colors';
import { GENRES } from '@/lib/taxonomy';
import { applyOpacity } from '@/lib/theme';

export function GenreShortcuts(): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const { fontScale } = useWindowDimensions();

  return (
    <HorizontalScroll justifyContent="space-between" gap={fontScale > 1 ? 14 : 4} paddingTop={14} paddingBottom={10}>
      {GENRES.map((genre) => (
        <Pressable key={genre} alignItems="center" gap={5} onPress={() => openSpotSearch({ sort: 'genre', genre })}>
          <View padding={11} borderRadius="$pill" backgroundColor={applyOpacity(colors[genre], 0.15)}>
            <GenreIcon genre={genre} size={22} />
          </View>
          <Text variant="footnote">{t(`common.genreShort.${genre}`)}</Text>
        </Pressable>
      ))}
    </HorizontalScroll>
  );
}
