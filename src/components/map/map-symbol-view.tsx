import Mountain from 'lucide-react-native/icons/mountain';
import TrainFront from 'lucide-react-native/icons/train-front';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useMapColors } from '@/components/map/map-colors';
import { CircleGlyph, StopGlyph } from '@/components/map/map-glyphs';
import { MapSymbolLabel } from '@/components/map/map-symbol-label';
import { GENRE_ICONS } from '@/components/spot/genre-icon';
import { Icon } from '@/components/ui/icon';
import { Pressable } from '@/components/ui/pressable';
import { Text } from '@/components/ui/text';
import type { MapSymbol } from '@/lib/map-symbols';
import type { PinCluster } from '@/lib/pin-clusters';

type MapSymbolViewProps = {
  symbol: MapSymbol;
  onSpotPress: ((spotId: string) => void) | undefined;
  onClusterPress: (cluster: PinCluster) => void;
};

type SymbolAction = { 'aria-label': string; onPress: () => void };

function SymbolGlyph({ symbol }: { symbol: MapSymbol }): ReactElement | null {
  const colors = useMapColors();
  const circleProps = { radius: symbol.radius, borderColor: colors.outline };

  switch (symbol.kind) {
    case 'stop':
      return <StopGlyph number={symbol.stop.number} status={symbol.stop.status} radius={symbol.radius} />;
    case 'cluster':
      return (
        <CircleGlyph {...circleProps} fillColor={colors.accent} haloWidth={4}>
          <Text weight="bold" language="en" color="$onAccent" allowFontScaling={false}>
            {symbol.cluster.pinCount}
          </Text>
        </CircleGlyph>
      );
    case 'pin':
      return (
        <CircleGlyph {...circleProps} fillColor={colors.genres[symbol.pin.genre]} haloWidth={1}>
          <Icon icon={GENRE_ICONS[symbol.pin.genre]} size={17} color="onAccent" />
        </CircleGlyph>
      );
    case 'landmark':
      return (
        <CircleGlyph {...circleProps} fillColor={colors.outline}>
          <Icon icon={GENRE_ICONS[symbol.pin.genre]} size={13} color={symbol.pin.genre} />
        </CircleGlyph>
      );
    case 'station':
      return (
        <CircleGlyph {...circleProps} fillColor={colors.station} borderWidth={1}>
          <Icon icon={TrainFront} size={12} color="onAccent" />
        </CircleGlyph>
      );
    case 'mountain':
      return <Icon icon={Mountain} size={2 * symbol.radius} color="nature" isFilled />;
    case 'city':
    case 'water':
      return null;
  }
}

export function MapSymbolView({ symbol, onSpotPress, onClusterPress }: MapSymbolViewProps): ReactElement {
  const { t } = useTranslation();

  function getSpotAction(spotId: string, label: string): SymbolAction | undefined {
    return onSpotPress && { 'aria-label': label, onPress: () => onSpotPress(spotId) };
  }

  function getAction(): SymbolAction | undefined {
    if (symbol.kind === 'pin') return getSpotAction(symbol.pin.spotId, symbol.pin.title);
    if (symbol.kind === 'stop') return getSpotAction(symbol.stop.spotId, `${symbol.stop.number}. ${symbol.stop.title}`);
    if (symbol.kind !== 'cluster') return undefined;
    const { cluster } = symbol;
    return { 'aria-label': t('map.cluster', { pinCount: cluster.pinCount }), onPress: () => onClusterPress(cluster) };
  }

  const action = getAction();
  const glyph = <SymbolGlyph symbol={symbol} />;

  return (
    <>
      {action ? (
        <Pressable width="$touch" height="$touch" alignItems="center" justifyContent="center" {...action}>
          {glyph}
        </Pressable>
      ) : (
        glyph
      )}
      {symbol.label && <MapSymbolLabel symbol={symbol} label={symbol.label} />}
    </>
  );
}
