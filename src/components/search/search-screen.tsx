import { View } from '@tamagui/core';
import { XStack, YStack } from '@tamagui/stacks';
import List from 'lucide-react-native/icons/list';
import MapIcon from 'lucide-react-native/icons/map';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { SpotMap } from '@/components/map/spot-map';
import { SearchField } from '@/components/search/search-pill';
import { SpotResults } from '@/components/search/spot-results';
import { CityChips, GenreChips } from '@/components/spot/filter-chips';
import { LocationNotice } from '@/components/spot/location-notice';
import { BackButton } from '@/components/ui/back-button';
import { CatalogBoundary } from '@/components/ui/catalog-boundary';
import { EmptyState } from '@/components/ui/empty-state';
import { IconButton } from '@/components/ui/icon-button';
import { PinnedNotice } from '@/components/ui/notice';
import { OfflineBanner } from '@/components/ui/offline-banner';
import { Screen } from '@/components/ui/screen';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { type SpotSearchOptions, useSpotSearch } from '@/hooks/use-spot-search';
import { SPOT_SORTS } from '@/lib/spot-list';

export function SearchScreen({ autoFocus, ...options }: SpotSearchOptions & { autoFocus: boolean }): ReactElement {
  const { t } = useTranslation();
  const search = useSpotSearch(options);
  const { sort, filters, updateFilters, isMapVisible, toggleMap, sections } = search;
  const spots = sections.flatMap((section) => section.spots);
  const buttonVariant = isMapVisible ? 'floating' : 'card';
  const clearAction = { label: t('spot.noResults.action'), onPress: search.clearSearch };
  const showsCityChips = isMapVisible ? filters.city !== null : sort === 'area';

  function handleToggleMap(): void {
    Keyboard.dismiss();
    toggleMap();
  }

  const resultList =
    spots.length > 0 ? (
      <SpotResults
        // Recycled rows keep their old focus order, so a different arrangement mounts a new list.
        key={`${sort}:${sections[0]?.titleKey}`}
        sections={sections}
        scrollResetKey={search.resultKey}
        filters={filters}
        onFiltersChange={updateFilters}
      />
    ) : (
      <EmptyState
        isAboveKeyboard
        pose="searching"
        title={t('spot.noResults.title')}
        message={t('spot.noResults.message')}
        action={clearAction}
      />
    );

  return (
    <Screen>
      <YStack zIndex={1} pointerEvents="box-none">
        <XStack
          alignItems="center"
          gap="$cardGap"
          paddingHorizontal="$pageInset"
          paddingTop="$cardGap"
          paddingBottom={4}
        >
          <BackButton variant={buttonVariant} />
          <SearchField
            query={search.query}
            onChange={search.setQuery}
            autoFocus={autoFocus}
            isFloating={isMapVisible}
          />
          <IconButton
            icon={isMapVisible ? List : MapIcon}
            label={t(isMapVisible ? 'spot.showList' : 'spot.showMap')}
            variant={buttonVariant}
            onPress={handleToggleMap}
          />
        </XStack>
        {!isMapVisible && (
          <SegmentedControl
            options={SPOT_SORTS.map((value) => ({ value, label: t(`spot.sort.${value}`) }))}
            value={sort}
            onChange={search.selectSort}
          />
        )}
        {showsCityChips ? (
          <CityChips value={filters.city} onChange={(city) => updateFilters({ city })} isFloating={isMapVisible} />
        ) : (
          <GenreChips value={filters.genre} onChange={(genre) => updateFilters({ genre })} isFloating={isMapVisible} />
        )}
        <YStack gap={6} paddingHorizontal="$pageInset">
          <OfflineBanner marginHorizontal={0} marginVertical={0} />
          {!isMapVisible && sort === 'nearby' && <LocationNotice fallbackMessage={t('spot.sortedByArea')} />}
          {isMapVisible && spots.length === 0 && (
            <PinnedNotice icon={SearchX} message={t('spot.noResults.title')} action={clearAction} />
          )}
        </YStack>
      </YStack>
      <CatalogBoundary>
        {isMapVisible ? (
          <View position="absolute" inset={0}>
            <SpotMap spots={spots} />
          </View>
        ) : (
          resultList
        )}
      </CatalogBoundary>
    </Screen>
  );
}
