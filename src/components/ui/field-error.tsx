import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo } from 'react-native';

import { Text } from '@/components/ui/text';

/** The error beside an input. Forms use it instead of a toast, which the keyboard would cover. */
export function FieldError({ message }: { message: string | null }): ReactElement | null {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  if (!message) return null;
  return (
    <Text role="alert" color="$danger" paddingHorizontal={4}>
      {message}
    </Text>
  );
}
