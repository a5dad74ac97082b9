import { Anchor, Button, Group, Stack, Text } from '@mantine/core';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';

import type { SpotClosure } from '../api/api-types';
import { apiClient, getResponseData } from '../api/client';
import { useSpotsById } from '../api/queries';
import { formatClosure } from '../lib/closures';
import { Page } from '../shell/page';
import { SpotLabel } from '../spots/spot-select';
import { ConfirmDialog } from '../ui/confirm-dialog';
import { MascotMessage } from '../ui/mascot-message';
import { showSuccess } from '../ui/notifications';
import { QueryBoundary } from '../ui/query-boundary';
import { SectionCard } from '../ui/section-card';
import { AnnounceClosureButton } from './announce-closure-button';
import { ClosedSpotNames } from './closed-spot-names';
import { closureGroupsQuery, type ClosureGroup } from './closure-groups';

/** Lists the current and upcoming closures, and ends them. */
export function ClosuresPage(): ReactNode {
  const { t } = useTranslation();
  const query = useQuery(closureGroupsQuery);
  const [itemsToEnd, setItemsToEnd] = useState<SpotClosure[] | null>(null);
  const ending = useMutation({
    mutationFn: (items: SpotClosure[]) => getResponseData(apiClient.POST('/admin/closures/end', { body: { items } })),
    onSuccess: () => {
      showSuccess(t('closures.ended'));
      setItemsToEnd(null);
    },
  });

  return (
    <Page title={t('closures.title')} actions={<AnnounceClosureButton />}>
      {query.data?.length === 0 && (
        <MascotMessage pose="waving" title={t('closures.empty')} description={t('closures.emptyDescription')} />
      )}
      <Stack gap="sm">
        <QueryBoundary query={query} skeletonHeight={110}>
          {(groups) => groups.map((group) => <ClosureGroupCard key={group.key} group={group} onEnd={setItemsToEnd} />)}
        </QueryBoundary>
      </Stack>
      {itemsToEnd && (
        <ConfirmDialog
          title={t('closures.endTitle', { count: itemsToEnd.length })}
          description={t('closures.endDescription')}
          confirmLabel={t('closures.end')}
          isPending={ending.isPending}
          onConfirm={() => ending.mutate(itemsToEnd)}
          onCancel={() => setItemsToEnd(null)}
        >
          <Text size="sm" fw={700}>
            <ClosedSpotNames items={itemsToEnd} />
          </Text>
        </ConfirmDialog>
      )}
    </Page>
  );
}

function ClosureGroupCard({ group, onEnd }: { group: ClosureGroup; onEnd: (items: SpotClosure[]) => void }): ReactNode {
  const { t } = useTranslation();
  const spotsById = useSpotsById();
  const { closure, items } = group;
  const endAllButton = (
    <Button variant="default" onClick={() => onEnd(items)}>
      {t('closures.endAll', { spotCount: items.length })}
    </Button>
  );

  return (
    <SectionCard title={formatClosure(closure, t)} action={items.length > 1 && endAllButton}>
      {items.map((item) => (
        <Group key={`${item.spotId}/${item.newsId}`} wrap="nowrap" style={{ borderTop: 'var(--kumoji-border)' }}>
          <Anchor component={Link} to={`/spots/${item.spotId}`} c="inherit" flex={1} miw={0} py={12}>
            <SpotLabel spot={spotsById.get(item.spotId)} />
          </Anchor>
          <Button variant="subtle" onClick={() => onEnd([item])}>
            {t('closures.end')}
          </Button>
        </Group>
      ))}
    </SectionCard>
  );
}
