import { useState, type ReactElement } from 'react';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';

import { useMapColors } from '@/components/map/map-colors';
import { OverviewMap } from '@/components/map/overview-map';
import { GENRE_ICONS } from '@/components/spot/genre-icon';
import { Icon } from '@/components/ui/icon';
import { useDevice } from '@/device/device-context';
import type { MapContent } from '@/device/maps';
import { useThemeScheme } from '@/hooks/use-colors';
import { useIsOffline } from '@/hooks/use-connection';
import { useLanguage } from '@/hooks/use-language';
import type { Size } from '@/lib/map-projection';

/** On iOS, Mapbox pads an image at the right and bottom to a multiple of 4, so other sizes are off center. */
const PIN_ICON_SIZE = 16;

/** Fills its parent with the device's map, in the app's theme and language. */
export function GuideMap(content: MapContent): ReactElement {
  const { MapView } = useDevice().maps;
  const colors = useMapColors();
  const colorScheme = useThemeScheme();
  const language = useLanguage();
  const isOffline = useIsOffline();
  const [viewport, setViewport] = useState<Size | null>(null);

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    // A screen that is covered by another can report an empty layout.
    if (layout.width > 0 && layout.height > 0) setViewport({ width: layout.width, height: layout.height });
  }

  return (
    <View
      testID="map-container"
      style={[StyleSheet.absoluteFill, { backgroundColor: colors.land }]}
      onLayout={handleLayout}
    >
      {viewport && (
        <MapView
          {...content}
          viewport={viewport}
          colors={colors}
          colorScheme={colorScheme}
          language={language}
          isOffline={isOffline}
          renderGenreIcon={(genre) => <Icon icon={GENRE_ICONS[genre]} size={PIN_ICON_SIZE} color="onAccent" />}
          fallback={<OverviewMap {...content} viewport={viewport} />}
        />
      )}
    </View>
  );
}
