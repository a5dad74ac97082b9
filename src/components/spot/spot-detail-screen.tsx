import { View } from '@tamagui/core';
import { YStack } from '@tamagui/stacks';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SpotCourseList } from '@/components/course/spot-course-list';
import { SpotEventList } from '@/components/event/spot-event-list';
import { SpotActions } from '@/components/spot/spot-actions';
import { SpotGallery } from '@/components/spot/spot-gallery';
import { AccessSection, LocationSection, NewsSection, SightsSection } from '@/components/spot/spot-sections';
import { SpotSummary } from '@/components/spot/spot-summary';
import { DETAIL_CONTENT_OFFSET, DetailLayout } from '@/components/ui/detail-layout';
import { OfflineBanner } from '@/components/ui/offline-banner';
import { SectionHeader } from '@/components/ui/section-header';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { usePositionTracking } from '@/hooks/use-position';
import { useSectionScroll } from '@/hooks/use-section-scroll';
import type { Spot } from '@/services/api-types';

const SECTIONS = ['sights', 'location', 'access', 'news'] as const;
const SECTION_COMPONENTS = {
  sights: SightsSection,
  location: LocationSection,
  access: AccessSection,
  news: NewsSection,
};

/** The height of the section tabs and the gap below them. */
const PINNED_TABS_HEIGHT = 56;

export function SpotDetailScreen({ spot }: { spot: Spot }): ReactElement {
  const { t } = useTranslation();
  const { scrollRef, activeSection, setSectionOffset, scrollToSection, handleScroll } = useSectionScroll(SECTIONS);
  usePositionTracking();

  const sectionTabs = (
    <SegmentedControl
      options={SECTIONS.map((section) => ({ value: section, label: t(`spot.section.${section}`) }))}
      value={activeSection ?? 'sights'}
      onChange={scrollToSection}
    />
  );

  return (
    <DetailLayout
      hero={<SpotGallery spot={spot} />}
      title={spot.name}
      pinnedContent={activeSection && sectionTabs}
      scrollRef={scrollRef}
      onScroll={handleScroll}
    >
      <SpotSummary spot={spot} />
      <SpotActions spot={spot} />
      <OfflineBanner marginVertical={0} />
      {sectionTabs}
      {SECTIONS.map((section) => {
        const SectionContent = SECTION_COMPONENTS[section];
        return (
          <View
            key={section}
            paddingHorizontal="$pageInset"
            onLayout={({ nativeEvent }) =>
              setSectionOffset(section, DETAIL_CONTENT_OFFSET + nativeEvent.layout.y - PINNED_TABS_HEIGHT)
            }
          >
            <SectionHeader title={t(`spot.section.${section}`)} />
            <SectionContent spot={spot} />
          </View>
        );
      })}
      <YStack gap={12} paddingHorizontal="$pageInset">
        <SpotEventList spotId={spot.id} />
        <SpotCourseList spotId={spot.id} />
      </YStack>
    </DetailLayout>
  );
}
