import { Slider } from '@tamagui/slider';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { AccessibilityActionEvent } from 'react-native';

import { useArSettings } from '@/hooks/use-ar-settings';
import { MAX_RANGE_KM, MIN_RANGE_KM } from '@/lib/ar-settings';
import { applyOpacity, MIN_TOUCH_SIZE, THEME_COLORS } from '@/lib/theme';

const STEP_METERS = 100;
/** A screen reader crosses the whole range in this many swipes. */
const ACCESSIBILITY_STEP_COUNT = 10;
const TRACK_HEIGHT = 4;
const TRACK_COLOR = applyOpacity(THEME_COLORS.dark.white, 0.35);

/** Its values are in meters, because native accessibility values must be integers. */
export function RangeSlider(): ReactElement {
  const { t } = useTranslation();
  const { mode, rangeKm, updateSettings } = useArSettings();
  const rangeMeters = Math.round(rangeKm * 1000);
  const maxMeters = MAX_RANGE_KM[mode] * 1000;

  function setRangeMeters(meters: number): void {
    updateSettings({ rangeKm: meters / 1000 });
  }

  function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent): void {
    const direction = nativeEvent.actionName === 'increment' ? 1 : -1;
    setRangeMeters(rangeMeters + (direction * maxMeters) / ACCESSIBILITY_STEP_COUNT);
  }

  return (
    <Slider
      testID="ar-range-slider"
      flex={1}
      height="$touch"
      min={MIN_RANGE_KM * 1000}
      max={maxMeters}
      step={STEP_METERS}
      value={[rangeMeters]}
      onValueChange={([meters = rangeMeters]) => setRangeMeters(meters)}
    >
      <Slider.Track top={(MIN_TOUCH_SIZE - TRACK_HEIGHT) / 2} height={TRACK_HEIGHT} backgroundColor={TRACK_COLOR}>
        <Slider.TrackActive backgroundColor="$accent" />
      </Slider.Track>
      <Slider.Thumb
        unstyled
        position="absolute"
        size={24}
        borderRadius="$pill"
        backgroundColor="$white"
        accessible
        aria-label={t('ar.range.label')}
        aria-valuetext={`${rangeKm} km`}
        accessibilityActions={[
          { name: 'increment', label: t('ar.range.widen') },
          { name: 'decrement', label: t('ar.range.narrow') },
        ]}
        onAccessibilityAction={handleAccessibilityAction}
      />
    </Slider>
  );
}
