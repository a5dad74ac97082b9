import { View } from '@tamagui/core';
import { XStack, YStack } from '@tamagui/stacks';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useMapColors } from '@/components/map/map-colors';
import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { getScaleBar, SCHEMATIC_BOUNDS, type MapCamera } from '@/lib/map-camera';
import { containsPoint } from '@/lib/map-projection';
import { CARD_GAP, SHADOWS } from '@/lib/theme';

export function ZoomButtons({ top, onZoom }: { top: number; onZoom: (scale: number) => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <YStack
      position="absolute"
      top={top + CARD_GAP}
      right="$pageInset"
      borderRadius="$pill"
      backgroundColor="$cardBackground"
      boxShadow={SHADOWS.button}
    >
      <IconButton icon={Plus} label={t('map.zoomIn')} variant="plain" onPress={() => onZoom(2)} />
      <View height={1} marginHorizontal={10} backgroundColor="$divider" />
      <IconButton icon={Minus} label={t('map.zoomOut')} variant="plain" onPress={() => onZoom(0.5)} />
    </YStack>
  );
}

/** The scale bar, above the note that the map is a schematic. */
export function MapLegend({ bottom, camera }: { bottom: number; camera: MapCamera }): ReactElement {
  const { t } = useTranslation();
  const color = useMapColors().landmarkLabel;
  const { distanceMeters, width } = getScaleBar(camera.metersPerPoint);

  return (
    <YStack position="absolute" left="$pageInset" bottom={bottom + 6} pointerEvents="none">
      <XStack alignItems="center" gap={5}>
        <View width={width} height={5} borderWidth={1.5} borderTopWidth={0} borderColor={color} />
        <Text variant="tabLabel" weight="semibold" language="en" color={color} allowFontScaling={false}>
          {distanceMeters < 1000 ? `${distanceMeters} m` : `${distanceMeters / 1000} km`}
        </Text>
      </XStack>
      <Text variant="tabLabel" color={color} allowFontScaling={false}>
        {t(containsPoint(SCHEMATIC_BOUNDS, camera) ? 'map.attribution' : 'map.outsideSchematic')}
      </Text>
    </YStack>
  );
}
