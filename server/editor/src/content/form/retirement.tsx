import { Alert, Button, Group, Text } from '@mantine/core';
import { skipToken, useMutation, useQuery } from '@tanstack/react-query';
import { Archive } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { fetchSpotUsages, SpotUsageList } from '../../spots/spot-usages';
import { ConfirmDialog } from '../../ui/confirm-dialog';
import { showSuccess } from '../../ui/notifications';
import { QueryBoundary } from '../../ui/query-boundary';
import { setItemRetired } from '../content-api';
import type { ContentDefinition, ContentItem } from '../content-definition';
import type { ContentValues } from '../content-values';

type RetirementProps<Values extends ContentValues> = {
  definition: ContentDefinition<Values>;
  id: string;
  onItemChange: (item: ContentItem<Values>) => void;
};

/** Confirms retiring an item. For a spot, it first names the courses and events that use it. */
export function RetireDialog<Values extends ContentValues>(
  props: RetirementProps<Values> & { onClose: () => void },
): ReactNode {
  const { definition, id, onItemChange, onClose } = props;
  const { t } = useTranslation();
  const isSpot = definition.collection === 'spots';
  const usagesQuery = useQuery({
    queryKey: ['spots', 'usages', id],
    queryFn: isSpot ? () => fetchSpotUsages(id) : skipToken,
    gcTime: 0,
  });
  const retirement = useMutation({
    mutationFn: () => setItemRetired(definition, id, true),
    onSuccess: (item) => {
      onItemChange(item);
      showSuccess(t('retirement.retired'));
      onClose();
    },
  });

  return (
    <ConfirmDialog
      title={t('retirement.title')}
      description={t('retirement.description')}
      confirmLabel={t('retirement.retire')}
      isPending={retirement.isPending}
      isConfirmDisabled={isSpot && !usagesQuery.data}
      onConfirm={() => retirement.mutate()}
      onCancel={onClose}
    >
      {isSpot && (
        <QueryBoundary query={usagesQuery} skeletonCount={1} skeletonHeight={56}>
          {(usages) => <SpotUsageList usages={usages} />}
        </QueryBoundary>
      )}
    </ConfirmDialog>
  );
}

export function RetiredAlert<Values extends ContentValues>(props: RetirementProps<Values>): ReactNode {
  const { definition, id, onItemChange } = props;
  const { t } = useTranslation();
  const restoration = useMutation({
    mutationFn: () => setItemRetired(definition, id, false),
    onSuccess: (item) => {
      onItemChange(item);
      showSuccess(t('retirement.restored'));
    },
  });

  return (
    <Alert color="gray" icon={<Archive />} title={t('retirement.alertTitle')}>
      <Group justify="space-between" gap="xs">
        <Text size="sm">{t('retirement.alertDescription')}</Text>
        <Button variant="default" loading={restoration.isPending} onClick={() => restoration.mutate()}>
          {t('retirement.restore')}
        </Button>
      </Group>
    </Alert>
  );
}
