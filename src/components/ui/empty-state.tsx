import { View } from '@tamagui/core';
import { YStack } from '@tamagui/stacks';
import type { PropsWithChildren, ReactElement } from 'react';
import { ScrollView, useWindowDimensions } from 'react-native';

import { Button } from '@/components/ui/button';
import { Mascot, type MascotPose } from '@/components/ui/mascot';
import { Text } from '@/components/ui/text';
import { useTabBarInset } from '@/hooks/use-tab-bar-inset';

const SHORT_WINDOW_HEIGHT = 720;

type EmptyStateProps = PropsWithChildren<{
  pose: MascotPose;
  title: string;
  message?: string;
  action?: { label: string; onPress: () => void; isLoading?: boolean };
  /** Keeps the title in the upper part of the screen, which an open keyboard leaves visible. */
  isAboveKeyboard?: boolean;
}>;

/** Fills its parent with Mokumo, an explanation and the next step. `children` appear above the action. */
export function EmptyState({ pose, title, message, action, isAboveKeyboard, children }: EmptyStateProps): ReactElement {
  const tabBarInset = useTabBarInset();
  const isWindowShort = useWindowDimensions().height < SHORT_WINDOW_HEIGHT;
  const mascotSize = isWindowShort || isAboveKeyboard ? 132 : 208;

  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={{ flexGrow: 1 }}
    >
      <YStack
        flexGrow={1}
        alignItems="center"
        justifyContent={isAboveKeyboard ? 'flex-start' : 'center'}
        gap={8}
        paddingHorizontal={28}
        paddingTop={12}
        paddingBottom={tabBarInset + 12}
      >
        <View marginBottom={12} borderRadius="$pill" backgroundColor="$accentBackground">
          <Mascot pose={pose} size={mascotSize} />
        </View>
        <Text role="heading" variant={isWindowShort ? 'title' : 'heading'} textAlign="center">
          {title}
        </Text>
        {message !== undefined && (
          <Text variant={isWindowShort ? 'body' : 'paragraph'} color="$textSecondary" textAlign="center">
            {message}
          </Text>
        )}
        {children}
        {action && <Button {...action} marginTop={14} paddingHorizontal={28} />}
      </YStack>
    </ScrollView>
  );
}
