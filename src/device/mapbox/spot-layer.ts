import type { ShapeSource, SymbolLayerStyle } from '@rnmapbox/maps';
import type { ComponentProps } from 'react';

import type { MapLayerColors } from '@/device/maps';

export type SourcePressEvent = Parameters<NonNullable<ComponentProps<typeof ShapeSource>['onPress']>>[0];

/** The props that pin layers and stop layers share. */
export type SpotLayerProps = { colors: MapLayerColors; hasText: boolean; onSpotPress?: (spotId: string) => void };

export function reportSpotPress({ features }: SourcePressEvent, onSpotPress: SpotLayerProps['onSpotPress']): void {
  const spotId: unknown = features[0]?.properties?.spotId;
  if (typeof spotId === 'string') onSpotPress?.(spotId);
}

export function getTitleStyle(colors: MapLayerColors): SymbolLayerStyle {
  return {
    textField: ['get', 'title'],
    textSize: 12,
    textColor: colors.label,
    textHaloColor: colors.outline,
    textHaloWidth: 1.5,
    textVariableAnchor: ['left', 'right', 'top', 'bottom'],
    textRadialOffset: 1.7,
    textJustify: 'auto',
  };
}
