import { Theme } from '@tamagui/core';
import { Tabs } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';

import { TabBar, TABS } from '@/components/shell/tab-bar';
import { useThemeScheme } from '@/hooks/use-colors';

export function TabNavigator(): ReactElement {
  const scheme = useThemeScheme();

  return (
    <Tabs
      screenOptions={{ headerShown: false }}
      tabBar={(tabBarProps) => {
        const isOverCamera = tabBarProps.state.routes[tabBarProps.state.index]?.name === 'ar';
        return (
          <Theme name={isOverCamera ? 'dark' : scheme}>
            <TabBar {...tabBarProps} />
          </Theme>
        );
      }}
    >
      {TABS.map(({ routeName }) => (
        <Tabs.Screen key={routeName} name={routeName} />
      ))}
    </Tabs>
  );
}
