import { YStack, type YStackProps } from '@tamagui/stacks';
import type { ReactElement } from 'react';

import { ContentText, Text, type TextProps } from '@/components/ui/text';
import { useLanguage } from '@/hooks/use-language';
import { getLocalizedText } from '@/lib/localized-text';
import type { Spot } from '@/services/api-types';

/** The Japanese name, to match signs. When that is already the displayed name, its reading. */
export function SpotSecondaryName({ spot, ...textProps }: TextProps & { spot: Spot }): ReactElement | null {
  const displayedName = getLocalizedText(spot.name, useLanguage());
  const secondaryName = displayedName === spot.name.ja ? spot.nameKana : spot.name.ja;
  if (!secondaryName || secondaryName === displayedName) return null;

  return (
    <Text variant="footnote" language="ja" color="$accent" {...textProps}>
      {secondaryName}
    </Text>
  );
}

/** A row's title and secondary name. */
export function SpotName({ spot, ...layoutProps }: YStackProps & { spot: Spot }): ReactElement {
  return (
    <YStack gap={1} {...layoutProps}>
      <ContentText text={spot.name} variant="subtitle" />
      <SpotSecondaryName spot={spot} numberOfLines={1} />
    </YStack>
  );
}
