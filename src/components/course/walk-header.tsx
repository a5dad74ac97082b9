import { XStack } from '@tamagui/stacks';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BackButton } from '@/components/ui/back-button';
import { TextButton } from '@/components/ui/button';
import { ContentText } from '@/components/ui/text';
import { useDevice } from '@/device/device-context';
import { SHADOWS } from '@/lib/theme';
import type { LocalizedText } from '@/services/api-types';

export function WalkHeader({ title, onEnd }: { title: LocalizedText; onEnd: () => void }): ReactElement {
  const { t } = useTranslation();
  const { dialogs } = useDevice();

  async function confirmEnd(): Promise<void> {
    const isConfirmed = await dialogs.confirmAction({
      title: t('course.endWalk.title'),
      message: t('course.endWalk.message'),
      confirmLabel: t('course.endWalk.confirm'),
      cancelLabel: t('common.cancel'),
    });
    if (isConfirmed) onEnd();
  }

  return (
    <XStack alignItems="center" gap="$cardGap">
      <BackButton variant="floating" />
      <XStack
        flex={1}
        alignItems="center"
        gap={6}
        paddingLeft={16}
        paddingRight={8}
        borderRadius="$pill"
        backgroundColor="$cardBackground"
        boxShadow={SHADOWS.button}
      >
        <ContentText role="heading" text={title} variant="subtitle" flex={1} numberOfLines={1} />
        <TextButton label={t('course.walk.end')} onPress={() => void confirmEnd()} />
      </XStack>
    </XStack>
  );
}
