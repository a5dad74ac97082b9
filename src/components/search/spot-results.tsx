import { XStack } from '@tamagui/stacks';
import Award from 'lucide-react-native/icons/award';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SpotRow } from '@/components/spot/spot-row';
import { CardList } from '@/components/ui/card-list';
import { Chip } from '@/components/ui/chip';
import { Text } from '@/components/ui/text';
import { useSpots } from '@/hooks/use-catalog';
import type { SpotFilters, SpotSection } from '@/lib/spot-list';
import type { Spot } from '@/services/api-types';

type FilterProps = { filters: SpotFilters; onFiltersChange: (changes: Partial<SpotFilters>) => void };

/** The result count, and each toggle for which staff have entered data. */
function ResultsHeader({ spotCount, filters, onFiltersChange }: FilterProps & { spotCount: number }): ReactElement {
  const { t } = useTranslation();
  const spots = useSpots();
  const { isOpenNowOnly, isLocalPickOnly } = filters;

  return (
    <XStack minHeight={28} marginTop={-4} alignItems="center" columnGap="$cardGap" flexWrap="wrap">
      <Text variant="footnote" color="$textSecondary" flexGrow={1} paddingLeft={4}>
        {t('spot.spotCount', { count: spotCount })}
      </Text>
      {spots.some((spot) => spot.openingHours.length > 0) && (
        <Chip
          icon={Clock}
          iconColor="success"
          label={t('spot.openNow')}
          isSelected={isOpenNowOnly}
          onPress={() => onFiltersChange({ isOpenNowOnly: !isOpenNowOnly })}
        />
      )}
      {spots.some((spot) => spot.localPick) && (
        <Chip
          icon={Award}
          iconColor="accent"
          label={t('spot.localPicks')}
          isSelected={isLocalPickOnly}
          onPress={() => onFiltersChange({ isLocalPickOnly: !isLocalPickOnly })}
        />
      )}
    </XStack>
  );
}

function SectionTitle({ section }: { section: SpotSection }): ReactElement {
  const { t } = useTranslation();

  return (
    <XStack alignItems="baseline" gap={8} paddingHorizontal={4} paddingTop={6}>
      <Text role="heading" variant="title">
        {section.titleKey && t(`common.${section.titleKey}`)}
      </Text>
      <Text color="$textSecondary">{section.spots.length}</Text>
    </XStack>
  );
}

type SpotResultsProps = FilterProps & { sections: SpotSection[]; scrollResetKey: string };

export function SpotResults({ sections, scrollResetKey, ...filterProps }: SpotResultsProps): ReactElement {
  const rows = sections.flatMap<Spot | SpotSection>((section) =>
    section.titleKey ? [section, ...section.spots] : section.spots,
  );
  const spotCount = sections.reduce((count, section) => count + section.spots.length, 0);

  return (
    <CardList
      data={rows}
      scrollResetKey={scrollResetKey}
      ListHeaderComponent={<ResultsHeader spotCount={spotCount} {...filterProps} />}
      keyExtractor={(row) => ('id' in row ? row.id : String(row.titleKey))}
      getItemType={(row) => ('id' in row ? 'spot' : 'section')}
      renderItem={({ item: row }) => ('id' in row ? <SpotRow spot={row} /> : <SectionTitle section={row} />)}
    />
  );
}
