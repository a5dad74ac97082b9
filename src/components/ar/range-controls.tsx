import { View } from '@tamagui/core';
import { XStack } from '@tamagui/stacks';
import CarFront from 'lucide-react-native/icons/car-front';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { OVERLAY_BACKGROUND } from '@/components/ar/overlay-style';
import { RangeSlider } from '@/components/ar/range-slider';
import { WalkingIcon } from '@/components/ui/custom-icons';
import { Icon, type IconComponent } from '@/components/ui/icon';
import { Pressable } from '@/components/ui/pressable';
import { Text } from '@/components/ui/text';
import { useDevice } from '@/device/device-context';
import { useArSettings } from '@/hooks/use-ar-settings';
import { MAX_RANGE_KM } from '@/lib/ar-settings';
import { COMPACT_MAX_FONT_SCALE } from '@/lib/theme';

/** Fits the widest value, so that the slider keeps its length during a drag. */
const VALUE_WIDTH = 70;
const TEXT_PROPS = { numberOfLines: 1, maxFontSizeMultiplier: COMPACT_MAX_FONT_SCALE };

function ModeIcon({ icon, isSelected }: { icon: IconComponent; isSelected: boolean }): ReactElement {
  return (
    <View
      width={isSelected ? '$touch' : 36}
      height="$touch"
      alignItems="center"
      justifyContent="center"
      borderRadius="$pill"
      backgroundColor={isSelected ? '$accent' : 'transparent'}
    >
      <Icon icon={icon} size={isSelected ? 24 : 20} color={isSelected ? 'onAccent' : 'textSecondary'} />
    </View>
  );
}

function ModeToggle(): ReactElement {
  const { t } = useTranslation();
  const { haptics } = useDevice();
  const { mode, updateSettings } = useArSettings();

  function toggleMode(): void {
    haptics.playSelection();
    updateSettings({ mode: mode === 'walking' ? 'driving' : 'walking' });
  }

  return (
    <Pressable
      aria-label={t(`ar.switchMode.${mode}`)}
      flexDirection="row"
      padding={6}
      borderRadius="$pill"
      backgroundColor={OVERLAY_BACKGROUND}
      onPress={toggleMode}
    >
      <ModeIcon icon={WalkingIcon} isSelected={mode === 'walking'} />
      <ModeIcon icon={CarFront} isSelected={mode === 'driving'} />
    </Pressable>
  );
}

export function RangeControls(): ReactElement {
  const { t } = useTranslation();
  const { mode, rangeKm } = useArSettings();
  const { fontScale } = useWindowDimensions();

  return (
    <XStack testID="ar-controls" gap="$cardGap">
      <ModeToggle />
      <XStack
        flex={1}
        alignItems="center"
        paddingLeft={18}
        paddingRight={14}
        borderRadius="$pill"
        backgroundColor={OVERLAY_BACKGROUND}
      >
        <View width={VALUE_WIDTH * Math.min(fontScale, COMPACT_MAX_FONT_SCALE)}>
          <Text {...TEXT_PROPS} variant="footnote" color="$textSecondary">
            {t(`ar.mode.${mode}`)}
          </Text>
          <Text {...TEXT_PROPS} variant="subtitle" language="en">
            {rangeKm.toFixed(1)} km
          </Text>
        </View>
        <RangeSlider />
        <Text {...TEXT_PROPS} aria-hidden variant="footnote" language="en" color="$textSecondary" marginLeft={12}>
          {MAX_RANGE_KM[mode]} km
        </Text>
      </XStack>
    </XStack>
  );
}
