import { XStack } from '@tamagui/stacks';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TextButton } from '@/components/ui/button';
import { Text } from '@/components/ui/text';

/** Its parent supplies the page inset. */
export function SectionHeader({ title, onSeeAll }: { title: string; onSeeAll?: () => void }): ReactElement {
  const { t } = useTranslation();

  return (
    <XStack minHeight="$touch" alignItems="center" gap="$cardGap" paddingLeft={4}>
      <Text role="heading" variant="title" flex={1}>
        {title}
      </Text>
      {onSeeAll && (
        <TextButton label={t('common.seeAll')} aria-label={`${t('common.seeAll')}: ${title}`} onPress={onSeeAll} />
      )}
    </XStack>
  );
}
