import { Button, Group, Paper } from '@mantine/core';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';

import { setItemsPublished } from '../content/content-api';
import { MascotMessage } from '../ui/mascot-message';
import { SectionCard } from '../ui/section-card';
import { filterRows } from './import-rows';
import type { ImportReport, SpreadsheetCollection } from './imports-api';
import { RowTable } from './row-table';
import { StepPage } from './step-page';

type ResultStepProps = { collection: SpreadsheetCollection; report: ImportReport; onRestart: () => void };

export function ResultStep({ collection, report: { rows }, onRestart }: ResultStepProps): ReactNode {
  const { t } = useTranslation();
  const createdIds = filterRows(rows, 'create').flatMap((row) => row.itemId ?? []);
  const rowsWithErrors = rows.filter((row) => row.errors.length > 0);
  const publication = useMutation({ mutationFn: () => setItemsPublished(collection, createdIds, true) });
  const hasDrafts = createdIds.length > 0 && !publication.isSuccess;
  const counts = { createdCount: createdIds.length, updatedCount: filterRows(rows, 'update').length };

  const restartButton = (
    <Button variant="default" onClick={onRestart}>
      {t('imports.result.importAnother')}
    </Button>
  );
  return (
    <StepPage collection={collection} step="result" actions={restartButton}>
      <Paper withBorder radius={8} role="status">
        <MascotMessage
          pose="celebrating"
          title={
            publication.isSuccess
              ? t('bulk.published', { count: createdIds.length })
              : t('imports.result.title', counts)
          }
          description={t(hasDrafts ? 'imports.result.drafts' : 'imports.result.visible')}
          action={
            <Group gap="sm" justify="center">
              <Button component={Link} to={`/${collection}?sort=updated`} variant={hasDrafts ? 'default' : 'filled'}>
                {t('imports.result.openList')}
              </Button>
              {hasDrafts && (
                <Button loading={publication.isPending} onClick={() => publication.mutate()}>
                  {t('imports.result.publish', { count: createdIds.length })}
                </Button>
              )}
            </Group>
          }
        />
      </Paper>
      {rowsWithErrors.length > 0 && (
        <SectionCard title={t('imports.result.remaining')} hint={t('imports.result.remainingHint')}>
          <RowTable rows={rowsWithErrors} />
        </SectionCard>
      )}
    </StepPage>
  );
}
