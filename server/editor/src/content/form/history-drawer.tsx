import { Badge, Button, Drawer, Group, Stack, Text, Timeline } from '@mantine/core';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { formatTimestamp } from '../../lib/dates';
import { MascotMessage } from '../../ui/mascot-message';
import { showSuccess } from '../../ui/notifications';
import { QueryBoundary } from '../../ui/query-boundary';
import { fetchItem, fetchVersions, type ContentVersion } from '../content-api';
import type { ContentDefinition, ContentItem, FieldsProps } from '../content-definition';
import type { ContentValues } from '../content-values';
import { FieldChange, getDisplayedPaths } from './field-change';
import { getRestoredValues } from './restored-values';
import { DiscardChangesDialog, hasUnsavedChanges } from './unsaved-changes-guard';

type HistoryDrawerProps<Values extends ContentValues> = FieldsProps<Values> & {
  definition: ContentDefinition<Values>;
  id: string;
  onItemChange: (item: ContentItem<Values>) => void;
  onClose: () => void;
};

/** Lists an item's versions. Restoring one fills the form, so staff can review it before they save. */
export function HistoryDrawer<Values extends ContentValues>(props: HistoryDrawerProps<Values>): ReactNode {
  const { definition, id, form, onItemChange, onClose } = props;
  const { t } = useTranslation();
  const [unconfirmedValues, setUnconfirmedValues] = useState<Values | null>(null);
  const query = useQuery({
    queryKey: [definition.collection, 'versions', id],
    queryFn: () => fetchVersions(definition, id),
    gcTime: 0,
  });
  const restoration = useMutation({
    // A colleague may have saved since the form opened, and their change would otherwise be merged back in.
    mutationFn: async (versionValues: Values) => {
      const currentItem = await fetchItem(definition, id);
      onItemChange(currentItem);
      form.setValues(getRestoredValues(versionValues, currentItem.values));
    },
    onSuccess: () => {
      showSuccess(t('history.restored'));
      onClose();
    },
  });
  const requestRestore = hasUnsavedChanges(form) ? setUnconfirmedValues : restoration.mutate;

  return (
    <Drawer opened size={600} title={t('history.title')} onClose={onClose}>
      {query.data?.length === 0 && (
        <MascotMessage pose="sleeping" title={t('history.empty')} description={t('history.emptyDescription')} />
      )}
      {Boolean(query.data?.length) && (
        <Text size="xs" c="dimmed" mb="sm">
          {t(definition.collection === 'spots' ? 'history.spotHint' : 'history.hint')}
        </Text>
      )}
      <QueryBoundary query={query} skeletonHeight={96}>
        {(versions) => (
          <Timeline active={0} bulletSize={14} lineWidth={2} pt="xs">
            {versions.map((version, index) => (
              <Timeline.Item key={version.revision}>
                <VersionSummary
                  version={version}
                  previousVersion={versions[index + 1]}
                  onRestore={index === 0 ? undefined : () => requestRestore(version.values)}
                />
              </Timeline.Item>
            ))}
          </Timeline>
        )}
      </QueryBoundary>
      {unconfirmedValues && (
        <DiscardChangesDialog
          onConfirm={() => restoration.mutate(unconfirmedValues)}
          onCancel={() => setUnconfirmedValues(null)}
        />
      )}
    </Drawer>
  );
}

type VersionSummaryProps = {
  version: ContentVersion<ContentValues>;
  previousVersion: ContentVersion<ContentValues> | undefined;
  /** Undefined for the current version. */
  onRestore: (() => void) | undefined;
};

function VersionSummary({ version, previousVersion = version, onRestore }: VersionSummaryProps): ReactNode {
  const { t } = useTranslation();

  return (
    <Stack gap="xs" pos="relative" top={-3}>
      <Group justify="space-between" align="flex-start" wrap="nowrap">
        <div>
          <Text size="sm" fw={700}>
            {t(`history.actions.${version.action}`)}
          </Text>
          <Text size="xs" c="dimmed">
            {[formatTimestamp(version.createdAt), version.authorName].filter(Boolean).join(' · ')}
          </Text>
        </div>
        {onRestore ? (
          <Button variant="default" size="xs" onClick={onRestore}>
            {t('history.restore')}
          </Button>
        ) : (
          <Badge>{t('history.current')}</Badge>
        )}
      </Group>
      {getDisplayedPaths(previousVersion.values, version.values).map((path) => (
        <FieldChange key={path} path={path} before={previousVersion.values} after={version.values} />
      ))}
    </Stack>
  );
}
