import { View } from '@tamagui/core';
import { XStack, YStack } from '@tamagui/stacks';
import { Image } from 'expo-image';
import { router, useScrollToTop } from 'expo-router';
import MapIcon from 'lucide-react-native/icons/map';
import Settings from 'lucide-react-native/icons/settings';
import { type ReactElement, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { ResumeCourseCard } from '@/components/course/resume-course-card';
import { ThisWeekEvents } from '@/components/event/this-week-events';
import { CityShortcuts } from '@/components/home/city-shortcuts';
import { GenreShortcuts } from '@/components/home/genre-shortcuts';
import { HomeSkeleton } from '@/components/home/home-skeleton';
import { MostLikedSpots } from '@/components/home/most-liked-spots';
import { RecommendedCarousel } from '@/components/home/recommended-carousel';
import { OfflineDownloadOffer } from '@/components/offline/offline-download-offer';
import { SearchButton } from '@/components/search/search-pill';
import { openSpotSearch } from '@/components/spot/spot-navigation';
import { CatalogBoundary } from '@/components/ui/catalog-boundary';
import { CatalogRefreshControl } from '@/components/ui/catalog-refresh-control';
import type { ScrollViewHandle } from '@/components/ui/horizontal-scroll';
import { IconButton } from '@/components/ui/icon-button';
import { OfflineBanner } from '@/components/ui/offline-banner';
import { Screen, TabHeader } from '@/components/ui/screen';
import { useTabBarInset } from '@/hooks/use-tab-bar-inset';
import logoImage from '@assets/icons/logo.webp';

function HomeContent(): ReactElement {
  const tabBarInset = useTabBarInset();
  const scrollRef = useRef<ScrollViewHandle>(null);
  useScrollToTop(scrollRef);

  return (
    <ScrollView ref={scrollRef} refreshControl={<CatalogRefreshControl />}>
      <View paddingHorizontal="$pageInset">
        <ResumeCourseCard />
      </View>
      <RecommendedCarousel />
      <GenreShortcuts />
      <YStack gap={12} paddingHorizontal="$pageInset" paddingBottom={tabBarInset + 4}>
        <MostLikedSpots />
        <OfflineDownloadOffer />
        <ThisWeekEvents />
        <CityShortcuts />
      </YStack>
    </ScrollView>
  );
}

export function HomeScreen(): ReactElement {
  const { t } = useTranslation();

  return (
    <Screen>
      <TabHeader
        title={t('common.appName')}
        leading={<Image source={logoImage} accessibilityLabel="" style={{ width: 34, height: 34 }} />}
        trailing={
          <IconButton icon={Settings} label={t('common.settings')} onPress={() => router.navigate('/settings')} />
        }
      />
      <XStack alignItems="center" gap="$cardGap" paddingHorizontal="$pageInset" paddingBottom={6}>
        <SearchButton onPress={() => openSpotSearch({ focus: 'true' })} />
        <IconButton icon={MapIcon} label={t('spot.showMap')} onPress={() => openSpotSearch({ view: 'map' })} />
      </XStack>
      <OfflineBanner />
      <CatalogBoundary skeleton={<HomeSkeleton />}>
        <HomeContent />
      </CatalogBoundary>
    </Screen>
  );
}
