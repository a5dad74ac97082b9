import type { MapLayerColors } from '@/device/maps';
import { useThemeScheme } from '@/hooks/use-colors';
import { THEME_COLORS, type ColorScheme } from '@/lib/theme';

const SCHEMATIC_COLORS = {
  light: {
    water: '#B3D8F0',
    shallowWater: '#D3EAF8',
    land: '#F1EEE4',
    hills: '#DDE9CF',
    highlands: '#D3E4C3',
    ridges: '#C6DBB4',
    park: '#D2E6C1',
    grid: 'rgba(90, 80, 40, 0.055)',
    street: '#FFFFFF',
    streetOutline: '#DDD8C8',
    highway: '#FFF6DC',
    highwayOutline: '#EBD3A0',
    railway: '#9A9CA5',
    station: '#56607A',
    label: '#383838',
    waterLabel: '#2A5C8C',
    landmarkLabel: '#595959',
    outline: '#FFFFFF',
    passedRoute: '#999999',
    userPosition: '#1C7ED6',
  },
  dark: {
    water: '#173653',
    shallowWater: '#25507A',
    land: '#292C32',
    hills: '#25332D',
    highlands: '#273A30',
    ridges: '#2B4436',
    park: '#27402F',
    grid: 'rgba(255, 255, 255, 0.05)',
    street: '#444952',
    streetOutline: '#22252A',
    highway: '#5C5749',
    highwayOutline: '#33322E',
    railway: '#747A86',
    station: '#A9B4CF',
    label: '#E8E8E8',
    waterLabel: '#9CC6EC',
    landmarkLabel: '#B4B4B4',
    outline: '#16181C',
    passedRoute: '#8A8A8A',
    userPosition: '#4DABF7',
  },
};

export type MapColors = (typeof SCHEMATIC_COLORS)[ColorScheme] & MapLayerColors;

function createMapColors(scheme: ColorScheme): MapColors {
  const { accent, onAccent, textSecondary } = THEME_COLORS[scheme];
  const { outline } = SCHEMATIC_COLORS[scheme];
  return {
    ...SCHEMATIC_COLORS[scheme],
    accent,
    onAccent,
    genres: THEME_COLORS[scheme],
    stops: {
      passed: { fillColor: textSecondary, borderColor: outline, numberColor: onAccent },
      next: { fillColor: accent, borderColor: outline, numberColor: onAccent },
      upcoming: { fillColor: outline, borderColor: accent, numberColor: accent },
    },
  };
}

export const MAP_COLORS = { light: createMapColors('light'), dark: createMapColors('dark') };

export function useMapColors(): MapColors {
  return MAP_COLORS[useThemeScheme()];
}
