import { View } from '@tamagui/core';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CardCarousel } from '@/components/home/card-carousel';
import { openSpotSearch } from '@/components/spot/spot-navigation';
import { SectionHeader } from '@/components/ui/section-header';
import { useCourses, useSpots } from '@/hooks/use-catalog';
import { useRankedSpots } from '@/hooks/use-spot-list';

/** The spots and courses that staff marked as local picks. Until there are any, the courses under a neutral heading. */
export function RecommendedCarousel(): ReactElement | null {
  const { t } = useTranslation();
  const spots = useSpots();
  const courses = useCourses();
  const localPickSpots = useRankedSpots(spots.filter((spot) => spot.localPick));

  const localPicks = [...localPickSpots, ...courses.filter((course) => course.localPick)];
  const items = localPicks.length > 0 ? localPicks : courses;
  if (items.length === 0) return null;

  function openFullList(): void {
    if (localPickSpots.length > 0) openSpotSearch({ localPick: 'true' });
    else router.navigate('/courses');
  }

  return (
    <View testID="recommended-carousel">
      <View paddingHorizontal="$pageInset">
        <SectionHeader
          title={t(localPicks.length > 0 ? 'spot.localPicks' : 'spot.walkingCourses')}
          onSeeAll={openFullList}
        />
      </View>
      <CardCarousel items={items} />
    </View>
  );
}
