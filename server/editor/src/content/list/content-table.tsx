import { Badge, Group, Switch, Table, Text } from '@mantine/core';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { CircleCheck } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Collection, ContentSummary } from '../../api/api-types';
import { useDisplayName } from '../../i18n/use-display-name';
import { formatTimestamp } from '../../lib/dates';
import { showSuccess } from '../../ui/notifications';
import { SelectionCheckbox, type SelectionProps } from '../../ui/selection-checkbox';
import { setItemsPublished } from '../content-api';
import { ItemLink } from '../item-link';
import { StatusBadge } from '../status-badge';

type ContentTableProps = SelectionProps & { collection: Collection; items: ContentSummary[] };

export function ContentTable({ collection, items, ...selection }: ContentTableProps): ReactNode {
  const { t } = useTranslation();
  const getDisplayName = useDisplayName();
  const selectableIds = items.filter((item) => item.status !== 'retired').map((item) => item.id);

  return (
    <Table highlightOnHover layout="fixed" verticalSpacing={8}>
      <Table.Thead>
        <Table.Tr>
          <Table.Td w={40}>
            <SelectionCheckbox
              aria-label={t('list.selectPage')}
              ids={selectableIds}
              disabled={selectableIds.length === 0}
              {...selection}
            />
          </Table.Td>
          <Table.Th>{t('fields.name')}</Table.Th>
          <Table.Th w="28%">{t('list.attention')}</Table.Th>
          <Table.Th w={150} visibleFrom="lg">
            {t('preview.updatedAt')}
          </Table.Th>
          <Table.Th w={136}>{t('list.status')}</Table.Th>
        </Table.Tr>
      </Table.Thead>
      <Table.Tbody>
        {items.map((item) => (
          <Table.Tr key={item.id}>
            <Table.Td>
              <SelectionCheckbox
                aria-label={t('common.selectItem', { name: getDisplayName(item.name) })}
                ids={[item.id]}
                disabled={item.status === 'retired'}
                {...selection}
              />
            </Table.Td>
            <Table.Td>
              <ItemLink collection={collection} item={item} />
            </Table.Td>
            <Table.Td>
              <WarningBadges item={item} />
            </Table.Td>
            <Table.Td visibleFrom="lg" c="dimmed" fz="xs">
              {formatTimestamp(item.updatedAt)}
            </Table.Td>
            <Table.Td>
              {item.status === 'retired' ? (
                <StatusBadge status="retired" />
              ) : (
                <PublishSwitch collection={collection} item={item} />
              )}
            </Table.Td>
          </Table.Tr>
        ))}
      </Table.Tbody>
    </Table>
  );
}

function WarningBadges({ item }: { item: ContentSummary }): ReactNode {
  const { t } = useTranslation();
  const labels = [
    ...item.missingLanguages.map((language) => t('list.missingLanguage', { language: t(`languages.${language}`) })),
    ...item.warnings.filter((warning) => warning !== 'missing_translation').map((warning) => t(`warnings.${warning}`)),
  ];

  if (labels.length === 0) {
    return (
      <Group gap={6} c="green" wrap="nowrap">
        <CircleCheck size={15} />
        <Text size="xs">{t('list.complete')}</Text>
      </Group>
    );
  }
  return (
    <Group gap={4}>
      {labels.map((label) => (
        <Badge key={label} color="yellow">
          {label}
        </Badge>
      ))}
    </Group>
  );
}

function PublishSwitch({ collection, item }: { collection: Collection; item: ContentSummary }): ReactNode {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const name = useDisplayName()(item.name);
  const publication = useMutation({
    mutationFn: (published: boolean) => setItemsPublished(collection, [item.id], published),
    onSuccess: async (_result, published) => {
      showSuccess(t(published ? 'list.itemPublished' : 'list.itemUnpublished', { name }));
      // The mutation stays pending until the row has reloaded, so the switch does not flip back meanwhile.
      await queryClient.refetchQueries({ queryKey: [collection, 'list'], type: 'active' }, { cancelRefetch: false });
    },
  });
  const isPublished = publication.isPending ? publication.variables : item.status === 'published';

  return (
    <Switch
      aria-label={t('list.publishItem', { name })}
      label={t(isPublished ? 'statuses.published' : 'statuses.draft')}
      styles={{ label: { fontSize: 12, fontWeight: 500, paddingLeft: 8 } }}
      checked={isPublished}
      onChange={() => {
        if (!publication.isPending) publication.mutate(!isPublished);
      }}
    />
  );
}
