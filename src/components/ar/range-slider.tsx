import { Slider } from '@tamagui/slider';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { type AccessibilityActionEvent, View } from 'react-native';

import { useArSettings } from '@/hooks/use-ar-settings';
import { MAX_RANGE_KM, MIN_RANGE_KM } from '@/lib/ar-settings';
import { applyOpacity, MIN_TOUCH_SIZE, THEME_COLORS } from '@/lib/theme';

const MIN_RANGE_METERS = MIN_RANGE_KM * 1000;
const STEP_METERS = 100;
/** A screen reader crosses the whole range in this many swipes. */
const ACCESSIBILITY_STEP_COUNT = 10;
const TRACK_HEIGHT = 4;
const TRACK_COLOR = applyOpacity(THEME_COLORS.dark.white, 0.35);

/** A screen reader adjusts the whole control. Its values are in meters, because native ones must be integers. */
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
    <View
      accessible
      role="slider"
      aria-label={t('ar.range.label')}
      aria-valuemin={MIN_RANGE_METERS}
      aria-valuemax={maxMeters}
      aria-valuenow={rangeMeters}
      aria-valuetext={`${rangeKm} km`}
      accessibilityActions={[
        { name: 'increment', label: t('ar.range.widen') },
        { name: 'decrement', label: t('ar.range.narrow') },
      ]}
      onAccessibilityAction={handleAccessibilityAction}
      style={{ flex: 1 }}
    >
      <Slider
        aria-hidden
        testID="ar-range-slider"
        height="$touch"
        min={MIN_RANGE_METERS}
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
          tabIndex={undefined}
          position="absolute"
          size={24}
          borderRadius="$pill"
          backgroundColor="$white"
        />
      </Slider>
    </View>
  );
}
