import { XStack, type XStackProps } from '@tamagui/stacks';
import type { ComponentRef, ReactElement, Ref } from 'react';
import { ScrollView } from 'react-native';

export type ScrollViewHandle = ComponentRef<typeof ScrollView>;

type HorizontalScrollProps = XStackProps & { scrollRef?: Ref<ScrollViewHandle> };

/** An edge-to-edge scrolling row whose content starts at the page inset. */
export function HorizontalScroll({ scrollRef, ...rowProps }: HorizontalScrollProps): ReactElement {
  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      alwaysBounceHorizontal={false}
      keyboardShouldPersistTaps="handled"
      style={{ flexGrow: 0, flexShrink: 0 }}
      contentContainerStyle={{ flexGrow: 1 }}
    >
      <XStack flexGrow={1} paddingHorizontal="$pageInset" {...rowProps} />
    </ScrollView>
  );
}
