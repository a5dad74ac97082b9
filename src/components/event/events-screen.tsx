import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EventRow } from '@/components/event/event-row';
import { CityChips } from '@/components/spot/filter-chips';
import { CardList } from '@/components/ui/card-list';
import { CatalogBoundary } from '@/components/ui/catalog-boundary';
import { ChipGroup } from '@/components/ui/chip';
import { EmptyState } from '@/components/ui/empty-state';
import { OfflineBanner } from '@/components/ui/offline-banner';
import { Screen, TabHeader } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { useCurrentEvents } from '@/hooks/use-current-events';
import { useJapanDate } from '@/hooks/use-japan-date';
import { useLanguage } from '@/hooks/use-language';
import { useRefresh } from '@/hooks/use-sync';
import { getEventMonths, getEventSections, type EventFilter, type EventSection } from '@/lib/event-schedule';
import { formatDate } from '@/lib/format';
import { isSameYear } from '@/lib/japan-date';
import type { GuideEvent } from '@/services/api-types';

const NO_FILTER: EventFilter = { city: null, month: null };

function EventList({ sections, filter }: { sections: EventSection[]; filter: EventFilter }): ReactElement {
  const language = useLanguage();
  const firstEvent = sections[0]?.events[0];

  function renderItem({ item }: { item: EventSection | GuideEvent }): ReactElement {
    if ('id' in item) return <EventRow event={item} isFeatured={item === firstEvent} />;
    return (
      <Text role="heading" variant="title" paddingHorizontal={4} paddingTop={item === sections[0] ? 2 : 10}>
        {formatDate(item.month, 'yearMonth', language)}
      </Text>
    );
  }

  return (
    <CardList
      data={sections.flatMap((section) => [section, ...section.events])}
      scrollResetKey={`${filter.city} ${filter.month}`}
      keyExtractor={(item) => ('id' in item ? item.id : item.month)}
      getItemType={(item) => ('id' in item ? 'event' : 'header')}
      renderItem={renderItem}
    />
  );
}

function FilteredEvents({ events }: { events: GuideEvent[] }): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const today = useJapanDate();
  const [selectedFilter, setSelectedFilter] = useState(NO_FILTER);

  const months = getEventMonths(events, today);
  // The selected month loses its chip when its last event ends or is removed.
  const filter = { ...selectedFilter, month: months.find((month) => month === selectedFilter.month) ?? null };
  const sections = getEventSections(events, filter, today);
  const monthOptions = months.map((month) => ({
    value: month,
    label: formatDate(month, isSameYear(month, today) ? 'month' : 'yearMonth', language),
  }));

  return (
    <>
      <CityChips value={filter.city} onChange={(city) => setSelectedFilter({ ...filter, city })} />
      <ChipGroup
        label={t('event.month')}
        options={[{ value: null, label: t('event.allMonths') }, ...monthOptions]}
        value={filter.month}
        onChange={(month) => setSelectedFilter({ ...filter, month })}
      />
      {sections.length > 0 ? (
        <EventList sections={sections} filter={filter} />
      ) : (
        <EmptyState
          pose="searching"
          title={t('event.noMatches.title')}
          message={t('event.noMatches.message')}
          action={{ label: t('event.noMatches.action'), onPress: () => setSelectedFilter(NO_FILTER) }}
        />
      )}
    </>
  );
}

export function EventsScreen(): ReactElement {
  const { t } = useTranslation();
  const events = useCurrentEvents();
  const { isRefreshing, refresh } = useRefresh();

  return (
    <Screen>
      <TabHeader title={t('common.tabs.events')} />
      <OfflineBanner />
      <CatalogBoundary>
        {events.length > 0 ? (
          <FilteredEvents events={events} />
        ) : (
          <EmptyState
            pose="sleeping"
            title={t('event.empty.title')}
            message={t('event.empty.message')}
            action={{ label: t('event.empty.action'), isLoading: isRefreshing, onPress: refresh }}
          />
        )}
      </CatalogBoundary>
    </Screen>
  );
}
