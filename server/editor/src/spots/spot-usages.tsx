import { Alert, Group, Stack, Text } from '@mantine/core';
import { TriangleAlert } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { SpotUsages } from '../api/api-types';
import { apiClient, getResponseData } from '../api/client';
import { StatusBadge } from '../content/status-badge';
import { useDisplayName } from '../i18n/use-display-name';

const REFERRING_COLLECTIONS = ['courses', 'events'] as const;

export function fetchSpotUsages(id: string): Promise<SpotUsages> {
  return getResponseData(apiClient.GET('/admin/spots/{id}/usages', { params: { path: { id } } }));
}

export function SpotUsageList({ usages }: { usages: SpotUsages }): ReactNode {
  const { t } = useTranslation();
  const getDisplayName = useDisplayName();
  const items = REFERRING_COLLECTIONS.flatMap((collection) =>
    usages[collection].map((item) => ({ ...item, collection })),
  );

  if (items.length === 0) {
    return (
      <Text size="sm" c="dimmed">
        {t('retirement.unused')}
      </Text>
    );
  }
  return (
    <Alert color="yellow" icon={<TriangleAlert />} title={t('retirement.usedBy')}>
      <Stack gap={6}>
        {items.map(({ collection, id, name, status }) => (
          <Group key={`${collection}/${id}`} justify="space-between" wrap="nowrap" gap="xs">
            <Text size="sm" fw={600}>
              {t(`collections.${collection}.singular`)}: {getDisplayName(name)}
            </Text>
            <StatusBadge status={status} />
          </Group>
        ))}
        <Text size="xs">{t('retirement.usedByHint')}</Text>
      </Stack>
    </Alert>
  );
}
