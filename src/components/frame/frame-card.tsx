import { XStack } from '@tamagui/stacks';
import { router } from 'expo-router';
import Cat from 'lucide-react-native/icons/cat';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FrameThumbnail } from '@/components/frame/frame-thumbnail';
import { Icon } from '@/components/ui/icon';
import { Pressable } from '@/components/ui/pressable';
import { ContentText } from '@/components/ui/text';
import { useLanguage } from '@/hooks/use-language';
import { getLocalizedText } from '@/lib/localized-text';
import type { Frame } from '@/services/api-types';

export function FrameCard({ frame }: { frame: Frame }): ReactElement {
  const { t } = useTranslation();
  const name = getLocalizedText(frame.name, useLanguage());

  return (
    <Pressable
      aria-label={frame.mascot ? t('frame.mascotFrameLabel', { name }) : name}
      borderRadius="$card"
      overflow="hidden"
      backgroundColor="$cardBackground"
      onPress={() => router.navigate({ pathname: '/frames/[frameId]', params: { frameId: frame.id } })}
    >
      <FrameThumbnail frame={frame} width="100%" />
      <XStack minHeight="$touch" alignItems="center" gap={6} paddingHorizontal={12} paddingVertical={8}>
        <ContentText text={frame.name} weight="semibold" flex={1} />
        {frame.mascot && <Icon icon={Cat} size={18} color="accent" />}
      </XStack>
    </Pressable>
  );
}
