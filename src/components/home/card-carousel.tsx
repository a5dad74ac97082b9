import { View } from '@tamagui/core';
import { type ReactElement, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { Carousel } from 'react-native-reanimated-carousel';

import { CourseCarouselCard } from '@/components/course/course-carousel-card';
import { SpotCarouselCard } from '@/components/spot/spot-carousel-card';
import { COVER_CARD_SIZE } from '@/components/ui/cover-card';
import { HorizontalScroll } from '@/components/ui/horizontal-scroll';
import type { FocusProps } from '@/components/ui/pressable';
import { useIsScreenReaderEnabled } from '@/hooks/use-is-screen-reader-enabled';
import { CARD_GAP, PAGE_INSET } from '@/lib/theme';
import type { Course, Spot } from '@/services/api-types';

/** A drag must be this far sideways before the carousel takes it from the page's vertical scroll. */
const PAN_ACTIVATION_DISTANCE = 10;
/** A flick continues for the distance that its velocity covers in this time. */
const INERTIA_SECONDS = 0.2;

type CarouselItem = Spot | Course;

function getItemKey(item: CarouselItem): string {
  return `${'genre' in item ? 'spot' : 'course'}:${item.id}`;
}

function CarouselCard({ item, tabIndex }: FocusProps & { item: CarouselItem }): ReactElement {
  if ('genre' in item) return <SpotCarouselCard spot={item} tabIndex={tabIndex} />;
  return <CourseCarouselCard course={item} tabIndex={tabIndex} />;
}

export function CardCarousel({ items }: { items: CarouselItem[] }): ReactElement {
  const windowWidth = useWindowDimensions().width;
  const isScreenReaderEnabled = useIsScreenReaderEnabled();
  const [currentIndex, setCurrentIndex] = useState(0);

  // Carousel hides every card but the current one from screen readers, and gives them no action to scroll it.
  if (isScreenReaderEnabled) {
    return (
      <HorizontalScroll gap="$cardGap">
        {items.map((item) => (
          <CarouselCard key={getItemKey(item)} item={item} />
        ))}
      </HorizontalScroll>
    );
  }

  return (
    <Carousel
      data={items}
      keyExtractor={getItemKey}
      loop={false}
      // The default mode returns to the previous card whenever the finger rests before it lifts.
      snapMode="nearest"
      snapMomentum={INERTIA_SECONDS}
      itemSize={COVER_CARD_SIZE.width + CARD_GAP}
      renderWindowSize={3}
      style={{ width: windowWidth, height: COVER_CARD_SIZE.height }}
      onConfigurePanGesture={(gesture) => gesture.activeOffsetX([-PAN_ACTIVATION_DISTANCE, PAN_ACTIVATION_DISTANCE])}
      onSnapToItem={setCurrentIndex}
      renderItem={({ item, index }) => (
        <View left={PAGE_INSET}>
          <CarouselCard item={item} tabIndex={index === currentIndex ? 0 : -1} />
        </View>
      )}
    />
  );
}
