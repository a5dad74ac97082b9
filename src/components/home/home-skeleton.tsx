import { View } from '@tamagui/core';
import { XStack } from '@tamagui/stacks';
import type { ReactElement } from 'react';

import { COVER_CARD_SIZE } from '@/components/ui/cover-card';
import { SkeletonRows } from '@/components/ui/skeleton';
import { GENRES } from '@/lib/taxonomy';

/** Placeholder shapes at the positions of Home's carousel, genre shortcuts and first rows. */
export function HomeSkeleton(): ReactElement {
  const heading = (
    <View
      width={120}
      height={18}
      marginTop={13}
      marginBottom={5}
      borderRadius="$badge"
      backgroundColor="$controlBackground"
    />
  );

  return (
    <>
      {heading}
      <View {...COVER_CARD_SIZE} borderRadius="$card" backgroundColor="$controlBackground" />
      <XStack justifyContent="space-between" marginTop={6} marginBottom={20}>
        {GENRES.map((genre) => (
          <View key={genre} width="$touch" height="$touch" borderRadius="$pill" backgroundColor="$controlBackground" />
        ))}
      </XStack>
      {heading}
      <SkeletonRows rowCount={3} />
    </>
  );
}
