import { Group, Image, Text } from '@mantine/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import appIcon from '../assets/app-icon.svg';

export function Brand(): ReactNode {
  const { t } = useTranslation();

  return (
    <Group gap={10} wrap="nowrap">
      <Image src={appIcon} alt="" w={36} h={36} radius={8} />
      <div>
        <Text fw={700} lh={1.3}>
          {t('brand.name')}
        </Text>
        <Text size="xs" c="dimmed">
          {t('brand.subtitle')}
        </Text>
      </div>
    </Group>
  );
}
