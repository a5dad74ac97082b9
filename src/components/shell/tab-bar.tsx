import { View } from '@tamagui/core';
import { XStack } from '@tamagui/stacks';
import { BlurView } from 'expo-blur';
import type { BottomTabBarProps } from 'expo-router/js-tabs';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Camera from 'lucide-react-native/icons/camera';
import Heart from 'lucide-react-native/icons/heart';
import MapPin from 'lucide-react-native/icons/map-pin';
import Route from 'lucide-react-native/icons/route';
import ScanEye from 'lucide-react-native/icons/scan-eye';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Pressable } from '@/components/ui/pressable';
import { Text } from '@/components/ui/text';
import { useColors, useThemeScheme } from '@/hooks/use-colors';
import { useBottomInset } from '@/hooks/use-tab-bar-inset';
import { applyOpacity, COMPACT_MAX_FONT_SCALE, SHADOWS, TAB_BAR_HEIGHT } from '@/lib/theme';

export const TABS = [
  { routeName: '(spots)', labelKey: 'spots', icon: MapPin },
  { routeName: 'courses', labelKey: 'courses', icon: Route },
  { routeName: 'ar', labelKey: 'ar', icon: ScanEye },
  { routeName: 'frames', labelKey: 'frames', icon: Camera },
  { routeName: 'events', labelKey: 'events', icon: CalendarDays },
  { routeName: 'favorites', labelKey: 'favorites', icon: Heart },
] as const;

const BAR_RADIUS = TAB_BAR_HEIGHT / 2;
/** On Android the blur view only tints, so the fill has to hide the content behind the labels. */
const FILL_OPACITY = Platform.OS === 'android' ? 0.94 : 0.72;

export function TabBar({ state, emitter, navigateToTab }: BottomTabBarProps): ReactElement {
  const { t } = useTranslation();
  const scheme = useThemeScheme();
  const { cardBackground } = useColors();
  const bottomInset = useBottomInset();
  const selectedRouteName = state.routes[state.index]?.name;

  function selectTab(routeName: string): void {
    const route = state.routes.find(({ name }) => name === routeName);
    if (!route) return;
    // On this event, the tab that is already selected pops its stack and scrolls to the top.
    emitter.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    if (routeName !== selectedRouteName) navigateToTab(route.key);
  }

  return (
    <View
      position="absolute"
      left="$pageInset"
      right="$pageInset"
      bottom={bottomInset}
      borderRadius={BAR_RADIUS}
      boxShadow={SHADOWS.tabBar}
    >
      <BlurView intensity={80} tint={scheme} style={{ borderRadius: BAR_RADIUS, overflow: 'hidden' }}>
        <XStack
          role="tablist"
          height={TAB_BAR_HEIGHT}
          paddingHorizontal={8}
          backgroundColor={applyOpacity(cardBackground, FILL_OPACITY)}
        >
          {TABS.map(({ routeName, labelKey, icon }) => {
            const isSelected = routeName === selectedRouteName;
            const color = isSelected ? 'accent' : 'text';
            return (
              <Pressable
                key={routeName}
                role="tab"
                aria-selected={isSelected}
                flexGrow={1}
                flexShrink={1}
                minWidth="$touch"
                alignItems="center"
                justifyContent="center"
                gap={3}
                onPress={() => selectTab(routeName)}
              >
                <Icon icon={icon} size={24} color={color} strokeWidth={isSelected ? 2.2 : 1.8} />
                <Text
                  variant="tabLabel"
                  weight={isSelected ? 'semibold' : 'regular'}
                  color={`$${color}`}
                  numberOfLines={1}
                  maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
                >
                  {t(`common.tabs.${labelKey}`)}
                </Text>
              </Pressable>
            );
          })}
        </XStack>
      </BlurView>
    </View>
  );
}
