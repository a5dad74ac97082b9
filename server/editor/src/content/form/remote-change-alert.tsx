import { Alert, Button, Group, Paper, Stack, Text } from '@mantine/core';
import { intersection } from 'es-toolkit';
import { Users } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { formatTimestamp } from '../../lib/dates';
import { copyPaths, getChangedPaths } from '../../lib/three-way-merge';
import type { FieldsProps } from '../content-definition';
import type { ContentValues } from '../content-values';
import { FieldChange, getDisplayedPaths } from './field-change';
import type { RemoteChange } from './use-content-form';

/** Shows what a colleague saved first, and offers their value where both changed the same field. */
export function RemoteChangeAlert<Values extends ContentValues>({
  change: { before, after, mergeResult },
  form,
}: FieldsProps<Values> & { change: RemoteChange<Values> }): ReactNode {
  const { t } = useTranslation();
  const { conflictPaths, remotePreferredValues } = mergeResult;
  const unresolvedPaths = intersection(conflictPaths, getChangedPaths(form.values, remotePreferredValues));
  const title = t('conflict.title', {
    name: after.metadata.updatedBy,
    time: formatTimestamp(after.metadata.updatedAt),
  });

  return (
    <Alert color="yellow" icon={<Users />} title={title}>
      <Stack gap="xs">
        <Text size="sm">{t('conflict.description')}</Text>
        {getDisplayedPaths(before, after.values).map((path) => (
          <Paper key={path} p="sm">
            <FieldChange path={path} before={before} after={after.values} />
            {unresolvedPaths.includes(path) && (
              <Group justify="space-between" gap="xs" mt="xs">
                <Text size="sm" c="red" fw={600}>
                  {t('conflict.changedByBoth')}
                </Text>
                <Button
                  variant="default"
                  size="xs"
                  onClick={() => form.setValues(copyPaths(form.getValues(), remotePreferredValues, [path]))}
                >
                  {t('conflict.useRemote')}
                </Button>
              </Group>
            )}
          </Paper>
        ))}
      </Stack>
    </Alert>
  );
}
