import { View } from '@tamagui/core';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FrameGrid, FrameGridSkeleton } from '@/components/frame/frame-grid';
import { CatalogBoundary } from '@/components/ui/catalog-boundary';
import { EmptyState } from '@/components/ui/empty-state';
import { PinnedNotice } from '@/components/ui/notice';
import { OfflineBanner } from '@/components/ui/offline-banner';
import { Screen, TabHeader } from '@/components/ui/screen';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { useFrames } from '@/hooks/use-catalog';
import { useHasOverlayFailure } from '@/hooks/use-overlay-file';
import { useRefresh } from '@/hooks/use-sync';
import { filterFrames, FRAME_FILTERS, type FrameFilter } from '@/lib/frame-filter';

export function FramesScreen(): ReactElement {
  const { t } = useTranslation();
  const [filter, setFilter] = useState<FrameFilter>('all');
  const filterOptions = FRAME_FILTERS.map((value) => ({ value, label: t(`frame.filter.${value}`) }));

  return (
    <Screen>
      <TabHeader title={t('frame.title')} />
      <SegmentedControl options={filterOptions} value={filter} onChange={setFilter} />
      <OfflineBanner />
      <OverlayFailureNotice />
      <CatalogBoundary skeleton={<FrameGridSkeleton />}>
        <FilteredFrames key={filter} filter={filter} onClearFilter={() => setFilter('all')} />
      </CatalogBoundary>
    </Screen>
  );
}

function OverlayFailureNotice(): ReactElement | null {
  const { t } = useTranslation();
  const { refresh } = useRefresh();
  const hasOverlayFailure = useHasOverlayFailure();

  if (!hasOverlayFailure) return null;

  return (
    <View paddingHorizontal="$pageInset" paddingVertical={4}>
      <PinnedNotice
        icon={CloudOff}
        message={t('frame.downloadFailed')}
        action={{ label: t('common.retry'), onPress: refresh }}
      />
    </View>
  );
}

function FilteredFrames({ filter, onClearFilter }: { filter: FrameFilter; onClearFilter: () => void }): ReactElement {
  const { t } = useTranslation();
  const { isRefreshing, refresh } = useRefresh();
  const frames = useFrames();
  const matchingFrames = filterFrames(frames, filter);

  if (frames.length === 0) {
    return (
      <EmptyState
        pose="camera"
        title={t('frame.empty.title')}
        message={t('frame.empty.message')}
        action={{ label: t('frame.empty.action'), isLoading: isRefreshing, onPress: refresh }}
      />
    );
  }
  if (matchingFrames.length === 0) {
    return (
      <EmptyState
        pose="searching"
        title={t('frame.noMatch.title')}
        action={{ label: t('frame.noMatch.action'), onPress: onClearFilter }}
      />
    );
  }
  return <FrameGrid frames={matchingFrames} />;
}
