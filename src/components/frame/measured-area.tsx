import { type ReactElement, type ReactNode, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';

import type { Size } from '@/lib/map-projection';

/** Fills the remaining height, centers its children and passes them its size. */
export function MeasuredArea({ children }: { children: (size: Size) => ReactNode }): ReactElement {
  const { width: windowWidth } = useWindowDimensions();
  const [size, setSize] = useState<Size>({ width: windowWidth, height: windowWidth });

  return (
    <View
      style={{ flex: 1, alignItems: 'center', justifyContent: 'center', overflow: 'hidden' }}
      onLayout={(event) => setSize(event.nativeEvent.layout)}
    >
      {children(size)}
    </View>
  );
}
