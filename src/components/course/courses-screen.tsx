import { View } from '@tamagui/core';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CourseRow } from '@/components/course/course-row';
import { ResumeCourseCard } from '@/components/course/resume-course-card';
import { CityChips } from '@/components/spot/filter-chips';
import { LocationNotice } from '@/components/spot/location-notice';
import { CardList } from '@/components/ui/card-list';
import { CatalogBoundary } from '@/components/ui/catalog-boundary';
import { EmptyState } from '@/components/ui/empty-state';
import { OfflineBanner } from '@/components/ui/offline-banner';
import { Screen, TabHeader } from '@/components/ui/screen';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { useCourses, useSpotsById } from '@/hooks/use-catalog';
import { useLanguage } from '@/hooks/use-language';
import { useLikeCountGetter } from '@/hooks/use-likes';
import { useListOrigin } from '@/hooks/use-position';
import { useStores } from '@/hooks/use-stores';
import { COURSE_SORTS, getCourseList, type CourseSort } from '@/lib/course-list';
import type { City } from '@/services/api-types';

type CourseResultsProps = { sort: CourseSort; city: City | null; onClearCity: () => void };

function CourseResults({ sort, city, onClearCity }: CourseResultsProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const spotsById = useSpotsById();
  const position = useListOrigin();
  const getLikeCount = useLikeCountGetter('course');
  const courses = getCourseList(useCourses(), { city, sort, position, language, spotsById, getLikeCount });

  if (courses.length === 0 && city !== null) {
    return (
      <EmptyState
        pose="searching"
        title={t('course.noMatches.title', { city: t(`common.city.${city}`) })}
        message={t('course.noMatches.message')}
        action={{ label: t('course.noMatches.action'), onPress: onClearCity }}
      />
    );
  }

  if (courses.length === 0) {
    return (
      <EmptyState
        pose="sleeping"
        title={t('course.empty.title')}
        message={t('course.empty.message')}
        action={{ label: t('course.empty.action'), onPress: () => router.navigate('/') }}
      />
    );
  }

  return (
    <CardList
      data={courses}
      scrollResetKey={`${sort} ${city}`}
      keyExtractor={({ id }) => id}
      getItemType={(_, index) => (index === 0 ? 'featured' : 'row')}
      ListHeaderComponent={ResumeCourseCard}
      renderItem={({ item, index }) => (
        <CourseRow course={item} isFeatured={index === 0} origin={sort === 'nearest' ? position : null} />
      )}
    />
  );
}

export function CoursesScreen(): ReactElement {
  const { t } = useTranslation();
  const positionStore = useStores().position;
  const [sort, setSort] = useState<CourseSort>('recommended');
  const [city, setCity] = useState<City | null>(null);

  function selectSort(newSort: CourseSort): void {
    setSort(newSort);
    if (newSort === 'nearest') void positionStore.getState().requestPermission();
  }

  return (
    <Screen>
      <TabHeader title={t('common.tabs.courses')} />
      <SegmentedControl
        options={COURSE_SORTS.map((value) => ({ value, label: t(`course.sort.${value}`) }))}
        value={sort}
        onChange={selectSort}
      />
      <CityChips value={city} onChange={setCity} />
      <OfflineBanner />
      {sort === 'nearest' && (
        <View paddingHorizontal="$pageInset">
          <LocationNotice fallbackMessage={t('course.sortedByRecommendation')} />
        </View>
      )}
      <CatalogBoundary>
        <CourseResults sort={sort} city={city} onClearCity={() => setCity(null)} />
      </CatalogBoundary>
    </Screen>
  );
}
