import { View } from '@tamagui/core';
import { XStack } from '@tamagui/stacks';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SpotImage } from '@/components/spot/spot-image';
import { openSpotSearch } from '@/components/spot/spot-navigation';
import { FontScaleLimit } from '@/components/ui/font-scale-limit';
import { GradientScrim } from '@/components/ui/gradient-scrim';
import { Pressable } from '@/components/ui/pressable';
import { SectionHeader } from '@/components/ui/section-header';
import { Text } from '@/components/ui/text';
import { useSpots } from '@/hooks/use-catalog';
import { CITIES } from '@/lib/taxonomy';
import type { City } from '@/services/api-types';

/** The starter spot whose image stands for each city. If staff retire it, another of the city's spots is used. */
const COVER_SPOT_IDS: Record<City, string> = {
  izumo: 'inasa-no-hama',
  matsue: 'horikawa-boat',
  yasugi: 'adachi-museum',
  yonago: 'yonago-castle',
  sakaiminato: 'mizuki-shigeru-road',
};

function CityTile({ city }: { city: City }): ReactElement | null {
  const { t } = useTranslation();
  const citySpots = useSpots().filter((spot) => spot.city === city);
  const coverSpot = citySpots.find((spot) => spot.id === COVER_SPOT_IDS[city]) ?? citySpots[0];
  if (!coverSpot) return null;

  return (
    <Pressable
      flexGrow={1}
      flexBasis="40%"
      minHeight={120}
      justifyContent="flex-end"
      borderRadius="$card"
      overflow="hidden"
      onPress={() => openSpotSearch({ sort: 'area', city })}
    >
      <SpotImage spot={coverSpot} size="detail" />
      <GradientScrim edge="bottom" height={84} opacity={0.78} />
      <View paddingHorizontal={12} paddingVertical={9}>
        <Text variant="subtitle" weight="bold" color="$white">
          {t(`common.city.${city}`)}
        </Text>
        <Text variant="footnote" color="$white">
          {t('spot.spotCount', { count: citySpots.length })}
        </Text>
      </View>
    </Pressable>
  );
}

export function CityShortcuts(): ReactElement {
  const { t } = useTranslation();

  return (
    <View>
      <SectionHeader title={t('spot.exploreByCity')} />
      <FontScaleLimit>
        <XStack flexWrap="wrap" gap="$cardGap">
          {CITIES.map((city) => (
            <CityTile key={city} city={city} />
          ))}
        </XStack>
      </FontScaleLimit>
    </View>
  );
}
