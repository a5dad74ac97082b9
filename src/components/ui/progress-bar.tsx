import { View } from '@tamagui/core';
import type { ReactElement } from 'react';

export function ProgressBar({ label, percent }: { label: string; percent: number }): ReactElement {
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      height={6}
      borderRadius="$pill"
      overflow="hidden"
      backgroundColor="$controlBackground"
    >
      <View width={`${percent}%`} height="100%" borderRadius="$pill" backgroundColor="$accent" />
    </View>
  );
}
