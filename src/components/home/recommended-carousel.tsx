import { View } from '@tamagui/core';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { Carousel } from 'react-native-reanimated-carousel';

import { CourseCarouselCard } from '@/components/course/course-carousel-card';
import { SpotCarouselCard } from '@/components/spot/spot-carousel-card';
import { COVER_CARD_SIZE } from '@/components/ui/cover-card';
import { SectionHeader } from '@/components/ui/section-header';
import { useCourses } from '@/hooks/use-catalog';
import { useRankedSpots } from '@/hooks/use-spot-list';
import { CARD_GAP, PAGE_INSET } from '@/lib/theme';
import type { Course, Spot } from '@/services/api-types';

/** A drag must be this far sideways before the carousel takes it from the page's vertical scroll. */
const PAN_ACTIVATION_DISTANCE = 10;

/** The spots and courses that staff marked as local picks. Until there are any, the courses under a neutral heading. */
export function RecommendedCarousel(): ReactElement | null {
  const { t } = useTranslation();
  const windowWidth = useWindowDimensions().width;
  const spots = useRankedSpots();
  const courses = useCourses();

  const localPicks = [...spots, ...courses].filter((item) => item.localPick);
  const items: (Spot | Course)[] = localPicks.length > 0 ? localPicks : [...courses];
  if (items.length === 0) return null;

  function openFullList(): void {
    if (spots.some((spot) => spot.localPick)) router.push({ pathname: '/search', params: { localPick: 'true' } });
    else router.navigate('/courses');
  }

  return (
    <View>
      <View paddingHorizontal="$pageInset">
        <SectionHeader
          title={t(localPicks.length > 0 ? 'spot.localPicks' : 'spot.walkingCourses')}
          onSeeAll={openFullList}
        />
      </View>
      <Carousel
        data={items}
        keyExtractor={(item) => `${'genre' in item ? 'spot' : 'course'}:${item.id}`}
        loop={false}
        itemSize={COVER_CARD_SIZE.width + CARD_GAP}
        renderWindowSize={5}
        style={{ width: windowWidth, height: COVER_CARD_SIZE.height }}
        onConfigurePanGesture={(gesture) => gesture.activeOffsetX([-PAN_ACTIVATION_DISTANCE, PAN_ACTIVATION_DISTANCE])}
        renderItem={({ item }) => (
          <View left={PAGE_INSET}>
            {'genre' in item ? <SpotCarouselCard spot={item} /> : <CourseCarouselCard course={item} />}
          </View>
        )}
      />
    </View>
  );
}
