import { View } from '@tamagui/core';
import { XStack } from '@tamagui/stacks';
import Check from 'lucide-react-native/icons/check';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { StopGlyph } from '@/components/map/map-glyphs';
import { SpotImage } from '@/components/spot/spot-image';
import { SpotName } from '@/components/spot/spot-name';
import { SpotStatusBadge } from '@/components/spot/spot-status-badge';
import { Badge } from '@/components/ui/badge';
import { ImageRow } from '@/components/ui/image-row';
import { MAP_STOP_STATUSES, type WalkStop } from '@/lib/course-walk';
import { CARD_GAP } from '@/lib/theme';

type StopRowProps = { stop: WalkStop; stopCount: number; onPress: (spotId: string) => void };

function StopBadge({ stop }: { stop: WalkStop }): ReactElement {
  const { t } = useTranslation();
  if (stop.status === 'reached') return <Badge tone="success" icon={Check} label={t('course.walk.reached')} />;
  if (stop.status === 'skipped') return <Badge tone="warning" icon={SkipForward} label={t('course.walk.skipped')} />;
  return <SpotStatusBadge spot={stop.spot} />;
}

/** A numbered stop. A vertical line joins its number to those of the adjacent rows. */
export function StopRow({ stop, stopCount, onPress }: StopRowProps): ReactElement {
  const { spot, number, status } = stop;
  return (
    <XStack testID={`stop-row-${spot.id}`} gap="$cardGap">
      <View width={32} alignItems="center" justifyContent="center">
        <View
          position="absolute"
          top={number === 1 ? '50%' : 0}
          bottom={number === stopCount ? '50%' : -CARD_GAP}
          width={2}
          backgroundColor="$divider"
        />
        <StopGlyph number={number} status={MAP_STOP_STATUSES[status]} radius={14} />
      </View>
      <View flex={1}>
        <ImageRow isCompact image={<SpotImage spot={spot} size="list" />} onPress={() => onPress(spot.id)}>
          <SpotName spot={spot} />
          <XStack>
            <StopBadge stop={stop} />
          </XStack>
        </ImageRow>
      </View>
    </XStack>
  );
}
