import { YStack } from '@tamagui/stacks';
import type { ReactElement } from 'react';

import { Text } from '@/components/ui/text';
import { useLanguage } from '@/hooks/use-language';
import { formatDate } from '@/lib/format';

/** A calendar tile. Screen readers skip it, because the text beside it states the dates. */
export function EventDateBlock({ date, isHighlighted }: { date: string; isHighlighted: boolean }): ReactElement {
  const language = useLanguage();
  return (
    <YStack
      aria-hidden
      minWidth={56}
      alignItems="center"
      paddingHorizontal={6}
      paddingVertical={4}
      borderRadius={8}
      backgroundColor={isHighlighted ? '$accentBackground' : '$pageBackground'}
    >
      <Text variant="footnote" weight="semibold" color="$accent">
        {formatDate(date, 'month', language)}
      </Text>
      <Text variant="heading" language="en" lineHeight={25} color={isHighlighted ? '$accent' : '$text'}>
        {new Date(date).getUTCDate()}
      </Text>
      <Text variant="footnote" color={isHighlighted ? '$accent' : '$textSecondary'}>
        {formatDate(date, 'weekday', language)}
      </Text>
    </YStack>
  );
}
